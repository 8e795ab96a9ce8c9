import { venueEditSchema, venueSetupSchema } from "@reservation-book/rules";
import { created } from "../http/router.js";
import { VENUE } from "../venue/venues.js";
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
		body: venueEditSchema,
		reply: VENUE,
		run: (ctx, { body }) => editVenue(ctx, body),
	},
];
