// What a partner earns. Terms are { from, perBooking, perCover, percent }, and a list of them is in date order.
import { formatMoney } from "./money.js";
import { coversOf, outcomeOf } from "./status.js";

export const termsOn = (date, termsList) => termsList.findLast(({ from }) => from <= date) ?? null;

/** Whether terms that start on `start` hold on some day of the period, until later ones in the list take over. */
export const reachesInto = ({ from, to }, start, termsList) =>
	start <= to && !termsList.some((later) => start < later.from && later.from <= from);

// A percentage has two decimals, so this is exact, and rounds half up.
const shareOf = (bill, percent) =>
	Number((BigInt(bill) * BigInt(Math.round(percent * 100)) + 5000n) / 10_000n);

/** The parts of a booking's amount, each as { from, kind, rate, quantity, amount }. */
function partsOf(booking, terms) {
	const { from, perBooking, perCover, percent } = terms;
	const [covers, bill] = [coversOf(booking), booking.billAmount];
	return [
		{ from, kind: "perBooking", rate: perBooking, quantity: 1, amount: perBooking },
		{ from, kind: "perCover", rate: perCover, quantity: covers, amount: perCover * covers },
		{
			from,
			kind: "percent",
			rate: bill === null ? 0 : percent,
			quantity: bill,
			amount: shareOf(bill ?? 0, percent),
		},
	].filter(({ rate }) => rate > 0);
}

/** `amount` is null for a partner with no terms at all. While `billMissing`, it lacks the percentage. */
export function earningOf(booking, termsList = []) {
	const terms = outcomeOf(booking) === "came" && termsOn(booking.serviceDate, termsList);
	const parts = terms ? partsOf(booking, terms) : [];
	const needsBill = Boolean(terms?.percent);
	return {
		amount: termsList.length === 0 ? null : parts.reduce((sum, { amount }) => sum + amount, 0),
		needsBill,
		billMissing: needsBill && booking.billAmount === null,
		parts,
	};
}

/** Adds up earnings one at a time, so that a total is always the sum of its rows. */
export class Commission {
	#working = new Map();
	#billsMissing = 0;
	#amount;

	constructor(hasTerms) {
		this.#amount = hasTerms ? 0 : null;
	}

	add({ amount, billMissing, parts }) {
		if (amount !== null) this.#amount += amount;
		this.#billsMissing += Number(billMissing);
		for (const part of parts) {
			const key = `${part.from} ${part.kind} ${part.rate}`;
			const line = this.#working.get(key) ?? { ...part, quantity: 0, amount: 0 };
			this.#working.set(key, {
				...line,
				quantity: line.quantity + part.quantity,
				amount: line.amount + part.amount,
			});
		}
	}

	get totals() {
		const working = [...this.#working.keys()].sort().map((key) => this.#working.get(key));
		return { amount: this.#amount, billsMissing: this.#billsMissing, working };
	}
}

/** A line of the working: "34 covers × €3.00 = €102.00". */
export function describeWorking({ kind, rate, quantity, amount }, currency) {
	const money = (value) => formatMoney(value, currency);
	if (kind === "percent") return `${rate}% of ${money(quantity)} in bills = ${money(amount)}`;
	const noun = kind === "perCover" ? "cover" : "booking";
	return `${quantity} ${noun}${quantity === 1 ? "" : "s"} × ${money(rate)} = ${money(amount)}`;
}
