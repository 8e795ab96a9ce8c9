// Whether strangers may open a venue here, and so whether they are sent codes.
import { first } from "../db/rows.js";

/** Unless a setting decides: while only the operator can read the codes, or until the first venue exists. */
export async function isSignUpOpen({ db, settings }) {
	if (settings.venueSignup) return settings.venueSignup === "on";
	return !settings.smtpUrl || !(await first(db.selectFrom("venues").select("id").limit(1)));
}

export async function mayBeMailed(ctx, email) {
	const { db, settings, now } = ctx;
	if (!settings.smtpUrl || (await isSignUpOpen(ctx))) return true;
	const staff = db
		.selectFrom("accounts")
		.innerJoin("staff", "staff.accountId", "accounts.id")
		.select("email")
		.where("email", "=", email)
		.where("active", "=", 1);
	const invited = db
		.selectFrom("invites")
		.select("email")
		.where("email", "=", email)
		.where("expiresAt", ">", now);
	return Boolean(await first(staff.union(invited)));
}
