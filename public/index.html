<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="color-scheme" content="light dark" />
		<meta name="description" content="Your money notebook. No account, no ads, no bank." />
		<title>Kelumo</title>
		<link rel="manifest" href="/manifest.webmanifest" />
		<link rel="icon" href="/icon-192.png" />
		<link rel="apple-touch-icon" href="/icon-512.png" />
		<style id="expo-reset">
			html,
			body,
			#root {
				height: 100%;
			}
			html {
				background: light-dark(#fffcf6, #18140f);
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
				flex: 1;
			}
			/* Tailwind's reset would otherwise outrank a field's own colour with a faint grey. */
			body input::placeholder {
				color: var(--placeholderTextColor);
			}
			:lang(ja) {
				word-break: auto-phrase;
			}
			:lang(ko) {
				word-break: keep-all;
			}
			:focus-visible {
				outline: 2px solid rgb(var(--saving));
				outline-offset: -2px;
			}
			[tabindex='-1']:focus-visible,
			input:focus-visible,
			textarea:focus-visible {
				outline: none;
			}
		</style>
	</head>
	<body>
		<noscript>Kelumo needs JavaScript.</noscript>
		<div id="root"></div>
	</body>
</html>
