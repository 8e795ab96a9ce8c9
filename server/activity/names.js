// What a row is about. Its `subject` is null until that name changes, so most rows store no name.
import { sql } from "kysely";
import { prepared } from "../db/prepared.js";
import { all } from "../db/rows.js";

/** The subject of a row whose record had no name, or whose guest was deleted. */
export const NAMELESS = "";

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

export const nameFieldOf = (entity) => NAMED_IN[entity]?.[1];

const setSubject = prepared((db, { id, subject }) =>
	db.updateTable("activity").set({ subject }).where("entityId", "=", id).where("subject", "is", null),
);

/** Writes the name that a record is losing on its rows so far. */
export const keepName = (db, id, name) => setSubject(db, { id, subject: name ?? NAMELESS });

/** Call it before the row is saved. */
export async function keepNameIfChanged(db, { action, entity, entityId, changes }) {
	const change = action !== "create" && changes[nameFieldOf(entity)];
	// A card that gets its first name was that guest's all along.
	if (change && (change.from || entity !== "guest")) await keepName(db, entityId, change.from);
}

/** The rows, each with the name that its record had then, and with when its booking now is. */
export async function withSubjects({ db }, rows) {
	const records = new Map();
	for (const [entity, [table, column]] of Object.entries(NAMED_IN)) {
		const ids = rows.filter((row) => row.entity === entity).map((row) => row.entityId);
		if (ids.length === 0) continue;
		const name = (typeof column === "string" ? sql.ref(column) : column).as("name");
		const when = entity === "reservation" ? ["serviceDate", "startAt"] : [];
		const query = db.selectFrom(table).select(["id", name, ...when]);
		for (const record of await all(query.where("id", "in", ids))) records.set(record.id, record);
	}
	return rows.map((row) => {
		const record = records.get(row.entityId);
		const booking = row.entity === "reservation" && record;
		return { ...row, subject: (row.subject ?? record?.name) || null, booking: booking || null };
	});
}
