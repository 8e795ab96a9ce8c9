// Counts in the database, so that a limit holds across restarts and server processes.
import { MINUTE } from "@reservation-book/rules";
import ipaddr from "ipaddr.js";
import { sql } from "kysely";
import { Refusal } from "../base/refusals.js";
import { hashOf } from "../base/secrets.js";

/** A time further ahead than this was noted before the clock stepped back. */
export const CLOCK_TOLERANCE = MINUTE;

/** One IPv6 customer holds a whole /64, so that counts as one address. */
export function networkOf({ request: { ip } }) {
	if (!ipaddr.isValid(ip)) return ip;
	const address = ipaddr.process(ip);
	return address.kind() === "ipv6" ? address.parts.slice(0, 4).join(":") : address.toString();
}

// A limit is { most, minutes, what, who, cost?, advice?, details? }.
const keyOf = ({ what, who }) => hashOf(`${what} ${who}`);

async function count({ db, now }, limit) {
	const { most, minutes, cost = 1 } = limit;
	const counted = await db
		.insertInto("throttles")
		.values({ key: keyOf(limit), hits: cost, startedAt: now, resetAt: now + minutes * MINUTE })
		.onConflict((clash) =>
			clash
				.column("key")
				.doUpdateSet({ hits: sql`throttles.hits + ${cost}` })
				.where("throttles.hits", "<=", most - cost),
		)
		.returning("hits")
		.executeTakeFirst();
	return Boolean(counted);
}

async function refusalFor({ db, now }, limit) {
	const { most, minutes, what, advice = "Wait, then try again.", details } = limit;
	const spent = await db
		.selectFrom("throttles")
		.select("resetAt")
		.where("key", "=", keyOf(limit))
		.executeTakeFirst();
	const span = { 1: "a minute", 60: "an hour", 1440: "a day" }[minutes] ?? `${minutes} minutes`;
	return new Refusal(429, "too_many", `At most ${most} ${what} are allowed in ${span}. ${advice}`, {
		...details,
		retryAfterSec: Math.ceil(((spent?.resetAt ?? now) - now) / 1000),
	});
}

export async function refund({ db }, limits) {
	for (const { cost = 1, ...limit } of limits) {
		const key = keyOf(limit);
		await db
			.updateTable("throttles")
			.set({ hits: sql`hits - ${cost}` })
			.where("key", "=", key)
			.execute();
		await db.deleteFrom("throttles").where("key", "=", key).where("hits", "<=", 0).execute();
	}
}

/** Counts one use against all of the limits, or refuses and counts none. */
export async function spend(ctx, limits) {
	const { db, now } = ctx;
	await db
		.deleteFrom("throttles")
		.where((eb) => eb("resetAt", "<=", now).or("startedAt", ">", now + CLOCK_TOLERANCE))
		.execute();
	for (const [at, limit] of limits.entries()) {
		if (await count(ctx, limit)) continue;
		await refund(ctx, limits.slice(0, at));
		throw await refusalFor(ctx, limit);
	}
}
