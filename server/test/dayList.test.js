import assert from "node:assert/strict";
import { test } from "node:test";
import { clientOf, ok } from "./support/client.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

test("a day's list follows every kind of change, made by another server process too", async () => {
	const { manager, hostess, book, edit, pass, goOnline, askOnline, addPartner, day } =
		await openRestaurant(server);
	const other = await startApp({ beside: server });
	async function assertCurrent() {
		for (const { token } of [manager, hostess]) {
			const listUpTo = (to) => ok(clientOf(other.send, token).get(`/reservations?from=${TODAY}&to=${to}`));
			// A list of several days is always read afresh.
			assert.deepEqual(await listUpTo(TODAY), await listUpTo("2027-03-05"));
		}
	}
	await assertCurrent();
	const booking = await book({ ...ADA, at: "12:00", partnerId: (await addPartner("Hotel")).id });
	await goOnline();
	for (const change of [
		() => ok(askOnline()),
		async () => ok(hostess.post(`/reservations/${(await day()).at(-1).id}/seen`)),
		() => pass(booking, "seated"),
		() => ok(edit(booking, { billAmount: 5000 }, manager)),
		() => ok(manager.delete(`/guests/${booking.guestId}`)),
	]) {
		await change();
		await assertCurrent();
	}
});
