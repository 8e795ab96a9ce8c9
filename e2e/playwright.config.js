import { defineConfig } from "@playwright/test";
import { launchOptions, SIZES } from "./support/chromium.js";

export default defineConfig({
	outputDir: "../test-results",
	fullyParallel: true,
	workers: 2,
	timeout: 120_000,
	expect: { timeout: 15_000 },
	reporter: "list",
	use: {
		launchOptions: launchOptions(),
		viewport: SIZES.phone,
		// Far from the venue's zone, so that any use of the device's own shows.
		timezoneId: "America/Los_Angeles",
		actionTimeout: 15_000,
		screenshot: "only-on-failure",
	},
});
