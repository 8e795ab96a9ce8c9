import { nameKey } from "@reservation-book/rules";
import { createRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { duplicate } from "../base/refusals.js";
import { claimId, getOwn } from "../db/ownership.js";
import { all, inVenue } from "../db/rows.js";
import { listTables } from "../venue/tables.js";
import { changeTables } from "./tables.js";

export const listHalls = (ctx) =>
	all(inVenue(ctx, "halls").selectAll().where("active", "=", 1).orderBy("sortOrder").orderBy("id"));

// Halls that already share a name keep it until one is renamed.
function assertNamesFree(before, after) {
	const keysBefore = new Map(before.map(({ id, name }) => [id, nameKey(name)]));
	for (const hall of after) {
		const key = nameKey(hall.name);
		if (key === keysBefore.get(hall.id)) continue;
		const namesake = after.find(({ id, name }) => id !== hall.id && nameKey(name) === key);
		if (namesake) throw duplicate("name", `There is already a hall named ${namesake.name}.`);
	}
}

export const saveHalls = (ctx, halls) =>
	write(ctx, async (ctx) => {
		const before = await listHalls(ctx);
		let nextInOrder = (before.at(-1)?.sortOrder ?? -1) + 1;
		for (const [at, { id, name, sortOrder }] of halls.entries()) {
			const current = await claimId(ctx, "halls", id, `items.${at}.id`);
			if (current) await editRecord(ctx, "halls", current, { name, sortOrder, active: true });
			else
				await createRecord(ctx, "halls", { id, name, sortOrder: sortOrder ?? nextInOrder++, active: true });
		}
		const after = await listHalls(ctx);
		assertNamesFree(before, after);
		return after;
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
