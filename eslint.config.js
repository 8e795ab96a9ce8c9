import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import importPlugin from "eslint-plugin-import";
import globals from "globals";

const unusedNames = { "no-unused-vars": ["error", { ignoreRestSiblings: true }] };

// Lowest first.
const SERVER_LAYERS = [
	"base",
	"db",
	"http",
	"files",
	"activity",
	"venue",
	"staff",
	"auth",
	"cards",
	"reservations",
	"halls",
	"blocks",
	"setup",
	"guests",
	"partners",
	"waitlist",
	"calls",
	"booking-page",
	"reports",
	"matching",
	"imports",
	"backups",
	"demo",
];
const APP_LAYERS = [
	"assets",
	"constants",
	"src/locales",
	"src/styles",
	"src/config",
	"utils",
	"src/storage",
	"src/stores",
	"services",
	"hooks",
	"components/ui",
	"components/files",
	"components/calendar",
	"components/guests",
	"components/partners",
	"components/bookings",
	"components/blocks",
	"components/numbers",
	"components/booking-form",
	"components/booking-detail",
	"components/floor",
	"components/hall-editor",
	"components/waiting-list",
	"components/day-book",
	"components/calls",
	"components/matching",
	"components/imports",
	"components/reports",
	"components/statements",
	"components/statistics",
	"components/venue",
	"components/home",
	"components/settings",
	"components/screens",
	"app",
];

/**
 * Lets each of `layers`, the folders or files under `root`, import only itself and those before it.
 * That covers `import()` too. None may import an unlisted folder, so a new one has to be given its place.
 */
function dependingOneWay(root, layers) {
	const zones = layers.map((layer, at) => ({
		target: `${root}/${layer}`,
		from: root,
		except: ["node_modules", ...layers.slice(0, at + 1)],
		message: `${layer} may import only what is listed before it in eslint.config.js.`,
	}));
	return {
		files: [`${root}/**/*.{js,jsx}`],
		plugins: importPlugin.flatConfigs.recommended.plugins,
		rules: { "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones }] },
	};
}

// The layers keep services, stores and storage from utils/. These are the ways round them.
const NO_WRITES = "utils/ only works things out. Write from a hook, through a service or a store.";
const utilsWriteNothing = {
	files: ["mobile/utils/**"],
	rules: {
		"no-restricted-globals": [
			"error",
			...["fetch", "XMLHttpRequest", "localStorage", "document"].map((name) => ({
				name,
				message: NO_WRITES,
			})),
		],
		"no-restricted-imports": [
			"error",
			{
				patterns: [
					{
						regex:
							"queryClient|@tanstack|zustand|async-storage|^expo(/fetch|-file-system|-secure-store|-sharing)",
						message: NO_WRITES,
					},
				],
			},
		],
	},
};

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
	dependingOneWay("server", SERVER_LAYERS),
	dependingOneWay("mobile", APP_LAYERS),
	utilsWriteNothing,
	{
		files: ["mobile/*.config.js", "mobile/test/**"],
		languageOptions: { globals: { ...globals.node, ...globals.jest } },
	},
]);
