// Takes a guest out of the log. Call these inside `write`.
import { isDeepStrictEqual } from "node:util";
import { all, inVenue, isAmong, toRow } from "../db/rows.js";
import { PERSONAL_VALUES } from "./changes.js";
import { NAMELESS, nameFieldOf } from "./names.js";

const ERASABLE = ["subject", "changes", "formerGuestId", "formerPhone"];
const NAME_AND_PHONE = ["guestName", "phone"];

const personalIn = ({ entity, changes }, fields = PERSONAL_VALUES[entity] ?? []) =>
	fields.filter((field) => field in changes);

function blanked(row, fields) {
	const changes = { ...row.changes };
	for (const field of personalIn(row, fields)) changes[field] = {};
	return { ...row, changes, subject: row.subject && NAMELESS, formerPhone: null };
}

/**
 * The rows of a booking that left the guest in row `leftAt`. What it took along is the guest's
 * until it is first overwritten, and the rest of its history is someone else's.
 */
function blankedUpTo(leftAt, rows, fields) {
	const overwritten = new Set();
	return rows.map((row) => {
		if (row.seq < leftAt) return { ...blanked(row, fields), subject: NAMELESS };
		const changes = { ...row.changes };
		for (const field of personalIn(row, fields)) {
			if (!overwritten.has(field)) changes[field] = { to: changes[field].to };
			overwritten.add(field);
		}
		const subject = overwritten.has(nameFieldOf(row.entity)) ? row.subject : row.subject && NAMELESS;
		const link = row.seq === leftAt && { formerGuestId: null, formerPhone: null };
		return { ...row, changes, subject, ...link };
	});
}

// As they are stored: a subject as it is, and a value inside JSON.
const textsIn = (row) => [
	row.subject,
	...personalIn(row)
		.flatMap((field) => Object.values(row.changes[field]).flat())
		.map((value) => value && JSON.stringify(value).slice(1, -1)),
];

/** Saves what `blank` makes of these records' rows, and returns the texts that those held. */
async function rewrite({ db }, ids, blank) {
	const query = db.selectFrom("activity").select(["seq", "entity", ...ERASABLE]);
	const rows = await all(query.where(isAmong(db, "entityId", JSON.stringify(ids))).orderBy("seq"));
	const texts = [];
	for (const [at, row] of blank(rows).entries()) {
		const changed = ERASABLE.filter((column) => !isDeepStrictEqual(row[column], rows[at][column]));
		if (changed.length === 0) continue;
		const values = toRow("activity", Object.fromEntries(changed.map((column) => [column, row[column]])));
		await db.updateTable("activity").set(values).where("seq", "=", row.seq).execute();
		texts.push(...textsIn(rows[at]));
	}
	return texts.filter(Boolean);
}

const forgetRecords = (ctx, ids) => rewrite(ctx, ids, (rows) => rows.map((row) => blanked(row)));

async function forgetDepartures(ctx, query, fields) {
	const texts = [];
	for (const { entityId, seq } of await all(query.select(["entityId", "seq"])))
		texts.push(...(await rewrite(ctx, [entityId], (rows) => blankedUpTo(seq, rows, fields))));
	return texts;
}

const departuresFrom = ({ db }, guestId) => db.selectFrom("activity").where("formerGuestId", "=", guestId);

/** Bookings that once left a card are found through the one that it was merged into. */
export const handOverRows = ({ db }, fromId, toId) =>
	db.updateTable("activity").set({ formerGuestId: toId }).where("formerGuestId", "=", fromId).execute();

/** `recordIds` are the guest's bookings and waiting parties. Returns the texts that it erased. */
export async function forgetGuest(ctx, { id, phones, recordIds }) {
	const texts = [await forgetRecords(ctx, [id, ...recordIds])];
	texts.push(await forgetDepartures(ctx, departuresFrom(ctx, id)));
	for (const phone of phones)
		texts.push(await forgetDepartures(ctx, inVenue(ctx, "activity").where("formerPhone", "=", phone)));
	return texts.flat();
}

/**
 * Nobody can delete a card that was dropped, so the log forgets at once whose it was.
 * A booking that it leaves with no card is still found by its former phone.
 */
export async function forgetDroppedCard(ctx, id) {
	await forgetRecords(ctx, [id]);
	await forgetDepartures(ctx, departuresFrom(ctx, id).where("formerPhone", "is", null), NAME_AND_PHONE);
}
