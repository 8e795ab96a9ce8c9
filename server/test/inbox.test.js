import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { write } from "../activity/write.js";
import { getOwn } from "../db/ownership.js";
import { updateBooking } from "../reservations/store.js";
import { atVenue, venueWhere } from "../venue/venues.js";
import { ok } from "./support/client.js";
import { assertHas, conflict, invalid, pluck } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();
const CARL = { guestName: "Carl Example", phone: "030 23125003" };

async function openInbox() {
	const place = await openRestaurant(server, { tables: { T1: {}, T2: {}, T3: {}, T4: {} } });
	await place.goOnline();
	const inbox = () => place.list("/reservations/inbox");
	async function ask(request) {
		const known = pluck(await inbox(), "id");
		await ok(place.askOnline(request));
		return (await inbox()).find(({ id }) => !known.includes(id));
	}
	async function asGuest({ id }, changes) {
		const venue = await venueWhere(server.db, "slug", place.venue.slug);
		const now = Date.parse(berlin("12:00"));
		await write({ db: server.db, now, ...atVenue(venue, now) }, async (ctx) =>
			updateBooking(ctx, await getOwn(ctx, "reservations", id), { ...changes, seenAt: null }, "edit"),
		);
	}
	const post = ({ id }, step, body) => place.hostess.post(`/reservations/${id}/${step}`, body);
	const decline = (...requests) =>
		place.hostess.post("/reservations/decline", {
			requests: requests.map(({ id, version }) => ({ id, version })),
		});
	return { ...place, inbox, ask, asGuest, post, decline };
}

test("a request stays in the inbox, seen or not, until it is confirmed or cancelled", async () => {
	const { ask, inbox, book, list, pass, post } = await openInbox();
	await book({ source: "online", on: ["T4"] });
	const later = await ask({ at: "2027-04-20 19:00" });
	const today = await ask(BEN);
	await ok(post(later, "seen"));
	assert.deepEqual(pluck(await inbox(), "id"), [today.id, later.id]);
	assert.deepEqual(pluck(await list("/reservations?unseen=true"), "id"), [today.id]);
	await pass(later, "confirmed");
	await pass(today, "cancelled");
	assert.deepEqual(await inbox(), []);
});

test("the same phone twice on one day is a possible duplicate while both stand", async () => {
	const { ask, inbox, book, pass, hostess } = await openInbox();
	const twins = async () => (await inbox()).map((request) => request.possibleDuplicateOf);
	const first = await ask();
	await ask({ at: "2027-04-20 19:00" });
	assert.deepEqual(await twins(), [null, null]);
	const second = await ask({ partySize: 3 });
	assert.deepEqual(await twins(), [second.id, first.id, null]);
	assertHas(await ok(hostess.get(`/reservations/${first.id}`)), { possibleDuplicateOf: second.id });
	await pass(first, "cancelled");
	const byPhone = await book({ ...ADA, at: "2027-04-20 13:00" });
	assert.deepEqual(await twins(), [null, byPhone.id]);
});

test("a concierge's many guests are no duplicates", async () => {
	const { ask, inbox, addPartner, manager } = await openInbox();
	const hotel = await addPartner("Hotel");
	await ok(manager.patch(`/partners/${hotel.id}`, { phones: [CARL.phone] }));
	for (const guestName of ["One", "Two"]) await ask({ guestName, phone: CARL.phone });
	const link = await ok(manager.put(`/partners/${hotel.id}/link`));
	const partnerKey = link.key;
	for (const guestName of ["Three", "Four"]) await ask({ guestName, partnerKey });
	assert.deepEqual(pluck(await inbox(), "possibleDuplicateOf"), [null, null, null, null]);
});

test("declining several passes over one that was confirmed or changed meanwhile", async () => {
	const { ask, asGuest, decline, pass, day, book } = await openInbox();
	const [ada, ben, carl] = [await ask(), await ask(BEN), await ask(CARL)];
	await pass(ben, "confirmed");
	await asGuest(carl, { partySize: 3 });
	await invalid(decline(ada, { id: newId() }), "requests");
	const own = await book({ on: ["T4"] });
	const { declined, skipped } = await ok(decline(ada, ada, { id: ben.id }, carl, own));
	assert.deepEqual([pluck(declined, "id"), pluck(skipped, "id")], [[ada.id], [ben.id, carl.id, own.id]]);
	assert.deepEqual(pluck(await day(), "status"), ["cancelled", "confirmed", "pending", "confirmed"]);
	assert.deepEqual((await ok(decline(ada))).declined, []);
});

test("a guest's change and cancellation return to the inbox and say what happened", async () => {
	const { ask, asGuest, inbox, pass, post } = await openInbox();
	const request = await ask();
	assert.equal(request.guestChange, null);
	await asGuest(request, { partySize: 3 });
	await asGuest(request, { partySize: 4, startAt: Date.parse(berlin("18:30")) });
	assert.deepEqual((await inbox())[0].guestChange, {
		startAt: { from: berlin("19:00"), to: berlin("18:30") },
		partySize: { from: 2, to: 4 },
		wishes: false,
		cancelled: false,
	});
	await pass(request, "confirmed");
	await asGuest(request, { wishes: "Nut allergy" });
	const onlyWishes = { startAt: null, partySize: null, wishes: true, cancelled: false };
	assertHas((await inbox())[0], { status: "confirmed", guestChange: onlyWishes });
	await asGuest(request, { status: "cancelled" });
	assert.equal((await inbox())[0].guestChange.cancelled, true);
	await ok(post(request, "seen"));
	assert.deepEqual(await inbox(), []);
});

test("a change that staff were not shown is neither confirmed nor marked seen", async () => {
	const { ask, asGuest, inbox, post } = await openInbox();
	const request = await ask();
	const { version } = request;
	await asGuest(request, { partySize: 4 });
	await conflict(post(request, "status", { status: "confirmed", version }), "stale");
	await conflict(post(request, "advance", { status: "seated", version }), "stale");
	assertHas(await ok(post(request, "seen", { version })), { status: "pending", seenAt: null });
	const confirm = () => ok(post(request, "advance", { status: "confirmed", version: version + 1 }));
	assert.deepEqual(await confirm(), await confirm());

	await asGuest(request, { wishes: "Nut allergy" });
	await ok(post(request, "advance", { status: "seated" }));
	assertHas((await inbox())[0], { status: "seated", seenAt: null });
});
