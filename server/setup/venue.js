import { randomBytes } from "node:crypto";
import { currencyOf } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { createRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { isSignUpOpen } from "../auth/signUp.js";
import { conflict, forbidden } from "../base/refusals.js";
import { slugOf } from "../base/slugs.js";
import { insert } from "../db/rows.js";
import { atVenue, describeVenue, venueWhere } from "../venue/venues.js";

const ONLINE_DEFAULTS = { onlineEnabled: false, onlineMaxParty: 8, onlineDaysAhead: 60 };

async function freeSlug(db, name) {
	const slug = slugOf(name, "venue");
	return (await venueWhere(db, "slug", slug)) ? `${slug}-${randomBytes(3).toString("hex")}` : slug;
}

export async function createVenue(ctx, { managerName, ...fields }) {
	if (ctx.staff) throw conflict("duplicate", `You already work at ${ctx.venue.name}.`);

	const venue = {
		id: newId(),
		slug: await freeSlug(ctx.db, fields.name),
		currency: currencyOf(fields.country),
		...fields,
		...ONLINE_DEFAULTS,
	};
	const manager = {
		id: newId(),
		accountId: ctx.account.id,
		name: managerName ?? ctx.account.email.split("@")[0],
		role: "manager",
		active: true,
	};
	await write({ ...ctx, ...atVenue(venue, ctx.now), staff: manager }, async (ctx) => {
		if (!(await isSignUpOpen(ctx)))
			throw forbidden("This server takes no new venues. Ask a manager for an invite.");
		await insert(ctx.db, "venues", venue);
		ctx.log({ action: "create", entity: "venue", id: venue.id, after: fields });
		await createRecord(ctx, "staff", manager);
	});
	return describeVenue(venue, ctx.settings);
}

export const editVenue = (ctx, { managerName, ...fields }) =>
	write(ctx, async (ctx) => {
		if (managerName) await editRecord(ctx, "staff", ctx.staff, { name: managerName });
		const current = await venueWhere(ctx.db, "id", ctx.venue.id);
		return describeVenue(await editRecord(ctx, "venues", current, fields), ctx.settings);
	});
