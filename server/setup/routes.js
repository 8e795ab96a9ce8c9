import {
	specialDayChangeSchema,
	specialDaySchema,
	venueChangeSchema,
	venueSetupSchema,
} from "@reservation-book/rules";
import { pagedList, record } from "../base/shapes.js";
import { wholeList } from "../db/paging.js";
import { created } from "../http/router.js";
import { AFFECTED } from "../reservations/affected.js";
import { SPECIAL_DAY, VENUE } from "../venue/venues.js";
import { editSpecialDay, removeSpecialDay, saveSpecialDay } from "./specialDays.js";
import { createVenue, editVenue } from "./venue.js";

export default [
	{
		route: "POST /venue",
		summary: "Create a venue and become its manager",
		access: "signedIn",
		body: venueSetupSchema,
		reply: VENUE,
		run: async (ctx, { body }) => created(await createVenue(ctx, body)),
	},
	{
		route: "PATCH /venue",
		summary: "Change the venue's details, hours or online rules",
		access: "manager",
		body: venueChangeSchema,
		reply: VENUE.extend({ affected: AFFECTED }),
		run: (ctx, { body }) => editVenue(ctx, body),
	},
	{
		route: "GET /special-days",
		summary: "The dates that have hours of their own",
		access: "staff",
		reply: pagedList(SPECIAL_DAY),
		run: (ctx) => wholeList(ctx.venue.specialDays),
	},
	{
		route: "POST /special-days",
		summary: "Close some dates or give them other hours. A known id is replaced",
		access: "manager",
		body: specialDaySchema,
		reply: SPECIAL_DAY.extend({ affected: AFFECTED }),
		async run(ctx, { body }) {
			const { day, isNew } = await saveSpecialDay(ctx, body);
			return created(day, isNew);
		},
	},
	{
		route: "PATCH /special-days/:id",
		summary: "Change a special day's dates, hours or reason",
		access: "manager",
		body: specialDayChangeSchema,
		reply: SPECIAL_DAY.extend({ affected: AFFECTED }),
		run: (ctx, { id, body }) => editSpecialDay(ctx, id, body),
	},
	{
		route: "DELETE /special-days/:id",
		summary: "Return those dates to the weekday's hours",
		access: "manager",
		reply: record({ affected: AFFECTED }),
		run: (ctx, { id }) => removeSpecialDay(ctx, id),
	},
];
