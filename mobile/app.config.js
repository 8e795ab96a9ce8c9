const PAGE = "#0C0F17";

module.exports = {
	name: "Reservation Book",
	slug: "reservation-book",
	version: "2.0.0",
	platforms: ["ios", "android", "web"],
	icon: "./assets/icon.png",
	backgroundColor: PAGE,
	ios: {
		bundleIdentifier: "app.reservationbook.staff",
		supportsTablet: true,
		infoPlist: {
			NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
			UIStatusBarStyle: "UIStatusBarStyleLightContent",
			NSLocalNetworkUsageDescription: "The app talks to the restaurant's own server.",
		},
	},
	android: {
		package: "app.reservationbook.staff",
		// A backup would copy the kept days, with guests' names, off the device.
		allowBackup: false,
		// Expo's template and the file and keychain libraries ask for these. The app uses none.
		blockedPermissions: [
			"SYSTEM_ALERT_WINDOW",
			"READ_EXTERNAL_STORAGE",
			"WRITE_EXTERNAL_STORAGE",
			"VIBRATE",
			"USE_BIOMETRIC",
			"USE_FINGERPRINT",
		].map((name) => `android.permission.${name}`),
		adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: PAGE },
	},
	web: { output: "single", favicon: "./assets/icon.png" },
	experiments: { baseUrl: "/app" },
	plugins: [
		"expo-font",
		"expo-localization",
		["expo-secure-store", { faceIDPermission: false }],
		["expo-splash-screen", { image: "./assets/icon.png", imageWidth: 200, backgroundColor: PAGE }],
		"@react-native-community/datetimepicker",
		[
			"expo-audio",
			{ microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
		],
		[
			"expo-build-properties",
			{
				// A server on the restaurant's own network usually speaks plain HTTP.
				android: { usesCleartextTraffic: true },
				// Built with Xcode 27, an app without a scene manifest crashes at launch.
				ios: { enableSceneSupport: true },
			},
		],
	],
};
