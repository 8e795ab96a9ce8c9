// Compares what a partner has been told about each closed period with what its bookings are worth now.
import { createHash } from "node:crypto";
import { coversOf, earningOf, outcomeOf } from "@reservation-book/rules";
import { sql } from "kysely";
import { all, first, isAmong } from "../../db/rows.js";
import { listTerms } from "../../partners/terms.js";
import { BATCH_ROWS } from "../batches.js";
import { bookingBatches, bookingsIn } from "../bookingRows.js";
import { explain } from "./reasons.js";
import { frozenRows, linesAbout } from "./store.js";

// Everything about a booking that its figures come from.
const FACTS = [
	"id",
	"serviceDate",
	"status",
	"partySize",
	"arrivedSize",
	"replacedBy",
	"billAmount",
	"partnerRef",
];

const factsAsText = sql.join(
	FACTS.map((column) => sql`coalesce(cast(${sql.ref(column)} as text), '')`),
	sql`|| '|' ||`,
);

/** Changes when the period's bookings or terms do, and is far quicker than comparing them one by one. */
export async function fingerprintOf(ctx, period, terms) {
	const { facts } = await first(
		bookingsIn(ctx, period).select(sql`string_agg(${factsAsText}, ',')`.as("facts")),
	);
	const rates = terms.filter(({ from }) => from <= period.to);
	return createHash("sha256")
		.update(JSON.stringify(rates))
		.update(facts ?? "")
		.digest("base64url")
		.slice(0, 22);
}

function figuresOf({ date, outcome, covers, billAmount, partnerRef, amount }) {
	return { date, outcome, covers, billAmount, partnerRef, amount: amount ?? 0 };
}

const figuresNow = (booking, terms) =>
	figuresOf({
		...booking,
		date: booking.serviceDate,
		outcome: outcomeOf(booking),
		covers: coversOf(booking),
		amount: earningOf(booking, terms).amount,
	});

/**
 * `told` has each booking's figures as the partner last heard them, once `readUntil(date)` has reached its row.
 * Read alongside today's bookings, a period of years needs little memory. Without a date, it reads the rest.
 */
async function figuresTold(ctx, { id }) {
	const [told, corrected] = [new Map(), new Set()];
	for await (const lines of linesAbout(ctx, id)) {
		for (const { reservationId, is } of lines) {
			told.set(reservationId, is);
			corrected.add(reservationId);
		}
	}
	const batches = frozenRows(ctx, id);
	let reached = "";
	async function readUntil(date) {
		while (!date || reached <= date) {
			const { value: rows, done } = await batches.next();
			if (done) return;
			for (const row of rows) if (!corrected.has(row.id)) told.set(row.id, figuresOf(row));
			reached = rows.at(-1).date;
		}
	}
	return { told, readUntil };
}

// Only a party that came is paid for, so a no-show's reference or a late "cancelled" needs no line.
const whatCounts = (figures) =>
	figures?.covers ? `${figures.amount} ${figures.covers} ${figures.partnerRef}` : "";

/** `was` or `is` is null for a booking outside the partner's period. `booking` is as it stands now. */
function lineOf(statement, booking, was, is) {
	const { date, partnerRef } = is ?? was;
	return {
		reservationId: booking.id,
		date,
		partnerRef,
		statementNumber: statement.number,
		was,
		is,
		amount: (is?.amount ?? 0) - (was?.amount ?? 0),
		reason: explain(statement, booking, was, is),
	};
}

async function* linesOfPeriod(ctx, statement) {
	const { told, readUntil } = await figuresTold(ctx, statement);
	function compare(booking) {
		const [was, is] = [told.get(booking.id) ?? null, figuresNow(booking, statement.terms)];
		told.delete(booking.id);
		return whatCounts(was) === whatCounts(is) ? [] : lineOf(statement, booking, was, is);
	}
	// These are new to the period, or were moved from a later day of it.
	const unmet = [];
	for await (const bookings of bookingBatches(ctx, statement, (booking) => booking)) {
		await readUntil(bookings.at(-1)?.serviceDate);
		unmet.push(...bookings.filter(({ id }) => !told.has(id)));
		const lines = bookings.filter(({ id }) => told.has(id)).flatMap(compare);
		if (lines.length > 0) yield lines;
	}
	await readUntil();
	while (unmet.length > 0) {
		const lines = unmet.splice(0, BATCH_ROWS).flatMap(compare);
		if (lines.length > 0) yield lines;
	}
	const left = [...told.keys()].filter((id) => whatCounts(told.get(id)));
	while (left.length > 0) {
		const bookings = await bookingsWithIds(ctx, left.splice(0, BATCH_ROWS), ["partnerId", "serviceDate"]);
		yield bookings.map((booking) => lineOf(statement, booking, told.get(booking.id), null));
	}
}

export const bookingsWithIds = ({ db }, ids, columns) =>
	all(
		db
			.selectFrom("reservations")
			.select(["id", ...columns])
			.where(isAmong(db, "id", JSON.stringify(ids)))
			.orderBy("startAt")
			.orderBy("id"),
	);

/**
 * Yields { id, number, fingerprint, batches } for each of `checked`, where the batches hold the lines that wait.
 * `statements` are all of one partner's. The latest has settled every period, and kept their fingerprints.
 */
export async function* reviewPeriods(ctx, statements, checked = statements) {
	if (checked.length === 0) return;
	const latest = statements.at(-1);
	const terms = await listTerms(ctx, latest.partnerId);
	const { settled } = await first(
		ctx.db.selectFrom("statements").select("settled").where("id", "=", latest.id),
	);
	for (const statement of checked) {
		const { id, number } = statement;
		const fingerprint = await fingerprintOf(ctx, statement, terms);
		const batches = settled[number] === fingerprint ? [] : linesOfPeriod(ctx, { ...statement, terms });
		yield { id, number, fingerprint, batches };
	}
}

/** Whether a correction to any of `checked` waits for the next statement. */
export async function isAnyChanged(ctx, statements, checked) {
	for await (const { batches } of reviewPeriods(ctx, statements, checked)) {
		for await (const lines of batches) if (lines.length > 0) return true;
	}
	return false;
}
