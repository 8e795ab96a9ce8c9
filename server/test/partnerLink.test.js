import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { assertHas, conflict, invalid, pluck } from "./support/expect.js";
import { postForm } from "./support/guestBrowser.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();
const DESK = "+493023125090";
const TABLES = { T1: {}, T2: {}, T3: {}, T4: {}, T5: {} };

async function openWithLink(name = "Hotel Astoria") {
	const place = await openRestaurant(server, { tables: TABLES });
	await place.goOnline({ onlineMaxParty: 4 });
	const hotel = await place.addPartner(name, { phones: [DESK] });
	const route = `/partners/${hotel.id}/link`;
	const link = await ok(place.manager.put(route));
	const filled = { date: TODAY, partySize: "2", shownFor: `${TODAY} 2`, startAt: berlin("19:00"), ...ADA };
	return {
		...place,
		hotel,
		route,
		link,
		askByLink: (fields) => place.askOnline({ partnerKey: link.key, ...fields }),
		submit: (fields, path = link.path) => postForm(server, path, { ...filled, ...fields }),
	};
}

test("a link can be read again by managers, and its key is in no list or log", async () => {
	const { link, route, manager, hostess, venue } = await openWithLink();
	assert.equal(new URL(link.url).pathname, `/book/${venue.slug}/via/${link.key}`);
	assert.deepEqual(await ok(manager.get(route)), link);
	for (const reply of [await hostess.get("/partners"), await manager.get("/activity")])
		assert.ok(!reply.bytes.includes(link.key));
});

test("a request by link arrives pending and unseen, and is in the partner's report", async () => {
	const { askByLink, askOnline, hotel, day, list, manager } = await openWithLink();
	const { manageUrl, ...reply } = await ok(askByLink({ partnerRef: " 00123 " }));
	assert.match((await server.anonymous.get(manageUrl)).body, /Hotel Astoria[^]*00123/);
	assert.deepEqual(reply, { status: "pending", startAt: berlin("19:00"), partySize: 2 });
	await ok(askOnline({ ...BEN, at: "20:00" }));
	const [sent, direct] = await day();
	assertHas(sent, { ...ADA, status: "pending", source: "partner", partnerId: hotel.id, partnerRef: "00123" });
	assertHas(direct, { source: "online", partnerId: null });
	assert.equal((await list("/reservations?unseen=true")).length, 2);
	const report = await ok(
		manager.get(`/reports?type=partner&partnerId=${hotel.id}&from=${TODAY}&to=${TODAY}`),
	);
	assert.deepEqual(pluck(report.rows, "partnerRef"), ["00123"]);
});

test("the online rules hold for a link", async () => {
	const { askByLink, book, manager } = await openWithLink();
	const { guestId } = await book({ ...BEN, at: "13:00" });
	await ok(manager.patch(`/guests/${guestId}`, { listStatus: "black" }));
	for (const fields of [BEN, { partySize: 5 }, { at: "11:00" }])
		await conflict(askByLink(fields), "no_tables");
	for (const at of ["15:00", "17:00", "19:00"]) await ok(askByLink({ at }));
	await conflict(askByLink({ at: "20:00" }), "no_tables");
	await ok(manager.patch("/venue", { onlineEnabled: false }));
	await conflict(askByLink({ phone: DESK }), "no_tables");
});

test("the page names the partner, keeps a reference through a mistake, and shows no booking", async () => {
	const { link, submit, day, hotel, venue } = await openWithLink("Hotel <A&B>");
	const mistaken = await submit({ phone: "12", partnerRef: 'V"7' });
	assert.match(mistaken.body, /name="partnerRef"[^>]*value="V&quot;7"/);
	assert.match((await submit({ partnerRef: "7".repeat(500) })).body, /id="partnerRef-error"/);
	assert.match((await submit({ partnerRef: "V-7" })).body, /Request received[^]*<dd>V-7<\/dd>/);
	assertHas((await day())[0], { source: "partner", partnerId: hotel.id, partnerRef: "V-7" });

	const { body } = await server.anonymous.get(link.path);
	assert.match(body, /through <strong>Hotel &lt;A&amp;B&gt;</);
	assert.doesNotMatch(body, /Ada|V-7|autocomplete="(name|tel|on)"/);
	assert.doesNotMatch((await server.anonymous.get(`/book/${venue.slug}`)).body, /partnerRef|Hotel/);
});

const LEAVINGS = {
	"five minutes have passed": () => (server.now += 5 * 60_000),
	"it is closed": (path) => postForm(server, path, { intent: "close" }),
};
for (const [when, leave] of Object.entries(LEAVINGS)) {
	test(`a shared browser's history opens no booking once ${when}`, async () => {
		const { submit, day, venue, link } = await openWithLink();
		const { path, body, headers } = await submit({ formKey: "lobby" });
		const [, kept] = /href="([^"]*)">Keep it on my own device/.exec(body);
		assert.equal(Number(headers.refresh), 300);
		assert.ok(!body.includes(venue.id));
		for (const form of [link.path, `${path}/change`])
			assert.equal((await server.anonymous.get(form)).headers["cache-control"], "no-store");

		await leave(path);
		const tries = [
			...["", "/change", "/calendar.ics"].map((page) => server.anonymous.get(path + page)),
			postForm(server, path, { intent: "cancel" }),
			submit({ formKey: "lobby" }),
		];
		for (const reply of await Promise.all(tries)) {
			assert.match(reply.body, /This page has closed/);
			assert.doesNotMatch(reply.body, /Ada|\/booking\//);
		}
		const passAsKey = kept.replace(/[^/]+$/, path.split("/").at(-1));
		assert.equal((await server.anonymous.get(passAsKey)).status, 404);
		assert.deepEqual(pluck(await day(), "status"), ["pending"]);
		assert.match((await server.anonymous.get(kept)).body, /Ada/);
	});
}

const DEATHS = {
	replaced: ({ manager, route }) => ok(manager.put(route)),
	"turned off": ({ manager, route }) => ok(manager.delete(route)),
	"of an archived partner": ({ manager, hotel }) =>
		ok(manager.patch(`/partners/${hotel.id}`, { archived: true })),
};
for (const [how, kill] of Object.entries(DEATHS)) {
	test(`a link that is ${how} takes no booking, and says so`, async () => {
		const place = await openWithLink();
		await kill(place);
		for (const { status, body } of [await server.anonymous.get(place.link.path), await place.submit()]) {
			assert.equal(status, 404);
			assert.match(body, /no longer in use/);
			assert.doesNotMatch(body, /<form|Astoria/);
		}
		await invalid(place.askByLink(), "partnerKey");
		assert.deepEqual(await place.day(), []);
	});
}

test("an archived partner gets no new link, and its old one works again once it is restored", async () => {
	const { manager, hotel, route, askByLink } = await openWithLink();
	await ok(manager.patch(`/partners/${hotel.id}`, { archived: true }));
	await conflict(manager.put(route), "archived");
	await ok(manager.patch(`/partners/${hotel.id}`, { archived: false }));
	await ok(askByLink());
	await ok(manager.delete(route));
	assert.deepEqual(await ok(manager.get(route)), { key: null, url: null, path: null });
});

test("another venue's key, a cut-off link and a reference without a key book nothing", async () => {
	const other = await openWithLink();
	const { askOnline, submit, venue, day } = await openWithLink();
	await invalid(askOnline({ partnerKey: other.link.key }), "partnerKey");
	await invalid(askOnline({ partnerRef: "V-1" }), "partnerRef");
	for (const key of ["", "%00", "abc"])
		assert.equal((await submit({}, `/book/${venue.slug}/via/${key}`)).status, 404);
	assert.deepEqual(await day(), []);
});

test("a partner's number arrives as online, makes no card and has no limit until the partner is archived", async () => {
	const { askOnline, day, list, manager, hotel } = await openWithLink();
	const names = ["Ann", "Bob", "Cem", "李明"];
	for (const guestName of [...names, "ANN "]) await ok(askOnline({ guestName, phone: "030 23125090" }));
	const bookings = await day();
	assert.deepEqual(pluck(bookings, "guestName").sort(), names);
	for (const booking of bookings)
		assertHas(booking, { source: "online", partnerId: null, phone: null, contactPhone: DESK, guestId: null });
	assert.deepEqual(await list("/guests"), []);
	await ok(manager.patch(`/partners/${hotel.id}`, { archived: true }));
	await conflict(askOnline({ guestName: "Dee", phone: DESK }), "no_tables");
});

test("by link, another name or reference under one number is another request", async () => {
	for (const phone of [DESK, ADA.phone]) {
		const { askByLink, day } = await openWithLink();
		const sent = [
			["Smith", "V-1"],
			["Jones", "V-1"],
			["Smith", "V-2"],
		];
		for (const [guestName, partnerRef] of [...sent, ["smith", "v-2"], ["Smith", null]])
			await ok(askByLink({ guestName, partnerRef, phone }));
		const saved = (await day()).map(({ guestName, partnerRef }) => [guestName, partnerRef]);
		assert.deepEqual(saved.sort(), sent.sort());
	}
});

test("a repeat that brings the reference adds it to the first request", async () => {
	const { askByLink, day, list } = await openWithLink();
	await ok(askByLink());
	await ok(askByLink({ partnerRef: "V-9" }));
	assert.deepEqual(pluck(await day(), "partnerRef"), ["V-9"]);
	assert.equal((await list("/reservations?q=V-9")).length, 1);
});

test("a link never takes over a request that came another way", async () => {
	const { askByLink, askOnline, day } = await openWithLink();
	await ok(askOnline());
	await ok(askByLink({ partnerRef: "V-9" }));
	await ok(askOnline());
	const saved = (await day()).map(({ source, partnerRef }) => `${source} ${partnerRef}`);
	assert.deepEqual(saved.sort(), ["online null", "partner V-9"]);
});
