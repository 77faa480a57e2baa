module.exports = (api) => {
	api.cache(true);
	return {
		presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
		overrides: [
			{
				// What these files list is fetched together, but each part runs only when first used.
				test: (file) => /[\\/]on-demand\.ts$/.test(file),
				plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: () => true }]],
			},
		],
	};
};
