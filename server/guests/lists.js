// Finding, ordering and counting guest cards.
import {
	ACTIVE_STATUSES,
	addDays,
	choiceField,
	idField,
	LIST_STATUSES,
	optionalLineField,
	typedNumber,
	wholeNumberField,
} from "@reservation-book/rules";
import { sql } from "kysely";
import { z } from "zod";
import { phoneOrRefuse } from "../base/refusals.js";
import { number, record } from "../base/shapes.js";
import { cardsInOrder, LAST_VISIT_ON, VISITS } from "../cards/read.js";
import { isSqlite } from "../db/connect.js";
import { requireOwn } from "../db/ownership.js";
import { asPage, pageOf } from "../db/paging.js";
import { all, inVenue } from "../db/rows.js";
import { firstGuestsByIndex, searchIn } from "../db/search.js";

export const guestFilters = z
	.object({
		q: optionalLineField,
		tagId: idField,
		listStatus: choiceField(LIST_STATUSES),
		notSeenDays: typedNumber(wholeNumberField(1, 3650, "The number of days")),
		birthdayMonth: typedNumber(wholeNumberField(1, 12, "The month")),
	})
	.partial();

const isBookedFrom = (date) =>
	sql`exists (select 1 from reservations where "guestId" = guests.id
		and status in (${sql.join(ACTIVE_STATUSES)}) and "serviceDate" >= ${date})`;

// Cards lie in the same order as their phones and bookings, so reading them all is far quicker that way than by name.
const asStored = ({ db, venue }) =>
	db.selectFrom("guests").where(isSqlite(db) ? sql`+"venueId"` : "venueId", "=", venue.id);

const byName = (ctx) => inVenue(ctx, "guests");

export async function filteredGuests(ctx, filters, everyGuest = byName) {
	const { q, tagId, listStatus, notSeenDays, birthdayMonth } = filters;
	let query = q ? searchIn(ctx, "guests", q) : everyGuest(ctx);
	if (listStatus) query = query.where("listStatus", "=", listStatus);
	if (birthdayMonth)
		query = query.where("birthday", "like", `%-${String(birthdayMonth).padStart(2, "0")}-__`);
	if (tagId) {
		await requireOwn(ctx, "tags", tagId, "tagId");
		query = query.where(
			"guests.id",
			"in",
			ctx.db.selectFrom("guestTags").select("guestId").where("tagId", "=", tagId),
		);
	}
	if (notSeenDays) {
		query = query
			.where(LAST_VISIT_ON, "<=", addDays(ctx.today, -notSeenDays))
			.where(sql`not ${isBookedFrom(ctx.today)}`);
	}
	return query;
}

// Negative, so that the most and the latest come first while ties still run from A to Z.
const PLACES = {
	visits: sql`-${VISITS}`,
	lastVisit: sql`-cast(replace(coalesce(${LAST_VISIT_ON}, '0'), '-', '') as integer)`,
};

export const sortParam = choiceField(["name", ...Object.keys(PLACES)]).default("name");

const BY_NAME = ["searchKey", "id"];

function sorted({ db }, guests, sort) {
	if (sort === "name") return { query: guests.select(BY_NAME), by: BY_NAME };
	const placed = guests.select([PLACES[sort].as("place"), ...BY_NAME]).as("placed");
	return { query: db.selectFrom(placed).selectAll(), by: ["place", ...BY_NAME] };
}

// Every keystroke in the form asks for this.
async function plainSearch(ctx, request) {
	const { q, phone, cursor, limit } = request;
	if (!q || phone || cursor || isSlowList(request)) return null;
	const rows = await firstGuestsByIndex(ctx, q, limit + 1);
	return rows && asPage(rows, { by: BY_NAME, size: limit });
}

async function anyList(ctx, { phone, sort, limit, cursor, ...filters }) {
	let guests = await filteredGuests(ctx, filters, sort === "name" ? byName : asStored);
	if (phone) {
		const owner = inVenue(ctx, "guestPhones")
			.select("guestId")
			.where("phone", "=", phoneOrRefuse(phone, ctx.venue));
		guests = guests.where("id", "=", owner);
	}
	const { query, by } = sorted(ctx, guests, sort);
	return pageOf(query, { by, size: limit, cursor });
}

export async function listGuests(ctx, request) {
	const { items, next } = (await plainSearch(ctx, request)) ?? (await anyList(ctx, request));
	// Whole cards are worked out for the page alone, not for every match.
	return { items: await cardsInOrder(ctx, items), next };
}

/** Whether a list may have to read every card, which would hold up bookings on the main thread. */
export const isSlowList = ({ sort, tagId, listStatus, notSeenDays, birthdayMonth }) =>
	sort !== "name" || Boolean(tagId || listStatus || notSeenDays || birthdayMonth);

// A guest who is left out of a campaign counts under the first reason that applies.
const CAMPAIGN_GROUP = sql`case
	when "adConsent" = 0 then 'noConsent'
	when "listStatus" = 'black' then 'blacklisted'
	when email is null and not exists (select 1 from "guestPhones" where "guestId" = guests.id) then 'unreachable'
	else 'consenting' end`;

export const MAY_BE_ADVERTISED_TO = sql`${CAMPAIGN_GROUP} = 'consenting'`;

const NOBODY = { guests: 0, consenting: 0, noConsent: 0, blacklisted: 0, unreachable: 0 };

export const GUEST_COUNTS = record(Object.fromEntries(Object.keys(NOBODY).map((name) => [name, number])));

export async function countGuests(ctx, filters) {
	const guests = await filteredGuests(ctx, filters, asStored);
	const groups = await all(
		guests.select([CAMPAIGN_GROUP.as("campaignGroup"), sql`count(*)`.as("size")]).groupBy("campaignGroup"),
	);
	const counts = { ...NOBODY };
	for (const { campaignGroup, size } of groups) {
		counts[campaignGroup] = size;
		counts.guests += size;
	}
	return counts;
}
