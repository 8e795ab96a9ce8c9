// A loopback relay in front of a test's own PostgreSQL, which can swallow traffic as a dead network does.
import { once } from "node:events";
import net from "node:net";
import { atEnd } from "../durability/support.js";

export async function startRelay(t, databaseUrl) {
	const { hostname, port } = new URL(databaseUrl);
	const links = new Set();
	let isSilent = false;
	let trap;

	const server = net.createServer({ allowHalfOpen: true, noDelay: true }, (near) => {
		const far = net.connect({ host: hostname, port, allowHalfOpen: true, noDelay: true });
		const link = { near, far, isDead: isSilent };
		links.add(link);
		for (const [from, to] of [
			[near, far],
			[far, near],
		]) {
			from.on("data", (bytes) => link.isDead || to.write(bytes));
			from.on("end", () => link.isDead || to.end());
			from.on("error", () => link.isDead || to.destroy());
		}
		near.on("data", (bytes) => {
			if (!trap || !bytes.includes(trap.text)) return;
			const { spring } = trap;
			trap = undefined;
			spring(link);
		});
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	atEnd(t, () => {
		server.close();
		for (const { near, far } of links) for (const socket of [near, far]) socket.destroy();
	});

	/** Calls `act(link)` once `text` has been passed to the database, and before its answer comes back. */
	const after = (text, act) =>
		new Promise((resolve) => (trap = { text, spring: (link) => resolve(act(link)) }));

	return {
		url: Object.assign(new URL(databaseUrl), { port: server.address().port }).href,
		after,
		loseAnswerTo: (text) => after(text, (link) => (link.isDead = true)),
		silence() {
			isSilent = true;
			for (const link of links) link.isDead = true;
		},
		/** New connections work again. The old ones stay dead. */
		mend: () => (isSilent = false),
	};
}
