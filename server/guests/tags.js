import { v7 as newId } from "uuid";
import { assertNameFree } from "../db/names.js";
import { getOwn } from "../db/ownership.js";
import { createRecord, deleteRecord, editRecord } from "../db/records.js";
import { all, inVenue } from "../db/rows.js";
import { write } from "../db/write.js";
import { byName } from "../text.js";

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
