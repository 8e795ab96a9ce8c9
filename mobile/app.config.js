const PAGE = "#0C0F17";

module.exports = {
	name: "Reservation Book",
	slug: "reservation-book",
	version: "1.0.0",
	platforms: ["ios", "android", "web"],
	icon: "./assets/icon.png",
	backgroundColor: PAGE,
	ios: {
		bundleIdentifier: "app.reservationbook.staff",
		supportsTablet: true,
		infoPlist: {
			NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
			NSLocalNetworkUsageDescription: "The app talks to the restaurant's own server.",
		},
	},
	android: {
		package: "app.reservationbook.staff",
		// A backup would copy the kept days, with guests' names, off the device.
		allowBackup: false,
		adaptiveIcon: { foregroundImage: "./assets/icon.png", backgroundColor: PAGE },
	},
	web: { output: "single", favicon: "./assets/icon.png" },
	experiments: { baseUrl: "/app" },
	plugins: [
		"expo-font",
		"expo-localization",
		"expo-secure-store",
		"@react-native-community/datetimepicker",
		[
			"expo-audio",
			{ microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
		],
		// A server on the restaurant's own network usually speaks plain HTTP.
		["expo-build-properties", { android: { usesCleartextTraffic: true } }],
	],
};
