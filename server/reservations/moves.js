// One step from a status to the next. Call these inside `write`.
import { allowedMoves, isActive, isOnlineRequest, NO_SHOW_AFTER_MIN } from "@reservation-book/rules";
import { conflict } from "../base/refusals.js";
import { adoptRequest } from "../cards/consent.js";
import { requireOwn } from "../db/ownership.js";
import { assertTablesVacant } from "./checks.js";
import { asSaved } from "./replies.js";
import { updateBooking } from "./store.js";

const TAKEN_ON = ["confirmed", "seated", "finished"];

const WORDS = { noshow: "a no-show" };
const wordFor = (status) => WORDS[status] ?? status;

export const badMove = (ctx, booking, message) => conflict("bad_transition", message, asSaved(ctx, booking));

export function assertMoveAllowed(ctx, booking, status) {
	if (allowedMoves(booking, ctx.now).includes(status)) return;
	if (allowedMoves(booking, Infinity).includes(status)) {
		throw badMove(
			ctx,
			booking,
			`A no-show can be recorded from ${NO_SHOW_AFTER_MIN} minutes after the start.`,
		);
	}
	throw badMove(
		ctx,
		booking,
		`This booking is ${wordFor(booking.status)}, so it cannot become ${wordFor(status)}.`,
	);
}

export async function enterStatus(ctx, booking, status) {
	const hasWaitingWords = booking.heldFromCard || (booking.adConsent && !TAKEN_ON.includes(booking.status));
	const isTakenOn = hasWaitingWords && TAKEN_ON.includes(status);
	if (isTakenOn) await adoptRequest(ctx, booking);
	// Seating a confirmed party from a list does not show what its guest has changed since.
	const isAnswered = isOnlineRequest(booking) && status !== "seated";
	return {
		status,
		heldFromCard: booking.heldFromCard && !isTakenOn,
		seenAt: booking.seenAt ?? (isAnswered ? ctx.now : null),
		seatedAt: { seated: booking.seatedAt ?? ctx.now, finished: booking.seatedAt }[status] ?? null,
		seatedFrom: null,
		closedAt: isActive({ status }) ? null : ctx.now,
	};
}

/** Saves `changes` in the same step. */
export async function moveTo(ctx, booking, status, changes = {}) {
	assertMoveAllowed(ctx, booking, status);
	await assertTablesVacant(ctx, { ...booking, status }, booking);
	return updateBooking(ctx, booking, { ...changes, ...(await enterStatus(ctx, booking, status)) }, "status");
}

/** Frees the tables of these parties. One that a colleague has finished meanwhile is passed over. */
export async function finishParties(ctx, ids = []) {
	for (const id of ids) {
		const party = await requireOwn(ctx, "reservations", id, "finishIds");
		if (isActive(party)) await moveTo(ctx, party, "finished");
	}
}
