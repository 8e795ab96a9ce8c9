// How statements are kept. Their rows and lines are packed in parts, so that years of them are saved in a moment.
// No part holds a name.
import zlib from "node:zlib";
import { addDays } from "@reservation-book/rules";
import { found } from "../../base/refusals.js";
import { all, first, inVenue } from "../../db/rows.js";

const FIELDS = [
	"id",
	"partnerId",
	"number",
	"from",
	"to",
	"currency",
	"amount",
	"adjustments",
	"total",
	"totals",
	"closedAt",
	"sentOn",
	"paidOn",
];

// A withdrawn statement stays behind, so that its number is never given to other figures.
const standing = (ctx) => inVenue(ctx, "statements").where("withdrawn", "=", 0).select(FIELDS);

/** In the order that they were closed. */
export const statementsOf = (ctx, partnerId) =>
	all(standing(ctx).where("partnerId", "=", partnerId).orderBy("number"));

export const getStatement = async (ctx, id) =>
	found(await first(standing(ctx).where("id", "=", id)), "statement");

export const overlapping = (statements, { from, to }) =>
	statements.filter((statement) => statement.from <= to && statement.to >= from);

/** Whether the statements leave no day of the period out. */
export function coverWhole(statements, { from, to }) {
	const isClosed = (date) => overlapping(statements, { from: date, to: date }).length > 0;
	const daysAfter = overlapping(statements, { from, to }).map((statement) => addDays(statement.to, 1));
	return [from, ...daysAfter].every((date) => date > to || isClosed(date));
}

export const unpaidOf = (statements) =>
	statements.reduce((sum, { total, paidOn }) => sum + (paidOn ? 0 : total), 0);

export function stateOf({ sentOn, paidOn }) {
	if (paidOn) return "paid";
	return sentOn ? "sent" : "closed";
}

/** `statements` are all of its partner's. */
export function describeStatement({ totals, ...statement }, statements, isChanged) {
	const { bookings, covers, billsMissing } = totals;
	const canWithdraw = !statement.paidOn && statements.at(-1).id === statement.id;
	return { ...statement, bookings, covers, billsMissing, state: stateOf(statement), isChanged, canWithdraw };
}

export const pack = (entries) => zlib.deflateRawSync(JSON.stringify(entries)).toString("base64");

async function* unpacked(query) {
	for (const key of await all(query.select(["statementId", "position"]).orderBy("position"))) {
		const { packed } = await first(query.select("packed").where((eb) => eb.and(key)));
		yield JSON.parse(zlib.inflateRawSync(Buffer.from(packed, "base64")));
	}
}

const parts = ({ db }) => db.selectFrom("statementParts");

// Each of these yields batches.
export const frozenRows = (ctx, id) =>
	unpacked(parts(ctx).where("statementId", "=", id).where("periodId", "=", id));

export const linesOn = (ctx, id) =>
	unpacked(parts(ctx).where("statementId", "=", id).where("periodId", "!=", id));

/** The lines that later statements have about this one's period, oldest first. */
export const linesAbout = (ctx, id) =>
	unpacked(
		parts(ctx)
			.innerJoin("statements", "statements.id", "statementId")
			.where("periodId", "=", id)
			.where("statementId", "!=", id)
			.orderBy("number"),
	);
