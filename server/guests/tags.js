import { v7 as newId } from "uuid";
import { createRecord, deleteRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { record, text } from "../base/shapes.js";
import { assertNameFree, byName } from "../db/names.js";
import { getOwn } from "../db/ownership.js";
import { all, inVenue } from "../db/rows.js";

export const TAG = record({ id: text, venueId: text, name: text, color: text });

export const listTags = async (ctx) => (await all(inVenue(ctx, "tags").selectAll())).sort(byName);

export const createTag = (ctx, fields) =>
	write(ctx, async (ctx) => {
		await assertNameFree(ctx, "tags", fields);
		return createRecord(ctx, "tags", { id: newId(), ...fields });
	});

export const editTag = (ctx, id, fields) =>
	write(ctx, async (ctx) => {
		const tag = await getOwn(ctx, "tags", id);
		await assertNameFree(ctx, "tags", { id, ...fields });
		return editRecord(ctx, "tags", tag, fields);
	});

export const deleteTag = (ctx, id) =>
	write(ctx, async (ctx) => deleteRecord(ctx, "tags", await getOwn(ctx, "tags", id)));
