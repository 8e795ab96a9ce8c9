import { hallSchema, LIMITS, tableChangeSchema } from "@reservation-book/rules";
import { z } from "zod";
import { wholeList } from "../db/paging.js";
import { listHalls, removeHall, saveHalls } from "./halls.js";
import { listTables, saveTables } from "./tables.js";

// Room to remove every table and add as many in one request.
const MOST_ITEMS = 2 * LIMITS.activeTables;

const listOf = (item) =>
	z.object({
		items: z.array(item, "A list of items is needed.").max(MOST_ITEMS, `Send at most ${MOST_ITEMS} items.`),
	});

export default [
	{
		route: "GET /halls",
		summary: "Halls in their order",
		access: "staff",
		polled: true,
		run: async (ctx) => wholeList(await listHalls(ctx)),
	},
	{
		route: "PUT /halls",
		summary: "Add or update the listed halls",
		access: "manager",
		body: listOf(hallSchema),
		run: async (ctx, { body }) => wholeList(await saveHalls(ctx, body.items)),
	},
	{
		route: "DELETE /halls/:id",
		summary: "Remove a hall with its tables",
		access: "manager",
		run: (ctx, { id }) => removeHall(ctx, id),
	},
	{
		route: "GET /tables",
		summary: "Tables, removed ones included",
		access: "staff",
		polled: true,
		run: async (ctx) => wholeList(await listTables(ctx)),
	},
	{
		route: "PUT /tables",
		summary: "Add, update or remove the listed tables, all or none",
		access: "manager",
		body: listOf(tableChangeSchema),
		run: async (ctx, { body }) => wholeList(await saveTables(ctx, body.items)),
	},
];
