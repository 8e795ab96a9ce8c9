// The manual's HTTPS example, with a real Caddy in front of the real server, all on loopback.
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import https from "node:https";
import os from "node:os";
import path from "node:path";
import { buffer } from "node:stream/consumers";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { clientOf, ok, openVenue } from "../server/test/support/client.js";
import { freePort } from "../server/test/support/postgresCluster.js";
import { startServer } from "../server/test/support/serverProcess.js";

const HOST = "book.example.com";
const MANUAL = fs.readFileSync(new URL("../docs/running.md", import.meta.url), "utf8");

/** Resolves to a function that gives a sender for each source address. */
async function startCaddy(t, folder, upstream) {
	const port = await freePort();
	const [site] = MANUAL.match(/^book\.example\.com \{[^`]*\}/m);
	const options = ["admin off", "local_certs", "skip_install_trust", "auto_https disable_redirects"];
	const file = path.join(folder, "Caddyfile");
	fs.writeFileSync(
		file,
		`{\n${options.join("\n")}\ndefault_bind 127.0.0.1\nhttps_port ${port}\n}\n${site.replace("127.0.0.1:3000", upstream)}\n`,
	);
	const env = { ...process.env, XDG_DATA_HOME: folder, XDG_CONFIG_HOME: folder };
	const caddy = spawn("caddy", ["run", "--config", file], { env, stdio: "ignore" });
	await once(caddy, "spawn");
	t.after(() => caddy.kill("SIGKILL"));

	const sendFrom =
		(localAddress) =>
		async ({ method, url, headers, payload }) => {
			const ca = fs.readFileSync(path.join(folder, "caddy/pki/authorities/local/root.crt"));
			const where = { host: "127.0.0.1", port, servername: HOST, localAddress, ca, agent: false };
			const request = https.request({ ...where, method, path: url, headers: { ...headers, host: HOST } });
			const [reply] = await once(request.end(payload), "response");
			return { statusCode: reply.statusCode, headers: reply.headers, rawPayload: await buffer(reply) };
		};
	const isUp = () => ok(clientOf(sendFrom("127.0.0.1")).get("/health")).catch(() => false);
	for (let tries = 0; tries < 300 && !(await isUp()); tries++) await sleep(100);
	return sendFrom;
}

test("behind the manual's Caddy, staff sign in over HTTPS and each guest has a limit of their own", async (t) => {
	const folder = fs.mkdtempSync(path.join(os.tmpdir(), "reservation-book-proxy-"));
	const server = await startServer({ DATA_DIR: path.join(folder, "data"), PUBLIC_URL: `https://${HOST}` });
	t.after(() => server.stop());
	const sendFrom = await startCaddy(t, folder, new URL(server.address).host);
	t.after(() => fs.rmSync(folder, { recursive: true }));

	const { venue } = await openVenue({ ...server, send: sendFrom("127.0.0.1") });
	assert.equal(venue.publicUrl, `https://${HOST}`);
	const wanted = { venue: venue.slug, guestName: "Ada", phone: "030 23125001", partySize: 2 };
	const askFrom = async (address, headers) => {
		const body = { ...wanted, startAt: "2020-01-01T19:00:00Z" };
		return (await clientOf(sendFrom(address)).request("POST", "/public/bookings", body, headers)).status;
	};
	for (let asked = 0; asked < 30; asked++) assert.equal(await askFrom("127.0.0.2"), 409);
	assert.equal(await askFrom("127.0.0.2"), 429);
	assert.equal(await askFrom("127.0.0.2", { "x-forwarded-for": "198.51.100.7" }), 429);
	assert.equal(await askFrom("127.0.0.3"), 409);
});
