// What is still to come follows a corrected card. The past stays as it was booked.
import { addDays, isStillWaiting, nameKey } from "@reservation-book/rules";
import { differences, isEmpty } from "../activity/changes.js";
import { editRecord } from "../activity/records.js";
import { all, inVenue, isAmong } from "../db/rows.js";
import { IS_ACTIVE } from "./active.js";
import { updateBooking } from "./store.js";

function corrections(party, before, after) {
	// A booking made under another name keeps it.
	const hasCardsName = !party.guestName || nameKey(party.guestName) === nameKey(before.name ?? "");
	const isPhoneGone = before.phones.includes(party.phone) && !after.phones.includes(party.phone);
	const added = after.phones.filter((phone) => !before.phones.includes(phone));
	const inItsPlace = after.phones[before.phones.indexOf(party.phone)];
	return differences(party, {
		guestName: hasCardsName && after.name ? after.name : undefined,
		phone: isPhoneGone
			? added.includes(inItsPlace)
				? inItsPlace
				: (added[0] ?? after.phones[0])
			: undefined,
	});
}

async function followWithBookings(ctx, before, after) {
	const upcoming = ctx.db
		.selectFrom("reservations")
		.selectAll()
		.where("guestId", "=", after.id)
		.where(IS_ACTIVE)
		.where((eb) => eb.or([eb("serviceDate", ">=", ctx.today), eb("endAt", ">", ctx.now)]));
	for (const booking of await all(upcoming)) {
		const changes = corrections(booking, before, after);
		if (isEmpty(changes)) continue;
		if (changes.guestName && !booking.guestName) changes.nameFromCard = true;
		await updateBooking(ctx, booking, changes, "edit");
	}
}

async function followWithWaiting(ctx, before, after) {
	const waiting = inVenue(ctx, "waitEntries")
		.selectAll()
		.where("serviceDate", ">=", addDays(ctx.today, -1))
		.where("state", "=", "waiting")
		.where(isAmong(ctx.db, "phone", JSON.stringify(before.phones)));
	for (const entry of await all(waiting)) {
		if (isStillWaiting(entry, ctx))
			await editRecord(ctx, "waitEntries", entry, corrections(entry, before, after));
	}
}

/** Call it inside `write`, with a card before and after its edit, or an absorbed card and the merged one. */
export async function followCard(ctx, before, after) {
	if (before.name === after.name && before.phones.every((phone) => after.phones.includes(phone))) return;
	await followWithBookings(ctx, before, after);
	await followWithWaiting(ctx, before, after);
}
