// What a guest may do to a request once it is made. Each change brings it back to the bell.
import { LIMITS, nameKey, serviceDateOf } from "@reservation-book/rules";
import { differences, isEmpty } from "../activity/changes.js";
import { write } from "../activity/write.js";
import { conflict, found, invalid } from "../base/refusals.js";
import { hashOf } from "../base/secrets.js";
import { enterStatus } from "../reservations/moves.js";
import { releaseOriginal } from "../reservations/replacement.js";
import { updateBooking } from "../reservations/store.js";
import { bookingOfKey } from "./keys.js";
import { visitOrRefuse } from "./rules.js";

export const isChangeable = ({ now }, { status, startAt }) =>
	["pending", "confirmed"].includes(status) && startAt > now;

function assertChangeable(ctx, booking) {
	if (isChangeable(ctx, booking)) return;
	throw conflict(
		"bad_transition",
		"This booking can no longer be changed or cancelled here. Please ring us.",
	);
}

/** What a form was filled from, so that it cannot undo a change that the guest has not seen. */
export const stampOf = ({ startAt, partySize, wishes }) =>
	hashOf(JSON.stringify([startAt, partySize, wishes]));

const saveUnseen = (ctx, booking, changes, action = "edit") =>
	updateBooking(ctx, booking, { ...changes, seenAt: null }, action);

const asLines = (text) => `\n${text.split("\n").map(nameKey).join("\n")}\n`;

function joinWishes(stored, added) {
	if (!stored || !added) return stored || added;
	if (asLines(stored).includes(asLines(added))) return stored;
	const joined = asLines(added).includes(asLines(stored)) ? added : `${stored}\n${added}`;
	if (joined.length <= LIMITS.noteLength) return joined;
	throw invalid(
		"note",
		"These wishes are too long to add to your earlier request. Shorten them, or ring us.",
	);
}

/** Adds what a repeat brings to the earlier request, and takes nothing away. Call it inside `write`. */
export async function joinRepeat(ctx, earlier, { note, partnerRef, adConsent }) {
	const changes = differences(earlier, {
		wishes: joinWishes(earlier.wishes, note),
		partnerRef: earlier.partnerRef ?? partnerRef,
		adConsent: earlier.adConsent || (earlier.status === "pending" && Boolean(adConsent)),
	});
	if (!isEmpty(changes)) await saveUnseen(ctx, earlier, changes);
}

/** Staff confirmed another visit, so this one waits for them again. */
async function moveVisit(ctx, booking, { startAt, partySize }) {
	const visit = await visitOrRefuse(ctx, { phone: booking.phone, partySize, startAt }, booking);
	const serviceDate = serviceDateOf(startAt, ctx.venue);
	if (serviceDate !== booking.serviceDate) await releaseOriginal(ctx, booking);
	return { ...visit, serviceDate, status: "pending", arrivedSize: null, bookedAt: null, beforeSeat: null };
}

export const changeRequest = (ctx, key, { stamp, ...wanted }) =>
	write(ctx, async (ctx) => {
		const booking = found(await bookingOfKey(ctx, key), "booking");
		const changes = differences(booking, wanted);
		if (isEmpty(changes)) return;
		assertChangeable(ctx, booking);
		if (stamp !== stampOf(booking)) throw conflict("stale", "This booking has changed since you opened it.");
		const isMoved = "startAt" in changes || "partySize" in changes;
		await saveUnseen(ctx, booking, { ...changes, ...(isMoved && (await moveVisit(ctx, booking, wanted))) });
	});

export const cancelRequest = (ctx, key) =>
	write(ctx, async (ctx) => {
		const booking = found(await bookingOfKey(ctx, key), "booking");
		if (booking.status === "cancelled") return;
		assertChangeable(ctx, booking);
		await saveUnseen(ctx, booking, await enterStatus(ctx, booking, "cancelled"), "status");
	});
