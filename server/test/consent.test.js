import assert from "node:assert/strict";
import { test } from "node:test";
import { consentChange } from "../cards/consent.js";
import { repairConsent } from "../db/migrations/011-deletion.js";
import { ok } from "./support/client.js";
import { assertHas, pluck } from "./support/expect.js";
import { ADA, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();

async function openOnline() {
	const place = await openRestaurant(server);
	await place.goOnline();
	async function askWithTick(at = "19:00") {
		await ok(place.askOnline({ adConsent: true, at }));
		return (await place.day()).find(({ startAt }) => startAt === berlin(at));
	}
	const isInCampaign = async () => (await ok(place.manager.get("/guests/count"))).consenting === 1;
	return { ...place, askWithTick, isInCampaign };
}

test("a new number's tick counts once staff confirm, from when it was made", async () => {
	const { askWithTick, isInCampaign, pass, cardOf, travelTo } = await openOnline();
	const [cancelled, wanted] = [await askWithTick("16:00"), await askWithTick()];
	assert.equal(await isInCampaign(), false);
	await pass(cancelled, "cancelled");
	assert.equal(await isInCampaign(), false);
	await travelTo("13:00");
	assertHas(await cardOf(await pass(wanted, "confirmed")), {
		adConsent: true,
		consentAt: berlin("12:00"),
		consentBy: "online",
	});
	assert.equal(await isInCampaign(), true);
});

test("confirming an earlier request leaves a withdrawal standing, and a later request renews consent", async () => {
	const { askWithTick, isInCampaign, pass, book, hostess, cardOf, travelTo } = await openOnline();
	const { guestId } = await book({ ...ADA, at: "2027-03-20 19:00" });
	await ok(hostess.patch(`/guests/${guestId}`, { adConsent: true }));
	await travelTo("12:10");
	const earlier = await askWithTick("16:00");
	await travelTo("12:20");
	await ok(hostess.patch(`/guests/${guestId}`, { adConsent: false }));
	await travelTo("12:30");
	const later = await askWithTick();
	assertHas(await cardOf(await pass(earlier, "confirmed")), { adConsent: false, consentBy: "staff" });
	await pass(later, "confirmed");
	assert.equal(await isInCampaign(), true);
});

test("an imported yes fills a gap, and is older than anything said here", () => {
	const imported = { isGiven: true, at: 200, by: "import" };
	const withdrawn = { adConsent: false, consentAt: 100, consentBy: "staff" };
	const filled = consentChange({}, imported);
	assert.deepEqual(filled, { adConsent: true, consentAt: 200, consentBy: "import" });
	assert.deepEqual(consentChange(withdrawn, imported), {});
	assert.deepEqual(consentChange(filled, { isGiven: false, at: 100, by: "staff" }), withdrawn);
});

test("the upgrade takes back consent that no confirmed request and no member of staff gave", async () => {
	const { askOnline, day, pass, cardOf, hostess, travelTo } = await openOnline();
	for (const [number, at] of ["13:00", "13:00", "16:00", "16:00", "19:00"].entries()) {
		await travelTo(`12:0${number}`);
		await ok(askOnline({ phone: `+49302312510${number}`, adConsent: true, at }));
	}
	const requests = (await day()).sort((a, b) => a.phone.localeCompare(b.phone));
	const [pending, refused, calledOff, withdrawn, givenAgain] = requests;
	const setCards = (columns) =>
		server.db.updateTable("guests").set(columns).where("id", "in", pluck(requests, "guestId")).execute();
	// The first release gave a new card its request's tick at once, and kept no date.
	await setCards({ adConsent: 1 });
	await travelTo("12:30");
	await pass(refused, "cancelled");
	await pass(calledOff, "confirmed", "cancelled");
	await ok(hostess.patch(`/guests/${withdrawn.guestId}`, { adConsent: false }));
	for (const adConsent of [false, true])
		await ok(hostess.patch(`/guests/${givenAgain.guestId}`, { adConsent }));
	await setCards({ consentAt: null, consentBy: null });

	await repairConsent(server.db);
	const words = async () =>
		(await Promise.all(requests.map(cardOf))).map(({ adConsent, consentBy }) => `${adConsent} ${consentBy}`);
	assert.deepEqual(await words(), ["false null", "false null", "true online", "false staff", "true staff"]);
	for (const request of [pending, withdrawn]) await pass(request, "confirmed");
	assert.deepEqual(await words(), ["true online", "false null", "true online", "false staff", "true staff"]);
});
