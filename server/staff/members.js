import { isManager, MANAGER_ROLES } from "@reservation-book/rules";
import { deleteRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { conflict } from "../base/refusals.js";
import { flag, record, text } from "../base/shapes.js";
import { getOwn } from "../db/ownership.js";
import { all, first, inVenue } from "../db/rows.js";

export const STAFF_MEMBER = record({
	id: text,
	venueId: text,
	authUserId: text,
	email: text,
	name: text,
	role: text,
	active: flag,
});

export const staffQuery = (ctx) =>
	inVenue(ctx, "staff")
		.innerJoin("accounts", "accounts.id", "staff.accountId")
		.select(["staff.id", "venueId", "accountId as authUserId", "email", "name", "role", "active"]);

export const listStaff = (ctx) => all(staffQuery(ctx).orderBy("staff.id"));

export const getStaffMember = (ctx, id) => first(staffQuery(ctx).where("staff.id", "=", id));

const manages = ({ active, role }) => active && isManager(role);

async function assertAnotherManager(ctx, leaving) {
	const managers = staffQuery(ctx).where("active", "=", 1).where("role", "in", MANAGER_ROLES);
	if (await first(managers.where("staff.id", "<>", leaving.id))) return;
	throw conflict("in_use", `${leaving.name} is the last manager. Make someone else a manager first.`);
}

async function assertNotActiveElsewhere({ db }, { accountId, name }) {
	const places = db.selectFrom("staff").select("id").where("accountId", "=", accountId);
	if (await first(places.where("active", "=", 1)))
		throw conflict("in_use", `${name} now works at another venue.`);
}

// An invite must not outlive the rights of whoever sent it.
async function withdrawInvitesOf(ctx, sender) {
	const sent = inVenue(ctx, "invites").selectAll().where("invitedBy", "=", sender.id).orderBy("id");
	for (const invite of await all(sent)) await deleteRecord(ctx, "invites", invite);
}

export const editStaffMember = (ctx, id, wanted) =>
	write(ctx, async (ctx) => {
		const current = await getOwn(ctx, "staff", id);
		const next = { ...current, ...wanted };
		if (manages(current) && !manages(next)) {
			await assertAnotherManager(ctx, current);
			await withdrawInvitesOf(ctx, current);
		}
		if (!current.active && next.active) await assertNotActiveElsewhere(ctx, current);
		if (current.active && !next.active) {
			await ctx.db.deleteFrom("sessions").where("accountId", "=", current.accountId).execute();
		}
		await editRecord(ctx, "staff", current, wanted);
		return getStaffMember(ctx, id);
	});
