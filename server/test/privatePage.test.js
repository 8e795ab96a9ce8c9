import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { dumpDatabase, tablesHolding } from "./support/dump.js";
import { assertHas, invalid, pluck } from "./support/expect.js";
import { factsIn, postForm, timesIn, valueIn } from "./support/guestBrowser.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();
const { get } = server.anonymous;

const visit = (at = "19:00", partySize = 2, date = TODAY) => ({
	date,
	partySize,
	shownFor: `${date} ${partySize}`,
	startAt: berlin(`${date} ${at}`),
});

/** A venue with Ada's request for two at 19:00, sent by the form that `send` sends again. */
async function openWithRequest(options, rules) {
	const place = await openRestaurant(server, options);
	await place.goOnline(rules);
	const url = `/book/${place.venue.slug}`;
	async function newForm() {
		const formKey = valueIn((await get(url)).body, "formKey");
		return (fields) => postForm(server, url, { formKey, ...visit(), ...ADA, note: "Window", ...fields });
	}
	const send = await newForm();
	const { path } = await send();
	async function openChange() {
		const stamp = valueIn((await get(`${path}/change`)).body, "stamp");
		return (fields) => postForm(server, `${path}/change`, { stamp, ...visit(), note: "Window", ...fields });
	}
	const [{ id }] = await place.day();
	return {
		...place,
		url,
		path,
		send,
		newForm,
		openChange,
		change: async (fields) => (await openChange())(fields),
		cancel: () => postForm(server, path, { intent: "cancel" }),
		stored: () => ok(place.manager.get(`/reservations/${id}`)),
		edit: (fields) => ok(place.manager.patch(`/reservations/${id}`, fields)),
		move: (status) => place.pass({ id }, status),
	};
}

test("the page shows what is stored and its status, and never staff's note", async () => {
	const { path, edit, move, manager } = await openWithRequest();
	await ok(manager.patch("/venue", { phone: "030 23125099", address: "1 Made-Up Lane" }));
	await edit({ startAt: berlin("20:00"), partySize: 3, note: "Slow payer" });
	await move("confirmed");
	const { body, headers } = await get(path);
	assert.deepEqual(factsIn(body), {
		Day: "Thursday 4 March 2027",
		Time: "20:00",
		Guests: "3",
		Name: ADA.guestName,
		Phone: "+49 30 23125001",
		Wishes: "Window",
	});
	assert.match(body, /Booking confirmed[^]*1 Made-Up Lane[^]*href="tel:\+493023125099"/);
	assert.doesNotMatch(body, /Slow payer|<script/);
	assertHas(headers, { "referrer-policy": "no-referrer", "cache-control": "no-store" });
});

test("a name or number that came from the card is not shown", async () => {
	const { askOnline, book, day, manager } = await openWithRequest();
	const { guestId } = await book({ ...BEN, at: "13:00" });
	const { manageUrl } = await ok(askOnline({ phone: BEN.phone, guestName: "Stranger", at: "21:00" }));
	await ok(manager.patch(`/reservations/${(await day()).at(-1).id}`, { guestName: null }));
	await ok(manager.patch(`/guests/${guestId}`, { phones: ["+493023125077"] }));
	assertHas({ Name: null, ...factsIn((await get(manageUrl)).body) }, { Name: null, Phone: "Ending in 077" });
});

test("the same form sent again reaches its page and undoes nothing", async () => {
	const { send, path, edit, change, move, day } = await openWithRequest();
	await change({ note: "Terrace" });
	await edit({ startAt: berlin("20:00") });
	assertHas(factsIn((await send()).body), { Time: "20:00", Wishes: "Terrace" });
	await move("cancelled");
	for (const again of [await send(), await send({ note: "Cake" })]) {
		assert.equal(again.path, path);
		assert.match(again.body, /Booking cancelled/);
	}
	assert.deepEqual(pluck(await day(), "wishes"), ["Terrace"]);
});

test("after Back, a new wish joins the booking, and another name or time is another request", async () => {
	const { send, path, day } = await openWithRequest();
	const joined = await send({ note: "Window\r\nSevere nut allergy" });
	assert.deepEqual([joined.path, factsIn(joined.body).Wishes], [path, "Window\nSevere nut allergy"]);
	const others = [await send({ guestName: "Carl" }), await send(visit("13:00"))];
	assert.equal(new Set([path, ...pluck(others, "path")]).size, 3);
	assert.deepEqual(pluck(await day(), "guestName").sort(), [ADA.guestName, ADA.guestName, "Carl"]);
});

test("a repeat's wish reaches staff, and its sender gets no link and learns nothing", async () => {
	const { newForm, askOnline, move, stored, day, url } = await openWithRequest();
	await move("confirmed");
	await ok(askOnline({ note: "WINDOW" }));
	assert.notEqual((await stored()).seenAt, null);
	const repeat = await newForm();
	const answer = await repeat({ guestName: ADA.guestName.toUpperCase(), note: "Severe nut allergy" });
	assert.equal(answer.path, `${url}/received`);
	assert.doesNotMatch(answer.body, /Window|confirmed|\/booking\//);
	assertHas(await ok(askOnline({ note: "nut" })), { status: "pending", manageUrl: null });
	await invalid(askOnline({ note: "x".repeat(2000) }), "note");
	assertHas(await stored(), { wishes: "Window\nSevere nut allergy\nnut", status: "confirmed", seenAt: null });
	await move("cancelled");
	await repeat({ guestName: ADA.guestName.toUpperCase(), note: "Severe nut allergy" });
	assert.equal((await day()).length, 1);
});

test("new wishes keep a confirmation, a new time or party waits for one, and both ring the bell", async () => {
	const { change, move, stored, path, list } = await openWithRequest({ tables: { T1: {} } });
	assert.ok(timesIn((await get(`${path}/change`)).body).includes("19:30"));
	await move("confirmed");
	await change({ note: "" });
	assertHas(await stored(), { status: "confirmed", wishes: null, seenAt: null });
	assertHas(factsIn((await change(visit("19:30", 4))).body), { Time: "19:30", Guests: "4" });
	assertHas(await stored(), { status: "pending", endAt: berlin("21:30"), seenAt: null });
	await change(visit("12:00", 2, "2027-03-06"));
	assertHas(await stored(), { serviceDate: "2027-03-06" });
	assert.equal((await list("/reservations?unseen=true")).length, 1);
	assertHas((await list("/activity"))[0], { action: "edit", staffId: null });
});

test("a change that the rules refuse leaves the booking, and keeps what was typed", async () => {
	const { change, book, stored } = await openWithRequest({ tables: { T1: {} } }, { onlineMaxParty: 4 });
	await book({ ...BEN, at: "21:00" });
	const before = await stored();
	for (const [fields, words] of [
		[visit("20:00"), /no tables available/],
		[visit("19:15"), /no tables available/],
		[visit("19:00", 5), /more than 4, please ring us/],
		[{ date: "2027-03-05" }, /Choose a time for this day/],
	]) {
		const { body } = await change({ ...fields, note: "Cake" });
		assert.match(body, words);
		assert.match(body, />Cake<\/textarea>/);
	}
	assert.deepEqual(await stored(), before);
});

test("wishes can change where staff placed a booking outside the rules, and with the page off", async () => {
	const { change, edit, stored, manager } = await openWithRequest({}, { onlineMaxParty: 2 });
	await edit({ startAt: berlin("19:10"), partySize: 4 });
	await ok(manager.patch("/venue", { onlineEnabled: false }));
	await change({ ...visit("19:10", 4), note: "Cake" });
	assertHas(await stored(), { wishes: "Cake", partySize: 4 });
});

test("an open form does not overwrite what staff saved meanwhile", async () => {
	const { openChange, edit, stored } = await openWithRequest();
	const save = await openChange();
	await edit({ wishes: "No shellfish" });
	const { status, body } = await save({ note: "Cake" });
	assert.equal(status, 409);
	assert.match(body, /changed meanwhile[^]*No shellfish[^]*>Cake</);
	assert.equal((await stored()).wishes, "No shellfish");
	await save({ note: "No shellfish, cake", stamp: valueIn(body, "stamp") });
	assert.equal((await stored()).wishes, "No shellfish, cake");
});

test("only a POST cancels, once, and staff are told", async () => {
	const { path, cancel, move, stored } = await openWithRequest();
	await move("confirmed");
	const before = await stored();
	for (const page of ["", "/change", "/calendar.ics"]) await ok(get(`${path}${page}?intent=cancel`));
	assert.deepEqual(await stored(), before);
	for (const { body } of [await cancel(), await cancel()]) assert.match(body, /Booking cancelled/);
	assertHas(await stored(), { status: "cancelled", seenAt: null, version: before.version + 1 });
});

test("from its start a booking is staff's to change", async () => {
	const { cancel, openChange, travelTo, stored } = await openWithRequest();
	const save = await openChange();
	await travelTo("19:05");
	for (const { body } of [await cancel(), await save({ note: "Cake" })])
		assert.match(body, /can no longer be changed/);
	assertHas(await stored(), { status: "pending", wishes: "Window" });
});

test("a link is stored nowhere, opens no other venue, and dies with the guest", async () => {
	const other = await openWithRequest();
	const { path, url, stored, manager, cancel, send, day } = await openWithRequest();
	const key = path.split("/").at(-1);
	assert.equal(key.length, 43);
	assert.deepEqual(tablesHolding(await dumpDatabase(server.db), key), []);
	for (const wrong of [`${other.url}/booking/${key}`, `${url}/booking/%00`, path.slice(0, -1)])
		assert.equal((await get(wrong)).status, 404);
	await ok(manager.delete(`/guests/${(await stored()).guestId}`));
	await send();
	for (const page of ["", "/change", "/calendar.ics"]) assert.equal((await get(path + page)).status, 404);
	assert.equal((await cancel()).status, 404);
	assert.deepEqual(pluck(await day(), "status"), ["pending"]);
});

test("the calendar's text is escaped, and folded between characters", async () => {
	const { path, manager } = await openWithRequest({ venue: { name: "A;B, C\\D" } });
	const address = "Größe 🍋 ".repeat(12).trim();
	await ok(manager.patch("/venue", { address }));
	const { body, headers } = await get(`${path}/calendar.ics`);
	assert.equal(headers["content-type"], "text/calendar; charset=utf-8");
	assert.ok(body.split("\r\n").every((line) => Buffer.byteLength(line) <= 75 && !line.includes("\n")));
	const lines = body.replaceAll("\r\n ", "").split("\r\n");
	for (const line of [
		"DTSTART:20270304T180000Z",
		"DTEND:20270304T200000Z",
		"STATUS:TENTATIVE",
		"SUMMARY:Table for 2 at A\\;B\\, C\\\\D",
		`LOCATION:${address}`,
	])
		assert.ok(lines.includes(line), line);
});

test("a closed day says closed, and a large party is told to ring", async () => {
	const hours = { thu: ["12:00", "23:00"] };
	const { url, send, manager } = await openWithRequest({ venue: { hours } }, { onlineMaxParty: 4 });
	await ok(manager.patch("/venue", { phone: "030 23125099" }));
	assert.match((await get(`${url}?date=2027-03-05`)).body, /We are closed on this day/);
	for (const { body } of [await get(`${url}?partySize=9`), await send({ partySize: "more" })])
		assert.match(body, /more than 4, please ring us on \+49 30 23125099/);
});

test("the guests' pages can be framed, and the staff app cannot", async () => {
	const { url, path } = await openWithRequest();
	const framing = ({ headers }) => [
		headers["x-frame-options"],
		/frame-ancestors ([^;]*)/.exec(headers["content-security-policy"])?.[1],
	];
	for (const page of [url, path]) assert.deepEqual(framing(await get(page)), [undefined, undefined]);
	assert.deepEqual(framing(await get("/app/")), ["DENY", "'none'"]);
});
