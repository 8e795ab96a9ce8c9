// Any mix of bookings, corrections, merges, imports and deletions keeps one card per number, and forgets whom it should.
import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "@reservation-book/rules";
import fc from "fast-check";
import { v7 as newId } from "uuid";
import { dumpDatabase, tablesHolding } from "./support/dump.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

const SURNAMES = ["Quixote", "Zwirbel", "Yxkull"];
const PARTNER_PHONE = "+494066900001";

// Every run has people of its own, since the runs share a database.
let peopleMade = 0;
function newPerson(surname) {
	const number = 100 + peopleMade++;
	const name = `${surname}${number}`;
	const person = { name, phones: [1, 2, 3].map((last) => `+4940669${number}7${last}`) };
	// `same` grows with each merge, which says that two people are one.
	return Object.assign(person, { same: new Set([person]) });
}

let strangers = 0;
const strangePhone = () => `+49302312${5000 + strangers++}`;

const csv = (...rows) => Buffer.from(rows.map((row) => row.join(",")).join("\n"));

// The first bookings are for today, where they can be seated.
function nextSlot(run) {
	const slot = run.slots++;
	const [date, time] = [addDays(TODAY, Math.floor(slot / 6)), ["12:00", "18:00"][slot % 2]];
	return { date, time, at: `${date} ${time}`, on: [`T${1 + (Math.floor(slot / 2) % 3)}`] };
}

function book(run, fields) {
	const { at, on } = nextSlot(run);
	return run.tryBooking({ at, on, ...fields });
}

async function bookAndCorrect(run, fields, phone) {
	const reply = await book(run, fields);
	return reply.status < 300 ? run.edit(reply.body, { phone }) : reply;
}

const cardsOf = (run, { same }) =>
	run.cards.filter((card) =>
		[...same].some(({ phones }) => phones.some((phone) => card.phones.includes(phone))),
	);

const STEPS = {
	book: (run, { person, phone }) =>
		book(run, { guestName: person.name, phone, wishes: `${person.name} wish` }),
	bookNameless: (run, { phone }) => book(run, { guestName: null, phone }),
	mistype: (run, { person, phone }) =>
		bookAndCorrect(run, { guestName: person.name, phone: strangePhone() }, phone),
	mistake: (run, { card }) =>
		card && bookAndCorrect(run, { guestName: null, phone: card.phone }, strangePhone()),
	askOnline: (run, { person, phone }) =>
		run.askOnline({ guestName: person.name, phone, adConsent: true, at: nextSlot(run).at }),
	correct: (run, { booking, phone }) => booking && run.edit(booking, { phone }),
	move: (run, { booking, pick }) =>
		booking && run.tryStatus(booking, pick(["confirmed", "seated", "finished", "cancelled", "noshow"])),
	addPhone: (run, { card, phone, pick }) =>
		card &&
		run.manager.patch(`/guests/${card.id}`, {
			phones: [...card.phones, pick([phone, phone, PARTNER_PHONE])],
		}),
	replacePhones: (run, { card, phone }) =>
		card && run.manager.patch(`/guests/${card.id}`, { phones: [phone] }),
	note: (run, { card, person }) =>
		card && run.hostess.post(`/guests/${card.id}/notes`, { kind: "allergy", text: `${person.name} nuts` }),
	call: (run, { card, pick }) => card && run.report({ externalId: newId(), fromNumber: pick(card.phones) }),
	wait: (run, { card, person, pick }) =>
		card && run.hostess.post("/waitlist", { guestName: person.name, phone: pick(card.phones), partySize: 2 }),

	async merge(run, { card, person, someone, pick }) {
		const other = pick(cardsOf(run, someone).filter(({ id }) => id !== card?.id));
		if (!card || !other) return null;
		const reply = await run.manager.post(`/guests/${card.id}/merge`, { otherId: other.id });
		const same = new Set([...person.same, ...someone.same]);
		for (const one of same) one.same = same;
		return reply;
	},

	importGuests: (run, { person: { name, phones }, phone, pick }) =>
		run.manager.post(
			"/imports/guests",
			csv(
				["Name", "Phone", "Mobile", "Email", "Notes"],
				[name, phone, pick(phones), `${name}@example.com`, `${name} note`],
			),
		),

	importBookings(run, { person, phone }) {
		const { date, time } = nextSlot(run);
		const file = csv(["Date", "Time", "Party size", "Name", "Phone"], [date, time, 2, person.name, phone]);
		return run.manager.post("/imports/reservations", file);
	},

	async erase(run, { person }) {
		let reply;
		for (const { id } of cardsOf(run, person)) reply = await run.manager.delete(`/guests/${id}`);
		const dump = await dumpDatabase(server.db);
		for (const trace of [...person.same].flatMap(({ name, phones }) => [name, ...phones]))
			assert.deepEqual(tablesHolding(dump, trace.replace("+49", "")), [], trace);
		return reply;
	},
};

const anyStep = fc.record({
	kind: fc.constantFrom(...Object.keys(STEPS), "book", "book", "move", "move", "correct", "merge"),
	who: fc.nat(SURNAMES.length - 1),
	numbers: fc.array(fc.nat(59), { minLength: 6, maxLength: 6 }),
});

function take(run, { kind, who, numbers }) {
	const left = [...numbers];
	const pick = (list) => list[left.pop() % list.length];
	const person = run.people[who];
	const card = pick(cardsOf(run, person));
	const booking = pick(run.bookings.filter(({ guestId }) => card && guestId === card.id));
	return STEPS[kind](run, {
		person,
		card,
		booking,
		phone: pick(person.phones),
		someone: pick(run.people),
		pick,
	});
}

function assertSound({ cards, bookings }) {
	const owned = [PARTNER_PHONE, ...cards.flatMap(({ phones }) => phones)];
	assert.equal(new Set(owned).size, owned.length, "A phone has two owners");
	for (const { id, visits, noShows, cancels } of cards) {
		const count = (wanted) =>
			bookings.filter(({ guestId, outcome }) => guestId === id && outcome === wanted).length;
		assert.deepEqual([visits, noShows, cancels], ["came", "noshow", "cancelled"].map(count));
	}
	for (const { phone, guestId } of bookings) {
		if (phone)
			assert.ok(
				cards.some(({ id }) => id === guestId),
				"A booking with a phone has no card",
			);
	}
}

test("no phone has two owners, no counter drifts, and no deleted guest is left in the database", async () => {
	const succeeded = new Set();
	const property = fc.asyncProperty(fc.array(anyStep, { minLength: 45, maxLength: 45 }), async (steps) => {
		const place = await openRestaurant(server);
		await place.goOnline();
		await place.addPartner("Hotel Astoria", { phones: [PARTNER_PHONE] });
		const people = SURNAMES.map(newPerson);
		const run = { ...place, report: await place.connectLine(), people, slots: 0, cards: [], bookings: [] };
		const eraseEveryone = people.map((_, who) => ({ kind: "erase", who, numbers: [0, 0, 0, 0] }));
		for (const step of [...steps, ...eraseEveryone]) {
			server.now += 60_000;
			const reply = await take(run, step);
			assert.ok(!reply || reply.status < 500, `${step.kind}: ${server.errorLog.at(-1)}`);
			if (reply?.status < 300 && !reply.body?.rejected?.length) succeeded.add(step.kind);
			run.cards = await place.list("/guests");
			run.bookings = await place.list(`/reservations?from=${TODAY}&to=${addDays(TODAY, 10)}`);
			assertSound(run);
		}
	});
	await fc.assert(property, { seed: 20270304, numRuns: 10, endOnFailure: true });
	assert.deepEqual(
		Object.keys(STEPS).filter((kind) => !succeeded.has(kind)),
		[],
		"Every kind of step must succeed in some run",
	);
});
