// Finds which of our bookings each of their rows is about.
import { setImmediate as letOthersRun } from "node:timers/promises";
import { foldText } from "@reservation-book/rules";

const ROWS_AT_A_TIME = 2000;
const FORMS_OF_ADDRESS = new Set("mr mrs ms miss dr prof herr frau mme sr sra fam family familie".split(" "));

/** Ignores letter case, spaces and the zeros before a number. */
export const referenceKey = (reference) =>
	foldText(reference ?? "")
		.replace(/\s|^#/g, "")
		.replace(/(?<!\d)0+(?=\d)/g, "");

// "Mueller, Anna" is Anna Müller.
const wordsOf = (name) =>
	(foldText(name ?? "").match(/[\p{L}\p{N}]+/gu) ?? [])
		.filter((word) => !FORMS_OF_ADDRESS.has(word))
		.map((word) => word.replace(/([aou])e/g, "$1"))
		.sort();

export const personKey = (name) => wordsOf(name).join(" ");

/** A row or booking with what it is compared by. */
export function keyed(record, { reference, name, dates }) {
	const words = wordsOf(name);
	return {
		record,
		words,
		keys: { reference: [referenceKey(reference)], name: [words.join(" ")], date: dates },
	};
}

const keysOf = ({ keys }, by) =>
	by.reduce(
		(starts, part) => starts.flatMap((start) => keys[part].filter(Boolean).map((key) => `${start}\n${key}`)),
		[""],
	);

/** One side has only the surname, say. */
export function sharesName(one, other) {
	const [fewer, more] = [one.words, other.words].sort((a, b) => a.length - b.length);
	return fewer.length > 0 && fewer.every((word) => more.includes(word));
}

export async function eachInTurn(items, work) {
	let count = 0;
	for (const item of items) {
		if (++count % ROWS_AT_A_TIME === 0) await letOthersRun();
		work(item);
	}
}

/**
 * Gives each unpaired row a free booking that agrees in all of `by`, as `row.booking`.
 * `choose(row, bookings)` picks among several, or none.
 */
export async function pair(rows, bookings, by, choose) {
	const waiting = rows.filter((row) => !row.booking);
	if (waiting.length === 0 || bookings.length === 0) return;
	const index = new Map();
	await eachInTurn(bookings, (booking) => {
		if (booking.isPaired) return;
		for (const key of keysOf(booking, by)) (index.get(key) ?? index.set(key, []).get(key)).push(booking);
	});
	await eachInTurn(waiting, (row) => {
		const free = (index.get(keysOf(row, by)[0]) ?? []).filter(({ isPaired }) => !isPaired);
		const booking = free.length > 0 && choose(row, free);
		if (!booking) return;
		booking.isPaired = true;
		Object.assign(row, { booking, by: by[0] === "reference" ? "reference" : "name" });
	});
}

/** Marks each unpaired row that says the same as another row, with that row's number as `repeats`. */
export async function markRepeats(rows) {
	const seen = new Map();
	const inOrder = [...rows.filter(({ booking }) => booking), ...rows.filter(({ booking }) => !booking)];
	await eachInTurn(inOrder, (row) => {
		const [key] = [...keysOf(row, ["reference"]), ...keysOf(row, ["date", "name"])];
		if (key && !seen.has(key)) seen.set(key, row.record.row);
		else row.repeats = seen.get(key);
	});
}
