// Every reply gives what /openapi.json says that it gives, and no more.
import assert from "node:assert/strict";
import { test } from "node:test";
import Ajv from "ajv";
import { sql } from "kysely";
import { number, present, record } from "../base/shapes.js";
import { TABLES } from "../db/tables.js";
import { ok } from "./support/client.js";
import { asHostess, furnish, SAMPLED_ROUTES } from "./support/routeSamples.js";
import { startApp, TODAY } from "./support/testApp.js";

const server = await startApp();
for (const table of Object.keys(TABLES)) {
	await sql`alter table ${sql.table(table)} add column "addedLater" text default 'private'`.execute(
		server.db,
	);
}

const { paths } = await ok(server.anonymous.get("/openapi.json"));
const ajv = new Ajv({ strict: false, validateFormats: false });

const schemaOf = ({ method, path }) =>
	paths[path.replace(":id", "{id}")][method.toLowerCase()].responses["2XX"]?.content["application/json"]
		?.schema;

/** The schema with the manager's fields taken out. Their names are added to `found`. */
const forHostess = (schema, found) =>
	JSON.parse(JSON.stringify(schema), (name, value) =>
		value?.["x-access"] === "manager" ? void found.add(name) : value,
	);

function assertFits(schema, { status, body }, what) {
	assert.ok(status < 300, `${what}: ${status} ${body.message}`);
	if (typeof body === "string") return;
	assert.ok(ajv.validate(schema, body), `${what}: ${JSON.stringify(ajv.errors)}`);
	assert.doesNotMatch(JSON.stringify(body), /addedLater/, what);
}

test("every route gives only its documented fields, whatever columns are added", async () => {
	for (const route of SAMPLED_ROUTES) {
		const { callers, values } = await furnish(server);
		assertFits(schemaOf(route), await route.send(callers[route.access], route.sample(values)), route.route);
	}
});

test("each report's preview gives only its documented fields", async () => {
	const { manager, values } = await furnish(server);
	const url = (type) => `/reports?type=${type}&partnerId=${values.partner}&from=${TODAY}&to=${TODAY}`;
	await ok(manager.get(`${url("partner")}&format=csv`));
	await ok(manager.patch(`/reservations/${values.booking}`, { partySize: 3 }));
	for (const type of ["partner", "partners", "venue"]) {
		assertFits(schemaOf({ method: "GET", path: "/reports" }), await manager.get(url(type)), type);
	}
});

test("a hostess gets none of the manager's fields", async () => {
	const withheld = new Set();
	for (const route of SAMPLED_ROUTES.filter(({ access, reply }) => access === "staff" && reply)) {
		const { hostess, values } = await furnish(server);
		const reply = await route.send(hostess, asHostess(route.sample(values)));
		assertFits(forHostess(schemaOf(route), withheld), reply, route.route);
	}
	// Written out here, so that handing one of these to all staff fails a test.
	assert.deepEqual([...withheld].sort(), ["billAmount", "clashes", "commissionNote", "history"]);
});

test("a record that lacks a declared field is an error, not a shorter reply", () => {
	assert.throws(() => present({}, record({ covers: number }), {}), /lacks its field covers/);
});
