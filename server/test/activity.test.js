import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, pluck } from "./support/expect.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { furnish, SAMPLED_ROUTES } from "./support/routeSamples.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

async function countRows() {
	const query = server.db.selectFrom("activity").select((eb) => eb.fn.countAll().as("rows"));
	return (await query.executeTakeFirst()).rows;
}

test("every write route but signing in and out leaves an activity row", async () => {
	const onlyReads = ({ method, path }) => method === "GET" || path === "/partners/:id/match";
	const writes = SAMPLED_ROUTES.filter((route) => !onlyReads(route) && !route.path.startsWith("/auth/"));
	for (const { route, access, sample, send } of writes) {
		const { callers, values } = await furnish(server);
		const before = await countRows();
		await ok(send(callers[access], sample(values)));
		assert.ok((await countRows()) > before, `${route} left no row`);
	}
});

test("a refused or repeated write leaves no row", async () => {
	const { book, tryBooking, pass, edit } = await openRestaurant(server);
	const request = { id: newId(), ...ADA };
	const booking = await book(request);
	const before = await countRows();
	await conflict(tryBooking({ phone: "030 23125002" }), "overlap");
	await book(request);
	await pass(booking, "confirmed");
	await ok(edit(booking, { partySize: 2 }));
	assert.equal(await countRows(), before);
});

test("the log keeps old and new values", async () => {
	const { book, edit, list, manager } = await openRestaurant(server);
	const booking = await book(ADA);
	await ok(edit(booking, { partySize: 3, startAt: berlin("18:00"), guestName: "New Name", wishes: "Cake" }));
	await ok(manager.patch(`/guests/${booking.guestId}`, { listStatus: "black", listReason: "Rude" }));
	const [cardEdit, bookingEdit] = await list("/activity");
	assertHas(cardEdit, {
		entity: "guest",
		entityId: booking.guestId,
		changes: { listStatus: { from: "none", to: "black" }, listReason: { from: null, to: "Rude" } },
	});
	assertHas(bookingEdit, {
		action: "edit",
		entity: "reservation",
		entityId: booking.id,
		staffId: booking.createdBy,
		at: berlin("12:00"),
		changes: {
			partySize: { from: 2, to: 3 },
			startAt: { from: berlin("19:00"), to: berlin("18:00") },
			endAt: { from: berlin("21:00"), to: berlin("20:00") },
			guestName: { from: ADA.guestName, to: "New Name" },
			wishes: { from: null, to: "Cake" },
		},
	});
});

test("the log is filtered by staff member and date", async () => {
	const { book, pass, list, travelTo, manager } = await openRestaurant(server);
	await travelTo("2027-03-05 12:00");
	const { createdBy } = await pass(await book({ at: "2027-03-05 19:00" }), "cancelled");
	await book({}, manager);
	const actions = async (filter) => pluck(await list(`/activity?${filter}`), "action");
	assert.deepEqual(await actions("from=2027-03-05"), ["create", "status", "create"]);
	assert.deepEqual(await actions(`from=2027-03-05&staffId=${createdBy}`), ["status", "create"]);
	assert.deepEqual(await actions(`to=${TODAY}&staffId=${createdBy}`), ["create"]);
});

test("a long log is paged with no row lost or repeated", async () => {
	const before = await countRows();
	const tables = Object.fromEntries(Array.from({ length: 150 }, (_, number) => [`T${number}`, {}]));
	const { manager } = await openRestaurant(server, { tables });
	const first = await ok(manager.get("/activity"));
	const second = await ok(manager.get(`/activity?cursor=${first.next}`));
	const ids = pluck([...first.items, ...second.items], "id");
	const written = (await countRows()) - before;
	assert.deepEqual([ids.length, new Set(ids).size, second.next], [written, written, null]);
});
