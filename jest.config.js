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
	'country-to-currency',
];

module.exports = {
	testTimeout: 120_000,
	projects: ['ios', 'android'].map((platform) => {
		const { transform } = require(`jest-expo/${platform}/jest-preset`);
		return {
			displayName: platform,
			preset: `jest-expo/${platform}`,
			roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/platform', '<rootDir>/test'],
			testMatch: ['**/*.test.tsx', '<rootDir>/platform/**/*.test.ts'],
			resolver: 'react-native-worklets/jest/resolver',
			moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
			transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
			transformIgnorePatterns: [
				`/node_modules/(?!${COMPILED.join('|')})`,
				'/node_modules/(@react-native/babel-preset|react-native-worklets/plugin)/',
			],
			setupFilesAfterEnv: ['<rootDir>/test/phone/native-modules.ts'],
		};
	}),
};
