import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { dumpDatabase } from "./support/dump.js";
import { assertHas, conflict, forbidden, invalid, pluck } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

async function withTwoCards() {
	const place = await openRestaurant(server);
	const [ada, ben] = [await place.book(ADA), await place.book({ ...BEN, on: ["T2"] })];
	return {
		...place,
		ada,
		ben,
		change: ({ guestId }, fields) => ok(place.manager.patch(`/guests/${guestId}`, fields)),
		merge: (kept, other, by = place.manager) =>
			by.post(`/guests/${kept.guestId}/merge`, { otherId: other.guestId }),
	};
}

test("a merge keeps phones, bookings, notes, tags and calls, as its preview says", async () => {
	const { ada, ben, manager, change, merge, pass, list, reread, connectLine, day } = await withTwoCards();
	const tagIds = [];
	for (const name of ["Regular", "Wine"])
		tagIds.push((await ok(manager.post("/tags", { name, color: "#000" }))).id);
	await change(ada, { tagIds: [tagIds[0]], birthday: "--03-14" });
	await change(ben, { tagIds, birthday: "1990-03-14", email: "ben@example.com" });
	await ok(manager.post(`/guests/${ben.guestId}/notes`, { kind: "allergy", text: "Peanuts" }));
	await ok((await connectLine())({ externalId: "1", fromNumber: BEN.phone }));
	await pass(ben, "seated");
	await day();

	const preview = await ok(manager.get(`/guests/${ada.guestId}/merge?otherId=${ben.guestId}`));
	assertHas(preview, { bookings: 1, notes: 1 });
	assert.equal((await list("/guests")).length, 2);
	const merged = await ok(merge(ada, ben));
	assert.deepEqual(merged, preview.merged);
	assertHas(merged, {
		name: ADA.guestName,
		phones: [ADA.phone, BEN.phone],
		tagIds,
		birthday: "1990-03-14",
		email: "ben@example.com",
		visits: 1,
		lastVisitOn: TODAY,
	});
	assert.deepEqual(await list("/guests"), [merged]);
	assertHas(await reread(ben), { guestId: ada.guestId, phone: BEN.phone });
	assert.deepEqual(pluck(await day(), "guestId"), [ada.guestId, ada.guestId]);
	assert.deepEqual(pluck(await list(`/guests/${ada.guestId}/notes`), "text"), ["Peanuts"]);
	assert.equal((await list(`/calls?guestId=${ada.guestId}`)).length, 1);
	const cardRows = (await list("/activity")).filter(({ entity }) => entity === "guest");
	assert.deepEqual([...new Set(pluck(cardRows, "entityId"))], [ada.guestId]);
});

test("a blacklisting wins with its reason, whichever card is kept", async () => {
	for (const isBannedKept of [true, false]) {
		const { ada, ben, change, merge } = await withTwoCards();
		await change(ada, { listStatus: "black", listReason: "Did not pay" });
		await change(ben, { listStatus: "white", listReason: "Friend" });
		const merged = await ok(isBannedKept ? merge(ada, ben) : merge(ben, ada));
		assertHas(merged, { listStatus: "black", listReason: "Did not pay" });
	}
});

test("the later word on consent wins, whichever card is kept", async () => {
	for (const [isLaterKept, lastWord] of [true, false].flatMap((kept) => [
		[kept, true],
		[kept, false],
	])) {
		const { ada, ben, change, merge, travelTo } = await withTwoCards();
		for (const adConsent of [lastWord, !lastWord]) await change(ada, { adConsent });
		await travelTo("13:00");
		for (const adConsent of [!lastWord, lastWord]) await change(ben, { adConsent });
		const merged = await ok(isLaterKept ? merge(ben, ada) : merge(ada, ben));
		assertHas(merged, { adConsent: lastWord, consentAt: berlin("13:00"), consentBy: "staff" });
	}
});

test("a card that was never asked does not undo consent", async () => {
	const { ada, ben, change, merge } = await withTwoCards();
	await change(ada, { adConsent: true });
	assertHas(await ok(merge(ada, ben)), { adConsent: true });
});

test("a repeated merge changes nothing, and of two crossed merges one goes through", async () => {
	const { ada, ben, merge, list } = await withTwoCards();
	const replies = await Promise.all([merge(ada, ben), merge(ben, ada)]);
	assert.deepEqual(pluck(replies, "status").sort(), [200, 404]);
	const [kept, other] = replies[0].status === 200 ? [ada, ben] : [ben, ada];
	const before = await dumpDatabase(server.db);
	assert.deepEqual([await ok(merge(kept, other))], await list("/guests"));
	assert.deepEqual(await dumpDatabase(server.db), before);
});

test("a hostess is told who can merge, and no card is merged with itself or a deleted one", async () => {
	const { ada, ben, merge, hostess, manager } = await withTwoCards();
	const phones = [ADA.phone, BEN.phone];
	const refusal = await conflict(hostess.patch(`/guests/${ada.guestId}`, { phones }), "duplicate");
	assert.match(refusal.message, /A manager can merge/);
	assert.equal(refusal.guestId, ben.guestId);
	await forbidden(merge(ada, ben, hostess));
	await invalid(merge(ada, ada), "otherId");
	await ok(manager.delete(`/guests/${ben.guestId}`));
	await invalid(merge(ada, ben), "otherId");
});

test("deleting a merged guest leaves nothing of the absorbed card", async () => {
	const { ada, manager, book, merge, change, connectLine } = await withTwoCards();
	const other = await book({ guestName: "Quirin Zweitkarte", phone: "+494066969771", at: "15:00" });
	await ok((await connectLine())({ externalId: "1", fromNumber: "+494066969771" }));
	await change(other, { phone: "+494066969772" });
	await ok(merge(ada, other));
	await ok(manager.delete(`/guests/${ada.guestId}`));
	assert.doesNotMatch(JSON.stringify(await dumpDatabase(server.db)), /zweitkarte|6696977[12]/i);
});
