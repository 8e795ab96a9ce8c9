// The stand-in for a phone line: one incoming call that rings, then ends.
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

const RINGS_FOR_SEC = 4;

export async function ring({ address, secret, phone }) {
	const call = {
		externalId: randomUUID(),
		fromNumber: phone,
		direction: "in",
		startedAt: new Date().toISOString(),
	};

	async function report(event) {
		const reply = await fetch(`${address}/telephony/events`, {
			method: "POST",
			headers: { authorization: `Bearer ${secret}`, "content-type": "application/json" },
			body: JSON.stringify(event),
		}).catch(() => {
			throw new Error(`No server answers at ${address}. Start it, or set PORT to its port.`);
		});
		if (reply.status === 401)
			throw new Error("The line refused this secret. Pass the one from Settings as --secret.");
		if (!reply.ok) throw new Error((await reply.json()).message);
	}

	await report(call);
	console.log(`${phone} is ringing at ${address}.`);
	await sleep(RINGS_FOR_SEC * 1000);
	await report({ ...call, durationSec: RINGS_FOR_SEC });
	console.log("The call has ended.");
}
