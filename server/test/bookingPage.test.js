// The page is used as a browser without scripts would use it: by posting its form.
import assert from "node:assert/strict";
import { test } from "node:test";
import { everyDay, ok } from "./support/client.js";
import { assertHas } from "./support/expect.js";
import { inputIn, postForm, timesIn, valueIn } from "./support/guestBrowser.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

async function openPage(options, rules) {
	const place = await openRestaurant(server, options);
	await place.goOnline(rules);
	const url = `/book/${place.venue.slug}`;
	const shownFor = valueIn((await server.anonymous.get(url)).body, "shownFor");
	const filled = {
		date: TODAY,
		partySize: "2",
		shownFor,
		startAt: berlin("19:00"),
		...ADA,
		note: "",
		intent: "request",
	};
	return {
		...place,
		load: (query = "") => server.anonymous.get(url + query),
		submit: (fields) => postForm(server, url, { ...filled, ...fields }),
	};
}

test("the page names the venue, lists only free times and leaves the advertising box unticked", async () => {
	const { load, book } = await openPage({
		tables: { T1: {} },
		venue: { hours: everyDay(["17:00", "23:00"]) },
	});
	await book({ at: "20:00" });
	const { status, body, headers } = await load();
	assert.deepEqual([status, headers["content-type"]], [200, "text/html; charset=utf-8"]);
	assert.match(body, /<h1>Test Kitchen<\/h1>/);
	assert.deepEqual(timesIn(body), ["17:00", "17:30", "18:00"]);
	assert.doesNotMatch(inputIn(body, "adConsent"), /checked/);
	assert.match((await load("?partySize=5")).body, /No tables available/);
});

test("at its largest the page is under 50 KB, and needs no script or other file", async () => {
	const venue = { hours: everyDay(["00:00", "00:00"]), slotStepMin: 15 };
	const { load } = await openPage({ venue }, { onlineMaxParty: 500 });
	const { bytes, body, headers } = await load("?date=2027-03-05");
	assert.equal(timesIn(body).length, 96);
	assert.ok(bytes.length < 50_000, `${bytes.length} bytes`);
	assert.doesNotMatch(body, /<script|\son\w+=|\ssrc=|url\(|href="(?!data:)/);
	assert.match(headers["content-security-policy"], /script-src 'self'(;|$)/);
	assert.doesNotMatch(headers["content-security-policy"], /upgrade-insecure-requests/);
});

test("a sent form ends with its details, and sending it again takes no second table", async () => {
	const { submit, day, cardOf, pass } = await openPage();
	const form = { formKey: "one form", note: "No nuts", adConsent: "on" };
	const { body } = await submit(form);
	for (const words of ["Request received", "Thursday 4 March 2027", "19:00", ADA.guestName, "No nuts"]) {
		assert.ok(body.includes(words), words);
	}
	assert.equal((await submit(form)).body, body);
	const [booking, ...others] = await day();
	assert.deepEqual(others, []);
	assertHas(booking, { ...ADA, status: "pending", startAt: berlin("19:00"), wishes: "No nuts" });
	assert.equal((await cardOf(await pass(booking, "confirmed"))).adConsent, true);
});

test("a mistake is shown on its field and keeps what was typed", async () => {
	const { submit, day } = await openPage();
	const { status, body } = await submit({ phone: "12", note: "High chair", adConsent: "on" });
	assert.equal(status, 422);
	assert.match(body, /id="phone-error"[^>]*>This number is too short/);
	assert.deepEqual([valueIn(body, "guestName"), valueIn(body, "phone")], [ADA.guestName, "12"]);
	assert.match(inputIn(body, "phone"), /autofocus/);
	assert.match(body, />High chair<\/textarea>/);
	assert.match(inputIn(body, "adConsent"), /checked/);
	assert.ok(body.includes(`value="${berlin("19:00")}" checked`));
	assert.match((await submit({ startAt: "" })).body, /id="startAt-error"[^>]*>Choose a time/);
	assert.match((await submit({ guestName: "" })).body, /id="guestName-error"/);
	assert.match((await submit({ date: "2026-01-01" })).body, /id="date-error"/);
	assert.deepEqual(await day(), []);
});

test("changing the day never books the time that was chosen for the old one", async () => {
	const { submit, day } = await openPage();
	for (const intent of ["times", "request"]) {
		const { body } = await submit({ date: "2027-03-05", intent });
		assert.match(body, /Times on Friday 5 March 2027/);
		assert.equal(valueIn(body, "guestName"), ADA.guestName);
	}
	assert.deepEqual([await day(), await day("2027-03-05")], [[], []]);
});

test("markup in the venue's name or a guest's text stays text", async () => {
	const markup = `"><script>alert('x')</script></textarea></title>`;
	const { load, submit } = await openPage({ venue: { name: markup } });
	const typed = { guestName: markup, note: markup };
	for (const { body } of [
		await load(`?date=${encodeURIComponent(markup)}&partySize=${encodeURIComponent(markup)}`),
		await submit({ ...typed, phone: markup }),
		await submit(typed),
	]) {
		assert.doesNotMatch(body, /<script/);
		assert.match(body, /&quot;&gt;&lt;script&gt;/);
	}
});

test("a blacklisted guest sees byte for byte what a full house shows", async () => {
	const { submit, book, manager } = await openPage();
	const { guestId } = await book({ ...BEN, at: "13:00" });
	await ok(manager.patch(`/guests/${guestId}`, { listStatus: "black" }));
	const blacklisted = await submit(BEN);
	await ok(manager.patch(`/guests/${guestId}`, { listStatus: "none" }));
	await book({ on: ["T1", "T2"], partySize: 8 });
	assert.deepEqual(await submit(BEN), blacklisted);
	assert.equal(blacklisted.status, 409);
	assert.match(blacklisted.body, /no tables available/);
	assert.equal(valueIn(blacklisted.body, "guestName"), BEN.guestName);
});

test("the page never reveals the name on a card", async () => {
	const { submit, book } = await openPage();
	await book({ ...ADA, guestName: "Hidden Name", at: "13:00" });
	const { body } = await submit();
	assert.match(body, /Request received/);
	assert.doesNotMatch(body, /Hidden Name/);
});

test("a page that is off or unknown says so and takes nothing", async () => {
	const { load, submit, manager, day } = await openPage();
	await ok(manager.patch("/venue", { onlineEnabled: false }));
	for (const { body } of [await load(), await submit()]) {
		assert.match(body, /not taking online bookings/);
		assert.doesNotMatch(body, /<form/);
	}
	assert.deepEqual(await day(), []);
	const unknown = await server.anonymous.get("/book/no-such-venue");
	assert.deepEqual([unknown.status, unknown.headers["content-type"]], [404, "text/html; charset=utf-8"]);
});

test("the page and the API share a limit of 30 posts a minute", async () => {
	const { submit, askOnline } = await openPage();
	for (let sent = 0; sent < 15; sent++) await Promise.all([ok(submit()), ok(askOnline())]);
	const [page, api] = [await submit(), await askOnline()];
	assert.deepEqual([page.status, api.status], [429, 429]);
	assert.match(api.body.message, /30 booking requests/);
	assert.equal(valueIn(page.body, "guestName"), ADA.guestName);
	server.now += 60_000;
	await ok(askOnline());
});
