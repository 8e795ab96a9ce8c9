// React Native's test environment, with Node's own network and the server's test harness handed in.
const NativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

module.exports = class extends NativeEnvironment {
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
