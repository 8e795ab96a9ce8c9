import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "@reservation-book/rules";
import { ok } from "./support/client.js";
import { invalid, pluck } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

const search = (list, typed) => `${list}?q=${encodeURIComponent(typed)}`;

test("umlauts written out, spaces and hyphens make no difference to either search", async () => {
	const { book, list } = await openRestaurant(server);
	await book({ ...ADA, guestName: "Anne-Marie Müller" });
	await book({ ...BEN, guestName: "Jo von der Mueller", on: ["T2"] });
	const expected = {
		Mueller: 2,
		Müller: 2,
		Muller: 1,
		annemarie: 1,
		"anne marie": 1,
		vonder: 1,
		Joe: 0,
		mü: 2,
	};
	for (const [typed, count] of Object.entries(expected)) {
		for (const path of ["/guests", "/reservations"])
			assert.equal((await list(search(path, typed))).length, count, `${path} ${typed}`);
	}
});

test("a booking is found by its card's name and phones, in its own venue only", async () => {
	const { book, list, pass, hostess } = await openRestaurant(server);
	const past = await pass(await book({ ...ADA, at: "13:00" }), "cancelled");
	const upcoming = await book({ ...ADA, guestName: "Her Driver" });
	await book({ ...BEN, on: ["T2"] });
	await ok(
		hostess.patch(`/guests/${past.guestId}`, { name: "Ada Quast", phones: [ADA.phone, "030 23125777"] }),
	);
	for (const typed of ["quast", "q", "5777", "030 23125777"])
		assert.deepEqual(pluck(await list(search("/reservations", typed)), "id"), [upcoming.id, past.id], typed);
	assert.deepEqual(pluck(await list("/reservations?q=quast&status=cancelled"), "id"), [past.id]);
	assert.deepEqual(await (await openRestaurant(server)).list("/reservations?q=quast"), []);
});

test("pages give the upcoming bookings soonest first, then the rest newest first, each once", async () => {
	const { book, hostess, travelTo } = await openRestaurant(server);
	const ids = [];
	for (let day = 0; day < 110; day++) {
		const guestName = day % 2 ? "Her Driver" : ADA.guestName;
		ids.push((await book({ ...ADA, guestName, at: `${addDays(TODAY, day)} 19:00` })).id);
	}
	for (const daysGone of [3, 55, 60, 110]) {
		await travelTo(`${addDays(TODAY, daysGone)} 12:00`);
		const found = [];
		for (let cursor = ""; cursor !== null;) {
			const { items, next } = await ok(hostess.get(`/reservations?q=beispiel${cursor}`));
			assert.ok(items.length <= 50);
			found.push(...pluck(items, "id"));
			cursor = next && `&cursor=${next}`;
		}
		assert.deepEqual(found, [...ids.slice(daysGone), ...ids.slice(0, daysGone).reverse()]);
	}
	await invalid(hostess.get("/reservations?q=beispiel&cursor=rest_nonsense"), "cursor");
});
