import { sql } from "kysely";
import { documentOf, instant, record, text } from "../base/shapes.js";
import { requireOwn } from "../db/ownership.js";
import { pageOf } from "../db/paging.js";
import { all, inVenue } from "../db/rows.js";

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
});

// Names are looked up when the log is read, so that a deleted guest's name is nowhere in it.
const NAMED_IN = {
	reservation: ["reservations", "guestName"],
	waitEntry: ["waitEntries", "guestName"],
	guest: ["guests", "name"],
	partner: ["partners", "name"],
	terms: ["partners", "name"],
	statement: ["statements", sql`(select name from partners where id = "partnerId") || ' #' || number`],
	staff: ["staff", "name"],
	hall: ["halls", "name"],
	table: ["tables", "label"],
	tag: ["tags", "name"],
};

async function namesOfSubjects({ db }, rows) {
	const names = new Map();
	for (const [entity, [table, column]] of Object.entries(NAMED_IN)) {
		const ids = rows.filter((row) => row.entity === entity).map((row) => row.entityId);
		if (ids.length === 0) continue;
		const subjects = await all(
			db
				.selectFrom(table)
				.select(["id", (typeof column === "string" ? sql.ref(column) : column).as("name")])
				.where("id", "in", ids),
		);
		for (const { id, name } of subjects) names.set(id, name);
	}
	return names;
}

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
	const names = await namesOfSubjects(ctx, items);
	return { items: items.map((row) => ({ ...row, subject: names.get(row.entityId) ?? null })), next };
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
