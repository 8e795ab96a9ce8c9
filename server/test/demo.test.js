import assert from "node:assert/strict";
import { test } from "node:test";
import { fillDemo } from "../demo/fill.js";
import { LINE_SECRET, REGULAR_PHONE, STAFF } from "../demo/madeUp.js";
import { clientOf, ok, signIn } from "./support/client.js";
import { berlin, startApp } from "./support/testApp.js";

const MOMENTS = {
	"before opening": ["2027-03-04 06:00", "2027-03-04"],
	"in the evening rush": ["2027-12-31 20:10", "2027-12-31"],
	"after midnight on a clock-change night": ["2027-03-28 01:45", "2027-03-27"],
};

for (const [moment, [when, today]] of Object.entries(MOMENTS)) {
	test(`the demo starts ${moment} with a busy day, partners and a working line`, async () => {
		const server = await startApp({ inMemory: true });
		server.now = Date.parse(berlin(when));
		await fillDemo({ db: server.db, settings: server.settings, now: server.now });
		const [manager, hostess] = [
			await signIn(server, STAFF.manager.email),
			await signIn(server, STAFF.hostess.email),
		];
		const count = async (url) => (await ok(hostess.get(url))).items.length;
		assert.ok((await count(`/reservations?from=${today}&to=${today}`)) >= 20);
		assert.deepEqual([await count("/reservations?unseen=true"), await count("/waitlist")], [2, 1]);
		assert.equal(await count("/blocks"), 1);
		assert.equal(await count("/guests?notSeenDays=90"), 4);
		assert.ok((await count(`/reservations?source=walkin&from=2027-01-01&to=${today}`)) >= 50);

		const { rows } = await ok(manager.get("/reports?type=partners&from=2027-01-01&to=2027-12-31"));
		assert.deepEqual(
			rows.map(({ came }) => came > 10),
			[true, true, true],
		);
		for (const { partnerId, amount } of rows) {
			assert.ok(amount > 0);
			assert.equal((await ok(manager.get(`/partners/${partnerId}/statements`))).items[0].state, "paid");
		}
		await ok(
			clientOf(server.send, LINE_SECRET).post("/telephony/events", {
				externalId: "1",
				fromNumber: REGULAR_PHONE,
			}),
		);
		assert.equal((await ok(hostess.get("/calls/incoming"))).items[0].guest.tags.length, 2);
	});
}
