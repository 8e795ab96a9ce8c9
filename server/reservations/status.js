import { canReopen, isActive, movesTo } from "@reservation-book/rules";
import { differences, isEmpty } from "../activity/changes.js";
import { write } from "../activity/write.js";
import { getOwn } from "../db/ownership.js";
import { update } from "../db/rows.js";
import { assertPlaceable } from "./checks.js";
import { assertMayCorrectAttribution, headCount } from "./edit.js";
import { badMove, enterStatus, finishParties, moveTo } from "./moves.js";
import { updateBooking } from "./store.js";

export const changeStatus = (ctx, id, { status, arrivedSize }) =>
	write(ctx, async (ctx) => {
		const current = await getOwn(ctx, "reservations", id);
		const changes = differences(current, { arrivedSize: headCount(arrivedSize, current.partySize) });
		if (!isEmpty(changes)) assertMayCorrectAttribution(ctx, current);
		if (status !== current.status) return moveTo(ctx, current, status, changes);
		return isEmpty(changes) ? current : updateBooking(ctx, current, changes, "edit");
	});

/** Takes every step on the way to a status, or none. */
export const advanceBooking = (ctx, id, { status, finishIds }) =>
	write(ctx, async (ctx) => {
		await finishParties(ctx, finishIds);
		let booking = await getOwn(ctx, "reservations", id);
		if (booking.status === status) return booking;
		for (const step of movesTo(booking, status).slice(0, -1)) booking = await moveTo(ctx, booking, step);
		return moveTo(ctx, booking, status);
	});

export const reopenBooking = (ctx, id, { status, finishIds }) =>
	write(ctx, async (ctx) => {
		await finishParties(ctx, finishIds);
		const current = await getOwn(ctx, "reservations", id);
		if (current.status === status) return current;
		if (isActive(current))
			throw badMove(ctx, current, `This booking is ${current.status}, so there is nothing to reopen.`);
		if (!canReopen(current, { ...ctx, role: ctx.staff.role })) {
			throw badMove(
				ctx,
				current,
				"A booking can be reopened only on its own day or the day it was closed. Book it again.",
			);
		}
		await assertPlaceable(ctx, { ...current, status }, current);
		return updateBooking(ctx, current, await enterStatus(ctx, current, status), "reopen");
	});

export const markSeen = (ctx, id) =>
	write(ctx, async (ctx) => {
		const current = await getOwn(ctx, "reservations", id);
		if (current.seenAt !== null) return current;
		await update(ctx.db, "reservations", id, { seenAt: ctx.now });
		ctx.log({ action: "seen", entity: "reservation", id });
		return { ...current, seenAt: ctx.now };
	});
