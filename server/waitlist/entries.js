import { v7 as newId } from "uuid";
import { differences, isEmpty } from "../activity/changes.js";
import { createRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { conflict, phoneOrRefuse } from "../base/refusals.js";
import { instant, number, present, record, text } from "../base/shapes.js";
import { claimId, getOwn } from "../db/ownership.js";
import { all, inVenue } from "../db/rows.js";
import { assertPartnerFits } from "../reservations/checks.js";
import { takeBooking } from "../reservations/create.js";

export const WAIT_ENTRY = record({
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

const noLongerWaiting = ({ guestName, state }) =>
	conflict(
		"stale",
		`${guestName ?? "This party"} has already been ${state === "seated" ? "seated" : "taken off the list"}.`,
	);

export async function listWaiting(ctx) {
	const today = inVenue(ctx, "waitEntries").selectAll().where("serviceDate", "=", ctx.today);
	return all(today.where("state", "=", "waiting").orderBy("addedAt").orderBy("id"));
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

export const seatFromWaitlist = (ctx, id, { tableIds, reservationId, endAt, finishIds }) =>
	write(ctx, async (ctx) => {
		const entry = await getOwn(ctx, "waitEntries", id);
		if (entry.reservationId === reservationId) return entry;
		if (entry.state !== "waiting") throw noLongerWaiting(entry);
		if (await claimId(ctx, "reservations", reservationId, "reservationId")) {
			throw conflict("duplicate", "Another booking has this id. Make a new one.");
		}
		const { guestName, phone, partySize, source, partnerId, partnerRef } = entry;
		const party = { guestName, phone, partySize, source, partnerId, partnerRef };
		// The partner sent them before it was archived.
		await takeBooking(
			ctx,
			{ id: reservationId, ...party, tableIds, endAt, finishIds, seatNow: true },
			{ mayBeArchived: true },
		);
		return editRecord(ctx, "waitEntries", entry, { state: "seated", reservationId }, "status");
	});
