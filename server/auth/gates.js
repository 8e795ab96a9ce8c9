// Who may call a route. Each gate fills in the caller's part of `ctx`, or refuses.
import { forbidden, Refusal, requireManager } from "../base/refusals.js";
import { hashOf } from "../base/secrets.js";
import { atVenue, venueWhere } from "../venue/venues.js";
import { resumeSession } from "./sessions.js";

const bearerOf = (authorization = "") => /^Bearer +(\S+)$/i.exec(authorization)?.[1] ?? "";

function basicPasswordOf(authorization = "") {
	const encoded = /^Basic +(\S+)$/i.exec(authorization)?.[1] ?? "";
	return /:([^:]*)$/.exec(Buffer.from(encoded, "base64").toString())?.[1] ?? "";
}

async function signedIn(ctx, authorization) {
	const session = await resumeSession(ctx, bearerOf(authorization));
	if (!session) throw new Refusal(401, "unauthorized", "Sign in again.");
	Object.assign(ctx, session, session.venue && atVenue(session.venue, ctx.now));
}

async function staff(ctx, authorization) {
	await signedIn(ctx, authorization);
	if (!ctx.staff) throw forbidden("Set up a venue or accept an invite first.");
}

async function manager(ctx, authorization) {
	await staff(ctx, authorization);
	requireManager(ctx);
}

async function line(ctx, authorization) {
	const secret = bearerOf(authorization) || basicPasswordOf(authorization);
	const venue = await venueWhere(ctx.db, "lineSecretHash", hashOf(secret));
	if (!venue) {
		// Many phone systems send a password only when challenged. On any other route a browser would prompt for one.
		const refusal = new Refusal(401, "unauthorized", "This is not the secret of any phone line.");
		throw Object.assign(refusal, { challenge: 'Basic realm="Phone line"' });
	}
	Object.assign(ctx, atVenue(venue, ctx.now));
}

export const GATES = { public: () => {}, signedIn, staff, manager, line };
