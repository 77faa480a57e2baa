const path = require('node:path');

const { version } = require('./package.json');
const { light, dark } = require('./src/theme/palette.json');

// Absolute, because the dev project reads this file too.
const asset = (name) => path.join(__dirname, 'assets', name);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
	name: 'Kelumo',
	slug: 'kelumo',
	scheme: 'kelumo',
	version,
	platforms: ['ios', 'android', 'web'],
	userInterfaceStyle: 'automatic',
	icon: asset('icon.png'),
	ios: {
		bundleIdentifier: 'app.kelumo',
		supportsTablet: true,
		infoPlist: { NSCameraUsageDescription: 'Kelumo uses the camera to scan a parent’s code.' },
	},
	android: {
		package: 'app.kelumo',
		permissions: ['android.permission.CAMERA'],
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
		'expo-localization',
		[
			'expo-image-picker',
			{
				photosPermission: 'Kelumo shows the photo you choose on your goal.',
				microphonePermission: false,
			},
		],
		'expo-background-task',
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
