export function escapeHtml(text: string): string {
	return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A plain page for the development tools. `body` is HTML. */
export function page(title: string, body: string): string {
	return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>
	:root { color-scheme: light dark; font: 16px/1.5 system-ui; }
	body { max-width: 34rem; margin: 2rem auto; padding: 0 1rem; }
	button, input { box-sizing: border-box; width: 100%; min-height: 3rem; margin: 0.25rem 0; font: inherit; }
	article { border-top: 1px solid; }
	pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
</style>
<main><h1>${title}</h1>${body}</main>
</html>`;
}
