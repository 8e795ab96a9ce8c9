import { text } from "../base/shapes.js";
import { requireOwn } from "../db/ownership.js";
import { pageOf } from "../db/paging.js";
import { first } from "../db/rows.js";
import { CALL, callsQuery, describeCall, onlyMissed } from "./read.js";

const PAGE_SIZE = 100;

export const ARCHIVED_CALL = CALL.extend({}, { recordingUrl: text });

export async function listCalls(ctx, { from, to, guestId, cursor }) {
	let query = callsQuery(ctx);
	if (from) query = query.where("serviceDate", ">=", from);
	if (to) query = query.where("serviceDate", "<=", to);
	if (guestId) {
		await requireOwn(ctx, "guests", guestId, "guestId");
		query = query.where(
			"phone",
			"in",
			ctx.db.selectFrom("guestPhones").select("phone").where("guestId", "=", guestId),
		);
	}
	const by = guestId ? ["startedAt", "id"] : ["serviceDate", "startedAt", "id"];
	const { items, next } = await pageOf(query, { by, direction: "desc", size: PAGE_SIZE, cursor });
	const missed = await first(onlyMissed(query.clearSelect()).select(({ fn }) => fn.countAll().as("count")));
	return {
		items: await Promise.all(items.map((call) => describeCall(ctx, call))),
		next,
		missedCount: Number(missed.count),
	};
}
