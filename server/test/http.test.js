import assert from "node:assert/strict";
import { test } from "node:test";
import { ok, signIn } from "./support/client.js";
import { assertHas, invalid, refused } from "./support/expect.js";
import { openRestaurant } from "./support/restaurant.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();
const DAY_BOOK = `/reservations?from=${TODAY}&to=${TODAY}`;

const etagOf = async (client, url = DAY_BOOK) => (await client.get(url)).headers.etag;
const poll = (client, etag, url = DAY_BOOK) => client.get(url, { "if-none-match": etag });

test("the health check answers without a token, with the server's clock", async () => {
	const { status, headers } = await server.anonymous.get("/health");
	assert.equal(status, 200);
	assertHas(headers, { date: new Date(server.now).toUTCString(), "cache-control": "no-store" });
});

test("the OpenAPI document is made from the route schemas", async () => {
	const { openapi, paths } = await ok(server.anonymous.get("/openapi.json"));
	assert.match(openapi, /^3\./);
	const { requestBody, security } = paths["/reservations"].post;
	const { required, properties } = requestBody.content["application/json"].schema;
	assert.deepEqual(required.toSorted(), ["partySize", "source", "tableIds"]);
	assertHas(properties.partySize, { minimum: 1, maximum: 500 });
	assert.deepEqual([security, paths["/public/bookings"].post.security], [[{ bearer: [] }], []]);
	assert.deepEqual(paths["/reports"].get.parameters.find(({ name }) => name === "format").schema.enum, [
		"csv",
		"pdf",
		"xlsx",
		"json",
	]);
});

test("the root leads to the staff app, and an unknown address is a plain 404", async () => {
	const { status, headers } = await server.anonymous.get("/");
	assert.deepEqual([status, headers.location], [302, "/app"]);
	assert.match(headers["content-security-policy"], /script-src 'self'(;|$)/);
	await refused(server.anonymous.get("/nowhere"), 404, "not_found");
});

test("a poll is 304 until something changes", async () => {
	const { hostess, book } = await openRestaurant(server);
	for (const [url, change] of [
		[DAY_BOOK, book],
		["/waitlist", () => ok(hostess.post("/waitlist", { guestName: "Waiting", partySize: 2 }))],
	]) {
		const etag = await etagOf(hostess, url);
		assertHas(await poll(hostess, etag, url), { status: 304, body: "" });
		await change();
		assert.equal((await poll(hostess, etag, url)).body.items.length, 1);
	}
});

test("sign-ins, refusals, repeats and other venues wake no poller", async () => {
	const other = await openRestaurant(server);
	const { hostess, book, tryBooking, pass, emailOf } = await openRestaurant(server);
	const booking = await book();
	const etag = await etagOf(hostess);
	await signIn(server, emailOf("manager"));
	await tryBooking();
	await pass(booking, "confirmed");
	await other.book();
	server.now += 3_600_000;
	assert.equal((await poll(hostess, etag)).status, 304);
});

test("an ETag holds for one venue, role and day, and is no way past sign-in", async () => {
	const other = await openRestaurant(server);
	const { hostess, manager, travelTo } = await openRestaurant(server);
	const etag = await etagOf(hostess);
	const statuses = [];
	for (const client of [manager, other.hostess, server.anonymous])
		statuses.push((await poll(client, etag)).status);
	await travelTo("2027-03-05 00:00");
	assert.deepEqual([...statuses, (await poll(hostess, etag)).status], [200, 200, 401, 200]);
});

test("a refusal names every bad field and carries no ETag", async () => {
	const { hostess, tryBooking } = await openRestaurant(server);
	const { fields } = await invalid(tryBooking({ partySize: "many", source: "pigeon" }));
	assert.deepEqual(Object.keys(fields), ["partySize", "source"]);
	assert.equal(await etagOf(hostess, "/reservations?from=soon"), undefined);
});

test("a browser on another origin may write, and may read the headers that the app needs", async () => {
	const origin = { origin: "http://localhost:8081" };
	const asking = { ...origin, "access-control-request-method": "PATCH" };
	const preflight = await server.anonymous.request("OPTIONS", "/venue", undefined, asking);
	for (const method of ["PUT", "PATCH", "DELETE"])
		assert.ok(preflight.headers["access-control-allow-methods"].includes(method));
	const { headers } = await server.anonymous.get("/me", origin);
	for (const name of ["etag", "date", "content-disposition"])
		assert.ok(headers["access-control-expose-headers"].includes(name));
});
