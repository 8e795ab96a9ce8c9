import assert from "node:assert/strict";
import { test } from "node:test";
import { v7 as newId } from "uuid";
import { ok } from "./support/client.js";
import { assertHas, conflict, forbidden, invalid, pluck } from "./support/expect.js";
import { ADA, BEN, openRestaurant } from "./support/restaurant.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();

const SPELLINGS = ["030 23125001", "+49 30 23125001", "0049 (30) 231-250-01"];
const onDay = (number) => `2027-04-${String(number + 1).padStart(2, "0")} 19:00`;

test("a new phone makes a card with no visits", async () => {
	const { book, list } = await openRestaurant(server);
	const { guestId } = await book(ADA);
	const [card, ...others] = await list("/guests");
	assert.deepEqual(others, []);
	assertHas(card, {
		id: guestId,
		name: ADA.guestName,
		phone: ADA.phone,
		phones: [ADA.phone],
		tagIds: [],
		listStatus: "none",
		adConsent: false,
		birthday: null,
		visits: 0,
		noShows: 0,
		cancels: 0,
	});
});

test("every spelling of a phone is one card, for search and for the blacklist", async () => {
	const { book, list, manager, goOnline, askOnline } = await openRestaurant(server);
	await goOnline();
	const { guestId } = await book(ADA);
	await ok(manager.patch(`/guests/${guestId}`, { listStatus: "black" }));
	for (const [number, phone] of SPELLINGS.entries()) {
		assertHas(await book({ phone, at: onDay(number) }), {
			guestId,
			phone: ADA.phone,
			warnings: ["blacklisted"],
		});
		assert.deepEqual(pluck(await list(`/guests?q=${encodeURIComponent(phone)}`), "id"), [guestId]);
		assert.deepEqual(pluck(await list(`/guests?phone=${encodeURIComponent(phone)}`), "id"), [guestId]);
		await conflict(askOnline({ phone, at: "13:00" }), "no_tables");
	}
	assert.equal((await list("/guests")).length, 1);
});

test("what is no phone number is refused on that field, saying why", async () => {
	const { tryBooking } = await openRestaurant(server);
	assert.match((await invalid(tryBooking({ phone: "12" }), "phone")).message, /too short/);
	assert.match((await invalid(tryBooking({ phone: "call me" }), "phone")).message, /digits only/);
});

test("a booking's name fills an empty card name and never overwrites one", async () => {
	const { book, cardOf } = await openRestaurant(server);
	const nameless = await book({ phone: ADA.phone, guestName: null });
	assert.equal((await cardOf(nameless)).name, null);
	await book({ ...ADA, at: onDay(1) });
	assert.equal((await book({ ...ADA, guestName: "Her Driver", at: onDay(2) })).guestName, "Her Driver");
	assert.equal((await cardOf(nameless)).name, ADA.guestName);
	assert.equal((await book({ ...ADA, guestName: null, at: onDay(3) })).guestName, ADA.guestName);
});

test("adding or correcting a phone takes the visit and its wishes to the right card", async () => {
	const { book, pass, edit, cardOf, list } = await openRestaurant(server);
	await book({ ...BEN, on: ["T2"] });
	const booking = await pass(await book({ wishes: "Window seat" }), "seated");
	const wishesOf = async ({ guestId }) =>
		(await list(`/guests/${guestId}/notes`)).map(({ kind, text, createdAt }) => [kind, text, createdAt]);

	const mistyped = await ok(edit(booking, { phone: BEN.phone }));
	assert.deepEqual(await wishesOf(mistyped), [["wish", "Window seat", berlin("12:00")]]);
	const corrected = await ok(edit(booking, { phone: ADA.phone, wishes: "Corner seat" }));
	assert.deepEqual([(await cardOf(mistyped)).visits, (await cardOf(corrected)).visits], [0, 1]);
	assert.deepEqual(await wishesOf(mistyped), []);
	assert.deepEqual(await wishesOf(corrected), [["wish", "Corner seat", berlin("12:00")]]);
	assert.equal((await ok(edit(booking, { phone: null }))).guestId, null);
});

test("a card holds several phones, and a clash names the other card", async () => {
	const { book, hostess, addPartner } = await openRestaurant(server);
	const { guestId } = await book(ADA);
	await book({ ...BEN, on: ["T2"] });
	await addPartner("Hotel Astoria", { phones: ["040 66969001"] });
	const setPhones = (...phones) => hostess.patch(`/guests/${guestId}`, { phones });

	assertHas(await ok(setPhones("030 23125009", ADA.phone, "030 23125001")), {
		phone: "+493023125009",
		phones: ["+493023125009", ADA.phone],
	});
	assert.equal((await book({ phone: "030 23125009", at: onDay(1) })).guestId, guestId);
	assert.match((await conflict(setPhones(BEN.phone), "duplicate")).message, /Ben Muster/);
	assert.match((await conflict(setPhones("040 66969001"), "duplicate")).message, /Hotel Astoria/);
	await invalid(setPhones(), "phones");
});

test("search ignores case, accents and apostrophes in any script, and takes wildcards literally", async () => {
	const { book, list } = await openRestaurant(server);
	const found = {
		"Łucja Müller": ["lucja", "MULLER", "müller łu"],
		"Seán O’Brien": ["o'brien", "obrien", "sean"],
		"Søren Weiß": ["soren", "weiss"],
		"Ёлка Тестова": ["ЕЛКА", "тестов"],
		Οδυσσέας: ["ΟΔΥΣΣΕΑΣ"],
		Işık: ["isik", "IŞIK"],
		王小明: ["王", "王小明"],
		'100% "Jr" A_B': ["%", "_", '"jr"', "0% "],
	};
	for (const [number, guestName] of Object.keys(found).entries()) {
		await book({ guestName, phone: `+4940669697${number}${number}`, at: onDay(number) });
	}
	const search = async (typed) => pluck(await list(`/guests?q=${encodeURIComponent(typed)}`), "name");
	for (const [name, queries] of Object.entries(found)) {
		for (const typed of queries) assert.deepEqual(await search(typed), [name], typed);
	}
	assert.deepEqual(await search("722"), ["Søren Weiß"]);
	assert.deepEqual(await search("nobody"), []);
});

test("search follows a change of name and phone", async () => {
	const { book, list, hostess } = await openRestaurant(server);
	const { guestId } = await book(ADA);
	await ok(hostess.patch(`/guests/${guestId}`, { name: "Clara Neu", phone: "040 66969777" }));
	const counts = [];
	for (const typed of ["beispiel", "5001", "clara", "9777"])
		counts.push((await list(`/guests?q=${typed}`)).length);
	assert.deepEqual(counts, [0, 0, 1, 1]);
});

test("the list is paged by name with no card lost or repeated", async () => {
	const { book, hostess } = await openRestaurant(server);
	const names = ["Anna", "anna", "Ärne", "Bo", null];
	for (const [number, guestName] of names.entries()) {
		await book({ guestName, phone: `+49302312510${number}`, at: onDay(number) });
	}
	const seen = [];
	for (let cursor = ""; cursor !== null;) {
		const page = await ok(hostess.get(`/guests?limit=2&cursor=${cursor}`));
		seen.push(...pluck(page.items, "name"));
		cursor = page.next;
	}
	assert.deepEqual(seen, names);
	await invalid(hostess.get("/guests?cursor=nonsense"), "cursor");
});

test("tags and list status filter the list, and a deleted tag leaves every card", async () => {
	const { book, list, manager, hostess, cardOf } = await openRestaurant(server);
	const [ada, ben] = [await book(ADA), await book({ ...BEN, on: ["T2"] })];
	const tag = await ok(manager.post("/tags", { name: "Regular", color: "#F59E0B" }));
	await conflict(manager.post("/tags", { name: " REGULAR", color: "#000" }), "duplicate");
	await ok(hostess.patch(`/guests/${ada.guestId}`, { tagIds: [tag.id] }));
	await ok(manager.patch(`/guests/${ben.guestId}`, { listStatus: "white", listReason: "Friend" }));
	assert.deepEqual(pluck(await list(`/guests?tagId=${tag.id}`), "id"), [ada.guestId]);
	assert.deepEqual(pluck(await list("/guests?listStatus=white"), "id"), [ben.guestId]);
	assert.deepEqual(await list(`/guests?tagId=${tag.id}&q=ben`), []);
	await ok(manager.delete(`/tags/${tag.id}`));
	assert.deepEqual((await cardOf(ada)).tagIds, []);
});

test("a hostess edits a card's details but not its list status", async () => {
	const { book, manager, hostess } = await openRestaurant(server);
	const url = `/guests/${(await book(ADA)).guestId}`;
	const listed = { listStatus: "black", listReason: "Left without paying" };
	await forbidden(hostess.patch(url, listed));
	await ok(manager.patch(url, listed));
	await forbidden(hostess.patch(url, { listStatus: "none" }));
	await forbidden(hostess.patch(url, { listReason: null }));
	const details = { birthday: "1988-02-29", adConsent: true, ...listed };
	assertHas(await ok(hostess.patch(url, details)), details);
	await invalid(hostess.patch(url, { birthday: "1989-02-29" }), "birthday");
	await invalid(hostess.patch(url, { birthday: "2027-03-05" }), "birthday");
	assertHas(await ok(manager.patch(url, { listStatus: "none" })), { listReason: null });
});

test("notes are dated, newest first, and a repeat adds none", async () => {
	const { book, hostess, list, travelTo } = await openRestaurant(server);
	const url = `/guests/${(await book(ADA)).guestId}/notes`;
	const note = { id: newId(), kind: "preference", text: "No ice\r\nSparkling" };
	assert.deepEqual(
		[(await hostess.post(url, note)).status, (await hostess.post(url, note)).status],
		[201, 200],
	);
	await conflict(hostess.post(url, { ...note, text: "Other words" }), "duplicate");
	await travelTo("13:00");
	await ok(hostess.post(url, { kind: "other", text: "Has a dog" }));
	assert.deepEqual(
		(await list(url)).map(({ text, createdAt }) => [text, createdAt]),
		[
			["Has a dog", berlin("13:00")],
			["No ice\nSparkling", berlin("12:00")],
		],
	);
});
