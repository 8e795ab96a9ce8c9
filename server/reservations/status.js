import {
	canReopen,
	hasArrived,
	isActive,
	movesTo,
	OUTCOME_WORDS,
	outcomeOf,
	SETTLED_STATUS,
} from "@reservation-book/rules";
import { differences, isEmpty } from "../activity/changes.js";
import { write } from "../activity/write.js";
import { conflict } from "../base/refusals.js";
import { getOwn } from "../db/ownership.js";
import { update } from "../db/rows.js";
import { assertPlaceable, assertVersion } from "./checks.js";
import { assertHeadCountFits, assertMayChange, finishIfNobodyCame, headCount } from "./corrections.js";
import { creditRequest } from "./credit.js";
import { isSameSet } from "./edit.js";
import { badMove, enterStatus, finishParties, moveTo } from "./moves.js";
import { assertNotReplaced } from "./replacement.js";
import { asSaved } from "./replies.js";
import { seatParty, sitDown, standUp } from "./seat.js";
import { updateBooking } from "./store.js";

async function correctHeadCount(ctx, current, changes) {
	if (isEmpty(changes)) return current;
	assertMayChange(ctx, current, changes);
	assertHeadCountFits(ctx, current, changes);
	return finishIfNobodyCame(ctx, await updateBooking(ctx, current, changes, "edit"));
}

// A repeat changes nothing, and a closed booking's own refusal says more.
function assertAsSeen(ctx, booking, status, version) {
	if (booking.status !== status && isActive(booking)) assertVersion(ctx, booking, version);
}

export const changeStatus = (ctx, id, { status, arrivedSize, version }) =>
	write(ctx, async (ctx) => {
		const current = await getOwn(ctx, "reservations", id);
		assertAsSeen(ctx, current, status, version);
		const changes = differences(current, { arrivedSize: headCount(arrivedSize, current.partySize) });
		if (status === current.status) return correctHeadCount(ctx, current, changes);
		if (!isEmpty(changes)) assertMayChange(ctx, current, changes);
		assertHeadCountFits(ctx, { ...current, status }, changes);
		if (status === "seated" && changes.arrivedSize !== 0) return seatParty(ctx, current, { changes });
		return finishIfNobodyCame(ctx, await moveTo(ctx, current, status, changes));
	});

/** Records what became of a booking that was left open. It never asks for the table, which may be in use again. */
export const settleBooking = (ctx, id, { outcome, arrivedSize }) =>
	write(ctx, async (ctx) => {
		const current = await getOwn(ctx, "reservations", id);
		const changes = differences(current, { arrivedSize: headCount(arrivedSize, current.partySize) });
		assertNotReplaced(ctx, current);
		if (!isActive(current)) {
			if (outcomeOf(current) === outcome)
				return outcome === "came" ? correctHeadCount(ctx, current, changes) : current;
			throw badMove(ctx, current, `This booking is settled already: ${OUTCOME_WORDS[outcomeOf(current)]}.`);
		}
		const status = SETTLED_STATUS[outcome];
		if (outcome !== "came" || current.status === "seated") return moveTo(ctx, current, status, changes);
		if (current.startAt > ctx.now)
			throw badMove(ctx, current, "This booking has not begun. Seat the party instead.");
		const finished = await enterStatus(ctx, { ...current, seatedAt: current.startAt }, status);
		return updateBooking(ctx, current, { ...changes, ...finished }, "status");
	});

/** Takes every step on the way to a status, or none. */
export const advanceBooking = (ctx, id, { status, partnerId, tableIds, finishIds, version }) =>
	write(ctx, async (ctx) => {
		await finishParties(ctx, finishIds);
		let booking = await getOwn(ctx, "reservations", id);
		assertAsSeen(ctx, booking, status, version);
		if (partnerId) booking = await creditRequest(ctx, booking, partnerId);
		if (booking.status === status) {
			if (!tableIds || isSameSet(tableIds, booking.tableIds)) return booking;
			throw conflict("stale", "This party has been seated already, at another table.", asSaved(ctx, booking));
		}
		const from = booking.status;
		// A visit that has begun and is only being closed keeps its time.
		const sitsDown = status === "seated" || booking.startAt > ctx.now;
		for (const step of [...movesTo(booking, status).slice(0, -1), status]) {
			booking = await (step === "seated" && sitsDown
				? seatParty(ctx, booking, { from, tableIds })
				: moveTo(ctx, booking, step));
		}
		return booking;
	});

/** A party that turns up after all sits down now. One that was finished too soon has its visit back. */
async function placeReopened(ctx, booking, status) {
	if (status === "confirmed") return standUp(ctx, booking, status);
	if (!hasArrived(booking)) return sitDown(ctx, booking);
	await assertPlaceable(ctx, { ...booking, status }, booking);
	return {};
}

export const reopenBooking = (ctx, id, { status, finishIds }) =>
	write(ctx, async (ctx) => {
		await finishParties(ctx, finishIds);
		const current = await getOwn(ctx, "reservations", id);
		if (current.status === status) return current;
		assertNotReplaced(ctx, current);
		if (isActive(current))
			throw badMove(ctx, current, `This booking is ${current.status}, so there is nothing to reopen.`);
		if (!canReopen(current, { ...ctx, role: ctx.staff.role })) {
			throw badMove(
				ctx,
				current,
				"A booking can be reopened only on its own day or the day it was closed. Book it again.",
			);
		}
		// A head count of 0 would make the reopened booking a no-show.
		const changes = {
			...(await placeReopened(ctx, current, status)),
			...(await enterStatus(ctx, current, status)),
			arrivedSize: current.arrivedSize || null,
		};
		return updateBooking(ctx, current, changes, "reopen");
	});

/** A booking that has changed since `version` stays unseen. */
export const markSeen = (ctx, id, version) =>
	write(ctx, async (ctx) => {
		const current = await getOwn(ctx, "reservations", id);
		if (current.seenAt !== null || (version ?? current.version) !== current.version) return current;
		await update(ctx.db, "reservations", id, { seenAt: ctx.now });
		ctx.log({ action: "seen", entity: "reservation", id });
		return { ...current, seenAt: ctx.now };
	});
