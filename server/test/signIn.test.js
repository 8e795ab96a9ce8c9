import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { clientOf, ok, signIn } from "./support/client.js";
import { dumpDatabase, tablesHolding } from "./support/dump.js";
import { countStatuses, invalid, refused } from "./support/expect.js";
import { arrive, openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();
const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const askForCode = (email, app = server) => app.anonymous.post("/auth/code", { email });
const verify = (email, code, app = server) => app.anonymous.post("/auth/verify", { email, code });
const wrongFor = (code) => (code === "000000" ? "000001" : "000000");
const badCode = (pending) => refused(pending, 422, "bad_code", "code");

async function newCode(email) {
	await ok(askForCode(email));
	return server.codeFor(email);
}

async function startMailServer(t, options) {
	const received = [];
	const smtp = new SMTPServer({
		disabledCommands: ["STARTTLS", "AUTH"],
		disableReverseLookup: true,
		async onData(stream, { envelope }, done) {
			received.push({ envelope, message: await text(stream) });
			done();
		},
		...options,
	});
	await once(smtp.listen(0, "127.0.0.1"), "listening");
	t.after(() => new Promise((resolve) => smtp.close(resolve)));
	const env = { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: "book@example.com" };
	return { received, app: await startApp({ env, realMailer: true, beside: server }) };
}

test("a code has 6 digits and works once, and a newcomer has no venue", async () => {
	const email = arrive(server)("new");
	const code = await newCode(email);
	assert.match(code, /^\d{6}$/);
	const { token, staff } = await ok(verify(email, code));
	assert.equal(staff, null);
	const newcomer = clientOf(server.send, token);
	assert.deepEqual(await ok(newcomer.get("/me")), { email, staff: null, venue: null, invites: [] });
	await badCode(verify(email, code));
});

test("one code sent many times at once gives one token", async () => {
	const email = arrive(server)("hasty");
	const code = await newCode(email);
	assert.deepEqual(countStatuses(await Promise.all([1, 2, 3, 4].map(() => verify(email, code)))), {
		200: 1,
		422: 3,
	});
});

test("a code is mailed through the operator's server, and is not printed", async (t) => {
	const { app, received } = await startMailServer(t);
	const printed = t.mock.method(console, "log", () => {});
	await ok(askForCode("Mailed@Example.com", app));
	const [{ envelope, message }] = received;
	assert.deepEqual(
		[envelope.mailFrom.address, envelope.rcptTo[0].address],
		["book@example.com", "mailed@example.com"],
	);
	await ok(verify("mailed@example.com", /code is (\d{6})/.exec(message)[1], app));
	assert.equal(printed.mock.callCount(), 0);
});

test("a mail that the server turns away is reported", async (t) => {
	const { app } = await startMailServer(t, {
		onRcptTo: (address, session, done) => done(new Error("No such user")),
	});
	t.mock.method(console, "error", () => {});
	await refused(askForCode("nobody@example.com", app), 503, "mail_failed");
});

test("without a mail server the code goes to standard output", async (t) => {
	const app = await startApp({ realMailer: true, beside: server });
	const printed = t.mock.method(console, "log", () => {});
	await ok(askForCode("console@example.com", app));
	const [, code] = /^Sign-in code for console@example\.com: (\d{6})$/.exec(
		printed.mock.calls[0].arguments[0],
	);
	await ok(verify("console@example.com", code, app));
});

test("known and unknown addresses get the same replies", async () => {
	const { emailOf } = await openRestaurant(server);
	const repliesTo = async (email) => [
		await askForCode(email),
		await verify(email, wrongFor(server.codeFor(email))),
	];
	const known = await repliesTo(emailOf("manager"));
	assert.deepEqual([known[0].status, known[0].body], [204, ""]);
	assert.deepEqual(await repliesTo(emailOf("stranger")), known);
});

test("an address ignores case and surrounding spaces, and a pasted code its spaces", async () => {
	const { emailOf, venue } = await openRestaurant(server);
	const email = emailOf("hostess");
	await ok(askForCode(` ${email.toUpperCase()}\n`));
	const { staff } = await ok(verify(`${email} `, server.codeFor(email).replace(/^.../, "$& ")));
	assert.deepEqual([staff.role, staff.venueId], ["hostess", venue.id]);
	await invalid(askForCode("a@example.com, b@example.com"), "email");
});

test("a code lasts 10 minutes, is for one address, and a new one voids it", async () => {
	const emailOf = arrive(server);
	const [prompt, late, twice] = ["prompt", "late", "twice"].map(emailOf);
	const codes = [await newCode(prompt), await newCode(late), await newCode(twice)];
	await badCode(verify(emailOf("other"), codes[0]));
	while ((await newCode(twice)) === codes[2]);
	await badCode(verify(twice, codes[2]));
	server.now += 10 * MINUTE - 1;
	await ok(verify(prompt, codes[0]));
	server.now += 1;
	await badCode(verify(late, codes[1]));
});

test("a code allows 5 wrong tries, even when they come at once", async () => {
	const email = arrive(server)("guesser");
	const guess = (code, times) =>
		Promise.all(Array.from({ length: times }, () => badCode(verify(email, wrongFor(code)))));
	const first = await newCode(email);
	await guess(first, 4);
	await ok(verify(email, first));
	const second = await newCode(email);
	await guess(second, 5);
	assert.match((await badCode(verify(email, second))).message, /5 tries/);
});

test("an address allows 20 wrong codes in an hour, across resends and server processes", async () => {
	const other = await startApp({ beside: server });
	const email = arrive(server)("persistent");
	for (const app of [server, other, server, other]) {
		const code = await newCode(email);
		for (let tries = 0; tries < 5; tries++) await badCode(verify(email, wrongFor(code), app));
	}
	server.now += 59 * MINUTE;
	const code = await newCode(email);
	assert.match((await refused(verify(email, code), 429, "too_many")).message, /20 wrong codes/);
	server.now += MINUTE;
	await ok(verify(email, code));
});

test("an address is sent 5 codes in 15 minutes, and the refusal says how long to wait", async () => {
	const email = arrive(server)("eager");
	for (let sent = 0; sent < 5; sent++) await ok(askForCode(email));
	server.now += 14 * MINUTE;
	const reply = await askForCode(email);
	assert.match((await refused(reply, 429, "too_many")).message, /5 sign-in codes/);
	assert.equal(reply.headers["retry-after"], "60");
	server.now += MINUTE;
	await ok(askForCode(email));
});

test("a network address is sent 100 codes in 15 minutes, whatever it claims to forward", async () => {
	const emailOf = arrive(server);
	for (let sent = 0; sent < 100; sent++) await ok(askForCode(emailOf(`crowd${sent}-`)));
	const forwarded = { "x-forwarded-for": "198.51.100.7" };
	const oneMore = server.anonymous.request("POST", "/auth/code", { email: emailOf("last") }, forwarded);
	assert.match((await refused(oneMore, 429, "too_many")).message, /100 sign-in codes/);
	await ok(askForCode(arrive(server)("elsewhere")));
});

test("codes, tokens and line secrets are not stored as they are", async () => {
	const { manager, emailOf, connectLine } = await openRestaurant(server);
	const { client: line } = await connectLine();
	const code = await newCode(emailOf("waiting"));
	const dump = await dumpDatabase(server.db);
	assert.deepEqual(tablesHolding(dump, emailOf("waiting")), ["signInCodes"]);
	for (const secret of [manager.token, line.token, `"${code}"`])
		assert.deepEqual(tablesHolding(dump, secret), []);
});

test("a token lasts while it is used, and expires after 30 days unused", async () => {
	const user = await signIn(server, arrive(server)("regular"));
	for (const days of [29, 29]) {
		server.now += days * DAY;
		await ok(user.get("/me"));
	}
	server.now += 30 * DAY;
	await refused(user.get("/me"), 401, "unauthorized");
});

test("signing out ends that token only", async () => {
	const email = arrive(server)("twodevices");
	const [phone, tablet] = [await signIn(server, email), await signIn(server, email)];
	assert.equal((await phone.post("/auth/logout")).status, 204);
	await refused(phone.get("/me"), 401, "unauthorized");
	await ok(tablet.get("/me"));
});
