// Redraws the manual's pictures from the made-up venue.
import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { ok } from "../server/test/support/client.js";
import { button, openApp, text } from "./support/actions.js";
import { launchOptions, SIZES } from "./support/chromium.js";
import { startLiveServer } from "./support/liveServer.js";
import { openDemo, tour, TOUR_TIME } from "./support/tour.js";

const IMAGES = fileURLToPath(new URL("../docs/images/", import.meta.url));
// In the tour's order.
const FROM_TOUR = {
	tablet: ["day-book"],
	phone: ["form", "floor-plan", "guest-card", "reports", "incoming-call"],
};

const capture = (page, name) => page.screenshot({ path: `${IMAGES}${name}.png` });

async function withDemo(browser, size, draw) {
	const server = await startLiveServer(TOUR_TIME);
	const page = await browser.newPage({ viewport: SIZES[size] });
	await draw(page, server, await openDemo(server));
	await page.close();
	await server.stop();
}

async function monthEnd(page, server, manager) {
	const [partner] = (await ok(manager.get("/partners"))).items;
	const table = (await ok(manager.get("/tables"))).items.at(-1);
	const forgotten = {
		guestName: "Ben Sample",
		partySize: 4,
		startAt: "2027-03-30T10:00:00+02:00",
		tableIds: [table.id],
	};
	await ok(manager.post("/reservations", { ...forgotten, source: "partner", partnerId: partner.id }));

	await openApp(page, server, manager, { path: `reports/${partner.id}` });
	await text(page, /is unresolved/).waitFor();
	await capture(page, "partner-report");

	const pdf = await manager.get(
		`/reports?type=partner&partnerId=${partner.id}&from=2027-03-01&to=2027-03-31&format=pdf`,
	);
	execFileSync("pdftoppm", ["-png", "-r", "100", "-H", "560", "-singlefile", "-", `${IMAGES}partner-pdf`], {
		input: pdf.bytes,
	});
	await button(page, /^Came/).click();
	await button(page, /^Changed/).evaluate((row) => row.scrollIntoView({ block: "center" }));
	await capture(page, "partner-differences");
}

// The tour is left at the last picture, and ends when its page is closed.
const fromTour = (names) => (page, server, manager) =>
	new Promise((resolve, reject) => {
		async function onScreen(name) {
			if (!names.includes(name)) return;
			await page.waitForTimeout(500);
			await capture(page, name);
			if (name === names.at(-1)) resolve();
		}
		tour(page, server, { manager, theme: "dark", onScreen }).then(resolve, reject);
	});

const browser = await chromium.launch(launchOptions());
await Promise.all([
	...Object.entries(FROM_TOUR).map(([size, names]) => withDemo(browser, size, fromTour(names))),
	withDemo(browser, "phone", monthEnd),
]);
await browser.close();
