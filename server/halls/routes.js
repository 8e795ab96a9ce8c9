import { hallSchema, LIMITS, tableChangeSchema } from "@reservation-book/rules";
import { z } from "zod";
import { flag, number, pagedList, record, text } from "../base/shapes.js";
import { wholeList } from "../db/paging.js";
import { listTables } from "../venue/tables.js";
import { listHalls, removeHall, saveHalls } from "./halls.js";
import { saveTables } from "./tables.js";

// Room to remove every table and add as many in one request.
const MOST_ITEMS = 2 * LIMITS.activeTables;

const itemsOf = (item) =>
	z.object({
		items: z.array(item, "A list of items is needed.").max(MOST_ITEMS, `Send at most ${MOST_ITEMS} items.`),
	});

const HALLS = pagedList(record({ id: text, venueId: text, name: text, sortOrder: number, active: flag }));

const LAYOUT = pagedList(
	record({
		id: text,
		venueId: text,
		hallId: text,
		label: text,
		minSeats: number,
		maxSeats: number,
		shape: text,
		x: number,
		y: number,
		w: number,
		h: number,
		combinable: flag,
		online: flag,
		active: flag,
	}),
);

export default [
	{
		route: "GET /halls",
		summary: "Halls in their order",
		access: "staff",
		polled: true,
		reply: HALLS,
		run: async (ctx) => wholeList(await listHalls(ctx)),
	},
	{
		route: "PUT /halls",
		summary: "Add or update the listed halls",
		access: "manager",
		body: itemsOf(hallSchema),
		reply: HALLS,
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
		reply: LAYOUT,
		run: async (ctx) => wholeList(await listTables(ctx)),
	},
	{
		route: "PUT /tables",
		summary: "Add, update or remove the listed tables, all or none",
		access: "manager",
		body: itemsOf(tableChangeSchema),
		reply: LAYOUT,
		run: async (ctx, { body }) => wholeList(await saveTables(ctx, body.items)),
	},
];
