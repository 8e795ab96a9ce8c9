// What a partner is paid, from a service date on.
import { v7 as newId } from "uuid";
import { differences, isEmpty } from "../activity/changes.js";
import { write } from "../activity/write.js";
import { duplicate } from "../base/refusals.js";
import { number, record, text } from "../base/shapes.js";
import { getOwn } from "../db/ownership.js";
import { all, insert, inVenue, update } from "../db/rows.js";

export const TERMS = record(
	{},
	{ id: text, partnerId: text, from: text, perBooking: number, perCover: number, percent: number },
);

/** Each partner's terms in date order, by the partner's id. */
export async function termsByPartner(ctx) {
	const lists = new Map();
	for (const terms of await all(inVenue(ctx, "partnerTerms").selectAll().orderBy("from"))) {
		lists.set(terms.partnerId, [...(lists.get(terms.partnerId) ?? []), terms]);
	}
	return lists;
}

export async function listTerms(ctx, partnerId) {
	await getOwn(ctx, "partners", partnerId);
	return (await termsByPartner(ctx)).get(partnerId) ?? [];
}

// Logged under the partner, so that the log still names it once the terms are gone.
const log = (ctx, action, { partnerId }, values) =>
	ctx.log({ action, entity: "terms", id: partnerId, ...values });

async function correct(ctx, current, wanted) {
	const changes = differences(current, wanted);
	if (isEmpty(changes)) return current;
	await update(ctx.db, "partnerTerms", current.id, changes);
	// The date says which terms these are, so it is logged even when it stays.
	const before = changes.from ? current : { ...current, from: null };
	log(ctx, "edit", current, { before, after: wanted });
	return { ...current, ...changes };
}

const startingOn = async (ctx, partnerId, date) =>
	(await listTerms(ctx, partnerId)).find(({ from }) => from === date);

/** Terms that start on the same date as earlier ones correct those. */
export const setTerms = (ctx, partnerId, wanted) =>
	write(ctx, async (ctx) => {
		const current = await startingOn(ctx, partnerId, wanted.from);
		if (current) return { terms: await correct(ctx, current, wanted), isNew: false };
		const terms = { id: newId(), venueId: ctx.venue.id, partnerId, ...wanted };
		await insert(ctx.db, "partnerTerms", terms);
		log(ctx, "create", terms, { after: wanted });
		return { terms, isNew: true };
	});

export const correctTerms = (ctx, id, wanted) =>
	write(ctx, async (ctx) => {
		const current = await getOwn(ctx, "partnerTerms", id);
		const other = await startingOn(ctx, current.partnerId, wanted.from);
		if (other && other.id !== id)
			throw duplicate("from", "Other terms start on this date. Correct those instead.");
		return correct(ctx, current, wanted);
	});

export const removeTerms = (ctx, id) =>
	write(ctx, async (ctx) => {
		const terms = await getOwn(ctx, "partnerTerms", id);
		await ctx.db.deleteFrom("partnerTerms").where("id", "=", id).execute();
		const after = { from: null, perBooking: null, perCover: null, percent: null };
		log(ctx, "delete", terms, { before: terms, after });
	});
