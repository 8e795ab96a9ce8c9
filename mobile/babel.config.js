const path = require("node:path");

const isNavigator = (file) => file?.startsWith(path.join(__dirname, "app")) ?? false;

module.exports = {
	presets: ["babel-preset-expo"],
	// jest cannot run the import() of a lazy screen.
	env: { test: { overrides: [{ test: isNavigator, plugins: ["dynamic-import-node"] }] } },
};
