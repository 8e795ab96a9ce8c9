import { readPhone, serviceDateOf } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { createRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { hashOf, newSecret } from "../base/secrets.js";
import { getOwn } from "../db/ownership.js";
import { first, inVenue, update } from "../db/rows.js";
import { readCallTime, UNREADABLE } from "./eventSchema.js";
import { UNKNOWN_DURATION } from "./read.js";

const SIP_USER = /\bsips?:([^@;>]+)/i;

const either = (pick, a, b) => (a === null || b === null ? (a ?? b) : pick(a, b));

function readEvent({ venue: { country, timezone }, request }, event) {
	const dropped = [];
	function read(field, parse = (value) => value) {
		const given = event[field] ?? null;
		if (given === null) return null;
		const value = given === UNREADABLE ? null : parse(given);
		if (value === null) dropped.push(field);
		return value;
	}
	// A withheld number comes as a word, which is no fault of the line's.
	const numberIn = (field) => {
		const text = read(field);
		return (text && readPhone(SIP_USER.exec(text)?.[1] ?? text, country).phone) || null;
	};
	const call = {
		direction: read("direction"),
		fromNumber: numberIn("fromNumber"),
		toNumber: numberIn("toNumber"),
		reportedStartAt: read("startedAt", (text) => readCallTime(text, timezone)),
		// Any duration, readable or not, says that the call is over.
		durationSec: read("durationSec") ?? (dropped.includes("durationSec") ? UNKNOWN_DURATION : null),
		recordingUrl: read("recordingUrl"),
	};
	if (dropped.length > 0)
		request.log.warn({ dropped }, "A call event was kept without its unreadable fields");
	return call;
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

function withoutUnknownDuration({ before, after, ...entry }) {
	const known = (call) => (call?.durationSec === UNKNOWN_DURATION ? { ...call, durationSec: null } : call);
	return { ...entry, before: known(before), after: known(after) };
}

export async function receiveCallEvent(ctx, { externalId, ...fields }) {
	const event = readEvent(ctx, fields);
	await write(ctx, async (writing) => {
		const ctx = { ...writing, log: (entry) => writing.log(withoutUnknownDuration(entry)) };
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
