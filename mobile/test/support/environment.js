// React Native's test environment, with Hermes' Intl, and Node's network and the server's test harness handed in.
const NativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const { imitateHermes } = require("./hermesIntl");

module.exports = class extends NativeEnvironment {
	constructor(config, context) {
		super(config, context);
		imitateHermes(this.global, config.projectConfig.haste.defaultPlatform);
	}

	async setup() {
		await super.setup();
		this.global.host = {
			fetch,
			AbortController,
			...(await import("../../../server/test/support/client.js")),
			...(await import("../../../server/test/support/serverProcess.js")),
		};
	}
};
