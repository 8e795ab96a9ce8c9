import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const unusedNames = { "no-unused-vars": ["error", { ignoreRestSiblings: true }] };

export default defineConfig([
	globalIgnores(["**/dist/", "**/dist-native/", "**/.expo/", "test-results/"]),
	{
		files: ["**/*.js"],
		ignores: ["mobile/**"],
		extends: [js.configs.recommended],
		rules: { ...unusedNames, eqeqeq: "error", "prefer-const": "error" },
	},
	{ files: ["**/*.js"], ignores: ["mobile/**", "rules/src/**"], languageOptions: { globals: globals.node } },
	{ files: ["e2e/**", "bench/**"], languageOptions: { globals: globals.browser } },
	{ files: ["mobile/**/*.{js,jsx}"], extends: [expo], rules: unusedNames },
	{
		files: ["mobile/*.config.js", "mobile/test/**"],
		languageOptions: { globals: { ...globals.node, ...globals.jest } },
	},
]);
