import { createRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { claimId, getOwn } from "../db/ownership.js";
import { all, inVenue } from "../db/rows.js";
import { listTables } from "../venue/tables.js";
import { changeTables } from "./tables.js";

export const listHalls = (ctx) =>
	all(inVenue(ctx, "halls").selectAll().where("active", "=", 1).orderBy("sortOrder").orderBy("id"));

export const saveHalls = (ctx, halls) =>
	write(ctx, async (ctx) => {
		let nextInOrder = ((await listHalls(ctx)).at(-1)?.sortOrder ?? -1) + 1;
		for (const [at, { id, name, sortOrder }] of halls.entries()) {
			const current = await claimId(ctx, "halls", id, `items.${at}.id`);
			if (current) await editRecord(ctx, "halls", current, { name, sortOrder, active: true });
			else
				await createRecord(ctx, "halls", { id, name, sortOrder: sortOrder ?? nextInOrder++, active: true });
		}
		return listHalls(ctx);
	});

export const removeHall = (ctx, id) =>
	write(ctx, async (ctx) => {
		const hall = await getOwn(ctx, "halls", id);
		const tables = (await listTables(ctx)).filter((table) => table.hallId === id);
		await changeTables(
			ctx,
			tables.map((table) => ({ id: table.id, active: false })),
		);
		await editRecord(ctx, "halls", hall, { active: false }, "delete");
	});
