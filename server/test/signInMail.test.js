// Codes through a real mail server on loopback, and who is sent one.
import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { clientOf, ok, TEST_VENUE } from "./support/client.js";
import { forbidden, refused } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp } from "./support/testApp.js";

const server = await startApp();

async function startWithMail(t, { smtp: options, login = "", query = "", env, beside = server } = {}) {
	t.mock.method(console, "error", () => {});
	const mail = { received: [], logins: [], isDown: false };
	const smtp = new SMTPServer({
		disabledCommands: ["STARTTLS"],
		disableReverseLookup: true,
		authOptional: true,
		allowInsecureAuth: true,
		onConnect: (session, done) => done(mail.isDown ? new Error("Down for repairs") : null),
		onAuth({ username, password }, { secure }, done) {
			mail.logins.push({ password, secure });
			done(null, { user: username });
		},
		async onData(stream, { envelope }, done) {
			const to = envelope.rcptTo[0].address;
			mail.received.push({ from: envelope.mailFrom.address, to, message: await text(stream) });
			done();
		},
		...options,
	});
	await once(smtp.listen(0, "127.0.0.1"), "listening");
	t.after(() => new Promise((resolve) => smtp.close(resolve)));
	const SMTP_URL = `smtp://${login}127.0.0.1:${smtp.server.address().port}${query}`;
	const app = await startApp({
		env: { SMTP_URL, MAIL_FROM: "book@example.com", ...env },
		realMailer: true,
		beside,
	});
	const ask = (email) => app.anonymous.post("/auth/code", { email });
	const verify = (email, code) => app.anonymous.post("/auth/verify", { email, code });
	const lastCode = (pattern = /code is (\d{6})/) => pattern.exec(mail.received.at(-1).message)[1];
	async function signIn(email) {
		await ok(ask(email));
		return clientOf(app.send, (await ok(verify(email, lastCode()))).token);
	}
	return { mail, ask, verify, lastCode, signIn };
}

test("both codes are mailed through the operator's server, and neither is printed", async (t) => {
	const email = (await openRestaurant(server)).emailOf("manager");
	const { mail, ask, verify, lastCode } = await startWithMail(t);
	const printed = t.mock.method(console, "log", () => {});
	await ok(ask(email.toUpperCase()));
	assert.deepEqual([mail.received[0].from, mail.received[0].to], ["book@example.com", email]);
	await ok(verify(email, lastCode()));
	await ok(ask(email));
	await ok(verify(email, lastCode(/enter ([\d ]+)/)));
	assert.equal(printed.mock.callCount(), 0);
});

test("with mail, sign-up closes once a venue exists", async (t) => {
	const { signIn } = await startWithMail(t, { beside: null });
	const [founder, latecomer] = [await signIn("founder@example.com"), await signIn("late@example.com")];
	assert.equal((await ok(latecomer.get("/me"))).canCreateVenue, true);
	await ok(founder.post("/venue", TEST_VENUE));
	assert.equal((await ok(latecomer.get("/me"))).canCreateVenue, false);
	await forbidden(latecomer.post("/venue", TEST_VENUE));
});

test("with sign-up closed, only staff and invited addresses are mailed, and all get the same replies", async (t) => {
	const { manager, emailOf, list } = await openRestaurant(server);
	await ok(manager.post("/invites", { email: emailOf("invited"), name: "New", role: "hostess" }));
	const former = (await list("/staff")).find(({ role }) => role === "hostess");
	await ok(manager.patch(`/staff/${former.id}`, { active: false }));
	const { mail, ask, verify } = await startWithMail(t);

	async function repliesTo(email) {
		mail.isDown = true;
		const replies = [await ask(email)];
		mail.isDown = false;
		for (let asked = 0; asked < 6; asked++) replies.push(await ask(email));
		for (let tried = 0; tried < 21; tried++) replies.push(await verify(email, "000000"));
		return replies.map(({ status, body }) => [status, body]);
	}
	const known = await repliesTo(emailOf("manager"));
	for (const name of ["invited", "hostess", "stranger"])
		assert.deepEqual(await repliesTo(emailOf(name)), known);
	assert.deepEqual([...new Set(mail.received.map(({ to }) => to))], [emailOf("manager"), emailOf("invited")]);
});

test("VENUE_SIGNUP=on lets anyone in, mail or not", async (t) => {
	const { emailOf } = await openRestaurant(server);
	const { signIn } = await startWithMail(t, { env: { VENUE_SIGNUP: "on" } });
	await ok((await signIn(emailOf("stranger"))).post("/venue", TEST_VENUE));
});

test("a failed send costs no allowance and voids no delivered code", async (t) => {
	const email = (await openRestaurant(server)).emailOf("manager");
	const { mail, ask, verify, lastCode } = await startWithMail(t);
	await ok(ask(email));
	const delivered = lastCode();
	mail.isDown = true;
	for (let asked = 0; asked < 12; asked++) await refused(ask(email), 503, "mail_failed");
	mail.isDown = false;
	await ok(verify(email, delivered));
	await ok(ask(email));
});

for (const query of ["", "?ignoreTLS=true", "?requireTLS=false"]) {
	test(`a mail password is not sent to a server without TLS, with "${query}" in the address`, async (t) => {
		const email = (await openRestaurant(server)).emailOf("manager");
		const { mail, ask } = await startWithMail(t, { login: "book:made-up@", query });
		await refused(ask(email), 503, "mail_failed");
		assert.deepEqual([mail.logins, mail.received], [[], []]);
	});
}

test("a mail password is sent once the connection has been upgraded", async (t) => {
	const email = (await openRestaurant(server)).emailOf("manager");
	const { mail, ask } = await startWithMail(t, {
		smtp: { disabledCommands: [] },
		login: "book:made-up@",
		// The test server's certificate is self-signed.
		query: "?tls.rejectUnauthorized=false",
	});
	await ok(ask(email));
	assert.deepEqual(mail.logins, [{ password: "made-up", secure: true }]);
});
