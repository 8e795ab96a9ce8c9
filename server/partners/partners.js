import { isManager } from "@reservation-book/rules";
import { sql } from "kysely";
import { v7 as newId } from "uuid";
import { differences, isEmpty } from "../activity/changes.js";
import { createRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { found, phoneOrRefuse, phonesOrRefuse } from "../base/refusals.js";
import { flag, instant, listOf, record, text, texts } from "../base/shapes.js";
import { replacePhones } from "../cards/partnerPhones.js";
import { assertNameFree, byName } from "../db/names.js";
import { all, first, inVenue, update } from "../db/rows.js";
import { CLASH, listClashes, settleNumbers } from "./sharedNumbers.js";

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
	{ commissionNote: text, clashes: listOf(CLASH) },
);

async function withNumbers(ctx, partners) {
	const clashes = isManager(ctx.staff?.role) ? await listClashes(ctx) : [];
	return partners.map((partner) => ({
		...partner,
		phones: partner.phones?.split(",") ?? [],
		clashes: clashes.filter(({ partnerId }) => partnerId === partner.id),
	}));
}

export async function listPartners(ctx, { archived }) {
	const partners = await all(partnersQuery(ctx));
	const wanted = partners.filter((partner) => archived === undefined || partner.archived === archived);
	return withNumbers(ctx, wanted.sort(byName));
}

async function getPartner(ctx, id) {
	const row = found(await first(partnersQuery(ctx).where("id", "=", id)), "partner");
	return (await withNumbers(ctx, [row]))[0];
}

const readAnswers = ({ venue }, takeOver = []) =>
	takeOver.map(({ phone, credit }) => ({ phone: phoneOrRefuse(phone, venue, "takeOver"), credit }));

export const createPartner = (ctx, { phones = [], archived = false, takeOver, ...fields }) =>
	write(ctx, async (ctx) => {
		await assertNameFree(ctx, "partners", fields);
		const { id } = await createRecord(ctx, "partners", { id: newId(), ...fields, archived });
		const added = phonesOrRefuse(phones, ctx.venue);
		await replacePhones(ctx, id, added);
		await settleNumbers(ctx, id, { added, answers: readAnswers(ctx, takeOver) });
		return getPartner(ctx, id);
	});

export const editPartner = (ctx, id, { takeOver, ...wanted }) =>
	write(ctx, async (ctx) => {
		const current = await getPartner(ctx, id);
		const changes = differences(current, {
			...wanted,
			phones: wanted.phones && phonesOrRefuse(wanted.phones, ctx.venue),
		});
		const { phones, ...columns } = changes;
		await assertNameFree(ctx, "partners", { id, name: changes.name });
		await update(ctx.db, "partners", id, columns);
		if (phones) await replacePhones(ctx, id, phones);
		if (!isEmpty(changes))
			ctx.log({ action: "edit", entity: "partner", id, before: current, after: changes });
		const added = phones?.filter((phone) => !current.phones.includes(phone)) ?? [];
		await settleNumbers(ctx, id, { added, answers: readAnswers(ctx, takeOver) });
		return getPartner(ctx, id);
	});
