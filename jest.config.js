/** Packages that ship only ES modules or JSX, which Jest must compile. */
const COMPILED = [
	'(jest-)?react-native',
	'@react-native',
	'expo',
	'@expo',
	'@gorhom',
	'@shopify',
	'@formatjs',
	'standard-navigation',
	'nativewind',
	'lucide-react-native',
	'uuid',
	'qr/',
	'@exodus',
	'htmlparser2|entities|dom(handler|utils|elementtype|-serializer)',
	'd3-',
	'country-to-currency',
];

const SCRIPT = '\\.[jt]sx?$';

module.exports = {
	testTimeout: 120_000,
	projects: ['ios', 'android'].map((platform) => {
		const [babelJest, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPT];
		// Metro handles `import()` itself, so Expo's Babel preset leaves it alone.
		const babel = [
			babelJest,
			{ ...options, plugins: ['@babel/plugin-transform-dynamic-import'] },
		];
		return {
			displayName: platform,
			preset: `jest-expo/${platform}`,
			roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/platform', '<rootDir>/test'],
			testMatch: ['**/*.test.tsx', '<rootDir>/platform/**/*.test.ts'],
			resolver: 'react-native-worklets/jest/resolver',
			moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
			transform: { [SCRIPT]: babel, '\\.mjs$': babel },
			transformIgnorePatterns: [
				`/node_modules/(?!${COMPILED.join('|')})`,
				'/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
			],
			setupFilesAfterEnv: [
				'<rootDir>/test/phone/hermes.ts',
				'<rootDir>/platform/phone/plural-rules.ts',
				'<rootDir>/test/phone/native-modules.ts',
			],
		};
	}),
};
