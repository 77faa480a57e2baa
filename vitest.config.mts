import { defineConfig } from 'vitest/config';

export default defineConfig({
	resolve: { alias: { '@': import.meta.dirname } },
	test: {
		include: ['{src,server,dev,test,scripts,plugins}/**/*.test.ts'],
		setupFiles: ['test/seed-properties.ts'],
		testTimeout: 60_000,
		hookTimeout: 60_000,
		expect: { poll: { timeout: 20_000 } },
	},
});
