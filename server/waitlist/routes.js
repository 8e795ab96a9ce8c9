import { waitEntrySchema, waitSeatSchema } from "@reservation-book/rules";
import { pagedList } from "../base/shapes.js";
import { withGuest } from "../cards/facts.js";
import { wholeList } from "../db/paging.js";
import { created } from "../http/router.js";
import { BOOKING_WITH_GUEST } from "../reservations/replies.js";
import {
	addToWaitlist,
	listWaiting,
	removeFromWaitlist,
	seatFromWaitlist,
	WAITING_PARTY,
	withCards,
} from "./entries.js";

export default [
	{
		route: "GET /waitlist",
		summary: "The parties waiting now",
		access: "staff",
		polled: "byTheMinute",
		reply: pagedList(WAITING_PARTY),
		run: async (ctx) => wholeList(await withCards(ctx, await listWaiting(ctx))),
	},
	{
		route: "POST /waitlist",
		summary: "Add a party to the waiting list",
		access: "staff",
		body: waitEntrySchema,
		reply: WAITING_PARTY,
		async run(ctx, { body }) {
			const { entry, isNew } = await addToWaitlist(ctx, body);
			const [party] = await withCards(ctx, [entry]);
			return created(party, isNew);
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
		reply: WAITING_PARTY.extend({ reservation: BOOKING_WITH_GUEST }),
		async run(ctx, { id, body }) {
			const [party] = await withCards(ctx, [await seatFromWaitlist(ctx, id, body)]);
			return { ...party, reservation: await withGuest(ctx, party.reservation) };
		},
	},
];
