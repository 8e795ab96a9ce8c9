import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { up } from "../db/migrations/010-search-keys.js";
import { ok } from "./support/client.js";
import { assertHas, pluck } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

const BACK_TO_THE_FIRST_RELEASE = [
	`alter table reservations drop column "nameFromCard"`,
	`alter table guests drop column "firstBookingId"`,
	`update reservations set "searchKey" = 'anne-marie muller'`,
	`update guests set "searchKey" = 'anne-marie muller'`,
];

const keysIn = (table) => server.db.selectFrom(table).select("searchKey").orderBy("seq").execute();
const storedKeys = async () => [await keysIn("guests"), await keysIn("reservations")];

test("an upgrade gives old records today's search keys, and tells which name came from a card", async () => {
	const { book, edit, list, travelTo, addPartner } = await openRestaurant(server);
	const { id: partnerId } = await addPartner("Hotel Nord");
	await book({ ...ADA, guestName: "Anne-Marie Müller", at: "13:00", partnerId, partnerRef: "V-17" });
	await travelTo("12:30");
	const filled = await book({ phone: ADA.phone, guestName: null });
	const mistyped = await book({ ...BEN, on: ["T2"] });
	const keys = await storedKeys();

	for (const statement of BACK_TO_THE_FIRST_RELEASE) await sql.raw(statement).execute(server.db);
	await server.db.transaction().execute(up);

	assert.deepEqual(await storedKeys(), keys);
	assert.deepEqual(pluck(await list("/guests?q=mueller"), "id"), [filled.guestId]);
	assertHas(await ok(edit(filled, { phone: "+493023125091" })), { guestName: null });
	assertHas(await ok(edit(mistyped, { phone: "+493023125092" })), { guestId: mistyped.guestId });
	assert.deepEqual(pluck(await list("/guests?q=5092"), "id"), [mistyped.guestId]);
});
