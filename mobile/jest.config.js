// The same tests run under each phone platform's preset, against the real server.
const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const project = (platform) => ({
	preset: `jest-expo/${platform}`,
	displayName: platform,
	roots: ["<rootDir>/test"],
	testEnvironment: "<rootDir>/test/support/environment.js",
	setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/support/nativeModules.js"],
	setupFilesAfterEnv: ["<rootDir>/test/support/missing.js"],
	// jest cannot run the import() of a lazy screen.
	transform: {
		"VenueNavigator\\.jsx$": [
			"babel-jest",
			{ caller: { name: "metro", bundler: "jest", platform }, plugins: ["dynamic-import-node"] },
		],
	},
	// This library comes only as an ES module, so it joins those that the presets transform.
	transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
		pattern.replace("(?!(", "(?!(country-to-currency|"),
	),
	// The presets would pick its browser build, which is an ES module.
	moduleNameMapper: { "^uuid$": require.resolve("uuid") },
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 180_000, maxWorkers: 2 };
