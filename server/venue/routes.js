import { venueEditSchema, venueSetupSchema } from "@reservation-book/rules";
import { created } from "../http/router.js";
import { createVenue, editVenue } from "./setup.js";

export default [
	{
		route: "POST /venue",
		summary: "Create a venue and become its manager",
		access: "signedIn",
		body: venueSetupSchema,
		run: async (ctx, { body }) => created(await createVenue(ctx, body)),
	},
	{
		route: "PATCH /venue",
		summary: "Change the venue's details, hours or online rules",
		access: "manager",
		body: venueEditSchema,
		run: (ctx, { body }) => editVenue(ctx, body),
	},
];
