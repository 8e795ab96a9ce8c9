import { waitEntrySchema, waitSeatSchema } from "@reservation-book/rules";
import { pagedList } from "../base/shapes.js";
import { wholeList } from "../db/paging.js";
import { created } from "../http/router.js";
import { BOOKING } from "../reservations/replies.js";
import { addToWaitlist, listWaiting, removeFromWaitlist, seatFromWaitlist, WAIT_ENTRY } from "./entries.js";

export default [
	{
		route: "GET /waitlist",
		summary: "The parties waiting now",
		access: "staff",
		polled: "byTheMinute",
		reply: pagedList(WAIT_ENTRY),
		run: async (ctx) => wholeList(await listWaiting(ctx)),
	},
	{
		route: "POST /waitlist",
		summary: "Add a party to the waiting list",
		access: "staff",
		body: waitEntrySchema,
		reply: WAIT_ENTRY,
		async run(ctx, { body }) {
			const { entry, isNew } = await addToWaitlist(ctx, body);
			return created(entry, isNew);
		},
	},
	{
		route: "DELETE /waitlist/:id",
		summary: "Take a party off the list",
		access: "staff",
		run: (ctx, { id }) => removeFromWaitlist(ctx, id),
	},
	{
		route: "POST /waitlist/:id/seat",
		summary: "Seat a waiting party and close its entry",
		access: "staff",
		body: waitSeatSchema,
		reply: WAIT_ENTRY.extend({ reservation: BOOKING }),
		run: (ctx, { id, body }) => seatFromWaitlist(ctx, id, body),
	},
];
