import { sql } from "kysely";
import { v7 as newId } from "uuid";
import { differences, isEmpty } from "../activity/changes.js";
import { createRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { found, phonesOrRefuse } from "../base/refusals.js";
import { flag, instant, record, text, texts } from "../base/shapes.js";
import { replacePhones } from "../cards/partnerPhones.js";
import { assertNameFree, byName } from "../db/names.js";
import { all, first, inVenue, update } from "../db/rows.js";

const partnersQuery = (ctx) =>
	inVenue(ctx, "partners")
		.selectAll()
		.select([
			sql`(select string_agg(phone, ',' order by position) from "partnerPhones"
				where "venueId" = partners."venueId" and "partnerId" = partners.id)`.as("phones"),
			sql`(select max("createdAt") from reservations where "partnerId" = partners.id)`.as("lastUsedAt"),
		]);

export const PARTNER = record(
	{ id: text, venueId: text, name: text, contact: text, archived: flag, phones: texts, lastUsedAt: instant },
	{ commissionNote: text },
);

const withPhones = (partner) => ({ ...partner, phones: partner.phones?.split(",") ?? [] });

export async function listPartners(ctx, { archived }) {
	const partners = await all(partnersQuery(ctx));
	return partners
		.filter((partner) => archived === undefined || partner.archived === archived)
		.sort(byName)
		.map(withPhones);
}

const getPartner = async (ctx, id) =>
	withPhones(found(await first(partnersQuery(ctx).where("id", "=", id)), "partner"));

export const createPartner = (ctx, { phones = [], archived = false, ...fields }) =>
	write(ctx, async (ctx) => {
		await assertNameFree(ctx, "partners", fields);
		const { id } = await createRecord(ctx, "partners", { id: newId(), ...fields, archived });
		await replacePhones(ctx, id, phonesOrRefuse(phones, ctx.venue));
		return getPartner(ctx, id);
	});

export const editPartner = (ctx, id, wanted) =>
	write(ctx, async (ctx) => {
		const current = await getPartner(ctx, id);
		const changes = differences(current, {
			...wanted,
			phones: wanted.phones && phonesOrRefuse(wanted.phones, ctx.venue),
		});
		if (isEmpty(changes)) return current;
		const { phones, ...columns } = changes;
		await assertNameFree(ctx, "partners", { id, name: changes.name });
		await update(ctx.db, "partners", id, columns);
		if (phones) await replacePhones(ctx, id, phones);
		ctx.log({ action: "edit", entity: "partner", id, before: current, after: changes });
		return getPartner(ctx, id);
	});
