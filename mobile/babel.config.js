module.exports = {
	presets: ["babel-preset-expo"],
	// jest cannot run the import() of a lazy screen.
	env: { test: { overrides: [{ test: "./app", plugins: ["dynamic-import-node"] }] } },
};
