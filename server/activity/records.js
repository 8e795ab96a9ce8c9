// Saving a plain record together with its activity row. Call these inside `write`.
import { insert, update } from "../db/rows.js";
import { TABLES } from "../db/tables.js";
import { differences, isEmpty } from "./changes.js";

export async function createRecord(ctx, table, { id, ...fields }) {
	const record = { id, venueId: ctx.venue.id, ...fields };
	await insert(ctx.db, table, record);
	ctx.log({ action: "create", entity: TABLES[table].entity, id, after: fields });
	return record;
}

export async function editRecord(ctx, table, current, wanted, action = "edit") {
	const changes = differences(current, wanted);
	if (isEmpty(changes)) return current;
	await update(ctx.db, table, current.id, changes);
	ctx.log({ action, entity: TABLES[table].entity, id: current.id, before: current, after: changes });
	return { ...current, ...changes };
}

export async function deleteRecord(ctx, table, { id, name }) {
	await ctx.db.deleteFrom(table).where("id", "=", id).execute();
	ctx.log({ action: "delete", entity: TABLES[table].entity, id, before: { name }, after: { name: null } });
}
