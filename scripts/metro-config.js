const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repository = path.join(__dirname, '..');

/** Metro for either Expo project: the app at the repository's root, or its dev entry in `dev/`. */
exports.metroConfig = (projectRoot) =>
	withNativeWind(
		{ ...getDefaultConfig(projectRoot), watchFolders: [repository] },
		{
			input: path.join(repository, 'src/theme/global.css'),
			configPath: path.join(repository, 'tailwind.config.ts'),
			inlineRem: 16,
			disableTypeScriptGeneration: true,
		}
	);
