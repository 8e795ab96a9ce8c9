// What a partner is paid, from a service date on.
import { v7 as newId } from "uuid";
import { createRecord, deleteRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { number, record, text } from "../base/shapes.js";
import { getOwn } from "../db/ownership.js";
import { all, inVenue } from "../db/rows.js";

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

/** Terms that start on the same date as earlier ones correct those. */
export const setTerms = (ctx, partnerId, wanted) =>
	write(ctx, async (ctx) => {
		const current = (await listTerms(ctx, partnerId)).find(({ from }) => from === wanted.from);
		if (current) return { terms: await editRecord(ctx, "partnerTerms", current, wanted), isNew: false };
		return {
			terms: await createRecord(ctx, "partnerTerms", { id: newId(), partnerId, ...wanted }),
			isNew: true,
		};
	});

export const removeTerms = (ctx, id) =>
	write(ctx, async (ctx) => deleteRecord(ctx, "partnerTerms", await getOwn(ctx, "partnerTerms", id)));
