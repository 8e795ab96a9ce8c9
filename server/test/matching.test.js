import assert from "node:assert/strict";
import { test } from "node:test";
import { ok } from "./support/client.js";
import { dumpDatabase } from "./support/dump.js";
import { assertHas, invalid, pluck, refused } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();
const FEBRUARY = "from=2027-02-01&to=2027-02-28";

async function openWithPartner(options) {
	const place = await openRestaurant(server, options);
	const partnerId = (await place.addPartner("Hotel Example")).id;
	const send = (file, more = "") =>
		place.manager.post(`/partners/${partnerId}/match?${FEBRUARY}${more}`, Buffer.from(file));
	async function add(day, guestName, partnerRef, { status = "finished", ...fields } = {}) {
		const request = { at: `2027-${day} 19:00`, guestName, partnerRef, partnerId, ...fields };
		const booking = await place.book(request, place.manager);
		if (status) await ok(place.manager.post(`/reservations/${booking.id}/advance`, { status }));
		return booking;
	}
	const check = (...lines) => ok(send(["Voucher;Date;Guest;Pax;Status", ...lines].join("\n")));
	return { ...place, partnerId, send, add, check };
}

const summary = (pairs) =>
	pairs.map(({ theirs, ours, differences }) => [theirs.row, ours.id, ...differences]);

test("a list is sorted into matched, differing, only ours and only theirs, and nothing changes", async () => {
	const { add, check } = await openWithPartner();
	const ada = await add("02-01", "Ada Beispiel", "ab 00123");
	const anna = await add("02-02", "Anna Müller");
	const ben = await add("02-03", "Ben Muster", "77");
	const cem = await add("02-04", "Cem Örnek", "78");
	const dora = await add("02-05", "Dora Probe", "79");
	const eva = await add("02-06", "Eva Test");
	const before = await dumpDatabase(server.db);
	const { matched, differing, onlyOurs, onlyTheirs } = await check(
		"AB123;01.02.2027;A. B.;2",
		"5;02.02.2027;MUELLER, Anna;2",
		"0077;03.02.2027;Ben Muster;4",
		"78;14.02.2027;Cem Örnek;2",
		";06.02.2027;Mrs Test;2",
		"99;07.02.2027;Nobody Known;2",
		"AB123;01.02.2027;A. B.;2",
		"Total;;;16",
	);
	assert.deepEqual(summary(matched), [
		[2, ada.id],
		[3, anna.id],
		[6, eva.id],
	]);
	assert.deepEqual(pluck(matched, "by"), ["reference", "name", "name"]);
	assert.deepEqual(summary(differing), [
		[4, ben.id, "people"],
		[5, cem.id, "date"],
	]);
	assert.deepEqual([differing[0].theirs.people, differing[0].ours.people], [4, 2]);
	assert.deepEqual([differing[1].theirs.date, differing[1].ours.date], ["2027-02-14", "2027-02-04"]);
	assert.deepEqual(pluck(onlyOurs, "id"), [dora.id]);
	assert.deepEqual(
		onlyTheirs.map(({ row, repeats }) => [row, repeats]),
		[
			[7, null],
			[8, 2],
		],
	);
	assert.deepEqual(await dumpDatabase(server.db), before);
});

test("a booking under another source or month is found, but another partner's same number is not", async () => {
	const { add, check, addPartner } = await openWithPartner();
	const partnerId = (await addPartner("Other Tours")).id;
	const phoned = await add("02-01", "Ada Beispiel", undefined, { partnerId: undefined });
	const miscredited = await add("02-02", "Ben Muster", "20", { partnerId });
	const january = await add("01-31", "Cem Örnek", "30");
	await add("02-04", "Dora Probe", "40", { partnerId });
	const { differing, onlyTheirs } = await check(
		"10;2027-02-01;Ada Beispiel;2",
		"20;2027-02-03;Muster;2",
		"30;2027-02-01;;2",
		"40;2027-02-04;Eva Test;2",
	);
	assert.deepEqual(summary(differing), [
		[2, phoned.id, "source"],
		[3, miscredited.id, "date", "source"],
		[4, january.id, "date", "period"],
	]);
	assertHas(differing[1].ours, { partner: "Other Tours" });
	assert.deepEqual(pluck(onlyTheirs, "row"), [5]);
});

test("a reference that comes again, like a room number, is paired by its date", async () => {
	const { add, check } = await openWithPartner();
	await add("01-10", "Old Guest", "12");
	const [first, second] = [await add("02-01", "Ada", "12"), await add("02-20", "Ben", "12")];
	const { matched, differing } = await check("12;2027-02-21;;2", "12;2027-02-01;;2");
	assert.deepEqual([summary(matched), summary(differing)], [[[3, first.id]], [[2, second.id, "date"]]]);
});

test("a party that did not come differs unless they say so too, and the head count is what came", async () => {
	const { add, check, edit, manager } = await openWithPartner();
	const claimed = await add("02-01", "Ada", "1", { status: "noshow" });
	const agreed = await add("02-02", "Ben", "2", { status: "cancelled" });
	const fewer = await add("02-03", "Cem", "3", { partySize: 4 });
	await ok(edit(fewer, { arrivedSize: 3 }, manager));
	const [came, smudged] = [await add("02-04", "Dora", "4"), await add("02-05", "Eva", "5")];
	const { matched, differing } = await check(
		"1;2027-02-01;Ada;2",
		"2;2027-02-02;Ben;2;Storniert",
		"3;2027-02-03;Cem;4",
		"4;2027-02-04;Dora;2;No-show",
		"5;2027-02-05;Eva;2-3",
	);
	assert.deepEqual(summary(matched), [[3, agreed.id]]);
	assert.deepEqual(summary(differing), [
		[2, claimed.id, "outcome"],
		[4, fewer.id, "people"],
		[5, came.id, "outcome"],
		[6, smudged.id, "unreadable"],
	]);
});

test("our own CSV and Excel files match in full, with a replaced booking counted once", async () => {
	const { add, send, manager, partnerId } = await openWithPartner();
	await add("02-01", "=Ada", "00123");
	await add("02-02", "Ben", undefined, { status: null });
	await add("02-03", "Cem", "-3", { status: "cancelled" });
	const missed = await add("02-04", "Dora", "4", { status: "noshow" });
	await add("02-04", "Dora", "4", { againOf: missed.id });
	for (const format of ["csv", "xlsx"]) {
		const { bytes } = await manager.get(
			`/reports?type=partner&partnerId=${partnerId}&${FEBRUARY}&format=${format}`,
		);
		const result = await ok(send(bytes));
		assertHas(result, { differing: [], onlyOurs: [], onlyTheirs: [] }, format);
		assert.equal(result.matched.length, 4, format);
	}
});

test("a table after midnight matches under either day", async () => {
	const hours = Object.fromEntries(["mon", "tue"].map((day) => [day, ["18:00", "02:00"]]));
	const { add, check, manager, venue } = await openWithPartner();
	await ok(manager.patch("/venue", { hours: { ...venue.hours, ...hours } }));
	await add("02-02", "Ada", "1", { at: "2027-02-02 00:30" });
	for (const date of ["2027-02-01", "2027-02-02"])
		assert.equal((await check(`1;${date};Ada;2`)).matched.length, 1);
});

test("what cannot be read is asked about or refused with its cause", async () => {
	const { add, send, manager, partnerId } = await openWithPartner();
	await add("02-03", "Ada");
	const file = "When,Who\n03/02/2027,Ada";
	const { reading } = await invalid(send(file), "columns");
	assert.deepEqual(pluck(reading.columns, "field"), ["date", null]);
	await invalid(send(file, "&columns=name:1"), "dateOrder");
	assert.equal((await ok(send(file, "&columns=name:1&dateOrder=dmy"))).matched.length, 1);
	await invalid(send(file, "&columns=colour:1"), "columns");
	await invalid(send(""), "file");
	await invalid(manager.post(`/partners/${partnerId}/match?${FEBRUARY}`), "file");
	await invalid(
		manager.post(`/partners/${partnerId}/match?from=2027-02-02&to=2027-02-01`, Buffer.from(file)),
		"to",
	);
	assert.match((await refused(send(Buffer.alloc(20 * 2 ** 20 + 1, "a")), 413, "too_large")).message, /20 MB/);
	assert.equal((await ok(send(`Ref,Note\n1,${"a".repeat(2 ** 21)}`))).onlyTheirs.length, 1);
});
