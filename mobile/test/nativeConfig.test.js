// The Info.plist and Android manifest that a build would get. Generating them needs no SDK.
import { execFileSync } from "node:child_process";
import path from "node:path";
import { THEMES } from "../src/styles/themes";

const printed = execFileSync(
	process.execPath,
	[require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
	{ cwd: path.join(__dirname, ".."), env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
);
const { ios, android } = JSON.parse(printed.toString())._internal.modResults;

test("iOS has a scene manifest", () => {
	const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
	expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
		{ UISceneDelegateClassName: expect.stringContaining("SceneDelegate") },
	]);
});

test("iOS asks for the local network and nothing else", () => {
	const asked = Object.keys(ios.infoPlist).filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key));
	expect(asked).toEqual(["NSLocalNetworkUsageDescription"]);
});

test("Android keeps the permissions in use, and strikes those that libraries would add", () => {
	const permissions = android.manifest.manifest["uses-permission"].map(({ $ }) => $);
	const named = (node) =>
		permissions
			.filter((permission) => permission["tools:node"] === node)
			.map((permission) => permission["android:name"].replace("android.permission.", ""))
			.sort();
	expect(named(undefined)).toEqual(["INTERNET", "MODIFY_AUDIO_SETTINGS"]);
	expect(named("remove")).toEqual([
		"READ_EXTERNAL_STORAGE",
		"SYSTEM_ALERT_WINDOW",
		"USE_BIOMETRIC",
		"USE_FINGERPRINT",
		"VIBRATE",
		"WRITE_EXTERNAL_STORAGE",
	]);
});

test("Android backs nothing up, and reaches a server on plain HTTP", () => {
	expect(android.manifest.manifest.application[0].$).toMatchObject({
		"android:allowBackup": "false",
		"android:usesCleartextTraffic": "true",
	});
});

test("the launch screen is the icon on the dark ground", () => {
	const valueOf = (items, name) => items.find(({ $ }) => $.name === name)?._;
	expect(valueOf(android.colors.resources.color, "splashscreen_background")).toBe(THEMES.dark.page);
	const { item } = android.styles.resources.style.find(({ $ }) => $.name === "Theme.App.SplashScreen");
	expect(valueOf(item, "windowSplashScreenAnimatedIcon")).toBe("@drawable/splashscreen_logo");

	const storyboard = JSON.stringify(ios.splashScreenStoryboard);
	expect(storyboard).toContain('"image":"SplashScreenLogo"');
	const [red, green, blue] = ["red", "green", "blue"].map((channel) =>
		Math.round(255 * new RegExp(`"${channel}":"([\\d.]+)"`).exec(storyboard)[1]),
	);
	expect(`#${Buffer.from([red, green, blue]).toString("hex").toUpperCase()}`).toBe(THEMES.dark.page);
});
