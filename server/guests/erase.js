import { blankFields, bookingFieldsWhere } from "@reservation-book/rules";
import { write } from "../activity/write.js";
import { cardWithPhone } from "../cards/link.js";
import { getCard } from "../cards/read.js";
import { purgeDeleted } from "../db/purge.js";
import { all, inVenue, isAmong, update } from "../db/rows.js";
import { bookingSearchKey } from "../reservations/store.js";

const PERSONAL_FIELDS = bookingFieldsWhere(({ personal }) => personal);
const BLANKED_BOOKING = { ...blankFields(PERSONAL_FIELDS), guestDeleted: true };

// A number that the guest booked with is theirs too, unless it is on someone else's card by now.
async function phonesEverUsed(ctx, card, bookings) {
	const phones = new Set(card.phones);
	for (const { phone } of bookings) {
		if (phone && !phones.has(phone) && !(await cardWithPhone(ctx, phone))) phones.add(phone);
	}
	return [...phones];
}

const PERSONAL = [
	...bookingFieldsWhere(({ personal, logged }) => personal && logged),
	"searchKey",
	"name",
	"listReason",
	"text",
];

const personalTexts = (rows) => rows.flatMap((row) => PERSONAL.map((column) => row[column])).filter(Boolean);

/** Returns the texts that it erased. */
const eraseRows = (ctx, id) =>
	write(ctx, async (ctx) => {
		const { db, venue, now } = ctx;
		const card = await getCard(ctx, id);
		const theirBookings = db.selectFrom("reservations").where("guestId", "=", id);
		const bookings = await all(theirBookings.selectAll());
		const phones = await phonesEverUsed(ctx, card, bookings);
		// The list can be empty, which a plain `in` does not allow.
		const isTheirs = (column) => isAmong(db, column, JSON.stringify(phones));

		const notes = await all(db.selectFrom("guestNotes").select("text").where("guestId", "=", id));
		const stored = await all(db.selectFrom("guests").selectAll().where("id", "=", id));

		const theirEntries = inVenue(ctx, "waitEntries")
			.select("id")
			.where((eb) => eb.or([isTheirs("phone"), eb("reservationId", "in", theirBookings.select("id"))]));
		await db
			.updateTable("waitEntries")
			.set({ guestName: null, phone: null })
			.where("id", "in", theirEntries)
			.execute();
		await db
			.updateTable("calls")
			.set({ phone: null, fromNumber: null, toNumber: null, recordingUrl: null, guestDeleted: 1 })
			.where("venueId", "=", venue.id)
			.where((eb) => eb.or([isTheirs("fromNumber"), isTheirs("toNumber")]))
			.execute();
		for (const booking of bookings) {
			const searchKey = bookingSearchKey({ ...booking, ...BLANKED_BOOKING });
			const stamp = { updatedAt: now, version: booking.version + 1 };
			await update(db, "reservations", booking.id, { ...BLANKED_BOOKING, searchKey, ...stamp });
		}
		await db.deleteFrom("guests").where("id", "=", id).execute();
		ctx.log({ action: "delete", entity: "guest", id });
		return [...phones, ...personalTexts([...stored, ...bookings, ...notes])];
	});

/** Removes everything personal. Dates, tables, sizes, statuses and partners stay, so no count changes. */
export async function eraseGuest(ctx, id) {
	await purgeDeleted(ctx.db, await eraseRows(ctx, id));
}
