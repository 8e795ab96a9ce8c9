// Whatever is corrected, closed or withdrawn, a partner's statements and waiting lines add up to its closed periods.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ok } from "./support/client.js";
import { assertFilesAgree, openAfterQuarter, sumOf } from "./support/statements.js";
import { berlin, startApp } from "./support/testApp.js";

const server = await startApp();

const BOOKINGS = 10;
const DAYS = ["01-01", "01-15", "01-16", "01-31", "02-01", "02-14", "02-28", "03-01", "03-20", "03-31"];
// Some overlap, and some leave gaps.
const PERIODS = [
	"01-01 01-31",
	"01-01 01-15",
	"01-16 02-14",
	"02-01 02-28",
	"02-28 02-28",
	"03-01 03-31",
	"03-02 03-20",
];

const day = fc.constantFrom(...DAYS);
const partner = fc.nat(1);
const booking = fc.noBias(fc.nat(BOOKINGS - 1));
const rates = fc.record({
	perBooking: fc.constantFrom(0, 500),
	perCover: fc.constantFrom(0, 250, 333),
	percent: fc.constantFrom(0, 7.5, 10),
});
const step = (kind, weight, fields) => ({
	weight,
	arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

const anyStep = fc.oneof(
	step("settle", 2, { booking, outcome: fc.constantFrom("came", "came", "noshow", "cancelled") }),
	step("credit", 2, { booking, partner: fc.constantFrom(0, 1, null) }),
	step("move", 2, { booking, day }),
	step("count", 2, { booking, arrivedSize: fc.nat(6) }),
	step("bill", 2, { booking, billAmount: fc.option(fc.nat(50_000)) }),
	step("refer", 1, { booking, partnerRef: fc.constantFrom("007", "V-1", null) }),
	step("bookAgain", 1, { booking }),
	step("terms", 2, { partner, day, rates }),
	step("dropTerms", 1, { partner }),
	step("close", 3, { partner, period: fc.constantFrom(...PERIODS) }),
	step("closeAll", 1, { period: fc.constantFrom(...PERIODS) }),
	step("withdraw", 1, { partner }),
	step("pay", 1, { partner }),
);

const plannedVisit = fc.record({
	partner,
	day,
	partySize: fc.integer({ min: 1, max: 4 }),
	outcome: fc.constantFrom("came", "seated", "seated", "open", "open", "noshow"),
});

function periodOf(days) {
	const [from, to] = days.split(" ").map((text) => `2027-${text}`);
	return { from, to };
}

/** Each takes a step, and resolves to the server's reply, if there was anything to ask. */
function actionsOn(place, partners, bookings) {
	const { manager, list } = place;
	const edit = ({ booking }, fields) => place.edit(bookings[booking], fields, manager);
	const latestOf = async ({ partner }) => (await place.ledgerOf(partners[partner])).items[0];
	return {
		settle: ({ booking, outcome }) => place.settle(bookings[booking], outcome),
		credit: (step) =>
			edit(
				step,
				step.partner === null
					? { source: "phone" }
					: { source: "partner", partnerId: partners[step.partner].id },
			),
		move: (step) => edit(step, { startAt: berlin(`2027-${step.day} 19:00`) }),
		count: (step) => edit(step, { arrivedSize: step.arrivedSize }),
		bill: (step) => edit(step, { billAmount: step.billAmount }),
		refer: (step) => edit(step, { partnerRef: step.partnerRef }),
		async bookAgain({ booking }) {
			const { id, startAt, tableIds, source, partnerId, status } = await place.reread(bookings[booking]);
			if (!["noshow", "cancelled"].includes(status)) return;
			const again = await place.tryBooking({ againOf: id, startAt, tableIds, source, partnerId });
			return again.status === 201 ? place.settle(again.body, "came") : again;
		},
		terms: ({ partner, day, rates }) =>
			manager.post(`/partners/${partners[partner].id}/terms`, { from: `2027-${day}`, ...rates }),
		async dropTerms({ partner }) {
			const [terms] = await list(`/partners/${partners[partner].id}/terms`);
			return terms && manager.delete(`/terms/${terms.id}`);
		},
		close: ({ partner, period }) => place.tryClosing(partners[partner], periodOf(period)),
		closeAll: ({ period }) => manager.post("/statements", periodOf(period)),
		withdraw: (step) => latestOf(step).then((latest) => latest && place.withdraw(latest)),
		pay: (step) => latestOf(step).then((latest) => latest && place.mark(latest, { paidOn: "2027-04-10" })),
	};
}

// Worked out from the plain list of bookings, with none of the code under test.
async function worthNow({ list }, { id }, periods) {
	const terms = await list(`/partners/${id}/terms`);
	let worth = 0;
	for (const booking of await list(`/reservations?partnerId=${id}&from=2027-01-01&to=2027-03-31`)) {
		const { serviceDate, status, arrivedSize, partySize, billAmount } = booking;
		const rates = terms.findLast(({ from }) => from <= serviceDate);
		const covers = ["seated", "finished"].includes(status) ? (arrivedSize ?? partySize) : 0;
		const isClosed = periods.some(({ from, to }) => from <= serviceDate && serviceDate <= to);
		if (!isClosed || !rates || covers === 0 || booking.replacedBy) continue;
		worth += rates.perBooking + rates.perCover * covers + Math.floor((billAmount * rates.percent + 50) / 100);
	}
	return worth;
}

/** Resolves to the waiting lines. `issued` remembers the figures of every number ever given. */
async function assertBalanced(place, partner, issued) {
	const { items, waiting, unpaid } = await place.ledgerOf(partner);
	assert.equal(sumOf(items, "total") + sumOf(waiting, "amount"), await worthNow(place, partner, items));
	assert.equal(
		unpaid,
		sumOf(
			items.filter(({ paidOn }) => !paidOn),
			"total",
		),
	);
	for (const { id, number, from, to, amount, adjustments, total, covers, isChanged } of items) {
		const figures = { id, from, to, amount, adjustments, total, covers };
		if (!issued.has(number)) {
			issued.set(number, figures);
			assert.deepEqual(waiting, [], "A new statement leaves nothing waiting");
		}
		assert.deepEqual(figures, issued.get(number));
		assert.equal(
			isChanged,
			waiting.some(({ statementNumber }) => statementNumber === number),
		);
		assert.equal(items.filter((other) => other.from <= to && other.to >= from).length, 1);
	}
	return waiting;
}

test("statements and waiting corrections always add up to what the closed periods are worth", async () => {
	const [done, reasons] = [new Set(), new Set()];
	const visits = fc.array(plannedVisit, { minLength: BOOKINGS, maxLength: BOOKINGS });
	const steps = fc.array(anyStep, { minLength: 60, maxLength: 60 });
	const property = fc.asyncProperty(rates, visits, steps, async (rates, visits, steps) => {
		const tables = Object.fromEntries(visits.map((_, at) => [`T${at}`, {}]));
		const place = await openAfterQuarter(server, { tables });
		const partners = [await place.addPartner("Hotel"), await place.addPartner("Tours")];
		await place.setTerms(partners[0], { from: "2027-01-01", ...rates, perCover: 300 });
		const bookings = [];
		for (const [at, { partner, day, partySize, outcome }] of visits.entries()) {
			// A party left seated has come and can still be moved.
			const fields = { on: [`T${at}`], outcome: outcome === "seated" ? "open" : outcome };
			bookings.push(await place.visit(partners[partner], day, partySize, fields));
			if (outcome === "seated") await place.pass(bookings[at], "seated");
		}

		const [actions, issued] = [actionsOn(place, partners, bookings), partners.map(() => new Map())];
		const opening = [
			{ kind: "close", partner: 1, period: "03-01 03-31" },
			{ kind: "closeAll", period: "01-01 01-31" },
		];
		for (const step of [...opening, ...steps]) {
			const reply = await actions[step.kind](step);
			if (!reply || [409, 422].includes(reply.status)) continue;
			await ok(reply);
			done.add(step.kind);
			for (const [at, partner] of partners.entries()) {
				for (const { reason } of await assertBalanced(place, partner, issued[at]))
					reasons.add(reason.split(" ")[0]);
			}
		}
		for (const partner of partners) {
			const { items } = await place.ledgerOf(partner);
			if (items.length > 0) await assertFilesAgree(place, items[0]);
		}
	});
	await fc.assert(property, { seed: 20270410, numRuns: 5, endOnFailure: true });
	assert.ok(!reasons.has(""), "Every line is explained");
	assert.equal(done.size, 13, `Only these steps were ever taken: ${[...done]}`);
	for (const word of ["Added", "Bill", "Came", "Moved", "No", "Terms"])
		assert.ok(reasons.has(word), `${word} in ${[...reasons]}`);
});
