import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { after, test } from "node:test";
import Fastify from "fastify";
import { acceptUploads } from "../files/uploads.js";
import { limitSlowSenders } from "../http/slowSenders.js";

const app = Fastify({ forceCloseConnections: true });
limitSlowSenders(app, 200);
app.post("/plain", () => ({}));
await app.register(async (scope) => {
	acceptUploads(scope);
	scope.post("/upload", () => ({}));
});
const address = await app.listen({ host: "127.0.0.1", port: 0 });
after(() => app.close());

function sendHalf(path) {
	const headers = { "content-type": "application/json", "content-length": 2 };
	const request = http.request(address + path, { method: "POST", headers });
	request.write("{");
	return { request, status: once(request, "response").then(([reply]) => reply.resume().statusCode) };
}

test("a body that stalls is cut off, but a file may take longer", async () => {
	const upload = sendHalf("/upload");
	await once(app.server, "request");
	assert.equal(await sendHalf("/plain").status, 408);
	upload.request.end("}");
	assert.equal(await upload.status, 200);
});
