import { randomBytes } from "node:crypto";
import { currencyOf } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { createRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { isSignUpOpen } from "../auth/signUp.js";
import { conflict, forbidden, invalid, phoneOrRefuse } from "../base/refusals.js";
import { slugOf } from "../base/slugs.js";
import { first, insert, inVenue } from "../db/rows.js";
import { upcomingWhere } from "../reservations/affected.js";
import { atVenue, describeVenue, venueWhere } from "../venue/venues.js";
import { isLeftOutside } from "./outsideHours.js";
import { keepLocalTimes } from "./timeZone.js";

const ONLINE_DEFAULTS = {
	onlineEnabled: false,
	onlineMaxParty: 8,
	onlineDaysAhead: 60,
	onlineLeadMin: 30,
	onlineMaxCoversPerSlot: null,
};

async function freeSlug(db, name, suffix = "") {
	const slug = slugOf(name, "venue") + suffix;
	const isTaken = await venueWhere(db, "slug", slug);
	return isTaken ? freeSlug(db, name, `-${randomBytes(3).toString("hex")}`) : slug;
}

export async function createVenue(ctx, { managerName, ...fields }) {
	if (ctx.staff) throw conflict("duplicate", `You already work at ${ctx.venue.name}.`);

	const venue = {
		id: newId(),
		slug: await freeSlug(ctx.db, fields.name),
		lastSeatingMin: null,
		specialDays: [],
		guestDeletions: 0,
		...fields,
		phone: phoneOrRefuse(fields.phone, fields) ?? null,
		address: fields.address ?? null,
		currency: fields.currency ?? currencyOf(fields.country),
		...ONLINE_DEFAULTS,
	};
	const manager = {
		id: newId(),
		accountId: ctx.account.id,
		name: managerName ?? ctx.account.email.split("@")[0],
		role: "manager",
		active: true,
	};
	await write({ ...ctx, ...atVenue(venue, ctx.now), staff: manager }, async (ctx) => {
		if (!(await isSignUpOpen(ctx)))
			throw forbidden("This server takes no new venues. Ask a manager for an invite.");
		await insert(ctx.db, "venues", venue);
		ctx.log({ action: "create", entity: "venue", id: venue.id, after: { ...fields, phone: venue.phone } });
		await createRecord(ctx, "staff", manager);
	});
	return describeVenue(venue, ctx.settings);
}

/** What the venue keeps in its currency, in words, or null. Amounts are bare numbers, and are never converted. */
async function moneyKept(ctx) {
	const kinds = {
		Statements: inVenue(ctx, "statements").where("withdrawn", "=", 0),
		"Partners' terms": inVenue(ctx, "partnerTerms").where(({ eb, or }) =>
			or([eb("perBooking", ">", 0), eb("perCover", ">", 0)]),
		),
		"Bookings' bills": inVenue(ctx, "reservations").where("billAmount", ">", 0),
	};
	for (const [words, rows] of Object.entries(kinds))
		if (await first(rows.select("id").limit(1))) return words;
	return null;
}

async function assertCurrencyCanChange(ctx, from, to) {
	const kept = to && to !== from && (await moneyKept(ctx));
	if (!kept) return;
	throw invalid(
		"currency",
		`${kept} are recorded in ${from}, and would be read as ${to}. The currency cannot change while there are any.`,
	);
}

export const editVenue = (ctx, { managerName, weekdayHours, ...fields }) =>
	write(ctx, async (ctx) => {
		if (managerName) await editRecord(ctx, "staff", ctx.staff, { name: managerName });
		const current = await venueWhere(ctx.db, "id", ctx.venue.id);
		await assertCurrencyCanChange(ctx, current.currency, fields.currency);
		const saved = await editRecord(ctx, "venues", current, {
			...fields,
			phone: phoneOrRefuse(fields.phone, { country: fields.country ?? current.country }),
			hours: { ...(fields.hours ?? current.hours), ...weekdayHours },
		});
		const { timezone } = saved;
		const altered =
			timezone === current.timezone ? null : await keepLocalTimes(ctx, current.timezone, timezone);
		const affected = await upcomingWhere(
			ctx,
			(booking) => altered?.has(booking.id) || isLeftOutside(booking, { ...current, timezone }, saved),
		);
		return { ...describeVenue(saved, ctx.settings), affected };
	});
