// Reading guest cards. Counters are derived from the bookings, so they cannot drift.
import { searchKey } from "@reservation-book/rules";
import { sql } from "kysely";
import { found } from "../base/refusals.js";
import { flag, instant, number, record, text, texts } from "../base/shapes.js";
import { isAmong, preparedAll, preparedFirst } from "../db/rows.js";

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

const lastVisitHere = ofVisits(
	sql`max("serviceDate") filter (where "serviceDate" > coalesce("earlierVisitOn", ''))`,
);

/** The later of the last visit in this book and the one that an earlier system knew, or null. */
export const LAST_VISIT_ON = sql`coalesce(${lastVisitHere}, "earlierVisitOn")`;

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
		.where(isAmong(db, "id", ids)),
);

export async function findCard({ db, venue }, id) {
	const row = await cardById(db, { id, venueId: venue.id });
	return row && cardOfRow(row);
}

export const getCard = async (ctx, id) => found(await findCard(ctx, id), "guest");

/** The cards of these `{ id }`, without any that has been deleted meanwhile. */
export async function cardsInOrder({ db }, wanted) {
	const ids = wanted.map(({ id }) => id);
	const rows = await cardsByIds(db, { ids: JSON.stringify(ids) });
	const cards = new Map(rows.map((row) => [row.id, cardOfRow(row)]));
	return ids.flatMap((id) => cards.get(id) ?? []);
}
