import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, countStatuses, forbidden, invalid } from "./support/expect.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();
const TOMORROW = "2027-03-05";
const PERIOD = `from=${TODAY}&to=${TOMORROW}`;

/** Ada's party of 4, sent by a hotel for 11:00. It is noon. */
async function withLunch() {
	const place = await openRestaurant(server);
	const { manager, hostess } = place;
	const hotel = await place.addPartner("Hotel");
	const party = { ...ADA, at: "11:00", partySize: 4, partnerId: hotel.id, partnerRef: "V-1" };
	const lunch = await place.book(party);
	return {
		...place,
		hotel,
		lunch,
		again: (fields, by) => place.tryBooking({ ...party, againOf: lunch.id, ...fields }, by),
		settle: ({ id }, outcome, more) => hostess.post(`/reservations/${id}/settle`, { outcome, ...more }),
		async counts() {
			const { bookings, covers } = await ok(manager.get(`/stats?${PERIOD}`));
			const { visits, noShows, cancels } = await place.cardOf(lunch);
			const days = await place.list(`/reservations/counts?${PERIOD}`);
			const calendar = days.reduce((sum, day) => sum + day.bookings, 0);
			return { bookings, covers, visits, noShows, cancels, calendar };
		},
	};
}

const ONE_VISIT = { bookings: 1, covers: 4, visits: 1, noShows: 0, cancels: 0, calendar: 1 };
const ONE_NO_SHOW = { bookings: 1, covers: 0, visits: 0, noShows: 1, cancels: 0, calendar: 0 };

for (const status of ["noshow", "cancelled"]) {
	test(`a party booked again after ${status} counts once`, async () => {
		const { lunch, again, settle, reread, reopen, counts } = await withLunch();
		await ok(settle(lunch, status));
		const id = newId();
		assertHas(await ok(again({ id })), { warnings: ["in_past", "outside_hours"], outcome: "open" });
		assert.equal((await again({ id })).status, 200);
		await ok(settle({ id }, "came"));
		assertHas(await reread(lunch), { status, outcome: "replaced", replacedBy: id });

		for (const attempt of [
			again(),
			again({ at: `${TOMORROW} 19:00` }),
			reopen(lunch, "seated"),
			settle(lunch, "came"),
		])
			assert.equal((await conflict(attempt, "replaced")).reservation.replacedBy, id);
		assert.deepEqual(await counts(), ONE_VISIT);
	});
}

test("of two devices that book again at once, one succeeds", async () => {
	const { lunch, again, settle } = await withLunch();
	await ok(settle(lunch, "noshow"));
	assert.deepEqual(countStatuses(await Promise.all([again(), again({ on: ["T2"] })])), { 201: 1, 409: 1 });
});

test("a refused booking, or one on another day, replaces nothing", async () => {
	const { lunch, again, settle, reread } = await withLunch();
	await ok(settle(lunch, "noshow"));
	await invalid(again({ partySize: 40 }));
	await ok(again({ at: `${TOMORROW} 19:00` }));
	assertHas(await reread(lunch), { outcome: "noshow", replacedBy: null });
});

test("a replacement that is cancelled or changes partner still stands for the party", async () => {
	const { lunch, again, settle, edit, addPartner, counts } = await withLunch();
	await ok(settle(lunch, "noshow"));
	const second = await ok(again());
	await ok(edit(second, { partnerId: (await addPartner("Tours")).id }));
	await ok(settle(second, "cancelled"));
	assert.deepEqual(await counts(), { ...ONE_NO_SHOW, noShows: 0, cancels: 1 });
	await ok(settle(await ok(again({ againOf: second.id })), "came"));
	assert.deepEqual(await counts(), ONE_VISIT);
});

test("a replacement that moves to another day lets the original count again", async () => {
	const { lunch, again, settle, edit, reread } = await withLunch();
	await ok(settle(lunch, "noshow"));
	const second = await ok(again());
	await ok(edit(second, { startAt: berlin("20:00") }));
	assertHas(await reread(lunch), { outcome: "replaced" });
	await ok(edit(second, { startAt: berlin(`${TOMORROW} 20:00`) }));
	assertHas(await reread(lunch), { outcome: "noshow", replacedBy: null });
});

test("a manager's head count of 0 is a no-show, days later, and can be undone", async () => {
	const { lunch, settle, edit, tryStatus, manager, travelTo, counts } = await withLunch();
	await invalid(edit(lunch, { arrivedSize: 0 }, manager), "arrivedSize");
	await ok(settle(lunch, "came"));
	await forbidden(edit(lunch, { arrivedSize: 0 }));
	await forbidden(tryStatus(lunch, "finished", { arrivedSize: 0 }));
	await travelTo("2027-03-09 12:00");
	assertHas(await ok(edit(lunch, { arrivedSize: 0 }, manager)), { status: "finished", outcome: "noshow" });
	assert.deepEqual(await counts(), ONE_NO_SHOW);
	await ok(edit(lunch, { arrivedSize: 4 }, manager));
	assert.deepEqual(await counts(), ONE_VISIT);
});

test("a head count of 0 frees the table, goes on reopening, and stays once replaced", async () => {
	const { lunch, again, pass, edit, reopen, manager } = await withLunch();
	const nobodyCame = () => ok(edit(lunch, { arrivedSize: 0 }, manager));
	await pass(lunch, "seated");
	assertHas(await nobodyCame(), { status: "finished", outcome: "noshow" });
	assertHas(await ok(reopen(lunch, "seated")), { arrivedSize: null, outcome: "came" });
	await nobodyCame();
	await ok(again());
	await conflict(edit(lunch, { arrivedSize: 4 }, manager), "replaced");
});

test("settling leaves the party that is at the table now alone, and can be repeated", async () => {
	const { lunch, book, pass, settle, reread, travelTo } = await withLunch();
	await travelTo("19:30");
	const dinner = await pass(await book(), "seated");
	const settled = await ok(settle(lunch, "came", { arrivedSize: 3 }));
	assertHas(settled, { status: "finished", outcome: "came", arrivedSize: 3, seatedAt: lunch.startAt });
	assert.deepEqual(await ok(settle(lunch, "came", { arrivedSize: 3 })), settled);
	await conflict(settle(lunch, "noshow"), "bad_transition");
	assertHas(await reread(dinner), { status: "seated", version: dinner.version });
});

test("settling refuses what cannot have happened", async () => {
	const { lunch, book, pass, settle } = await withLunch();
	const dinner = await book();
	for (const outcome of ["came", "noshow"]) await conflict(settle(dinner, outcome), "bad_transition");
	await invalid(settle(lunch, "replaced"), "outcome");
	await invalid(settle(lunch, "came", { arrivedSize: 0 }), "arrivedSize");
	await invalid(settle(lunch, "noshow", { arrivedSize: 2 }), "arrivedSize");
	await conflict(settle(await pass(lunch, "seated"), "noshow"), "bad_transition");
});

test("an online request that is settled as came is a visit on a card", async () => {
	const { goOnline, askOnline, day, hostess, travelTo, cardOf } = await openRestaurant(server);
	await goOnline();
	await ok(askOnline());
	await travelTo(`${TOMORROW} 12:00`);
	const [{ id }] = await day();
	const settled = await ok(hostess.post(`/reservations/${id}/settle`, { outcome: "came" }));
	assertHas(await cardOf(settled), { name: ADA.guestName, visits: 1 });
});

test("a change of partner clears the reference unless one is given, and keeps the bill", async () => {
	const { lunch, hotel, addPartner, edit, manager } = await withLunch();
	const tours = await addPartner("Tours");
	assertHas(await ok(edit(lunch, { partnerId: hotel.id, billAmount: 9000 }, manager)), { partnerRef: "V-1" });
	assertHas(await ok(edit(lunch, { partnerId: tours.id }, manager)), { partnerRef: null, billAmount: 9000 });
	assertHas(await ok(edit(lunch, { partnerId: hotel.id, partnerRef: "V-2" })), { partnerRef: "V-2" });
});

test("once a day is over a hostess can only settle its bookings", async () => {
	const { lunch, again, book, tryBooking, edit, settle, tables, hostess, manager, travelTo } =
		await withLunch();
	const [next, missed] = [await book({ at: "2027-04-05 19:00" }), await book()];
	await travelTo("2027-04-05 12:00");
	for (const change of [
		{ partySize: 3 },
		{ startAt: berlin("2027-04-05 13:00") },
		{ guestName: "Someone Else" },
		{ tableIds: [tables.T2] },
		{ source: "phone" },
	])
		await forbidden(edit(lunch, change));
	await forbidden(edit(next, { startAt: berlin("15:00") }));
	await forbidden(tryBooking({ at: "15:00" }, hostess));

	await ok(settle(missed, "came", { arrivedSize: 3 }));
	await forbidden(settle(missed, "came", { arrivedSize: 4 }));
	await ok(edit(lunch, { partySize: 3 }, manager));
	await ok(settle(lunch, "noshow"));
	await forbidden(again({}, hostess));
	await ok(again({ at: "2027-04-06 19:00" }, hostess));
});

test("a hostess looks after a party that is seated past the end of its day", async () => {
	const { book, pass, edit, tables, travelTo } = await openRestaurant(server);
	await travelTo("23:00");
	const party = await pass(await book({ at: "23:00" }), "seated");
	await travelTo(`${TOMORROW} 00:30`);
	await ok(edit(party, { tableIds: [tables.T2], endAt: berlin(`${TOMORROW} 02:00`), note: "Taxi at 2" }));
	await forbidden(edit(party, { partySize: 4 }));
	await forbidden(edit(party, { startAt: berlin(`${TOMORROW} 00:15`) }));
	await pass(party, "finished");
});
