// The question before a blacklisted guest is seated, from every place that seats.
import { v7 as newId } from "uuid";
import { ok } from "../server/test/support/client.js";
import { button, dialog, field, heading, tab, text } from "./support/actions.js";
import { SIZES } from "./support/chromium.js";
import { ADA, expect, friday, test } from "./support/fixtures.js";

const LIST = { preferences: { bookView: "list" } };

test.use({ startTime: friday("18:55") });

async function bookBanned(house) {
	const booking = await house.book();
	await ok(house.manager.patch(`/guests/${booking.guestId}`, { listStatus: "black" }));
	return booking;
}

const seatedOf = async (house) => (await house.day()).filter(({ status }) => status === "seated");

// Each prepares the banned booking, and returns the tap that would seat its guest.
const WAYS_TO_SEAT = {
	async "the list"(page, house) {
		await house.open(LIST);
		return () => button(page, "Seat Ada Example").click();
	},
	async "the detail"(page, house) {
		await house.open();
		await button(page, /^Ada Example · T1/).click();
		return () => button(page, "Seat").click();
	},
	async "the arrivals beside the plan"(page, house) {
		await page.setViewportSize(SIZES.tablet);
		await house.open({ path: "floor" });
		return () => button(page, "Seat Ada Example").click();
	},
	async "the walk-in sheet, before the lookup has answered"(page, house) {
		await page.route(/\/guests\?phone/, async (route) => {
			await new Promise((resolve) => setTimeout(resolve, 1000));
			await route.fallback();
		});
		await house.open({ path: "floor" });
		await button(page, /^T2 · Free/).click();
		await field(page, /^Phone/).fill(ADA.phone);
		return () => button(page, "Seat 2 guests").click();
	},
	async "the form"(page, house) {
		await house.open();
		await button(page, "Add a booking").click();
		await page.getByRole("radio", { name: "Walk-in" }).click();
		await field(page, "Phone").fill(ADA.phone);
		return () => button(page, /^(Seat|Save).*T2/).click();
	},
	async "Book again"(page, house, booking, server) {
		server.setTime(friday("19:40"));
		await house.move(booking, "noshow");
		await house.open(LIST);
		await button(page, /^19:00 · Ada Example/).click();
		await button(page, "Book again").click();
		return () => button(page, /^(Seat|Save).*T1/).click();
	},
	async Reopen(page, house, booking) {
		await house.move(booking, "seated", "finished");
		await house.open(LIST);
		await button(page, /^\d\d:\d\d · Ada Example/).click();
		return async () => {
			await button(page, /^Reopen/).click();
			await button(dialog(page), /seated/i).click();
		};
	},
};

for (const [way, prepare] of Object.entries(WAYS_TO_SEAT)) {
	test(`seating a blacklisted guest asks first: ${way}`, async ({ page, server, house }) => {
		const seat = await prepare(page, house, await bookBanned(house), server);
		await seat();
		await expect(heading(page, "Ada Example is blacklisted")).toBeVisible();
		await button(dialog(page), "Go back").click();
		expect(await seatedOf(house)).toEqual([]);
		await seat();
		await button(page, "Seat anyway").click();
		await expect.poll(() => seatedOf(house)).toHaveLength(1);
	});
}

test("the Waiting List asks before it offers tables", async ({ page, house }) => {
	await bookBanned(house);
	await ok(house.manager.post("/waitlist", { id: newId(), ...ADA, partySize: 2 }));
	await house.open();
	await tab(page, /^Waiting/).click();
	await button(page, "Seat Ada Example").click();
	await button(page, "Seat anyway").click();
	await button(dialog(page), "Seat").click();
	await expect.poll(() => seatedOf(house)).toHaveLength(1);
});

test("a walk-in whose card cannot be read is not taken for a clean guest", async ({ page, house }) => {
	await bookBanned(house);
	await page.route(/\/guests\?phone/, (route) => route.fulfill({ status: 500, json: {} }));
	await house.open({ path: "floor" });
	await button(page, /^T2 · Free/).click();
	await field(page, /^Phone/).fill(ADA.phone);
	await button(page, "Seat 2 guests").click();
	await expect(text(dialog(page), "This guest may be blacklisted or have an allergy.")).toBeVisible();
	expect(await seatedOf(house)).toEqual([]);
});
