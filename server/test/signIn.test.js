import assert from "node:assert/strict";
import { test } from "node:test";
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

test("a code has 6 digits and works once, and a newcomer has no venue", async () => {
	const email = arrive(server)("new");
	const code = await newCode(email);
	assert.match(code, /^\d{6}$/);
	const { token, staff } = await ok(verify(email, code));
	assert.equal(staff, null);
	const newcomer = clientOf(server.send, token);
	assert.deepEqual(await ok(newcomer.get("/me")), {
		email,
		staff: null,
		venue: null,
		invites: [],
		canCreateVenue: true,
		obstacleToJoining: null,
	});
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

test("without a mail server the code goes to standard output", async (t) => {
	const app = await startApp({ realMailer: true, beside: server });
	const printed = t.mock.method(console, "log", () => {});
	await ok(askForCode("console@example.com", app));
	const [, code] = /^Sign-in code for console@example\.com: (\d{6})$/m.exec(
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

test("a code lasts 10 minutes and is for one address, and a new one leaves it working", async () => {
	const emailOf = arrive(server);
	const [prompt, late, twice] = ["prompt", "late", "twice"].map(emailOf);
	const codes = [await newCode(prompt), await newCode(late), await newCode(twice)];
	await badCode(verify(emailOf("other"), codes[0]));
	await newCode(twice);
	await ok(verify(twice, codes[2]));
	server.now += 10 * MINUTE - 1;
	await ok(verify(prompt, codes[0]));
	server.now += 1;
	await badCode(verify(late, codes[1]));
});

test("codes, tokens and line secrets are not stored as they are", async () => {
	const { manager, emailOf, connectLine } = await openRestaurant(server);
	const { client: line } = await connectLine();
	const code = await newCode(emailOf("waiting"));
	const dump = await dumpDatabase(server.db);
	assert.deepEqual(tablesHolding(dump, emailOf("waiting")), ["sentCodes"]);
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
