import { isManager, toIso } from "@reservation-book/rules";
import { sql } from "kysely";
import { v7 as newId } from "uuid";
import { differences, isEmpty } from "../activity/record.js";
import { assertNameFree } from "../db/names.js";
import { createRecord } from "../db/records.js";
import { all, first, inVenue, update } from "../db/rows.js";
import { write } from "../db/write.js";
import { found, phonesOrRefuse } from "../http/refusals.js";
import { byName } from "../text.js";
import { replacePhones } from "./phones.js";

const partnersQuery = (ctx) =>
	inVenue(ctx, "partners")
		.selectAll()
		.select([
			sql`(select string_agg(phone, ',' order by position) from "partnerPhones"
				where "venueId" = partners."venueId" and "partnerId" = partners.id)`.as("phones"),
			sql`(select max("createdAt") from reservations where "partnerId" = partners.id)`.as("lastUsedAt"),
		]);

const present = ({ staff }, { commissionNote, ...partner }) => ({
	...partner,
	...(isManager(staff.role) && { commissionNote }),
	phones: partner.phones?.split(",") ?? [],
	lastUsedAt: toIso(partner.lastUsedAt),
});

export async function listPartners(ctx, { archived }) {
	const partners = await all(partnersQuery(ctx));
	return partners
		.filter((partner) => archived === undefined || partner.archived === archived)
		.sort(byName)
		.map((partner) => present(ctx, partner));
}

const getPartner = async (ctx, id) =>
	present(ctx, found(await first(partnersQuery(ctx).where("id", "=", id)), "partner"));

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
