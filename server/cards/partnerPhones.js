import { formatPhone } from "@reservation-book/rules";
import { insert, preparedFirst } from "../db/rows.js";
import { duplicate } from "../base/refusals.js";

const partnerByPhone = preparedFirst((db, { venueId, phone }) =>
	db
		.selectFrom("partnerPhones")
		.innerJoin("partners", "partners.id", "partnerPhones.partnerId")
		.select(["id", "name", "archived"])
		.where("partnerPhones.venueId", "=", venueId)
		.where("phone", "=", phone),
);

export const partnerWithPhone = ({ db, venue }, phone) => partnerByPhone(db, { venueId: venue.id, phone });

export async function assertNoPartnerHas(ctx, phone) {
	const partner = await partnerWithPhone(ctx, phone);
	if (partner) throw duplicate("phones", `${formatPhone(phone)} is a number of the partner ${partner.name}.`);
}

export async function replacePhones(ctx, partnerId, phones) {
	await ctx.db.deleteFrom("partnerPhones").where("partnerId", "=", partnerId).execute();
	for (const [position, phone] of phones.entries()) {
		await assertNoPartnerHas(ctx, phone);
		await insert(ctx.db, "partnerPhones", { venueId: ctx.venue.id, phone, partnerId, position });
	}
}
