import { blockSchema, dateField } from "@reservation-book/rules";
import { z } from "zod";
import { instant, pagedList, record, text, texts } from "../base/shapes.js";
import { wholeList } from "../db/paging.js";
import { created } from "../http/router.js";
import { AFFECTED } from "../reservations/affected.js";
import { addBlock, liftBlock, listBlocks } from "./blocks.js";

const BLOCK = record({ id: text, tableIds: texts, startAt: instant, endAt: instant, reason: text });

export default [
	{
		route: "GET /blocks",
		summary: "Blocks that end on or after a date, by default 31 days ago",
		access: "staff",
		polled: true,
		query: z.object({ from: dateField.optional() }),
		reply: pagedList(BLOCK),
		run: async (ctx, { query }) => wholeList(await listBlocks(ctx, query)),
	},
	{
		route: "POST /blocks",
		summary: "Take tables out of use for a while",
		access: "staff",
		body: blockSchema,
		reply: BLOCK.extend({ affected: AFFECTED }),
		async run(ctx, { body }) {
			const { block, isNew } = await addBlock(ctx, body);
			return created(block, isNew);
		},
	},
	{
		route: "DELETE /blocks/:id",
		summary: "Lift a block",
		access: "staff",
		run: (ctx, { id }) => liftBlock(ctx, id),
	},
];
