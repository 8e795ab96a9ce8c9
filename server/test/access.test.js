import assert from "node:assert/strict";
import { test } from "node:test";
import { clientOf, ok } from "./support/client.js";
import { dumpDatabase } from "./support/dump.js";
import { pluck } from "./support/expect.js";
import { asHostess, furnish, SAMPLED_ROUTES } from "./support/routeSamples.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();

// Written out here, so that loosening a route's declaration fails a test.
const PUBLIC = ["POST /auth/code", "POST /auth/verify", "GET /public/availability", "POST /public/bookings"];
const WITHOUT_VENUE = ["GET /me", "POST /venue", "POST /invites/:id/accept", "POST /auth/logout"];
const FOR_HOSTESS = [
	/^GET \/(halls|tables|tags|partners|availability|special-days|calls\/incoming)$/,
	/^\w+ \/waitlist/,
	/^\w+ \/blocks/,
	/^\w+ \/notes/,
	/^\w+ \/reservations(?!.*reopen)/,
	/^(GET|PATCH|POST) \/guests(?!\/export|.*merge)/,
	/^POST \/calls\/:id\/take$/,
];

const guarded = SAMPLED_ROUTES.filter(({ route }) => !PUBLIC.includes(route));
const staffRoutes = guarded.filter(
	({ route, access }) => !WITHOUT_VENUE.includes(route) && access !== "line",
);
const isForHostess = ({ route }) => FOR_HOSTESS.some((pattern) => pattern.test(route));

async function assertAllRefused(routes, client, values, status) {
	const before = await dumpDatabase(server.db);
	for (const { route, sample, send } of routes)
		assert.equal((await send(client, sample(values))).status, status, route);
	assert.deepEqual(await dumpDatabase(server.db), before);
}

function valuesUsedBy(sample, values) {
	const names = new Set();
	sample(new Proxy(values, { get: (_, name) => names.add(name) && values[name] }));
	return [...names];
}

test("no route but the public ones answers without a valid token", async () => {
	const { values } = await furnish(server);
	for (const token of [undefined, "made-up"])
		await assertAllRefused(guarded, clientOf(server.send, token), values, 401);
});

test("every documented path is walked here, apart from the health check", async () => {
	const { paths } = await ok(server.anonymous.get("/openapi.json"));
	const documented = Object.entries(paths).flatMap(([path, methods]) =>
		Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace("{id}", ":id")}`),
	);
	assert.deepEqual(documented.sort(), [...pluck(SAMPLED_ROUTES, "route"), "GET /health"].sort());
});

test("someone without a venue reaches no venue's route", async () => {
	const { callers, values } = await furnish(server);
	await assertAllRefused(staffRoutes, callers.signedIn, values, 403);
});

test("a hostess gets 403 from every manager's route, and from no other", async () => {
	const { hostess, values } = await furnish(server);
	await assertAllRefused(
		staffRoutes.filter((route) => !isForHostess(route)),
		hostess,
		values,
		403,
	);
	for (const { route, sample, send } of staffRoutes.filter(isForHostess)) {
		const own = await furnish(server);
		const { status, body } = await send(own.hostess, asHostess(sample(own.values)));
		assert.ok(status < 300, `${route}: ${status} ${body.message}`);
	}
});

test("the samples try every id that a route's query or body takes", async () => {
	const { values } = await furnish(server);
	for (const { route, sample, query, body } of SAMPLED_ROUTES) {
		const request = sample(values);
		const idFields = Object.keys({ ...query?.shape, ...body?.shape }).filter((field) =>
			/^id$|Ids?$/.test(field),
		);
		const untried = idFields.filter((field) => !(field in { ...request.query, ...request.body }));
		assert.deepEqual(untried, [], route);
	}
});

test("another venue's id is 404 in a path and 422 anywhere else, and changes nothing", async () => {
	const [other, own] = [await furnish(server, "Foreign"), await furnish(server)];
	const before = await dumpDatabase(server.db);
	let tried = 0;
	for (const { route, access, sample, send } of guarded) {
		for (const name of valuesUsedBy(sample, own.values).filter((name) => name in other.exposedIds)) {
			const request = sample({ ...own.values, [name]: other.exposedIds[name] });
			const { status, bytes } = await send(own.callers[access], request);
			assert.equal(status, request.id === other.exposedIds[name] ? 404 : 422, `${route} with their ${name}`);
			assert.doesNotMatch(bytes.toString(), /Foreign/, route);
			tried++;
		}
	}
	assert.ok(tried > 40);
	assert.deepEqual(await dumpDatabase(server.db), before);
});

test("no read shows another venue's records, though its guests have the same phones", async () => {
	const [other, own] = [await furnish(server, "Foreign"), await furnish(server)];
	const period = `from=${TODAY}&to=${TODAY}`;
	const unfiltered = [
		"/guests",
		"/guests?q=guest",
		"/guests?q=gu",
		"/guests?q=5001",
		"/guests/export",
		"/calls",
		"/activity",
		`/reservations?${period}`,
		"/reservations?q=guest",
		`/reservations?${period}&partnerRef=V-1`,
		...["venue", "partners"].map((type) => `/reports?type=${type}&${period}&format=csv`),
	];
	const replies = [];
	for (const url of unfiltered) replies.push([url, await own.manager.get(url)]);
	for (const { route, sample, send } of guarded.filter(({ method }) => method === "GET")) {
		replies.push([route, await send(own.manager, sample(own.values))]);
	}
	const traces = new RegExp(["Foreign", other.venue.id, ...Object.values(other.exposedIds)].join("|"));
	for (const [what, { status, bytes }] of replies) {
		assert.equal(status, 200, what);
		assert.doesNotMatch(bytes.toString(), traces, what);
	}
	assert.equal((await ok(own.manager.get(`/stats?${period}`))).bookings, 2);
});

test("no write touches another venue, even when the body names it", async () => {
	const other = await furnish(server, "Foreign");
	const traces = new RegExp([other.venue.id, other.values.guest].join("|"));
	const theirRows = async () =>
		Object.values(await dumpDatabase(server.db))
			.flat()
			.filter((row) => traces.test(row));
	const before = await theirRows();
	for (const { route, access, sample, send } of guarded.filter(({ method }) => method !== "GET")) {
		const own = await furnish(server);
		const request = sample(own.values);
		const { status, body } = await send(own.callers[access], {
			...request,
			body: { ...request.body, venueId: other.venue.id },
		});
		assert.ok(status < 300, `${route}: ${status} ${body.message}`);
		assert.deepEqual(await theirRows(), before, route);
	}
});
