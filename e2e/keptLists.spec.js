// What a device shows once the connection is gone: the same on every screen, and all that it has heard.
import fs from "node:fs";
import { ok } from "../server/test/support/client.js";
import {
	button,
	checkbox,
	close,
	dialog,
	field,
	heading,
	openFromMenu,
	radio,
	tab,
	text,
} from "./support/actions.js";
import { expect, friday, test } from "./support/fixtures.js";

const BEN = { guestName: "Ben Sample", phone: "030 23125002" };
const banner = (page) => text(page, /^Offline$/);
const waitingTab = (page) => tab(page, /^Waiting/);

const kept = (page) => page.evaluate(() => Object.keys(localStorage).join());
const weekIsKept = (page) => expect.poll(() => kept(page)).toContain('"day","2027-04-09"');

const isApi = (url) => !url.pathname.startsWith("/app");

/** The next write gets its reply, and no read after it does. */
async function dropAfterNextWrite(page) {
	let hasWritten = false;
	await page.route(isApi, (route) => {
		if (hasWritten) return route.abort();
		hasWritten = route.request().method() !== "GET";
		return route.fallback();
	});
}

async function restartOffline(page) {
	await page.route(isApi, (route) => route.abort());
	await page.reload();
	await expect(banner(page)).toBeVisible();
}

test("a booking saved as the connection drops is in the book and on the plan", async ({ page, house }) => {
	await house.open({ path: `booking?date=2027-04-02&time=17:30&tableId=${house.tables.T1}` });
	await weekIsKept(page);
	await field(page, "Guest name").fill("Ada Example");
	await dropAfterNextWrite(page);
	await button(page, /^Save/).click();
	await expect(banner(page)).toBeVisible();
	await expect(button(page, /^Ada Example · T1/)).toBeVisible();
	await tab(page, "Floor Plan").click();
	await expect(button(page, /^T1 · Booked soon/)).toBeVisible();
	await restartOffline(page);
	await expect(button(page, /^T1 · Booked soon/)).toBeVisible();
});

test("a colleague's change that one screen has shown is on the other", async ({ page, context, house }) => {
	const ben = await house.book({ ...BEN, table: "T2", startAt: friday("17:00") });
	await house.open();
	await weekIsKept(page);
	await house.book({ startAt: friday("17:30") });
	await expect(button(page, /^Ada Example · T1/)).toBeVisible();
	await context.setOffline(true);
	await tab(page, "Floor Plan").click();
	await expect(button(page, /^T1 · Booked soon/)).toBeVisible();

	await context.setOffline(false);
	await house.move(ben, "seated", "finished");
	await expect(button(page, /^T2 · Free/)).toBeVisible();
	await context.setOffline(true);
	await tab(page, "Day Book").click();
	await expect(button(page, /^Ben Sample.*Finished/)).toBeVisible();
});

test("a booking that moved to another day leaves its old day", async ({ page, context, house }) => {
	const { id, version } = await house.book({ startAt: "2027-04-04T19:00:00+02:00" });
	await house.open();
	await weekIsKept(page);
	await ok(
		house.manager.patch(`/reservations/${id}`, { version, startAt: friday("19:00"), endAt: friday("21:00") }),
	);
	await expect(button(page, /^Ada Example · T1/)).toBeVisible();
	await context.setOffline(true);
	await radio(page, /^Sunday 4 April/).click();
	await expect(text(page, "No bookings yet")).toBeVisible();
	await expect(button(page, /^Ada Example/)).toHaveCount(0);
});

test("a party that is finished to make room shows as finished at once", async ({ page, house }) => {
	await house.move(await house.book({ ...BEN, startAt: friday("16:50"), endAt: friday("17:10") }), "seated");
	await house.book({ startAt: friday("17:10") });
	await house.open();
	await weekIsKept(page);
	await button(page, /^Ada Example · T1/).click();
	await button(dialog(page), "Seat").click();
	await expect(button(page, /^Finish Ben Sample/)).toBeVisible();
	await dropAfterNextWrite(page);
	await button(page, /^Finish Ben Sample/).click();
	await expect(button(page, /^Finish Ben Sample/)).toHaveCount(0);
	await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('"finished"');
	await restartOffline(page);
	await expect(button(page, /^Ben Sample.*Finished/)).toBeVisible();
	await expect(button(page, /^Ada Example.*Seated/)).toBeVisible();
});

test("both parties of a swap show at their new tables at once", async ({ page, house }) => {
	await house.book({ startAt: friday("17:30") });
	await house.book({ ...BEN, table: "T2", startAt: friday("17:30") });
	await house.open();
	await weekIsKept(page);
	await button(page, /^Ada Example · T1/).click();
	await button(page, "Move table").click();
	await checkbox(page, /^T2/).click();
	await dropAfterNextWrite(page);
	await button(page, "Swap with Ben Sample").click();
	await expect(button(page, "Swap with Ben Sample")).toHaveCount(0);
	await close(page);
	await expect(button(page, /^Ada Example · T2/)).toBeVisible();
	await expect(button(page, /^Ben Sample · T1/)).toBeVisible();
});

test("the Waiting List is kept without having been opened", async ({ page, house }) => {
	await ok(house.manager.post("/waitlist", { ...BEN, partySize: 2, source: "walkin" }));
	await house.open();
	await weekIsKept(page);
	await restartOffline(page);
	await waitingTab(page).click();
	await expect(text(page, "Ben Sample")).toBeVisible();
});

test("a party seated from the Waiting List is off it and at its table at once", async ({ page, house }) => {
	await ok(house.manager.post("/waitlist", { ...BEN, partySize: 2, source: "walkin" }));
	await house.open({ path: "waiting" });
	await weekIsKept(page);
	await button(page, /^Seat/).click();
	await dropAfterNextWrite(page);
	await button(dialog(page), /^Seat/).click();
	await expect(banner(page)).toBeVisible();
	await expect(button(page, /^Seat/)).toHaveCount(0);
	await tab(page, "Floor Plan").click();
	await expect(button(page, /^T\d · Seated.*Ben Sample/)).toBeVisible();
});

test("the Hall Editor, first opened offline, loads when the connection returns", async ({
	page,
	context,
	house,
}) => {
	await house.open();
	await weekIsKept(page);
	await context.setOffline(true);
	await openFromMenu(page, /^Hall Editor/);
	await expect(banner(page)).toBeVisible();
	await expect(button(page, "Add tables")).toHaveCount(0);
	await context.setOffline(false);
	await expect(button(page, "Add tables")).toBeEnabled();
});

test("what the first release kept opens with no server", async ({ page, house }) => {
	// The storage of that release's web app, with made-up guests.
	const entries = JSON.parse(fs.readFileSync(new URL("support/keptByFirstRelease.json", import.meta.url)));
	await page.clock.install({ time: new Date(friday("17:05")) });
	await page.addInitScript((entries) => {
		for (const [key, entry] of Object.entries(entries)) {
			const state = { ...entry.state, dataUpdatedAt: Date.now() };
			localStorage.setItem(key, JSON.stringify({ ...entry, state }));
		}
	}, entries);
	await page.route(isApi, (route) => route.abort());
	await house.open();

	await expect(banner(page)).toBeVisible();
	await button(page, /^Ben Sample · T2/).click();
	await expect(button(dialog(page), "Finish")).toBeDisabled();
	await close(page);
	await tab(page, "List").click();
	await expect(button(page, /Ada Example/)).toBeVisible();
	await tab(page, "Floor Plan").click();
	await expect(button(page, /^T1 · Booked soon/)).toBeVisible();
	await expect(button(page, /^T2 · Seated/)).toBeVisible();
	await waitingTab(page).click();
	await expect(text(page, "Cleo Waiting")).toBeVisible();
	await openFromMenu(page, /^Settings/);
	await expect(heading(page, "Settings")).toBeVisible();
});
