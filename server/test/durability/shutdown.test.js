import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { ok, openVenue } from "../support/client.js";
import { assertBookIsSound, atEnd, bookingNumber, onSqlite, openDatabase, startProcess } from "./support.js";

async function untilItTakesNoRequests({ address }) {
	while ((await fetch(`${address}/health`).catch(() => null))?.ok);
}

// A server that waited for its clients to hang up would run out its grace period and exit with 1.
test("SIGTERM finishes a request in flight, then exits although clients keep their connections", async (t) => {
	const env = onSqlite(t);
	const server = await startProcess(t, env);
	const { manager, tables } = await openVenue(server);
	await ok(manager.get("/stats?from=2040-01-01&to=2040-01-31"));

	const unused = net.connect(new URL(server.address).port, "127.0.0.1").on("error", () => {});
	const agent = new http.Agent({ keepAlive: true });
	atEnd(t, () => [unused, agent].forEach((connection) => connection.destroy()));
	const headers = {
		authorization: `Bearer ${manager.token}`,
		"content-type": "application/json",
		expect: "100-continue",
	};
	const request = http.request(`${server.address}/reservations`, { method: "POST", agent, headers });
	await once(request, "continue");

	const exitCode = server.stop("SIGTERM");
	await untilItTakesNoRequests(server);
	request.end(JSON.stringify(bookingNumber(0, tables)));
	const [reply] = await once(request, "response");
	const { id } = await json(reply);

	assert.equal(reply.statusCode, 201);
	assert.equal(await exitCode, 0);
	await assertBookIsSound(await openDatabase(t, env), [id]);
});
