import { readPhone, serviceDateOf } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { createRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { invalid } from "../base/refusals.js";
import { hashOf, newSecret } from "../base/secrets.js";
import { getOwn } from "../db/ownership.js";
import { first, inVenue, update } from "../db/rows.js";
import { readCallTime } from "./eventSchema.js";

const SIP_USER = /\bsips?:([^@;>]+)/i;

const either = (pick, a, b) => (a === null || b === null ? (a ?? b) : pick(a, b));

function readEvent({ country, timezone }, event) {
	const numberOf = (text) => (text && readPhone(SIP_USER.exec(text)?.[1] ?? text, country).phone) || null;
	const reportedStartAt = event.startedAt ? readCallTime(event.startedAt, timezone) : null;
	if (event.startedAt && reportedStartAt === null) {
		throw invalid("startedAt", "Give the time in ISO 8601, like 2027-03-04T19:00:00+01:00.");
	}
	return {
		direction: event.direction ?? null,
		fromNumber: numberOf(event.fromNumber),
		toNumber: numberOf(event.toNumber),
		reportedStartAt,
		durationSec: event.durationSec ?? null,
		recordingUrl: event.recordingUrl ?? null,
	};
}

// Events repeat and arrive in any order, and every order must give the same call.
function merge(stored, event, venue) {
	const kept = (field) => (stored.guestDeleted ? null : (stored[field] ?? event[field]));
	const [fromNumber, toNumber] = [kept("fromNumber"), kept("toNumber")];
	const direction = stored.direction ?? event.direction;
	const reportedStartAt = either(Math.min, stored.reportedStartAt, event.reportedStartAt);
	const startedAt = reportedStartAt ?? stored.startedAt;
	return {
		direction,
		fromNumber,
		toNumber,
		// Some lines give only the other party's number, whichever way the call went.
		phone: direction === "out" ? (toNumber ?? fromNumber) : fromNumber,
		recordingUrl: kept("recordingUrl"),
		durationSec: either(Math.max, stored.durationSec, event.durationSec),
		reportedStartAt,
		startedAt,
		serviceDate: serviceDateOf(startedAt, venue),
	};
}

export async function receiveCallEvent(ctx, { externalId, ...fields }) {
	const event = readEvent(ctx.venue, fields);
	await write(ctx, async (ctx) => {
		const stored = await first(inVenue(ctx, "calls").selectAll().where("externalId", "=", externalId));
		if (stored) return editRecord(ctx, "calls", stored, merge(stored, event, ctx.venue));
		const call = {
			id: newId(),
			externalId,
			firstHeardAt: ctx.now,
			startedAt: ctx.now,
			guestDeleted: false,
			...event,
		};
		return createRecord(ctx, "calls", { ...call, ...merge(call, event, ctx.venue) });
	});
}

/** The first to act on a call is the one who handled it. */
export const takeCall = (ctx, id) =>
	write(ctx, async (ctx) => {
		const call = await getOwn(ctx, "calls", id);
		await editRecord(ctx, "calls", call, { staffId: call.staffId ?? ctx.staff.id }, "take");
	});

const setLineSecret = (ctx, lineSecretHash, action) =>
	write(ctx, async (ctx) => {
		await update(ctx.db, "venues", ctx.venue.id, { lineSecretHash });
		ctx.log({ action, entity: "line", id: ctx.venue.id });
	});

export async function connectLine(ctx) {
	const secret = newSecret();
	await setLineSecret(ctx, hashOf(secret), "create");
	return { secret };
}

export async function disconnectLine(ctx) {
	if (ctx.venue.lineSecretHash) await setLineSecret(ctx, null, "delete");
}
