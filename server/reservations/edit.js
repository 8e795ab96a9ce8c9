import {
	ATTRIBUTION_FIELDS,
	isActive,
	isManager,
	MINUTE,
	ON_TIME_MIN,
	serviceDateOf,
} from "@reservation-book/rules";
import { differences, isEmpty } from "../activity/changes.js";
import { write } from "../activity/write.js";
import { conflict, invalid, phoneOrRefuse, requireManager } from "../base/refusals.js";
import { cardWithPhone, sortOutPhone } from "../cards/link.js";
import { getOwn, requireOwn } from "../db/ownership.js";
import { assertPartnerFits, assertPlaceable, assertVersion, withWarnings } from "./checks.js";
import {
	assertHeadCountFits,
	assertMayBookOn,
	assertMayChange,
	finishIfNobodyCame,
	headCount,
} from "./corrections.js";
import { finishParties } from "./moves.js";
import { relinkGuest } from "./relink.js";
import { releaseOriginal } from "./replacement.js";
import { updateBooking } from "./store.js";

export const isSameSet = (a, b) => a.length === b.length && a.every((item) => b.includes(item));

// What the edit asks for, with what follows from it.
async function wantedValues(ctx, current, fields) {
	const wanted = { ...fields, phone: phoneOrRefuse(fields.phone, ctx.venue) };
	if (wanted.phone && wanted.phone !== current.phone)
		Object.assign(wanted, await sortOutPhone(ctx, wanted.phone));
	if (fields.tableIds && isSameSet(fields.tableIds, current.tableIds)) delete wanted.tableIds;
	if (fields.startAt !== undefined) wanted.endAt ??= fields.startAt + current.endAt - current.startAt;
	// A reference is one partner's own, and must not reach another's file.
	if (fields.partnerId && fields.partnerId !== current.partnerId) wanted.partnerRef ??= null;
	if (fields.source && fields.source !== "partner") {
		if (fields.partnerId) await requireOwn(ctx, "partners", fields.partnerId, "partnerId");
		Object.assign(wanted, { partnerId: null, partnerRef: null });
	}
	const { guestName = current.guestName, phone = current.phone } = wanted;
	// A name left empty is the card's. Knowing that here lets a repeat of the edit change nothing.
	if (!guestName && current.guestName && phone)
		wanted.guestName = (await cardWithPhone(ctx, phone))?.name ?? null;
	const { arrivedSize = current.arrivedSize, partySize = current.partySize } = fields;
	return { ...wanted, arrivedSize: headCount(arrivedSize, partySize) };
}

function assertStartFits({ now }, { status }, startAt) {
	if (status !== "seated" || startAt <= now + ON_TIME_MIN * MINUTE) return;
	throw invalid("startAt", "This party is seated, so its visit cannot start later.");
}

export const editBooking = (ctx, id, { version, finishIds, ...fields }) =>
	write(ctx, async (ctx) => {
		if (fields.billAmount !== undefined) requireManager(ctx, "record a bill");
		await finishParties(ctx, finishIds);
		const current = await getOwn(ctx, "reservations", id);
		const changes = differences(current, await wantedValues(ctx, current, fields));
		if (isEmpty(changes)) return withWarnings(ctx, current, {});
		assertMayChange(ctx, current, changes);
		assertVersion(ctx, current, version);

		const changed = Object.keys(changes);
		const isAttributionOnly = changed.every((field) => ATTRIBUTION_FIELDS.includes(field));
		if (!isAttributionOnly && !isActive(current)) {
			throw conflict(
				"bad_transition",
				"This booking is closed. Only its source, partner and head count can change.",
			);
		}
		if (changed.some((field) => ATTRIBUTION_FIELDS.includes(field))) {
			assertHeadCountFits(ctx, current, changes);
			const mayBeArchived = !changes.partnerId || isManager(ctx.staff.role);
			await assertPartnerFits(ctx, { ...current, ...changes }, { mayBeArchived });
		}

		if ("startAt" in changes) {
			assertStartFits(ctx, current, changes.startAt);
			changes.serviceDate = serviceDateOf(changes.startAt, ctx.venue);
		}
		const next = { ...current, ...changes };
		if (next.serviceDate !== current.serviceDate) {
			assertMayBookOn(ctx, next.serviceDate);
			await releaseOriginal(ctx, current);
			// On another day it is no longer the visit that Seat moved.
			Object.assign(changes, { bookedAt: null, beforeSeat: null });
		}
		const tables = isAttributionOnly ? null : await assertPlaceable(ctx, next, current);
		const save = (link) => updateBooking(ctx, current, { ...changes, ...link }, "edit");
		const isGuestChanged = "phone" in changes || "guestName" in changes;
		const edit = { current, next, isNameGiven: Boolean(fields.guestName), save };
		const booking = await finishIfNobodyCame(ctx, await (isGuestChanged ? relinkGuest(ctx, edit) : save()));
		const card = booking.phone && (await cardWithPhone(ctx, booking.phone));
		return withWarnings(ctx, booking, { tables, card });
	});
