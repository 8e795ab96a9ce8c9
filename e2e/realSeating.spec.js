// Seat, Undo, moving, swapping, Late and Extend, as the hostess does them.
import { ok } from "../server/test/support/client.js";
import { button, checkbox, close, dialog, heading, tab, text } from "./support/actions.js";
import { ADA, expect, freezeReads, friday, test } from "./support/fixtures.js";

const BEN = { guestName: "Ben Sample", phone: null };
const CLEO = { guestName: "Cleo Test", phone: null };

const clockTime = (instant) =>
	new Date(instant).toLocaleTimeString("en-GB", { timeZone: "Europe/Berlin", timeStyle: "short" });

/** A booking as the server has it, such as "seated T1 18:00–20:00". */
async function stored(house, { id }) {
	const { status, tableIds, startAt, endAt } = await ok(house.manager.get(`/reservations/${id}`));
	const labels = Object.keys(house.tables).filter((label) => tableIds.includes(house.tables[label]));
	return `${status} ${labels} ${clockTime(startAt)}–${clockTime(endAt)}`;
}

const expectStored = (house, booking, wanted) => expect.poll(() => stored(house, booking)).toMatch(wanted);

async function openList(page, house) {
	await house.open();
	await tab(page, "List").click();
}

const openDetail = (page, name) => button(page, new RegExp(`^(?!Seat |Finish ).*${name}`)).click();

test("an early party's visit starts now, in one tap, and its booked time stays on the detail", async ({
	page,
	house,
}) => {
	const ada = await house.book({ startAt: friday("20:00") });
	await openList(page, house);
	await button(page, "Seat Ada Example").click();
	await expectStored(house, ada, /^seated T1 17:0\d–19:0\d/);
	await openDetail(page, "Ada Example");
	await expect(text(dialog(page), "Booked for 20:00")).toBeVisible();
	await house.book({ ...BEN, startAt: friday("21:00") });
});

test("a late party is told until when its table is free", async ({ page, server, house }) => {
	const ada = await house.book();
	await house.book({ ...BEN, startAt: friday("21:00") });
	server.setTime(friday("19:50"));
	await openList(page, house);
	await expect(text(page, /5\d min late/)).toBeVisible();
	await button(page, "Seat Ada Example").click();
	await expect(text(page, "Free until 21:00, when Ben Sample is due.")).toBeVisible();
	await button(page, "Seat until 21:00").click();
	await expectStored(house, ada, /^seated T1 19:5\d–21:00/);
});

test("an early party whose table is due is seated at one that is free only now", async ({ page, house }) => {
	const ada = await house.book({ startAt: friday("20:00") });
	await house.book({ ...BEN, startAt: friday("17:10") });
	await house.book({ ...CLEO, table: "T2", startAt: friday("20:00") });
	await openList(page, house);
	await button(page, "Seat Ada Example").click();
	await expect(text(page, "Ben Sample is due here at 17:10.")).toBeVisible();
	await button(page, "Pick another table").click();
	await expect(checkbox(page, /^T2/)).toBeChecked();
	await button(dialog(page), "Seat").click();
	await expectStored(house, ada, /^seated T2 17:0\d–19:0\d/);
});

test("another day's booking moves to today after the question, and Undo Seat takes it back", async ({
	page,
	house,
}) => {
	const ada = await house.book({ startAt: "2027-05-07T19:00:00+02:00" });
	await house.open();
	await button(page, "Find a booking").click();
	await page.getByRole("searchbox").fill("ada");
	await button(dialog(page), /Ada Example/).click();
	await button(dialog(page), "Seat").click();
	await expect(text(page, /Fri 7 May, not today\. Seating them moves it to today\./)).toBeVisible();
	await button(dialog(page), "Seat").click();
	await expect.poll(house.day).toMatchObject([{ id: ada.id, status: "seated" }]);

	await openDetail(page, "Ada Example");
	await expect(text(dialog(page), "Booked for Fri 7 May, 19:00")).toBeVisible();
	await button(page, "Undo Seat").click();
	await expect
		.poll(() => house.day("2027-05-07"))
		.toMatchObject([{ status: "confirmed", startAt: ada.startAt }]);
});

test("Seat on the wrong row is undone from the notice, and for 10 minutes only", async ({
	page,
	server,
	house,
}) => {
	const ada = await house.book();
	await openList(page, house);
	await button(page, "Seat Ada Example").click();
	await button(page, "Undo").click();
	await expect(text(page, "Ada Example is not seated")).toBeVisible();
	await expectStored(house, ada, "confirmed T1 19:00–21:00");

	await button(page, "Seat Ada Example").click();
	await expect(button(page, "Finish Ada Example")).toBeVisible();
	await openDetail(page, "Ada Example");
	await expect(button(page, "Undo Seat")).toBeVisible();
	server.setTime(friday("17:13"));
	await expect(button(page, "Undo Seat")).toHaveCount(0);
});

test("Undo finds another table when the booked one has been given away", async ({ page, house }) => {
	const ada = await house.book({ startAt: friday("20:00") });
	await house.move(ada, "seated");
	await house.book({ ...BEN, startAt: friday("20:00") });
	await openList(page, house);
	await openDetail(page, "Ada Example");
	await button(page, "Undo Seat").click();
	await expect(text(page, /^Their table has been given away/)).toBeVisible();
	await button(dialog(page), "Undo Seat").click();
	await expectStored(house, ada, "confirmed T2 20:00–22:00");
});

test("an overstaying party is not offered a table as free that is due in minutes", async ({
	page,
	server,
	house,
}) => {
	await house.move(await house.book({ startAt: friday("17:00") }), "seated");
	await house.book({ ...BEN, table: "T2", startAt: friday("19:30") });
	server.setTime(friday("19:27"));
	await house.open({ path: "floor" });
	await button(page, /^T1 · Seated/).click();
	await button(page, "Move table").click();
	await checkbox(page, /^T2 · Due 19:30/).click();
	await expect(text(dialog(page), "Ben Sample is due here at 19:30.")).toBeVisible();
});

test("parties seated or waiting stay when the day turns over", async ({ page, server, house }) => {
	server.setTime(friday("22:00"));
	await house.book({ startAt: undefined, seatNow: true });
	await ok(house.manager.post("/waitlist", { ...BEN, partySize: 2 }));
	server.setTime("2027-04-03T00:30:00+02:00");
	await house.open({ path: "floor" });
	await button(page, /^T1 · Seated/).click();
	await expect(text(dialog(page), /(min|h) over/)).toBeVisible();
	await close(page);

	await tab(page, "Waiting List").click();
	await button(page, "Seat Ben Sample").click();
	await button(dialog(page), "Seat").click();
	await expect
		.poll(() => house.day("2027-04-03"))
		.toMatchObject([{ guestName: "Ben Sample", status: "seated", tableIds: [house.tables.T2] }]);
});

test("two parties swap tables in a full house", async ({ page, house }) => {
	const [ada, ben] = [await house.book(), await house.book({ ...BEN, table: "T2" })];
	await openList(page, house);
	await openDetail(page, "Ada Example");
	await button(page, "Move table").click();
	await checkbox(page, /^T2/).click();
	await expect(text(page, "Ada Example: T2 · Ben Sample: T1")).toBeVisible();
	await button(page, "Swap with Ben Sample").click();
	await expect(text(page, "Tables swapped")).toBeVisible();
	await expectStored(house, ada, "confirmed T2 19:00–21:00");
	await expectStored(house, ben, "confirmed T1 19:00–21:00");
});

test("Late takes one tap, and at a clash the visit can end sooner", async ({ page, house }) => {
	const ada = await house.book();
	await house.book({ ...BEN, startAt: friday("21:15") });
	await openList(page, house);
	await openDetail(page, "Ada Example");
	await button(page, "Late by 15 minutes").click();
	await expect(text(page, "Ada Example: 19:15–21:15")).toBeVisible();
	await button(page, "Late by 30 minutes").click();
	await button(page, "Keep T1, until 21:15").click();
	await expectStored(house, ada, "confirmed T1 19:45–21:15");
});

test("Extend at a clash moves the next booking, or the party itself", async ({ page, house }) => {
	const ada = await house.book({ startAt: friday("17:00") });
	await house.move(ada, "seated");
	const ben = await house.book({ ...BEN, startAt: friday("19:00") });
	await openList(page, house);
	await openDetail(page, "Ada Example");
	await button(page, "Extend by 30 minutes").click();
	await button(page, "Move Ben Sample to T2").click();
	await expect(text(page, /^Ben Sample now has T2/)).toBeVisible();
	await button(page, "Save 17:00–19:30 · T1").click();
	await expectStored(house, ada, "seated T1 17:00–19:30");
	await expectStored(house, ben, "confirmed T2 19:00–21:00");

	await house.move(ben, "cancelled");
	await house.book({ ...CLEO, startAt: friday("19:30") });
	await button(page, "Extend by 15 minutes").click();
	await button(page, "Use T2").click();
	await button(page, "Save 17:00–19:45 · T2").click();
	await expectStored(house, ada, "seated T2 17:00–19:45");
});

test("Free until names the day when it is not today", async ({ page, server, house }) => {
	await house.book({ startAt: "2027-04-03T01:00:00+02:00" });
	server.setTime(friday("22:00"));
	await house.open({ path: "floor" });
	await button(page, /^T1 · Free/).click();
	await expect(text(dialog(page), "Free until Sat 3 Apr, 01:00")).toBeVisible();
});

test("a walk-in sheet says when a colleague has just seated its table", async ({ page, house }) => {
	await house.open({ path: "floor" });
	await button(page, /^T1 · Free/).click();
	await house.book({ startAt: undefined, seatNow: true });
	await expect(text(page, "Table just taken. Ada Example is seated here.")).toBeVisible();
	await button(page, "Seat 2 guests").click();
	await expect(text(page, "Table just taken. Choose another table.")).toBeVisible();
	expect(await house.day()).toHaveLength(1);
});

test("seating a waiting party again after a lost reply names the table that it got", async ({
	page,
	house,
}) => {
	await ok(house.manager.post("/waitlist", { ...ADA, partySize: 2 }));
	await house.open({ path: "waiting" });
	await button(page, "Seat Ada Example").click();
	await checkbox(page, /^T1/).click();
	await freezeReads(page);
	async function loseReply(route) {
		const { pathname } = new URL(route.request().url());
		await ok(house.manager.post(pathname, route.request().postDataJSON()));
		await route.abort();
	}
	await page.route(/\/waitlist\/.*\/seat/, loseReply, { times: 1 });
	await button(dialog(page), "Seat").click();
	await expect.poll(house.day).toHaveLength(1);

	await checkbox(page, /^T2/).click();
	await button(dialog(page), "Seat").click();
	await expect(text(page, /^Ada Example is at T1\./)).toBeVisible();
	await expect(heading(page, "Ada Example")).toBeVisible();
	expect(await house.day()).toMatchObject([{ tableIds: [house.tables.T1] }]);
});
