// A full house around a test's own parties: halls of tables, a lunch, and two sittings at dinner.
import { MINUTE } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { GUESTS } from "../../server/demo/madeUp.js";
import { ok } from "../../server/test/support/client.js";
import { friday } from "./fixtures.js";

const COLUMNS = 6;
const KINDS = [
	{ shape: "square", minSeats: 2, maxSeats: 4, combinable: true },
	{ shape: "round", minSeats: 1, maxSeats: 2, combinable: false },
	{ shape: "square", minSeats: 4, maxSeats: 6, combinable: true },
];

/** T1 to T4 stay free for the test. */
const FIRST_BUSY = 4;

async function furnish({ manager, hallId, tables }, halls) {
	const items = [];
	for (const [name, count] of Object.entries(halls)) {
		const hall = { id: items.length === 0 ? hallId : newId(), name };
		await ok(manager.put("/halls", { items: [hall] }));
		for (let place = 0; place < count; place++) {
			const label = `T${items.length + 1}`;
			tables[label] ??= newId();
			items.push({
				id: tables[label],
				hallId: hall.id,
				label,
				...KINDS[items.length < FIRST_BUSY ? 0 : place % KINDS.length],
				x: 30 + (place % COLUMNS) * 120,
				y: 30 + Math.floor(place / COLUMNS) * 120,
			});
		}
	}
	await ok(manager.put("/tables", { items }));
	return items;
}

/** `halls` gives each hall's number of tables. `passTo(time)` lets the other parties come and go until then. */
export async function busyRoom(house, server, halls) {
	const tables = await furnish(house, halls);
	const moves = [];
	for (const [at, { label, maxSeats }] of tables.slice(FIRST_BUSY).entries()) {
		for (const sitting of ["12:00", "18:00", "20:30"]) {
			const startAt = Date.parse(friday(sitting)) + (at % 4) * 30 * MINUTE;
			const booking = await house.book({
				...GUESTS[(moves.length / 2) % GUESTS.length],
				table: label,
				partySize: maxSeats - (at % 2),
				startAt: new Date(startAt).toISOString(),
			});
			moves.push(
				{ booking, status: "seated", when: startAt },
				{ booking, status: "finished", when: startAt + 110 * MINUTE },
			);
		}
	}
	moves.sort((a, b) => a.when - b.when);

	async function passTo(time) {
		while (moves[0]?.when <= Date.parse(time)) {
			const { booking, status, when } = moves.shift();
			server.setTime(new Date(when).toISOString());
			await house.move(booking, status);
		}
		server.setTime(time);
	}
	return { tables, passTo };
}
