import { DAY } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { createRecord, deleteRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { duplicate, found } from "../base/refusals.js";
import { instant, record, text } from "../base/shapes.js";
import { getOwn } from "../db/ownership.js";
import { all, first, inVenue } from "../db/rows.js";
import { atVenue, venueWhere } from "../venue/venues.js";
import { getStaffMember, staffQuery } from "./members.js";
import { dropUnusedVenue } from "./unusedVenue.js";

const INVITE_LIFETIME = 7 * DAY;

const OFFER = record({ id: text, venueId: text, email: text, name: text, role: text, expiresAt: instant });
export const SENT_INVITE = OFFER.extend({ invitedBy: text });
export const RECEIVED_INVITE = OFFER.extend({ venueName: text });

export async function listInvites(ctx) {
	const open = inVenue(ctx, "invites").selectAll().where("expiresAt", ">", ctx.now).orderBy("id");
	return all(open);
}

/** The open invites addressed to the caller. */
export async function invitesFor({ db, account, now }) {
	return all(
		db
			.selectFrom("invites")
			.innerJoin("venues", "venues.id", "invites.venueId")
			.select([
				"invites.id",
				"venueId",
				"venues.name as venueName",
				"email",
				"invites.name",
				"role",
				"expiresAt",
			])
			.where("email", "=", account.email)
			.where("expiresAt", ">", now),
	);
}

/** A second invite to an address replaces the first. */
export const invite = (ctx, fields) =>
	write(ctx, async (ctx) => {
		const colleague = await first(staffQuery(ctx).where("email", "=", fields.email).where("active", "=", 1));
		if (colleague) throw duplicate("email", `${colleague.name} already works here with this address.`);
		await ctx.db
			.deleteFrom("invites")
			.where("venueId", "=", ctx.venue.id)
			.where("email", "=", fields.email)
			.execute();
		const offer = { id: newId(), ...fields, invitedBy: ctx.staff.id, expiresAt: ctx.now + INVITE_LIFETIME };
		return createRecord(ctx, "invites", offer);
	});

export const withdrawInvite = (ctx, id) =>
	write(ctx, async (ctx) => deleteRecord(ctx, "invites", await getOwn(ctx, "invites", id)));

export async function acceptInvite(ctx, id) {
	const { venueId } = found(
		(await invitesFor(ctx)).find((open) => open.id === id),
		"invite",
	);
	const place = { ...ctx, ...atVenue(await venueWhere(ctx.db, "id", venueId), ctx.now) };
	const former = await first(inVenue(place, "staff").selectAll().where("accountId", "=", ctx.account.id));
	const staffId = former?.id ?? newId();

	return write({ ...place, staff: { id: staffId } }, async (ctx) => {
		const { name, role } = await getOwn(ctx, "invites", id);
		await dropUnusedVenue(ctx);
		await ctx.db.deleteFrom("invites").where("id", "=", id).execute();
		const member = { name, role, active: true };
		if (former) await editRecord(ctx, "staff", former, member);
		else await createRecord(ctx, "staff", { id: staffId, accountId: ctx.account.id, ...member });
		return getStaffMember(ctx, staffId);
	});
}
