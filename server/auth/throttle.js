// Counts in the database, so that a limit holds across restarts and server processes.
import { MINUTE } from "@reservation-book/rules";
import { sql } from "kysely";
import { Refusal } from "../http/refusals.js";
import { hashOf } from "../text.js";

export const THROTTLES = {
	codesPerAddress: { most: 5, minutes: 15, what: "sign-in codes for one e-mail address" },
	codesPerIp: { most: 100, minutes: 15, what: "sign-in codes for one network address" },
	wrongCodes: { most: 20, minutes: 60, what: "wrong codes for one e-mail address" },
	publicBookings: { most: 30, minutes: 1, what: "booking requests from one network address" },
};

const keyOf = (throttle, who) => hashOf(`${throttle.what} ${who}`);

/** Counts one use, or refuses without writing when the limit is spent. */
export async function spend({ db, now }, throttle, who) {
	const { most, minutes, what } = throttle;
	const key = keyOf(throttle, who);
	await db.deleteFrom("throttles").where("resetAt", "<=", now).execute();
	const counted = await db
		.insertInto("throttles")
		.values({ key, hits: 1, resetAt: now + minutes * MINUTE })
		.onConflict((clash) =>
			clash
				.column("key")
				.doUpdateSet({ hits: sql`throttles.hits + 1` })
				.where("throttles.hits", "<", most),
		)
		.returning("hits")
		.executeTakeFirst();
	if (counted) return;
	const spent = await db.selectFrom("throttles").select("resetAt").where("key", "=", key).executeTakeFirst();
	const span = minutes === 1 ? "a minute" : `${minutes} minutes`;
	const message = `At most ${most} ${what} are allowed in ${span}. Wait, then try again.`;
	throw new Refusal(429, "too_many", message, {
		retryAfterSec: Math.ceil(((spent?.resetAt ?? now) - now) / 1000),
	});
}

export async function refund({ db }, throttle, who) {
	await db
		.updateTable("throttles")
		.set({ hits: sql`hits - 1` })
		.where("key", "=", keyOf(throttle, who))
		.execute();
}
