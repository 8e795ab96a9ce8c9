// A tap sends one write, so backing out or losing the connection never leaves half of it done.
import { clientOf, ok } from "../server/test/support/client.js";
import { button, checkbox, dialog, openFromMenu, radio, tab, text } from "./support/actions.js";
import { ADA, expect, friday, test } from "./support/fixtures.js";

/** The page's writes from now on, each as its method and its path without the id. */
function watchWrites(page) {
	const writes = [];
	page.on("request", (request) => {
		const path = new URL(request.url()).pathname.replace(/\/[\da-f-]{36}/, "");
		if (request.method() !== "GET") writes.push(`${request.method()} ${path}`);
	});
	return writes;
}

const statusesOf = async (house) =>
	Object.fromEntries((await house.day()).map(({ guestName, status }) => [guestName, status]));

const seatSlowEater = async (house) =>
	house.move(await house.book({ guestName: "Slow Eater", phone: null, startAt: friday("17:00") }), "seated");

/** Ada's pending booking of T1 at 19:00. */
async function requestOnline(server, { manager, venue, tables, day }) {
	await ok(manager.patch("/venue", { onlineEnabled: true }));
	const request = { venue: venue.slug, ...ADA, partySize: 2, startAt: friday("19:00") };
	await ok(clientOf(server.send).post("/public/bookings", request));
	expect(await day()).toContainEqual(expect.objectContaining({ status: "pending", tableIds: [tables.T1] }));
}

const ADVANCE = "POST /reservations/advance";
const LIST = { preferences: { bookView: "list" } };

test("Seat takes a pending booking to seated in one request", async ({ page, server, house }) => {
	await requestOnline(server, house);
	server.setTime(friday("19:05"));
	await house.open(LIST);
	const writes = watchWrites(page);
	await button(page, "Seat Ada Example").click();
	await expect(button(page, "Finish Ada Example")).toBeVisible();
	expect(writes).toEqual([ADVANCE]);
});

test("backing out of Seat leaves a booking pending, and finishing the other party is one request", async ({
	page,
	server,
	house,
}) => {
	await seatSlowEater(house);
	await requestOnline(server, house);
	server.setTime(friday("19:05"));
	await house.open(LIST);
	const writes = watchWrites(page);

	await button(page, "Seat Ada Example").click();
	await expect(button(page, "Pick another table")).toBeVisible();
	await button(dialog(page), "Close").click();
	await expect(button(page, "Seat Ada Example")).toBeEnabled();
	expect(await statusesOf(house)).toEqual({ "Slow Eater": "seated", "Ada Example": "pending" });
	expect(writes.splice(0)).toEqual([ADVANCE]);

	await button(page, "Seat Ada Example").click();
	await expect(button(page, "Pick another table")).toBeVisible();
	expect(writes.splice(0)).toEqual([ADVANCE]);
	await button(dialog(page), "Finish Slow Eater").click();
	await expect(button(page, "Finish Ada Example")).toBeVisible();
	expect(writes).toEqual([ADVANCE]);
	expect(await statusesOf(house)).toEqual({ "Slow Eater": "finished", "Ada Example": "seated" });
});

test("nobody is finished for a booking that a colleague has just cancelled", async ({
	page,
	server,
	house,
}) => {
	await seatSlowEater(house);
	const ada = await house.book();
	server.setTime(friday("19:05"));
	await house.open(LIST);
	await button(page, "Seat Ada Example").click();
	await expect(button(page, "Pick another table")).toBeVisible();
	await house.move(ada, "cancelled");
	await button(dialog(page), "Finish Slow Eater").click();
	await expect(text(page, "That did not work")).toBeVisible();
	expect(await statusesOf(house)).toEqual({ "Slow Eater": "seated", "Ada Example": "cancelled" });
});

test("moving a seated party to an occupied table finishes the other in one request", async ({
	page,
	server,
	house,
}) => {
	await seatSlowEater(house);
	const ada = await house.book({ table: "T2" });
	server.setTime(friday("19:05"));
	await house.move(ada, "seated");
	await house.open(LIST);
	await button(page, /^19:00.*Ada Example|^Ada Example/).click();
	await button(page, "Move table").click();
	await checkbox(page, /^T1/).click();
	await button(page, "Move").click();
	await expect(button(page, "Pick another table")).toBeVisible();
	const writes = watchWrites(page);
	await button(dialog(page), "Finish Slow Eater").click();
	await expect(text(dialog(page), "2 guests · T1")).toBeVisible();
	expect(writes).toEqual(["PATCH /reservations"]);
	expect(await statusesOf(house)).toEqual({ "Slow Eater": "finished", "Ada Example": "seated" });
});

test("seating a waiting party at an occupied table finishes the other in one request", async ({
	page,
	server,
	house,
}) => {
	await seatSlowEater(house);
	server.setTime(friday("19:05"));
	await ok(house.manager.post("/waitlist", { guestName: "Wanda Waiting", partySize: 2 }));
	await house.open();
	await tab(page, "Waiting List").click();
	await button(page, "Seat Wanda Waiting").click();
	await checkbox(page, /^T1/).click();
	await button(dialog(page), "Seat").click();
	await expect(button(page, "Pick another table")).toBeVisible();
	const writes = watchWrites(page);
	await button(dialog(page), "Finish Slow Eater").click();
	await expect.poll(() => statusesOf(house)).toEqual({ "Slow Eater": "finished", "Wanda Waiting": "seated" });
	expect(writes).toEqual(["POST /waitlist/seat"]);
});

test("Came on a report's row leaves the party at its table alone", async ({ page, server, house }) => {
	const hotel = await house.addPartner({ name: "Hotel Example" });
	await house.book({ source: "partner", partnerId: hotel.id, startAt: friday("17:00") });
	server.setTime(friday("19:05"));
	await house.move(await house.book({ guestName: "Slow Eater", phone: null }), "seated");
	await house.open();
	await openFromMenu(page, "Reports");
	await radio(page, "This month").click();
	await button(page, /Hotel Example/).click();
	await button(page, "Came: Ada Example").click();
	await expect.poll(() => statusesOf(house)).toEqual({ "Ada Example": "finished", "Slow Eater": "seated" });
});
