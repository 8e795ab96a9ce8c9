import { toIso } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { differences, isEmpty } from "../activity/record.js";
import { claimId, getOwn } from "../db/ownership.js";
import { createRecord, editRecord } from "../db/records.js";
import { all, inVenue } from "../db/rows.js";
import { write } from "../db/write.js";
import { conflict, phoneOrRefuse } from "../http/refusals.js";
import { assertPartnerFits } from "../reservations/checks.js";
import { takeBooking } from "../reservations/create.js";

const present = (entry) => ({ ...entry, wantedAt: toIso(entry.wantedAt), addedAt: toIso(entry.addedAt) });

const noLongerWaiting = ({ guestName, state }) =>
	conflict(
		"stale",
		`${guestName ?? "This party"} has already been ${state === "seated" ? "seated" : "taken off the list"}.`,
	);

export async function listWaiting(ctx) {
	const today = inVenue(ctx, "waitEntries").selectAll().where("serviceDate", "=", ctx.today);
	return (await all(today.where("state", "=", "waiting").orderBy("addedAt").orderBy("id"))).map(present);
}

export const addToWaitlist = (ctx, { id = newId(), phone, wantedAt = null, partnerId = null, ...rest }) =>
	write(ctx, async (ctx) => {
		const fields = { ...rest, phone: phoneOrRefuse(phone, ctx.venue) ?? null, wantedAt, partnerId };
		const saved = await claimId(ctx, "waitEntries", id);
		if (saved && isEmpty(differences(saved, fields))) return { entry: present(saved), isNew: false };
		if (saved) {
			throw conflict("duplicate", "This party is on the list already, with other details.", {
				entry: present(saved),
			});
		}
		await assertPartnerFits(ctx, fields);
		const start = { addedAt: ctx.now, serviceDate: ctx.today, state: "waiting", reservationId: null };
		return {
			entry: present(await createRecord(ctx, "waitEntries", { id, ...fields, ...start })),
			isNew: true,
		};
	});

export const removeFromWaitlist = (ctx, id) =>
	write(ctx, async (ctx) => {
		const entry = await getOwn(ctx, "waitEntries", id);
		if (entry.state === "seated") throw noLongerWaiting(entry);
		await editRecord(ctx, "waitEntries", entry, { state: "removed" }, "delete");
	});

export const seatFromWaitlist = (ctx, id, { tableIds, reservationId, endAt }) =>
	write(ctx, async (ctx) => {
		const entry = await getOwn(ctx, "waitEntries", id);
		if (entry.reservationId === reservationId) return present(entry);
		if (entry.state !== "waiting") throw noLongerWaiting(entry);
		if (await claimId(ctx, "reservations", reservationId, "reservationId")) {
			throw conflict("duplicate", "Another booking has this id. Make a new one.");
		}
		const { guestName, phone, partySize, source, partnerId } = entry;
		const party = { guestName, phone, partySize, source, partnerId };
		// The partner sent them before it was archived.
		await takeBooking(
			ctx,
			{ id: reservationId, ...party, tableIds, endAt, seatNow: true },
			{ mayBeArchived: true },
		);
		return present(await editRecord(ctx, "waitEntries", entry, { state: "seated", reservationId }, "status"));
	});
