import assert from "node:assert/strict";
import { Readable } from "node:stream";
import { test } from "node:test";
import { addDays, wallClock } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { everyDay, ok } from "./support/client.js";
import { forbidden, invalid, pluck, refused } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();
const TOMORROW = addDays(TODAY, 1);
const LUNCH_AND_DINNER = everyDay(["12:00", "15:00", "18:00", "22:00"]);
const clockOf = (instant, zone = "Europe/Berlin") => wallClock(Date.parse(instant), zone);
const tomorrowAt = (time) => ({ startAt: berlin(`${TOMORROW} ${time}`) });
const onTomorrow = (fields) => ({ from: TOMORROW, to: TOMORROW, hours: null, ...fields });

async function timesOffered({ venue }) {
	const url = `/public/availability?venue=${venue.slug}&date=${TOMORROW}&partySize=2`;
	return (await ok(server.anonymous.get(url))).items.map(({ startAt }) => clockOf(startAt).time).join(" ");
}

test("guests are offered each period up to its last seating, and staff are warned outside", async () => {
	const house = await openRestaurant(server);
	await house.goOnline({ hours: LUNCH_AND_DINNER });
	assert.equal(await timesOffered(house), "12:00 12:30 13:00 18:00 18:30 19:00 19:30 20:00");
	await ok(house.manager.patch("/venue", { lastSeatingMin: 60 }));
	assert.equal(
		await timesOffered(house),
		"12:00 12:30 13:00 13:30 14:00 18:00 18:30 19:00 19:30 20:00 20:30 21:00",
	);
	assert.ok((await house.askOnline(tomorrowAt("16:00"))).status >= 400);
	assert.deepEqual((await house.book(tomorrowAt("14:00"))).warnings, []);
	assert.deepEqual((await house.book(tomorrowAt("16:00"))).warnings, ["outside_hours"]);
});

test("periods that overlap, and reversed or taken dates, are refused on their field", async () => {
	const { manager, hostess } = await openRestaurant(server);
	for (const [field, fri] of [
		["hours.fri.2", ["12:00", "16:00", "15:00", "23:00"]],
		["hours.fri.1", ["18:00", "02:00", "12:00", "15:00"]],
		["hours.fri.3", ["12:00", "15:00", "18:00", "13:00"]],
		["hours.fri", ["12:00", "15:00", "18:00"]],
		["hours.fri", ["08:00", "09:00", "10:00", "11:00", "12:00", "13:00", "14:00", "15:00"]],
	]) {
		await invalid(manager.patch("/venue", { hours: { fri } }), field);
	}
	await invalid(manager.post("/special-days", onTomorrow({ to: TODAY })), "to");
	await forbidden(hostess.post("/special-days", onTomorrow()));
	await ok(manager.post("/special-days", onTomorrow()));
	await invalid(manager.post("/special-days", onTomorrow()), "from");
});

test("new hours cancel nothing, and list the bookings that they leave outside", async () => {
	const house = await openRestaurant(server);
	const afternoon = await house.book(tomorrowAt("16:00"));
	await house.book(tomorrowAt("19:00"));
	await house.book(tomorrowAt("09:00"));
	const { affected } = await ok(house.manager.patch("/venue", { hours: LUNCH_AND_DINNER }));
	assert.deepEqual(pluck(affected, "id"), [afternoon.id]);
	assert.equal((await house.reread(afternoon)).status, "confirmed");
});

test("a holiday lists all its bookings, also on a repeat, and can be changed and removed", async () => {
	const house = await openRestaurant(server);
	const { manager } = house;
	await house.goOnline();
	const [early, dinner] = [await house.book(tomorrowAt("09:00")), await house.book(tomorrowAt("19:00"))];
	await house.book();
	const holiday = onTomorrow({ id: newId(), reason: "Holiday" });
	for (const status of [201, 200]) {
		const reply = await manager.post("/special-days", holiday);
		assert.deepEqual([reply.status, pluck(reply.body.affected, "id")], [status, [early.id, dinner.id]]);
	}
	assert.deepEqual(await house.list("/special-days", house.hostess), [holiday]);
	assert.equal(await timesOffered(house), "");

	await ok(manager.post("/special-days", { ...holiday, hours: ["09:00", "11:30"] }));
	assert.equal(await timesOffered(house), "09:00 09:30");
	assert.deepEqual(pluck((await ok(manager.delete(`/special-days/${holiday.id}`))).affected, "id"), [
		early.id,
	]);
	await refused(manager.delete(`/special-days/${holiday.id}`), 404, "not_found");
});

test("a new time zone keeps the local time of bookings, waiting parties and blocks", async () => {
	const house = await openRestaurant(server);
	const { manager, tables } = house;
	// Each lands where a later one still stands.
	for (const time of ["13:00", "15:00", "19:00", "21:00"]) await house.book(tomorrowAt(time));
	await house.pass(await house.book(tomorrowAt("17:00")), "cancelled");
	const seated = await house.pass(await house.book({ on: ["T2"] }), "seated");
	await ok(
		manager.post("/waitlist", {
			guestName: "Waits",
			partySize: 2,
			source: "walkin",
			wantedAt: berlin("20:00"),
		}),
	);
	await ok(
		manager.post("/blocks", { tableIds: [tables.T2], startAt: berlin("22:00"), endAt: berlin("23:00") }),
	);
	const clocksIn = async (zone) =>
		[
			...(await house.day(TOMORROW)).flatMap(({ startAt, endAt }) => [startAt, endAt]),
			...pluck(await house.day(), "bookedAt"),
			...pluck(await house.list("/waitlist"), "wantedAt"),
			...(await house.list("/blocks")).flatMap(({ startAt, endAt }) => [startAt, endAt]),
		].map((instant) => clockOf(instant, zone));

	const before = await clocksIn("Europe/Berlin");
	assert.equal(before.length, 14);
	assert.deepEqual((await ok(manager.patch("/venue", { timezone: "America/New_York" }))).affected, []);
	assert.deepEqual(await clocksIn("America/New_York"), before);
	const undone = await ok(manager.post(`/reservations/${seated.id}/unseat`, {}));
	assert.equal(clockOf(undone.startAt, "America/New_York").time, "19:00");
	assert.equal((await house.tryBooking({ startAt: `${TOMORROW}T19:30:00-05:00` })).status, 409);
});

test("a booking that waited behind a change of zone is refused, not saved at another hour", async () => {
	const { manager, hostess, tables, day } = await openRestaurant(server);
	const booking = {
		guestName: "Ada",
		partySize: 2,
		source: "phone",
		startAt: berlin("19:00"),
		tableIds: [tables.T1],
	};
	// The venue is read before the body.
	async function* bodyAfterChange() {
		await ok(manager.patch("/venue", { timezone: "America/New_York" }));
		yield JSON.stringify(booking);
	}
	const reply = await server.send({
		method: "POST",
		url: "/reservations",
		headers: { authorization: `Bearer ${hostess.token}`, "content-type": "application/json" },
		payload: Readable.from(bodyAfterChange()),
	});
	assert.match(reply.body, /zone_changed/);
	assert.deepEqual(await day(), []);
});

test("a time that the new zone skips moves on and is listed, and a clash changes nothing", async () => {
	const house = await openRestaurant(server);
	const night = (from, until, table) =>
		house.book({ startAt: berlin(`2027-03-14 ${from}`), endAt: berlin(`2027-03-14 ${until}`), on: [table] });
	const [cutShort, skipped] = [await night("01:00", "03:00", "T1"), await night("02:30", "03:30", "T2")];
	await night("03:00", "04:00", "T1");
	const inTheWay = await night("03:30", "04:30", "T2");
	const move = () => house.manager.patch("/venue", { timezone: "America/New_York" });

	await invalid(move(), "timezone");
	assert.equal((await house.reread(skipped)).startAt, skipped.startAt);
	await house.pass(inTheWay, "cancelled");
	const { affected } = await ok(move());
	assert.deepEqual(pluck(affected, "id"), [cutShort.id, skipped.id]);
	assert.equal(clockOf(affected[0].endAt, "America/New_York").time, "03:00");
	assert.equal(clockOf(affected[1].startAt, "America/New_York").time, "03:30");
});
