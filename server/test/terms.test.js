import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { assertHas, conflict, forbidden, invalid, pluck } from "./support/expect.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

async function openWithPartner(options) {
	const place = await openRestaurant(server, options);
	const { id: partnerId } = await place.addPartner("Hotel Astoria");
	const url = `/partners/${partnerId}/terms`;
	return {
		...place,
		partnerId,
		url,
		setTerms: (terms) => place.manager.post(url, { from: TODAY, ...terms }),
	};
}

test("terms are listed by date, and sending the same date again corrects them", async () => {
	const { setTerms, list, url } = await openWithPartner();
	const later = await setTerms({ from: "2027-04-01", perCover: 300, percent: 7.5 });
	const earlier = await setTerms({ from: "2027-01-01", perBooking: 500 });
	const again = await setTerms({ from: "2027-01-01", perCover: 250 });
	assert.deepEqual(pluck([later, earlier, again], "status"), [201, 201, 200]);
	const [first, second, ...more] = await list(url);
	assertHas(first, { id: earlier.body.id, from: "2027-01-01", perBooking: 0, perCover: 250, percent: 0 });
	assertHas(second, { from: "2027-04-01", perBooking: 0, perCover: 300, percent: 7.5 });
	assert.deepEqual(more, []);
});

test("terms can be moved to a free date and removed, and the amounts follow", async () => {
	const { setTerms, manager, book, pass, partnerId } = await openWithPartner();
	await pass(await book({ partnerId, at: "12:00" }), "seated");
	const owed = async () =>
		(await ok(manager.get(`/reports?type=partner&partnerId=${partnerId}&from=${TODAY}&to=${TODAY}`))).totals
			.amount;
	const old = await ok(setTerms({ from: "2027-01-01", perCover: 100 }));
	const { id } = await ok(setTerms({ from: "2028-01-01", perCover: 300 }));
	assert.equal(await owed(), 200);

	await conflict(manager.put(`/terms/${id}`, { from: old.from, perCover: 300 }), "duplicate");
	await ok(manager.put(`/terms/${id}`, { from: TODAY, perCover: 300 }));
	assert.equal(await owed(), 600);
	await ok(manager.delete(`/terms/${id}`));
	assert.equal(await owed(), 200);
	await ok(setTerms({ perCover: 0 }));
	assert.equal(await owed(), 0);
});

test("bad terms are refused with their cause, and nothing is stored", async () => {
	const { setTerms, list, url } = await openWithPartner();
	for (const [terms, field, cause] of [
		[{ perCover: 2.5 }, "perCover", /whole number of minor units/],
		[{ perCover: "2,50" }, "perCover", /whole number of minor units/],
		[{ perBooking: -1 }, "perBooking", /cannot be negative/],
		[{ perBooking: 1e15 }, "perBooking", /too large/],
		[{ percent: 100.01 }, "percent", /from 0 to 100/],
		[{ percent: 7.125 }, "percent", /at most 2 decimals/],
		[{ percent: 5, from: "2027-02-30" }, "from", /date that exists/],
		[{ perGuest: 250 }, "perBooking", /at least one rate/],
	]) {
		assert.match((await invalid(setTerms(terms), field)).fields[field], cause);
	}
	assert.deepEqual(await list(url), []);
});

test("the log names the partner, the date and the currency of terms, also once they are removed", async () => {
	const { setTerms, manager, list } = await openWithPartner();
	await ok(setTerms({ perCover: 250 }));
	const { id } = await ok(setTerms({ perCover: 300 }));
	await ok(manager.delete(`/terms/${id}`));
	await ok(manager.patch("/venue", { currency: "JPY" }));
	const rows = (await list("/activity")).filter(({ entity }) => entity === "terms").reverse();
	assert.deepEqual(
		rows.map(({ subject, changes }) => [subject, changes.from.to ?? changes.from.from, changes.perCover]),
		[
			["Hotel Astoria", TODAY, { from: null, to: 250, currency: "EUR" }],
			["Hotel Astoria", TODAY, { from: 250, to: 300, currency: "EUR" }],
			["Hotel Astoria", TODAY, { from: 300, to: null, currency: "EUR" }],
		],
	);
});

test("a venue's currency is its country's unless it is given, and does not follow a later country", async () => {
	assert.equal((await openRestaurant(server, { venue: { country: "JP" } })).venue.currency, "JPY");
	const { venue, manager } = await openRestaurant(server, { venue: { currency: " chf" } });
	assert.equal(venue.currency, "CHF");
	assert.equal((await ok(manager.patch("/venue", { country: "GB" }))).currency, "CHF");
	await invalid(manager.patch("/venue", { currency: "Euro" }), "currency");
});

test("the currency cannot change while terms or bills are kept in it", async () => {
	const { setTerms, manager, book, pass, edit, partnerId } = await openWithPartner();
	const change = (currency) => manager.patch("/venue", { currency });
	await ok(setTerms({ percent: 10 }));
	await ok(change("CHF"));

	const { id } = await ok(setTerms({ perCover: 250 }));
	assert.match((await invalid(change("JPY"), "currency")).message, /terms are recorded in CHF.*read as JPY/);
	await ok(change("CHF"));
	await ok(manager.delete(`/terms/${id}`));

	const booking = await pass(await book({ partnerId, at: "12:00" }), "seated");
	await ok(edit(booking, { billAmount: 8000 }, manager));
	assert.match((await invalid(change("JPY"), "currency")).message, /bills are recorded in CHF/);
	await ok(edit(booking, { billAmount: null }, manager));
	assert.equal((await ok(change("JPY"))).currency, "JPY");
});

test("a statement holds the currency until it is withdrawn, and is named in the log", async () => {
	const { setTerms, manager, partnerId, list } = await openWithPartner();
	await ok(setTerms({ from: "2027-01-01", percent: 10 }));
	const { id } = await ok(
		manager.post(`/partners/${partnerId}/statements`, { from: "2027-01-01", to: "2027-01-31" }),
	);
	assert.equal((await list("/activity"))[0].subject, "Hotel Astoria #1");
	const { message } = await invalid(manager.patch("/venue", { currency: "CHF" }), "currency");
	assert.match(message, /Statements are recorded in EUR/);
	await ok(manager.delete(`/statements/${id}`));
	await ok(manager.patch("/venue", { currency: "CHF" }));
});

test("a hostess is given no terms, bills or amounts, and can set none", async () => {
	const { setTerms, manager, hostess, book, pass, edit, tryStatus, tryBooking, partnerId, url } =
		await openWithPartner();
	const terms = await ok(setTerms({ perBooking: 31_337, perCover: 42_424, percent: 10 }));
	const booking = await pass(await book({ ...ADA, partnerId, at: "12:00" }), "seated");
	await ok(edit(booking, { billAmount: 987_654 }, manager));

	const day = `from=${TODAY}&to=${TODAY}`;
	const reads = [
		"/me",
		"/partners",
		"/guests",
		`/guests/${booking.guestId}`,
		`/reservations?${day}`,
		`/reservations/${booking.id}`,
	];
	const replies = [
		...(await Promise.all(reads.map((path) => ok(hostess.get(path))))),
		await conflict(tryBooking({ at: "12:30" }), "overlap"),
		await conflict(edit(booking, { note: "Late", version: 1 }), "stale"),
		await ok(edit(booking, { note: "Cake" })),
		await ok(tryStatus(booking, "finished")),
	];
	for (const reply of replies)
		assert.doesNotMatch(JSON.stringify(reply), /amount|perCover|perBooking|percent|:(31337|42424|987654)/i);

	for (const path of [url, "/activity", `/reports?type=partners&${day}`]) await forbidden(hostess.get(path));
	await forbidden(hostess.post(url, terms));
	await forbidden(hostess.put(`/terms/${terms.id}`, terms));
	await forbidden(hostess.delete(`/terms/${terms.id}`));
	await forbidden(edit(booking, { billAmount: 1 }));
});
