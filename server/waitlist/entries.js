import { addDays, isStillWaiting, tableNames } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { differences, isEmpty } from "../activity/changes.js";
import { createRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { conflict, phoneOrRefuse } from "../base/refusals.js";
import { instant, number, present, record, text } from "../base/shapes.js";
import { GUEST_FACTS, withGuests } from "../cards/facts.js";
import { cardWithPhone } from "../cards/link.js";
import { claimId, getOwn } from "../db/ownership.js";
import { all, inVenue } from "../db/rows.js";
import { assertPartnerFits } from "../reservations/checks.js";
import { takeBooking } from "../reservations/create.js";
import { isSameSet } from "../reservations/edit.js";
import { asSaved } from "../reservations/replies.js";
import { tablesByIds } from "../venue/tables.js";

const WAIT_ENTRY = record({
	id: text,
	venueId: text,
	guestName: text,
	phone: text,
	partySize: number,
	wantedAt: instant,
	source: text,
	partnerId: text,
	partnerRef: text,
	addedAt: instant,
	serviceDate: text,
	state: text,
	reservationId: text,
});

export const WAITING_PARTY = WAIT_ENTRY.extend({ guestId: text, guest: GUEST_FACTS });

/** A waiting party has no card of its own yet, so it is known by its phone. */
export async function withCards(ctx, entries) {
	const matched = [];
	for (const entry of entries) {
		const card = entry.phone && (await cardWithPhone(ctx, entry.phone));
		matched.push({ ...entry, guestId: card?.id ?? null });
	}
	return withGuests(ctx, matched);
}

const noLongerWaiting = ({ guestName, state }) =>
	conflict(
		"stale",
		`${guestName ?? "This party"} has already been ${state === "seated" ? "seated" : "taken off the list"}.`,
	);

export async function listWaiting(ctx) {
	const recent = inVenue(ctx, "waitEntries").selectAll().where("serviceDate", ">=", addDays(ctx.today, -1));
	const waiting = await all(recent.where("state", "=", "waiting").orderBy("addedAt").orderBy("id"));
	return waiting.filter((entry) => isStillWaiting(entry, ctx));
}

export const addToWaitlist = (
	ctx,
	{ id = newId(), phone, wantedAt = null, partnerId = null, partnerRef = null, ...rest },
) =>
	write(ctx, async (ctx) => {
		const fields = {
			...rest,
			phone: phoneOrRefuse(phone, ctx.venue) ?? null,
			wantedAt,
			partnerId,
			partnerRef,
		};
		const saved = await claimId(ctx, "waitEntries", id);
		if (saved && isEmpty(differences(saved, fields))) return { entry: saved, isNew: false };
		if (saved) {
			throw conflict("duplicate", "This party is on the list already, with other details.", {
				entry: present(ctx, WAIT_ENTRY, saved),
			});
		}
		await assertPartnerFits(ctx, fields);
		const start = { addedAt: ctx.now, serviceDate: ctx.today, state: "waiting", reservationId: null };
		return {
			entry: await createRecord(ctx, "waitEntries", { id, ...fields, ...start }),
			isNew: true,
		};
	});

export const removeFromWaitlist = (ctx, id) =>
	write(ctx, async (ctx) => {
		const entry = await getOwn(ctx, "waitEntries", id);
		if (entry.state === "seated") throw noLongerWaiting(entry);
		await editRecord(ctx, "waitEntries", entry, { state: "removed" }, "delete");
	});

// A repeat after a lost reply is a success only if the party sits where it asks.
async function repeatOfSeating(ctx, entry, tableIds) {
	const booking = await getOwn(ctx, "reservations", entry.reservationId);
	if (isSameSet(booking.tableIds, tableIds)) return { ...entry, reservation: booking };
	const where = tableNames(await tablesByIds(ctx, booking.tableIds));
	throw conflict(
		"duplicate",
		`${entry.guestName ?? "This party"} has already been seated, at ${where}.`,
		asSaved(ctx, booking),
	);
}

export const seatFromWaitlist = (ctx, id, { tableIds, reservationId, endAt, finishIds }) =>
	write(ctx, async (ctx) => {
		const entry = await getOwn(ctx, "waitEntries", id);
		if (entry.reservationId === reservationId) return repeatOfSeating(ctx, entry, tableIds);
		if (entry.state !== "waiting") throw noLongerWaiting(entry);
		if (await claimId(ctx, "reservations", reservationId, "reservationId")) {
			throw conflict("duplicate", "Another booking has this id. Make a new one.");
		}
		const { guestName, phone, partySize, source, partnerId, partnerRef } = entry;
		const party = { guestName, phone, partySize, source, partnerId, partnerRef };
		// The partner sent them before it was archived.
		const { booking } = await takeBooking(
			ctx,
			{ id: reservationId, ...party, tableIds, endAt, finishIds, seatNow: true },
			{ mayBeArchived: true },
		);
		const seated = await editRecord(ctx, "waitEntries", entry, { state: "seated", reservationId }, "status");
		return { ...seated, reservation: booking };
	});
