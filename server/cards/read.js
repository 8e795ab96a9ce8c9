// Reading guest cards. Counters are derived from the bookings, so they cannot drift.
import { choiceField, idField, LIST_STATUSES, optionalLineField, searchKey } from "@reservation-book/rules";
import { sql } from "kysely";
import { z } from "zod";
import { found, phoneOrRefuse } from "../base/refusals.js";
import { flag, instant, number, record, text, texts } from "../base/shapes.js";
import { requireOwn } from "../db/ownership.js";
import { pageOf } from "../db/paging.js";
import { first, inVenue, isAmong, preparedAll, preparedFirst } from "../db/rows.js";
import { searchIn } from "../db/search.js";

// The key also orders the list, where nameless cards go last.
export const cardSearchKey = (name, phones) => searchKey([name ?? "~"], phones);

/** `outcomeOf` as conditions on a row, for the counters. */
export const HAS_OUTCOME = {
	came: sql`status in ('seated', 'finished') and coalesce("arrivedSize", 1) > 0 and "replacedBy" is null`,
	noshow: sql`(status = 'noshow' or (status in ('seated', 'finished') and "arrivedSize" = 0)) and "replacedBy" is null`,
	cancelled: sql`status = 'cancelled' and "replacedBy" is null`,
};

const ofVisits = (value) =>
	sql`(select ${value} from reservations where "guestId" = guests.id and ${HAS_OUTCOME.came})`;

/** A guest's visits, with those that an earlier system counted. The query must read `guests` by that name. */
export const VISITS = sql`(guests."earlierVisits" + ${ofVisits(sql`count(*)`)})`;

// One pass over a guest's bookings gives all three counters and the day of the last visit.
const COUNTERS = sql`(select ${sql.join(
	["came", "noshow", "cancelled"].map((outcome) => sql`count(*) filter (where ${HAS_OUTCOME[outcome]})`),
	sql` || ',' || `,
)} || ',' || coalesce(max("serviceDate") filter (where ${HAS_OUTCOME.came}), '')
	from reservations where "guestId" = guests.id)`;

export const CARD_COLUMNS = [
	"id",
	"venueId",
	"name",
	"email",
	"birthday",
	"listStatus",
	"listReason",
	"adConsent",
	"consentAt",
	"consentBy",
	"earlierVisits",
	"earlierVisitOn",
	"createdAt",
	sql`(select string_agg(phone, ',' order by position) from "guestPhones" where "guestId" = guests.id)`.as(
		"phones",
	),
	sql`(select string_agg("tagId", ',' order by "tagId") from "guestTags" where "guestId" = guests.id)`.as(
		"tags",
	),
	COUNTERS.as("counters"),
];

export const CARD = record({
	id: text,
	venueId: text,
	name: text,
	phone: text,
	phones: texts,
	email: text,
	birthday: text,
	listStatus: text,
	listReason: text,
	adConsent: flag,
	consentAt: instant,
	consentBy: text,
	tagIds: texts,
	visits: number,
	lastVisitOn: text,
	noShows: number,
	cancels: number,
	createdAt: instant,
});

/** A card has no phone once a partner has taken over its last one. */
export function cardOfRow(row) {
	const phones = row.phones?.split(",") ?? [];
	const [visits, noShows, cancels, lastVisitOn] = row.counters.split(",");
	return Object.assign(row, {
		phone: phones[0] ?? null,
		phones,
		tagIds: row.tags?.split(",") ?? [],
		visits: row.earlierVisits + Number(visits),
		lastVisitOn: lastVisitOn > (row.earlierVisitOn ?? "") ? lastVisitOn : row.earlierVisitOn,
		noShows: Number(noShows),
		cancels: Number(cancels),
	});
}

const cardById = preparedFirst((db, { id, venueId }) =>
	db.selectFrom("guests").select(CARD_COLUMNS).where("id", "=", id).where("venueId", "=", venueId),
);

const cardsByIds = preparedAll((db, { ids }) =>
	db
		.selectFrom("guests")
		.select(CARD_COLUMNS)
		.where(isAmong(db, "id", ids))
		.orderBy("searchKey")
		.orderBy("id"),
);

export async function findCard({ db, venue }, id) {
	const row = await cardById(db, { id, venueId: venue.id });
	return row && cardOfRow(row);
}

export const getCard = async (ctx, id) => found(await findCard(ctx, id), "guest");

export const guestFilters = z
	.object({ q: optionalLineField, tagId: idField, listStatus: choiceField(LIST_STATUSES) })
	.partial();

export async function filteredGuests(ctx, { q, tagId, listStatus }) {
	let query = q ? searchIn(ctx, "guests", q) : inVenue(ctx, "guests");
	if (listStatus) query = query.where("listStatus", "=", listStatus);
	if (tagId) {
		await requireOwn(ctx, "tags", tagId, "tagId");
		query = query.where(
			"guests.id",
			"in",
			ctx.db.selectFrom("guestTags").select("guestId").where("tagId", "=", tagId),
		);
	}
	return query;
}

export async function listGuests(ctx, { phone, limit, cursor, ...filters }) {
	let query = await filteredGuests(ctx, filters);
	if (phone) {
		const owner = inVenue(ctx, "guestPhones")
			.select("guestId")
			.where("phone", "=", phoneOrRefuse(phone, ctx.venue));
		query = query.where("id", "=", owner);
	}
	const by = ["searchKey", "id"];
	const { items, next } = await pageOf(query.select(by), { by, size: limit, cursor });
	// Counters are worked out for the page alone, not for every match.
	const cards = await cardsByIds(ctx.db, { ids: JSON.stringify(items.map(({ id }) => id)) });
	return { items: cards.map(cardOfRow), next };
}

export const MAY_BE_ADVERTISED_TO = sql`"adConsent" = 1 and "listStatus" <> 'black'
	and exists (select 1 from "guestPhones" where "guestId" = guests.id)`;

export async function countGuests(ctx, filters) {
	const query = await filteredGuests(ctx, filters);
	return first(
		query.select([
			sql`count(*)`.as("guests"),
			sql`count(*) filter (where ${MAY_BE_ADVERTISED_TO})`.as("consenting"),
		]),
	);
}
