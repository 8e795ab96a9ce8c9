import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { ok } from "./support/client.js";
import { arrive, ADA } from "./support/restaurant.js";
import { freshValues, furnish, SAMPLED_ROUTES } from "./support/routeSamples.js";
import { berlin, startApp, TODAY } from "./support/testApp.js";

const server = await startApp();
const SEED = 20270304;

const asCursor = (value) => Buffer.from(JSON.stringify(value)).toString("base64url");

// Each field meets all of these, and then a seeded draw of the rest.
const ALWAYS = [null, "", "a\0b", "\ud800", "constructor", 2 ** 53 - 1, 1.5, [], {}];
const ODDITIES = [
	undefined,
	true,
	0,
	-1,
	1e308,
	5e-324,
	2 ** 31,
	[null],
	[[]],
	["a\0"],
	{ length: 1 },
	{ toString: 1 },
	" ",
	"\n",
	"\u200B",
	"__proto__",
	"null",
	"NaN",
	"Infinity",
	"-0",
	"1e3",
	"0x10",
	"٣",
	"%",
	"\\",
	"'",
	'"',
	'""" OR *',
	"x".repeat(3000),
	"ﷺ".repeat(120),
	"😀".repeat(60),
	"+",
	"+0",
	`+${"9".repeat(40)}`,
	"sip:@",
	"0000-00-00",
	"1900-01-01",
	"2199-12-31",
	"9999-12-31",
	"2027-02-29",
	"24:00",
	"2027-03-04T24:00Z",
	"2027-03-04T19:60Z",
	"1900-01-01T00:00+23:59",
	"2199-12-31T23:59:59.999999-23:59",
	"2027-03-04T19:00+99:99",
	"00000000-0000-0000-0000-000000000000",
	...[[], [1e99], ["\0", "\0"], ["a", 2 ** 53 - 1, "b"], ["a", 2 ** 53 - 1], [-1, "\ud800"], { 0: 1 }].map(
		asCursor,
	),
];
const oddity = fc.oneof(
	{ arbitrary: fc.constantFrom(...ODDITIES), weight: 4 },
	fc.jsonValue({ maxDepth: 2 }),
	fc.string({ unit: "binary" }),
);

let draws = 0;
const badValues = () => [...ALWAYS, ...fc.sample(oddity, { seed: SEED + draws++, numRuns: 12 })];
const asText = (value) => (typeof value === "string" ? value : String(JSON.stringify(value)));

/** The path to `value` itself and to each of its parts. One weekday stands for all seven. */
function pathsIn(value) {
	const keys = typeof value === "object" ? Object.keys(value).slice(0, "mon" in value ? 1 : undefined) : [];
	return [[], ...keys.flatMap((key) => pathsIn(value[key]).map((path) => [key, ...path]))];
}

function spoiled(value, [key, ...deeper], bad) {
	if (key === undefined) return bad;
	const part = spoiled(value[key], deeper, bad);
	return Array.isArray(value) ? value.with(key, part) : { ...value, [key]: part };
}

function* spoiledQueries(query = {}) {
	for (const name of Object.keys(query)) {
		for (const bad of badValues()) yield { ...query, [name]: asText(bad) };
		yield [...Object.entries(query), [name, "twice"]];
	}
}

function* spoiledRequests(sample, values) {
	const request = sample(values);
	if (request.id)
		for (const bad of badValues()) yield { ...request, id: encodeURIComponent(asText(bad).toWellFormed()) };
	for (const query of spoiledQueries(request.query)) yield { ...request, query };
	if (!request.body) return;
	let serial = 0;
	for (const path of pathsIn(request.body)) {
		for (const bad of badValues()) {
			const { body } = sample({ ...values, ...freshValues(++serial) });
			yield { ...request, body: JSON.stringify(spoiled(body, path, bad)) };
		}
	}
	for (const body of ["{", '{"__proto__":{"role":"owner"}}', "[".repeat(5000)]) yield { ...request, body };
}

function assertAnswered({ status, body }, what) {
	const told = `${JSON.stringify(what).slice(0, 600)} got ${status} ${server.errorLog.at(-1) ?? ""}`;
	assert.ok(status < 500, told);
	if (status >= 400 && typeof body === "object") assert.ok(body.code && body.message, told);
}

test("malformed input to any route never gives a 500, and leaves every read working", async () => {
	const reads = SAMPLED_ROUTES.filter(({ method }) => method === "GET");
	let place = await furnish(server);
	for (const { route, access, method, sample, send } of SAMPLED_ROUTES) {
		const requests = [...spoiledRequests(sample, place.values)];
		for (const request of requests) {
			arrive(server);
			assertAnswered(await send(place.callers[access], request), { route, ...request });
		}
		if (method === "GET" || requests.length === 0) continue;
		for (const read of reads)
			assertAnswered(
				await read.send(place.manager, read.sample(place.values)),
				`${read.route} after ${route}`,
			);
		place = await furnish(server);
	}
});

test("a body of any other type never gives a 500", async () => {
	const { manager } = await furnish(server);
	for (const type of [
		"text/plain",
		"application/xml",
		"multipart/form-data",
		"application/x-www-form-urlencoded",
		";",
	]) {
		const reply = await manager.request("POST", "/reservations", "partySize=2&%", { "content-type": type });
		assert.deepEqual([reply.status, reply.body.code], [422, "invalid"], type);
	}
});

test("malformed input to the guests' page never gives a 500", async () => {
	const url = `/book/${(await furnish(server)).venue.slug}`;
	const search = { date: TODAY, partySize: "2" };
	const form = {
		...search,
		shownFor: `${TODAY} 2`,
		startAt: berlin("19:00"),
		...ADA,
		note: "N",
		adConsent: "on",
		intent: "request",
	};
	const { anonymous } = server;
	for (const query of spoiledQueries(search))
		assertAnswered(await anonymous.get(`${url}?${new URLSearchParams(query)}`), query);
	for (const fields of spoiledQueries(form)) {
		arrive(server);
		const headers = { "content-type": "application/x-www-form-urlencoded" };
		assertAnswered(
			await anonymous.request("POST", url, String(new URLSearchParams(fields)), headers),
			fields,
		);
	}
	for (const bad of badValues()) assertAnswered(await anonymous.post(url, JSON.stringify(bad)), [bad]);
	for (const path of [
		"/book/%",
		"/book/%00",
		"/book/",
		`/book/${"x".repeat(300)}`,
		"/app/%00",
		"/app/assets/%00",
		"/%",
	]) {
		assertAnswered(await anonymous.get(path), path);
	}
});

test(
	"the first and last dates work in zones whose offset once had seconds",
	{ timeout: 60_000 },
	async () => {
		const { manager } = await furnish(server);
		for (const timezone of ["Europe/Moscow", "Africa/Monrovia"]) {
			await ok(manager.patch("/venue", { timezone }));
			for (const date of ["1900-01-01", "1971-01-01", "2199-12-31"]) {
				assert.equal(
					(await ok(manager.get(`/availability?date=${date}&partySize=2`))).items.length > 0,
					true,
				);
				await ok(manager.get(`/reservations/around?date=${date}`));
				await ok(manager.get(`/reports?type=venue&from=${date}&to=${date}&format=csv`));
			}
		}
	},
);
