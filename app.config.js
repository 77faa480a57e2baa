const { readdirSync } = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');
const { light, dark } = require('./src/theme/palette.json');

// Absolute, because the dev project reads this file too.
const asset = (name) => path.join(__dirname, 'assets', name);

// The server's links open the app. Phones verify that only over HTTPS.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
const linkHosts = serverUrl.startsWith('https:') ? [new URL(serverUrl).hostname] : [];
const LINK_PATHS = [{ path: '/join' }, { pathPrefix: '/r/' }, { pathPrefix: '/p/' }];

// The plugin insists on a scheme, and iOS builds need its pods even without a client id.
const googleIosClient = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || 'unset';
const iosUrlScheme = `com.googleusercontent.apps.${googleIosClient.split('.')[0]}`;

const catalogues = path.join(__dirname, 'src/i18n/locales');
const languages = readdirSync(catalogues).map((file) => path.basename(file, '.json'));

/** What iOS says when it asks for a permission. Android has words of its own. */
function prompts(language) {
	const { camera, photos } = require(path.join(catalogues, `${language}.json`)).permissions;
	return { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos };
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
	name: 'Kelumo',
	slug: 'kelumo',
	scheme: 'kelumo',
	version,
	platforms: ['ios', 'android', 'web'],
	// On its side, a phone has no room for an amount above the keypad. Tablets still turn.
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	icon: asset('icon.png'),
	locales: Object.fromEntries(languages.map((tag) => [tag, { ios: prompts(tag) }])),
	ios: {
		bundleIdentifier: 'app.kelumo',
		supportsTablet: true,
		usesAppleSignIn: true,
		associatedDomains: linkHosts.map((host) => `applinks:${host}`),
		infoPlist: {
			...prompts('en'),
		},
	},
	android: {
		package: 'app.kelumo',
		permissions: ['android.permission.CAMERA'],
		intentFilters: linkHosts.map((host) => ({
			action: 'VIEW',
			autoVerify: true,
			category: ['BROWSABLE', 'DEFAULT'],
			data: LINK_PATHS.map((paths) => ({ scheme: 'https', host, ...paths })),
		})),
		adaptiveIcon: {
			foregroundImage: asset('icon-foreground.png'),
			monochromeImage: asset('icon-foreground.png'),
			backgroundColor: light.brand,
		},
	},
	web: { bundler: 'metro', output: 'single' },
	plugins: [
		['expo-router', { sitemap: false }],
		'expo-font',
		// The direction follows Kelumo's own language, so the system's must not mirror the layout too.
		['expo-localization', { supportsRTL: false, supportedLocales: languages }],
		'expo-apple-authentication',
		'expo-web-browser',
		['react-native-nitro-google-signin', { iosUrlScheme }],
		['expo-image-picker', { microphonePermission: false }],
		'expo-background-task',
		'react-native-quick-crypto',
		require('./plugins/android-backup'),
		require('./plugins/without-unused-permissions'),
		require('./plugins/without-push'),
		['expo-notifications', { icon: asset('notification.png'), color: light.brand }],
		'@react-native-community/datetimepicker',
		['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
		[
			'expo-splash-screen',
			{
				image: asset('splash-light.png'),
				imageWidth: 160,
				backgroundColor: light.canvas,
				dark: { image: asset('splash-dark.png'), backgroundColor: dark.canvas },
			},
		],
	],
	experiments: { reactCompiler: true, typedRoutes: true },
};
