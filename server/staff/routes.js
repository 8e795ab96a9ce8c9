import { inviteSchema, staffEditSchema } from "@reservation-book/rules";
import { pagedList } from "../base/shapes.js";
import { wholeList } from "../db/paging.js";
import { created } from "../http/router.js";
import { acceptInvite, invite, listInvites, SENT_INVITE, withdrawInvite } from "./invites.js";
import { editStaffMember, listStaff, STAFF_MEMBER } from "./members.js";

export default [
	{
		route: "GET /staff",
		summary: "Staff, former members included",
		access: "manager",
		polled: true,
		reply: pagedList(STAFF_MEMBER),
		run: async (ctx) => wholeList(await listStaff(ctx)),
	},
	{
		route: "PATCH /staff/:id",
		summary: "Rename, change the role of, or deactivate a staff member",
		access: "manager",
		body: staffEditSchema,
		reply: STAFF_MEMBER,
		run: (ctx, { id, body }) => editStaffMember(ctx, id, body),
	},
	{
		route: "GET /invites",
		summary: "Open invites",
		access: "manager",
		reply: pagedList(SENT_INVITE),
		run: async (ctx) => wholeList(await listInvites(ctx)),
	},
	{
		route: "POST /invites",
		summary: "Invite someone by e-mail address",
		access: "manager",
		body: inviteSchema,
		reply: SENT_INVITE,
		run: async (ctx, { body }) => created(await invite(ctx, body)),
	},
	{
		route: "DELETE /invites/:id",
		summary: "Withdraw an invite",
		access: "manager",
		run: (ctx, { id }) => withdrawInvite(ctx, id),
	},
	{
		route: "POST /invites/:id/accept",
		summary: "Join the venue that invited the caller, whose own unused venue is deleted",
		access: "signedIn",
		reply: STAFF_MEMBER,
		run: (ctx, { id }) => acceptInvite(ctx, id),
	},
];
