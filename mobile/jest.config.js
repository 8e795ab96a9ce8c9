// The same tests run under each phone platform's preset, against the real server.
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
	// The presets would pick these libraries' ES modules.
	moduleNameMapper: {
		"^uuid$": require.resolve("uuid"),
		"^country-to-currency$": require.resolve("country-to-currency"),
	},
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 180_000, maxWorkers: 2 };
