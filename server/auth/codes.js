import { randomInt } from "node:crypto";
import { MINUTE } from "@reservation-book/rules";
import { sql } from "kysely";
import { v7 as newId } from "uuid";
import { Refusal } from "../http/refusals.js";
import { hashOf } from "../text.js";
import { resumeSession, startSession } from "./sessions.js";
import { refund, spend, THROTTLES } from "./throttle.js";

const CODE_LIFETIME_MIN = 10;
const TRIES_PER_CODE = 5;

const hashOfCode = (email, code) => hashOf(`${email} ${code}`);

const badCode = (message) => new Refusal(422, "bad_code", message, { fields: { code: message } });

export async function sendCode(ctx, { email }) {
	const { db, now } = ctx;
	await spend(ctx, THROTTLES.codesPerIp, ctx.ip);
	await spend(ctx, THROTTLES.codesPerAddress, email);

	const code = String(randomInt(1_000_000)).padStart(6, "0");
	const fresh = { codeHash: hashOfCode(email, code), expiresAt: now + CODE_LIFETIME_MIN * MINUTE, tries: 0 };
	await db.deleteFrom("signInCodes").where("expiresAt", "<=", now).execute();
	await db
		.insertInto("signInCodes")
		.values({ email, ...fresh })
		.onConflict((clash) => clash.column("email").doUpdateSet(fresh))
		.execute();
	await ctx.mailer.sendCode(email, code, CODE_LIFETIME_MIN);
}

// A try is counted before it is judged, so that guesses sent at once cannot outrun the limits.
async function useUpCode(ctx, email, code) {
	const { db, now } = ctx;
	await spend(ctx, THROTTLES.wrongCodes, email);
	const current = await db
		.updateTable("signInCodes")
		.set({ tries: sql`tries + 1` })
		.where("email", "=", email)
		.where("expiresAt", ">", now)
		.returning("tries")
		.executeTakeFirst();
	if (current?.tries > TRIES_PER_CODE) {
		throw badCode(`A code allows ${TRIES_PER_CODE} tries. Ask for a new one.`);
	}
	const used =
		current &&
		(await db
			.deleteFrom("signInCodes")
			.where("email", "=", email)
			.where("codeHash", "=", hashOfCode(email, code))
			.returning("email")
			.executeTakeFirst());
	if (!used) throw badCode("This code is wrong or has expired. Check it, or ask for a new one.");
	await refund(ctx, THROTTLES.wrongCodes, email);
}

export const accountFor = (db, email) =>
	db
		.insertInto("accounts")
		.values({ id: newId(), email })
		.onConflict((clash) => clash.column("email").doUpdateSet({ email }))
		.returning(["id", "email"])
		.executeTakeFirstOrThrow();

export async function signIn(ctx, { email, code }) {
	await useUpCode(ctx, email, code);
	const token = await startSession(ctx, (await accountFor(ctx.db, email)).id);
	const { staff } = await resumeSession(ctx, token);
	return { token, staff };
}
