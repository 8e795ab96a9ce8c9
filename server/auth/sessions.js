import { DAY, MINUTE } from "@reservation-book/rules";
import { hashOf, newSecret } from "../base/secrets.js";
import { insert, preparedFirst } from "../db/rows.js";
import { venueAt } from "../venue/venues.js";

const IDLE_LIFETIME = 30 * DAY;
// Noting every use would make every poll a write.
const NOTE_USE_EVERY = MINUTE;

const sessionByHash = preparedFirst((db, { tokenHash }) =>
	db
		.selectFrom("sessions")
		.innerJoin("accounts", "accounts.id", "sessions.accountId")
		.leftJoin("staff", (join) =>
			join.onRef("staff.accountId", "=", "accounts.id").on((eb) => eb("staff.active", "=", eb.lit(1))),
		)
		.leftJoin("venues", "venues.id", "staff.venueId")
		.select([
			"lastUsedAt",
			"sessions.accountId",
			"email",
			"staff.id as staffId",
			"staff.name as staffName",
			"role",
		])
		.select(["venueId", "revision"])
		.where("tokenHash", "=", tokenHash),
);

export async function startSession({ db, now }, accountId) {
	const token = newSecret();
	await db
		.deleteFrom("sessions")
		.where("lastUsedAt", "<=", now - IDLE_LIFETIME)
		.execute();
	await insert(db, "sessions", { tokenHash: hashOf(token), accountId, lastUsedAt: now });
	return token;
}

// The book must stay readable when the disk is full, and a missed note only shortens a token's life.
const noteUse = ({ db, now }, tokenHash) =>
	db
		.updateTable("sessions")
		.set({ lastUsedAt: now })
		.where("tokenHash", "=", tokenHash)
		.execute()
		.catch(() => {});

/** Reads role and venue afresh. Null when the token is unknown or has expired. */
export async function resumeSession(ctx, token) {
	const tokenHash = hashOf(token);
	const row = await sessionByHash(ctx.db, { tokenHash });
	if (!row || ctx.now - row.lastUsedAt >= IDLE_LIFETIME) return null;
	const { lastUsedAt, accountId, email, staffId, staffName, role, venueId, revision } = row;
	if (ctx.now - lastUsedAt >= NOTE_USE_EVERY) await noteUse(ctx, tokenHash);

	const account = { id: accountId, email, tokenHash };
	if (!staffId) return { account, staff: null, venue: null };
	const venue = await venueAt(ctx.db, venueId, revision);
	const staff = {
		id: staffId,
		venueId: venue.id,
		authUserId: accountId,
		email,
		name: staffName,
		role,
		active: true,
	};
	return { account, staff, venue };
}

export async function signOut({ db, account }) {
	await db.deleteFrom("sessions").where("tokenHash", "=", account.tokenHash).execute();
}
