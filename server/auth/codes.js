// Guessing must stay bounded, yet no limit that a stranger can spend may keep staff out.
// So each mail holds a 6-digit code, which the limits guard, and a long one, which needs no guard.
import { randomInt } from "node:crypto";
import { CODE_DIGITS, MINUTE } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { Refusal } from "../base/refusals.js";
import { hashOf } from "../base/secrets.js";
import { all, insert } from "../db/rows.js";
import { resumeSession, startSession } from "./sessions.js";
import { mayBeMailed } from "./signUp.js";
import { CLOCK_TOLERANCE, networkOf, refund, spend } from "./throttle.js";

const LIFETIME_MIN = 10;

// These last no longer than a code, so whoever meets one has codes that work in their inbox.
const CODES_SENT = {
	minutes: LIFETIME_MIN,
	advice: "Use one that was sent already.",
	details: { codeSent: true },
};
const TOO_MANY_WRONG = { advice: "Enter the long code that came with yours." };

const sendingLimits = (email, network) => [
	{ who: network, most: 100, minutes: 15, what: "sign-in codes for one network address" },
	{ ...CODES_SENT, who: `${email} ${network}`, most: 5, what: "sign-in codes for one person and place" },
	{ ...CODES_SENT, who: email, most: 10, what: "sign-in codes for one e-mail address" },
];

const networkLimit = (network) => ({
	...TOO_MANY_WRONG,
	who: network,
	most: 100,
	minutes: 15,
	what: "wrong codes from one network address",
});

// A guess is tried against every live code, so it costs one for each.
const guessingLimits = (email, network, cost) => [
	{
		...TOO_MANY_WRONG,
		who: `${email} ${network}`,
		most: 20,
		minutes: 60,
		what: "wrong codes for one person and place",
	},
	{
		...TOO_MANY_WRONG,
		who: email,
		cost,
		most: 200,
		minutes: 1440,
		what: "guesses at one e-mail address's codes",
	},
];

const randomDigits = (count) => Array.from({ length: count }, () => randomInt(10)).join("");

const hashOfCode = (email, code) => hashOf(`${email} ${code}`);

const isDead = (now) => (eb) =>
	eb("expiresAt", "<=", now).or("expiresAt", ">", now + LIFETIME_MIN * MINUTE + CLOCK_TOLERANCE);

function badCode() {
	const message = "This code is wrong or has expired. Check it, or ask for a new one.";
	return new Refusal(422, "bad_code", message, { fields: { code: message } });
}

export async function sendCode(ctx, { email }) {
	const { db, now, mailer } = ctx;
	const limits = sendingLimits(email, networkOf(ctx));
	await spend(ctx, limits);

	// An address that gets no mail is given a code that nobody can type, so that it answers like any other.
	const isMailed = await mayBeMailed(ctx, email);
	const [id, code, longCode] = [newId(), randomDigits(CODE_DIGITS.short), randomDigits(CODE_DIGITS.long)];
	await db.deleteFrom("sentCodes").where(isDead(now)).execute();
	await insert(db, "sentCodes", {
		id,
		email,
		codeHash: hashOfCode(email, isMailed ? code : id),
		longHash: hashOfCode(email, longCode),
		expiresAt: now + LIFETIME_MIN * MINUTE,
	});
	try {
		if (!isMailed) return await mailer.sendNothing();
		await mailer.sendCode(email, code, {
			longCode: longCode.match(/\d{4}/g).join(" "),
			lifetimeMin: LIFETIME_MIN,
		});
	} catch (error) {
		await db.deleteFrom("sentCodes").where("id", "=", id).execute();
		await refund(ctx, limits);
		throw error;
	}
}

async function useUpCode(ctx, email, code) {
	const { db, now } = ctx;
	const live = await all(
		db
			.selectFrom("sentCodes")
			.selectAll()
			.where("email", "=", email)
			.where((eb) => eb.not(isDead(now)(eb))),
	);
	const hash = hashOfCode(email, code);
	const match = live.find(({ codeHash, longHash }) => hash === codeHash || hash === longHash);
	const network = networkOf(ctx);
	const isGuessable = code.length === CODE_DIGITS.short && live.length > 0;
	// A try is counted before it is answered, so that guesses sent at once cannot outrun the limits.
	const limits =
		match?.longHash === hash
			? []
			: [networkLimit(network), ...(isGuessable ? guessingLimits(email, network, live.length) : [])];
	await spend(ctx, limits);
	const used =
		match && (await db.deleteFrom("sentCodes").where("id", "=", match.id).returning("id").executeTakeFirst());
	if (!used) throw badCode();
	await refund(ctx, limits);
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
