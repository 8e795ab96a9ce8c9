import assert from "node:assert/strict";
import { test } from "node:test";
import { pluck } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

test("one or two letters find a past booking wherever they stand in the name, newest first", async () => {
	const place = await openRestaurant(server);
	await place.book({ guestName: "Wu Xq", at: "13:00" });
	await place.book({ guestName: "王", at: "15:00" });
	await place.book({ guestName: "Xqa Li", at: "17:00" });
	await (await openRestaurant(server)).book({ guestName: "Xq next door" });

	await place.travelTo("2027-05-01 12:00");
	const expected = {
		xq: ["Xqa Li", "Wu Xq"],
		q: ["Xqa Li", "Wu Xq"],
		王: ["王"],
		"li x": ["Xqa Li"],
		zz: [],
	};
	for (const [typed, names] of Object.entries(expected)) {
		const found = await place.list(`/reservations?q=${encodeURIComponent(typed)}`);
		assert.deepEqual(pluck(found, "guestName"), names, typed);
	}
});
