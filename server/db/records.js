// Saving a plain record together with its activity row. Call these inside `write`.
import { differences, isEmpty } from "../activity/record.js";
import { insert, update } from "./rows.js";

const ENTITIES = {
	calls: "call",
	halls: "hall",
	invites: "invite",
	partners: "partner",
	staff: "staff",
	tables: "table",
	tags: "tag",
	venues: "venue",
	waitEntries: "waitEntry",
};

export async function createRecord(ctx, table, { id, ...fields }) {
	const record = { id, venueId: ctx.venue.id, ...fields };
	await insert(ctx.db, table, record);
	ctx.log({ action: "create", entity: ENTITIES[table], id, after: fields });
	return record;
}

export async function editRecord(ctx, table, current, wanted, action = "edit") {
	const changes = differences(current, wanted);
	if (isEmpty(changes)) return current;
	await update(ctx.db, table, current.id, changes);
	ctx.log({ action, entity: ENTITIES[table], id: current.id, before: current, after: changes });
	return { ...current, ...changes };
}

export async function deleteRecord(ctx, table, { id, name }) {
	await ctx.db.deleteFrom(table).where("id", "=", id).execute();
	ctx.log({ action: "delete", entity: ENTITIES[table], id, before: { name }, after: { name: null } });
}
