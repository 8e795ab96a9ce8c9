import { inviteSchema, staffEditSchema } from "@reservation-book/rules";
import { wholeList } from "../db/paging.js";
import { created } from "../http/router.js";
import { acceptInvite, invite, listInvites, withdrawInvite } from "./invites.js";
import { editStaffMember, listStaff } from "./members.js";

export default [
	{
		route: "GET /staff",
		summary: "Staff, former members included",
		access: "manager",
		polled: true,
		run: async (ctx) => wholeList(await listStaff(ctx)),
	},
	{
		route: "PATCH /staff/:id",
		summary: "Rename, change the role of, or deactivate a staff member",
		access: "manager",
		body: staffEditSchema,
		run: (ctx, { id, body }) => editStaffMember(ctx, id, body),
	},
	{
		route: "GET /invites",
		summary: "Open invites",
		access: "manager",
		run: async (ctx) => wholeList(await listInvites(ctx)),
	},
	{
		route: "POST /invites",
		summary: "Invite someone by e-mail address",
		access: "manager",
		body: inviteSchema,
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
		summary: "Join the venue that invited the caller",
		access: "signedIn",
		run: (ctx, { id }) => acceptInvite(ctx, id),
	},
];
