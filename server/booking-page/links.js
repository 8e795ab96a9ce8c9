// A partner's booking link. Its key can only ask for tables, so it is stored as it is and can be shown again.
import { randomBytes } from "node:crypto";
import { editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { conflict } from "../base/refusals.js";
import { record, text } from "../base/shapes.js";
import { getOwn } from "../db/ownership.js";
import { first, inVenue } from "../db/rows.js";

const KEY_BYTES = 12;
const KEY_SHAPE = /^[0-9a-f]+$/i;

export const DEAD_LINK = "This booking link is no longer in use, so no table can be booked with it.";

export const LINK = record({}, { key: text, url: text, path: text });

/** Where a venue's page is, or the same page under a partner's link. */
export const pagePath = ({ slug }, key) =>
	key ? `/book/${slug}/via/${encodeURIComponent(key)}` : `/book/${slug}`;

export const privatePath = (venue, key) => `${pagePath(venue)}/booking/${key}`;

/** The private page for a few minutes only, since a partner's link may be open on a computer that guests share. */
export const receiptPath = (venue, partnerKey, pass) => `${pagePath(venue, partnerKey)}/receipt/${pass}`;

export const publicUrlOf = ({ settings, request }, path) =>
	(settings.publicUrl ?? `${request.protocol}://${request.host}`) + path;

function linkOf(ctx, { linkKey: key }) {
	if (!key) return { key: null, url: null, path: null };
	const path = pagePath(ctx.venue, key);
	return { key, path, url: publicUrlOf(ctx, path) };
}

export const getLink = async (ctx, partnerId) => linkOf(ctx, await getOwn(ctx, "partners", partnerId));

/** Any earlier link stops working. */
export const makeLink = (ctx, partnerId) =>
	write(ctx, async (ctx) => {
		const partner = await getOwn(ctx, "partners", partnerId);
		if (partner.archived) throw conflict("archived", "This partner is archived. Restore it to make a link.");
		const linkKey = randomBytes(KEY_BYTES).toString("hex");
		return linkOf(ctx, await editRecord(ctx, "partners", partner, { linkKey }));
	});

export const turnLinkOff = (ctx, partnerId) =>
	write(ctx, async (ctx) => {
		await editRecord(ctx, "partners", await getOwn(ctx, "partners", partnerId), { linkKey: null });
	});

/** The partner whose link this is, or null if it is dead or the partner is archived. */
export async function partnerOfLink(ctx, key) {
	if (!KEY_SHAPE.test(key)) return null;
	const partner = await first(
		inVenue(ctx, "partners")
			.select(["id", "name", "archived", "linkKey"])
			.where("linkKey", "=", key.toLowerCase()),
	);
	return partner?.archived ? null : partner;
}
