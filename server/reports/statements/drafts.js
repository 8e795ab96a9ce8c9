// Works statements out, ready to be saved. This only reads, so bookings go on meanwhile.
import { totalsOf } from "@reservation-book/rules";
import { sql } from "kysely";
import { first } from "../../db/rows.js";
import { listTerms } from "../../partners/terms.js";
import { atOneMoment } from "../batches.js";
import { bookingBatches, groupedBookings, rowMaker } from "../bookingRows.js";
import { fingerprintOf, reviewPeriods } from "./corrections.js";
import { coverWhole, overlapping, pack, statementsOf } from "./store.js";

/** Changes whenever one of the partner's statements is closed or withdrawn. */
export const tallyOf = ({ db }, partnerId) =>
	first(
		db
			.selectFrom("statements")
			.select([sql`count(*)`.as("issued"), sql`coalesce(sum(withdrawn), 0)`.as("withdrawals")])
			.where("partnerId", "=", partnerId),
	);

const withoutNames = ({ guestName, takenBy, partner, ...figures }) => figures;

async function draftOf(ctx, period) {
	const { partnerId, from, to } = period;
	const statements = await statementsOf(ctx, partnerId);
	const [clash] = overlapping(statements, period);
	if (clash) return { partnerId, clash, isCovered: coverWhole(statements, period) };

	const tally = await tallyOf(ctx, partnerId);
	const number = tally.issued + 1;
	const { makeRow, commission } = await rowMaker(ctx, period);
	const parts = [];
	for await (const rows of bookingBatches(ctx, period, makeRow)) {
		if (rows.length > 0) parts.push({ packed: pack(rows.map(withoutNames)) });
	}
	const totals = { ...totalsOf(await groupedBookings(ctx, period, []), ctx.now), ...commission.totals };

	const settled = { [number]: await fingerprintOf(ctx, period, await listTerms(ctx, partnerId)) };
	let adjustments = 0;
	for await (const earlier of reviewPeriods(ctx, statements)) {
		settled[earlier.number] = earlier.fingerprint;
		for await (const lines of earlier.batches) {
			parts.push({ periodId: earlier.id, packed: pack(lines) });
			for (const line of lines) adjustments += line.amount;
		}
	}
	const amount = totals.amount ?? 0;
	const figures = { currency: ctx.venue.currency, amount, adjustments, total: amount + adjustments, totals };
	return { partnerId, tally, parts, fields: { partnerId, number, from, to, ...figures, settled } };
}

/** Each draft has its `fields` and `parts`, or the statement that it would `clash` with. */
export const draftStatements = (ctx, { partnerIds, from, to }) =>
	atOneMoment(ctx, async (ctx) => {
		const drafts = [];
		for (const partnerId of partnerIds) drafts.push(await draftOf(ctx, { partnerId, from, to }));
		return drafts;
	});
