import { addDays, blocksOn, blockSpanProblem, instantNear, occupies } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { createRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { conflict, invalid, refuseIf } from "../base/refusals.js";
import { claimId, getOwn } from "../db/ownership.js";
import { upcomingWhere } from "../reservations/affected.js";
import { blocksDuring } from "../venue/blocks.js";
import { listTables } from "../venue/tables.js";

// Every device holds the whole list.
const DAYS_BACK = 31;
const MOST_UPCOMING = 500;

export async function listBlocks(ctx, { from = addDays(ctx.today, -DAYS_BACK) }) {
	const blocks = await blocksDuring(ctx, { startAt: instantNear(from, "00:00", ctx.venue.timezone) });
	return blocks.sort((a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1));
}

const fingerprintOf = ({ tableIds, startAt, endAt, reason }) =>
	JSON.stringify([[...tableIds].sort(), startAt, endAt, reason]);

async function insertBlock(ctx, block) {
	const known = new Set((await listTables(ctx)).map(({ id }) => id));
	if (!block.tableIds.every((id) => known.has(id))) throw invalid("tableIds", "This table does not exist.");
	if ((await blocksDuring(ctx, { startAt: ctx.now })).length >= MOST_UPCOMING) {
		throw invalid("tableIds", `A venue has at most ${MOST_UPCOMING} blocks ahead. Lift one first.`);
	}
	return createRecord(ctx, "blocks", block);
}

// A party past its end is still out in the rain.
function isCaughtBy(block, booking, ctx) {
	const endAt = occupies(booking, ctx) ? Math.max(booking.endAt, ctx.now + 1) : booking.endAt;
	return block.endAt > ctx.now && blocksOn(booking.tableIds, { ...booking, endAt }, [block]).length > 0;
}

export const addBlock = (ctx, { id = newId(), tableIds, startAt, endAt, reason = null }) =>
	write(ctx, async (ctx) => {
		const wanted = { id, tableIds, startAt, endAt, reason };
		refuseIf(blockSpanProblem(wanted));
		const saved = await claimId(ctx, "blocks", id);
		if (saved && fingerprintOf(saved) !== fingerprintOf(wanted)) {
			throw conflict(
				"duplicate",
				"This block was saved already, with other details. Lift it and add a new one.",
			);
		}
		const block = saved ?? (await insertBlock(ctx, wanted));
		const affected = await upcomingWhere(ctx, (booking) => isCaughtBy(block, booking, ctx));
		return { block: { ...block, affected }, isNew: !saved };
	});

export const liftBlock = (ctx, id) =>
	write(ctx, async (ctx) => {
		const before = await getOwn(ctx, "blocks", id);
		await ctx.db.deleteFrom("blocks").where("id", "=", id).execute();
		const after = { tableIds: null, startAt: null, endAt: null };
		ctx.log({ action: "delete", entity: "block", id, before, after });
	});
