import { setTimeout as pause } from "node:timers/promises";
import { blankFields, bookingFieldsWhere } from "@reservation-book/rules";
import { sql } from "kysely";
import { forgetGuest } from "../activity/forget.js";
import { write } from "../activity/write.js";
import { cardWithPhone } from "../cards/link.js";
import { partnerWithPhone } from "../cards/partnerPhones.js";
import { getCard } from "../cards/read.js";
import { isSqlite } from "../db/connect.js";
import { purgeDeleted } from "../db/purge.js";
import { all, update } from "../db/rows.js";
import { bookingSearchKey } from "../reservations/store.js";

const PERSONAL_FIELDS = bookingFieldsWhere(({ personal }) => personal);
const BLANKED_BOOKING = { ...blankFields(PERSONAL_FIELDS), guestDeleted: true };

// A number that was on the card, or that the guest booked with, is theirs too, unless it is someone else's by now.
async function phonesEverUsed(ctx, card, bookings) {
	const former = await all(ctx.db.selectFrom("formerPhones").select("phone").where("guestId", "=", card.id));
	const phones = new Set(card.phones);
	for (const phone of new Set([...former, ...bookings].map(({ phone }) => phone))) {
		if (phone && !(await cardWithPhone(ctx, phone)) && !(await partnerWithPhone(ctx, phone)))
			phones.add(phone);
	}
	return [...phones];
}

const BLANKED_ENTRY = { guestName: null, phone: null };
const BLANKED_CALL = { phone: null, fromNumber: null, toNumber: null, recordingUrl: null, guestDeleted: 1 };

const blankEntries = (db) => db.updateTable("waitEntries").set(BLANKED_ENTRY).returning("id");

// One column at a time, so that each statement has an index and reads no history. Returns its waiting parties.
async function eraseNumber({ db, venue }, phone) {
	const withNumber = (query, column) =>
		query.where("venueId", "=", venue.id).where(column, "=", phone).execute();
	await withNumber(db.updateTable("calls").set(BLANKED_CALL), "fromNumber");
	await withNumber(db.updateTable("calls").set(BLANKED_CALL), "toNumber");
	await withNumber(db.deleteFrom("formerPhones"), "phone");
	return withNumber(blankEntries(db), "phone");
}

const PERSONAL = [
	...bookingFieldsWhere(({ personal, logged }) => personal && logged),
	"searchKey",
	"name",
	"email",
	"birthday",
	"listReason",
	"text",
];

const personalTexts = (rows) => rows.flatMap((row) => PERSONAL.map((column) => row[column])).filter(Boolean);

const blankedKey = (booking) => bookingSearchKey({ ...booking, ...BLANKED_BOOKING });

const REST_MS = 1;

/**
 * Leaving SQLite's search index is the slow part, so it goes first, a booking at a time, with others' writes between.
 * A key is derived and in no reply, so this needs no `write`, and loses nothing if it is cut short.
 * Returns the keys that it erased.
 */
async function eraseSearchKeys(ctx, id) {
	if (!isSqlite(ctx.db)) return [];
	await getCard(ctx, id);
	const bookings = await all(ctx.db.selectFrom("reservations").selectAll().where("guestId", "=", id));
	for (const booking of bookings) {
		await ctx.db
			.updateTable("reservations")
			.set({ searchKey: blankedKey(booking) })
			.where("id", "=", booking.id)
			.where("version", "=", booking.version)
			.execute();
		await pause(REST_MS);
	}
	return bookings.map(({ searchKey }) => searchKey).filter(Boolean);
}

/** Returns the texts that it erased. */
const eraseRows = (ctx, id) =>
	write(ctx, async (ctx) => {
		const { db, venue, now } = ctx;
		const card = await getCard(ctx, id);
		const theirBookings = db.selectFrom("reservations").where("guestId", "=", id);
		const bookings = await all(theirBookings.selectAll());
		const phones = await phonesEverUsed(ctx, card, bookings);

		const notes = await all(db.selectFrom("guestNotes").select("text").where("guestId", "=", id));
		const stored = await all(db.selectFrom("guests").selectAll().where("id", "=", id));

		const entries = await blankEntries(db).where("reservationId", "in", theirBookings.select("id")).execute();
		for (const phone of phones) entries.push(...(await eraseNumber(ctx, phone)));
		const recordIds = [...bookings, ...entries].map((record) => record.id);
		const logged = await forgetGuest(ctx, { id, phones, recordIds });
		for (const booking of bookings) {
			const searchKey = blankedKey(booking);
			const stamp = { updatedAt: now, version: booking.version + 1 };
			await update(db, "reservations", booking.id, { ...BLANKED_BOOKING, searchKey, ...stamp });
		}
		await db.deleteFrom("guests").where("id", "=", id).execute();
		// Devices watch this count, and drop what they hold of guests when it moves.
		await db
			.updateTable("venues")
			.set({ guestDeletions: sql`"guestDeletions" + 1` })
			.where("id", "=", venue.id)
			.execute();
		ctx.log({ action: "delete", entity: "guest", id });
		return [...phones, ...logged, ...personalTexts([...stored, ...bookings, ...notes])];
	});

/** Removes everything personal. Dates, tables, sizes, statuses and partners stay, so no count changes. */
export async function eraseGuest(ctx, id) {
	const keys = await eraseSearchKeys(ctx, id);
	await purgeDeleted(ctx.db, [...keys, ...(await eraseRows(ctx, id))]);
}
