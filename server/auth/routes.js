import { codeCheckSchema, codeRequestSchema } from "@reservation-book/rules";
import { flag, listOf, record, text } from "../base/shapes.js";
import { invitesFor, RECEIVED_INVITE } from "../staff/invites.js";
import { STAFF_MEMBER } from "../staff/members.js";
import { obstacleToJoining } from "../staff/unusedVenue.js";
import { describeVenue, VENUE } from "../venue/venues.js";
import { sendCode, signIn } from "./codes.js";
import { signOut } from "./sessions.js";
import { isSignUpOpen } from "./signUp.js";

async function describeCaller(ctx) {
	const invites = await invitesFor(ctx);
	return {
		email: ctx.account.email,
		staff: ctx.staff,
		venue: ctx.venue && describeVenue(ctx.venue, ctx.settings),
		invites,
		obstacleToJoining: ctx.staff && invites.length > 0 ? await obstacleToJoining(ctx) : null,
		canCreateVenue: !ctx.staff && (await isSignUpOpen(ctx)),
	};
}

export default [
	{
		route: "POST /auth/code",
		summary: "Send a sign-in code",
		access: "public",
		body: codeRequestSchema,
		run: (ctx, { body }) => sendCode(ctx, body),
	},
	{
		route: "POST /auth/verify",
		summary: "Exchange a code for a token",
		access: "public",
		body: codeCheckSchema,
		reply: record({ token: text, staff: STAFF_MEMBER }),
		run: (ctx, { body }) => signIn(ctx, body),
	},
	{ route: "POST /auth/logout", summary: "End this token", access: "signedIn", run: signOut },
	{
		route: "GET /me",
		summary: "The caller, their venue and their invites",
		access: "signedIn",
		reply: record({
			email: text,
			staff: STAFF_MEMBER,
			venue: VENUE,
			invites: listOf(RECEIVED_INVITE),
			obstacleToJoining: text,
			canCreateVenue: flag,
		}),
		run: describeCaller,
	},
];
