import { allowedMoves, canReopen, isActive, NO_SHOW_AFTER_MIN } from "@reservation-book/rules";
import { differences, isEmpty } from "../activity/record.js";
import { getOwn } from "../db/ownership.js";
import { update } from "../db/rows.js";
import { write } from "../db/write.js";
import { adoptRequest } from "../guests/link.js";
import { conflict } from "../http/refusals.js";
import { assertPlaceable, assertTablesVacant } from "./checks.js";
import { assertMayCorrectAttribution, headCount } from "./edit.js";
import { presentBooking } from "./present.js";
import { updateBooking } from "./store.js";

const WORDS = { noshow: "a no-show" };
const wordFor = (status) => WORDS[status] ?? status;

const badMove = (booking, message) =>
	conflict("bad_transition", message, { reservation: presentBooking(booking) });

function assertMoveAllowed(booking, status, now) {
	if (allowedMoves(booking, now).includes(status)) return;
	if (allowedMoves(booking, Infinity).includes(status)) {
		throw badMove(booking, `A no-show can be recorded from ${NO_SHOW_AFTER_MIN} minutes after the start.`);
	}
	throw badMove(
		booking,
		`This booking is ${wordFor(booking.status)}, so it cannot become ${wordFor(status)}.`,
	);
}

async function enterStatus(ctx, booking, status) {
	const isTakenOn = booking.heldFromCard && ["confirmed", "seated"].includes(status);
	if (isTakenOn) await adoptRequest(ctx, booking);
	return {
		status,
		heldFromCard: booking.heldFromCard && !isTakenOn,
		seenAt: booking.seenAt ?? (booking.createdBy ? null : ctx.now),
		seatedAt: { seated: booking.seatedAt ?? ctx.now, finished: booking.seatedAt }[status] ?? null,
		closedAt: isActive({ status }) ? null : ctx.now,
	};
}

export const changeStatus = (ctx, id, { status, arrivedSize }) =>
	write(ctx, async (ctx) => {
		const current = await getOwn(ctx, "reservations", id);
		const isMoving = status !== current.status;
		if (isMoving) assertMoveAllowed(current, status, ctx.now);

		const changes = differences(current, { arrivedSize: headCount(arrivedSize, current.partySize) });
		if (!isEmpty(changes)) assertMayCorrectAttribution(ctx, current);
		if (isMoving) {
			await assertTablesVacant(ctx, { ...current, status }, current);
			Object.assign(changes, await enterStatus(ctx, current, status));
		}
		if (isEmpty(changes)) return presentBooking(current);
		return presentBooking(await updateBooking(ctx, current, changes, isMoving ? "status" : "edit"));
	});

export const reopenBooking = (ctx, id, { status }) =>
	write(ctx, async (ctx) => {
		const current = await getOwn(ctx, "reservations", id);
		if (current.status === status) return presentBooking(current);
		if (isActive(current))
			throw badMove(current, `This booking is ${current.status}, so there is nothing to reopen.`);
		if (!canReopen(current, { ...ctx, role: ctx.staff.role })) {
			throw badMove(
				current,
				"A booking can be reopened only on its own day or the day it was closed. Book it again.",
			);
		}
		await assertPlaceable(ctx, { ...current, status }, current);
		return presentBooking(
			await updateBooking(ctx, current, await enterStatus(ctx, current, status), "reopen"),
		);
	});

export const markSeen = (ctx, id) =>
	write(ctx, async (ctx) => {
		const current = await getOwn(ctx, "reservations", id);
		if (current.seenAt !== null) return presentBooking(current);
		await update(ctx.db, "reservations", id, { seenAt: ctx.now });
		ctx.log({ action: "seen", entity: "reservation", id });
		return presentBooking({ ...current, seenAt: ctx.now });
	});
