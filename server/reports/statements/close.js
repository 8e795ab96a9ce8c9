// Closing, marking and withdrawing.
import { addDays, wallClock } from "@reservation-book/rules";
import { sql } from "kysely";
import { v7 as newId } from "uuid";
import { createRecord, editRecord } from "../../activity/records.js";
import { write } from "../../activity/write.js";
import { conflict, invalid } from "../../base/refusals.js";
import { byName } from "../../db/names.js";
import { claimId, getOwn } from "../../db/ownership.js";
import { all, first, insert, inVenue, update } from "../../db/rows.js";
import { draftStatements, tallyOf } from "./drafts.js";
import { describeStatement, getStatement, statementsOf } from "./store.js";

const ATTEMPTS = 3;
const FEW_BOOKINGS = 1000;

function assertFinished({ today }, { to }) {
	if (to < today) return;
	throw invalid("to", `This period is not over yet. A statement can run until ${addDays(today, -1)}.`);
}

async function draftsFor(ctx, request) {
	const { partnerIds, from, to } = request;
	const theirs = ctx.db.selectFrom("reservations").where("partnerId", "in", partnerIds);
	const beyondFew = await first(theirs.select("partnerId").limit(1).offset(FEW_BOOKINGS));
	// Partners with few bookings are worked out sooner than a sleeping report thread wakes.
	if (!beyondFew) return draftStatements(ctx, request);
	const inPeriod = theirs.where("serviceDate", ">=", from).where("serviceDate", "<=", to);
	const { rowCount } = await first(inPeriod.select(sql`count(*)`.as("rowCount")));
	return ctx.reports.run("statementDrafts", ctx, { ...request, rowCount });
}

async function isStale(ctx, { partnerId, tally }) {
	const { issued, withdrawals } = await tallyOf(ctx, partnerId);
	return issued !== tally.issued || withdrawals !== tally.withdrawals;
}

async function save(ctx, { id = newId(), fields, parts }) {
	const fresh = { id, ...fields, closedAt: ctx.now, sentOn: null, paidOn: null, withdrawn: false };
	const statement = await createRecord(ctx, "statements", fresh);
	for (const [position, { periodId = id, packed }] of parts.entries()) {
		await insert(ctx.db, "statementParts", { statementId: id, position, periodId, packed });
	}
	return describeStatement(statement, [statement], false);
}

/**
 * Saves all of the drafts, or gives null if another device has closed or withdrawn meanwhile.
 * A booking corrected meanwhile does no harm: it waits for the next statement.
 */
const saveAll = (ctx, drafts) =>
	write(ctx, async (ctx) => {
		for (const draft of drafts) {
			if ((await isStale(ctx, draft)) || (draft.id && (await claimId(ctx, "statements", draft.id))))
				return null;
		}
		const saved = [];
		for (const draft of drafts) saved.push(await save(ctx, draft));
		return saved;
	});

async function untilSaved(attempt) {
	for (let count = 0; count < ATTEMPTS; count++) {
		const result = await attempt();
		if (result) return result;
	}
	throw conflict("stale", "Statements are being closed on another device. Try again.");
}

async function repeated(ctx, { id, partnerId, from, to }) {
	const saved = id && (await claimId(ctx, "statements", id));
	if (!saved) return null;
	if (saved.withdrawn)
		throw conflict("withdrawn", `Statement ${saved.number} was withdrawn. Close the period afresh.`);
	if (saved.partnerId !== partnerId || saved.from !== from || saved.to !== to) {
		throw invalid("id", "This id belongs to another statement. Make a new one.");
	}
	return { statement: await ctx.reports.run("statementState", ctx, { id }), isNew: false };
}

export async function closePeriod(ctx, partnerId, { id, from, to }) {
	await getOwn(ctx, "partners", partnerId);
	assertFinished(ctx, { to });
	return untilSaved(async () => {
		const [draft] = await draftsFor(ctx, { partnerIds: [partnerId], from, to });
		const repeat = await repeated(ctx, { id, partnerId, from, to });
		if (repeat) return repeat;
		const { clash } = draft;
		if (clash) {
			const message = `Statement ${clash.number} already covers ${clash.from} to ${clash.to}.`;
			throw conflict("period_overlap", message, { statementId: clash.id });
		}
		const saved = await saveAll(ctx, [{ ...draft, id }]);
		return saved && { statement: saved[0], isNew: true };
	});
}

function isDue({ archived }, { fields, parts }) {
	const { amount, bookings } = fields.totals;
	const hasCorrections = parts.some(({ periodId }) => periodId);
	return hasCorrections || (amount !== null && (bookings > 0 || !archived));
}

/** `skipped` are the partners with a statement that covers only a part of the period. */
export async function closeForAll(ctx, { from, to }) {
	assertFinished(ctx, { to });
	const partners = (await all(inVenue(ctx, "partners").select(["id", "name", "archived"]))).sort(byName);
	if (partners.length === 0) return { items: [], skipped: [] };
	return untilSaved(async () => {
		const drafts = await draftsFor(ctx, { partnerIds: partners.map(({ id }) => id), from, to });
		const due = drafts.filter((draft, at) => !draft.clash && isDue(partners[at], draft));
		const skipped = drafts.filter(({ clash, isCovered }) => clash && !isCovered);
		const items = await saveAll(ctx, due);
		return items && { items, skipped: skipped.map(({ partnerId }) => partnerId) };
	});
}

export async function markStatement(ctx, id, dates) {
	await write(ctx, async (ctx) => {
		const statement = await getStatement(ctx, id);
		for (const [field, date] of Object.entries(dates)) {
			if (date > wallClock(ctx.now, ctx.venue.timezone).date)
				throw invalid(field, "This date is still to come.");
		}
		await editRecord(ctx, "statements", statement, dates);
	});
	return ctx.reports.run("statementState", ctx, { id });
}

/** Its period is open again, and its corrections wait again. */
export const withdrawStatement = (ctx, id) =>
	write(ctx, async (ctx) => {
		const { partnerId, number, paidOn } = await getStatement(ctx, id);
		if (paidOn) throw conflict("paid", `Statement ${number} is paid. Corrections go on the next one.`);
		const latest = (await statementsOf(ctx, partnerId)).at(-1);
		if (latest.id !== id) {
			throw conflict(
				"not_latest",
				`Only the latest statement can be withdrawn, and that is number ${latest.number}.`,
			);
		}
		await ctx.db.deleteFrom("statementParts").where("statementId", "=", id).execute();
		await update(ctx.db, "statements", id, { withdrawn: true });
		ctx.log({
			action: "delete",
			entity: "statement",
			id,
			before: { partnerId, number },
			after: { partnerId: null, number: null },
		});
	});
