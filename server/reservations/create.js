import { MINUTE, NEEDS_NAME_OR_PHONE, needsNameOrPhone } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { write } from "../activity/write.js";
import { conflict, invalid, phoneOrRefuse } from "../base/refusals.js";
import { hashOf } from "../base/secrets.js";
import { cardWithPhone, fieldsFromCard, linkCard, sortOutPhone } from "../cards/link.js";
import { claimId } from "../db/ownership.js";
import { tablesByIds } from "../venue/tables.js";
import { assertPartnerFits, assertPlaceable, withWarnings } from "./checks.js";
import { assertMayBookOn } from "./corrections.js";
import { finishParties } from "./moves.js";
import { originalOf, setReplacement } from "./replacement.js";
import { asSaved } from "./replies.js";
import { insertBooking, newBooking } from "./store.js";

// Spelled one way, so that a repeat is known however it was typed and whenever it comes.
function readRequest({ venue }, input) {
	const isSeatingNow = input.source === "walkin" || input.seatNow === true;
	if (!isSeatingNow && typeof input.startAt !== "number") throw invalid("startAt", "Choose a date and time.");
	const durationMin = input.durationMin ?? venue.defaultDurationMin;
	return {
		guestName: input.guestName ?? null,
		phone: phoneOrRefuse(input.phone, venue) ?? null,
		partySize: input.partySize,
		startAt: isSeatingNow ? null : input.startAt,
		endAt: input.endAt ?? (isSeatingNow ? null : input.startAt + durationMin * MINUTE),
		durationMin: isSeatingNow ? durationMin : null,
		tableIds: input.tableIds,
		source: input.source,
		partnerId: input.partnerId ?? null,
		partnerRef: input.partnerRef ?? null,
		note: input.note ?? null,
		wishes: input.wishes ?? null,
		status: isSeatingNow ? "seated" : "confirmed",
	};
}

const fingerprintOf = (request) =>
	hashOf(JSON.stringify({ ...request, tableIds: [...request.tableIds].sort() }));

async function repeatOf(ctx, saved, requestHash) {
	if (saved.requestHash !== requestHash) {
		throw conflict("duplicate", "This booking was saved already, with other details.", asSaved(ctx, saved));
	}
	const tables = await tablesByIds(ctx, saved.tableIds);
	const card = saved.phone && (await cardWithPhone(ctx, saved.phone));
	return withWarnings(ctx, saved, { tables, card });
}

/** Call it inside `write`. */
export async function takeBooking(ctx, input, { mayBeArchived = false } = {}) {
	await finishParties(ctx, input.finishIds);
	const request = readRequest(ctx, input);
	const requestHash = fingerprintOf(request);
	const saved = input.id && (await claimId(ctx, "reservations", input.id));
	if (saved) return { booking: await repeatOf(ctx, saved, requestHash), isNew: false };

	if (needsNameOrPhone(input) && !request.guestName && !request.phone)
		throw invalid("guestName", NEEDS_NAME_OR_PHONE);

	const { durationMin, ...fields } = request;
	const startAt = request.startAt ?? ctx.now;
	const endAt = request.endAt ?? startAt + durationMin * MINUTE;
	const phones = await sortOutPhone(ctx, request.phone);
	const draft = newBooking(ctx, {
		id: input.id ?? newId(),
		...fields,
		...phones,
		startAt,
		endAt,
		requestHash,
	});
	assertMayBookOn(ctx, draft.serviceDate);
	const original = await originalOf(ctx, input.againOf, draft.serviceDate);
	// A party that missed its booking but came that day is still its partner's, archived since or not.
	const isCopy = original?.partnerId === draft.partnerId;
	await assertPartnerFits(ctx, draft, { mayBeArchived: mayBeArchived || isCopy });
	const tables = await assertPlaceable(ctx, draft);

	const card = await linkCard(ctx, draft);
	const booking = await insertBooking(ctx, { ...draft, ...fieldsFromCard(card, draft.guestName) });
	if (original) await setReplacement(ctx, original, booking.id);
	return { booking: await withWarnings(ctx, booking, { tables, card }), isNew: true };
}

export const createBooking = (ctx, input) => write(ctx, (ctx) => takeBooking(ctx, input));
