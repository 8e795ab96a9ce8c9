import { documentOf, instant, record, text } from "../base/shapes.js";
import { requireOwn } from "../db/ownership.js";
import { pageOf } from "../db/paging.js";
import { all, inVenue } from "../db/rows.js";
import { withSubjects } from "./names.js";

const PAGE_SIZE = 100;

export const HISTORY_ENTRY = record({
	at: instant,
	staffId: text,
	action: text,
	changes: documentOf("{field: {from, to}}"),
});

export const ACTIVITY_ENTRY = HISTORY_ENTRY.extend({
	id: text,
	venueId: text,
	entity: text,
	entityId: text,
	serviceDate: text,
	subject: text,
	booking: record({ id: text, serviceDate: text, startAt: instant }),
});

export async function listActivity(ctx, { from, to, staffId, cursor }) {
	let query = inVenue(ctx, "activity").selectAll();
	if (from) query = query.where("serviceDate", ">=", from);
	if (to) query = query.where("serviceDate", "<=", to);
	if (staffId) {
		await requireOwn(ctx, "staff", staffId, "staffId");
		query = query.where("staffId", "=", staffId);
	}
	const order = { by: ["serviceDate", "seq"], direction: "desc" };
	const { items, next } = await pageOf(query, { ...order, size: PAGE_SIZE, cursor });
	return { items: await withSubjects(ctx, items), next };
}

/** A booking's changes, oldest first. */
export async function historyOf({ db }, reservationId) {
	const rows = await all(
		db
			.selectFrom("activity")
			.select(["at", "staffId", "action", "changes", "entity"])
			.where("entityId", "=", reservationId)
			.orderBy("seq"),
	);
	return rows.filter(({ entity }) => entity === "reservation");
}
