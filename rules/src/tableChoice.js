import { freeTables } from "./occupancy.js";
import { MINUTE } from "./time.js";

const MOST_JOINED = 3;

export const seatsOf = (tables, bound) => tables.reduce((sum, table) => sum + table[bound], 0);

// Lower is better: the party reaches minSeats, then fewest seats, then fewest tables.
const costOf = (minSeats, maxSeats, count, partySize) =>
	(minSeats > partySize ? 1e6 : 0) + maxSeats * 10 + count;

function bestSingle(tables, partySize) {
	let best = { tables: null, cost: Infinity };
	for (const table of tables) {
		if (table.maxSeats < partySize) continue;
		const cost = costOf(table.minSeats, table.maxSeats, 1, partySize);
		if (cost < best.cost) best = { tables: [table], cost };
	}
	return best.tables;
}

// Tables of one size are interchangeable, so the search runs over sizes and not over tables.
function joinableBySizeByHall(tables) {
	const halls = new Map();
	for (const table of tables.filter(({ combinable }) => combinable)) {
		const sizes = halls.get(table.hallId) ?? halls.set(table.hallId, new Map()).get(table.hallId);
		(sizes.get(table.maxSeats) ?? sizes.set(table.maxSeats, []).get(table.maxSeats)).push(table);
	}
	return [...halls.values()].map((sizes) =>
		[...sizes.values()].map((alike) => alike.sort((a, b) => a.minSeats - b.minSeats)),
	);
}

function bestJoined(tables, partySize) {
	let best = { tables: null, cost: Infinity };
	const chosen = [];

	function extend(sizes, fromSize, usedOfThatSize, minSeats, maxSeats) {
		if (maxSeats >= partySize) {
			const cost = costOf(minSeats, maxSeats, chosen.length, partySize);
			if (cost < best.cost) best = { tables: [...chosen], cost };
			return;
		}
		if (chosen.length === MOST_JOINED) return;
		for (let size = fromSize; size < sizes.length; size++) {
			const used = size === fromSize ? usedOfThatSize : 0;
			const table = sizes[size][used];
			if (!table) continue;
			chosen.push(table);
			extend(sizes, size, used + 1, minSeats + table.minSeats, maxSeats + table.maxSeats);
			chosen.pop();
		}
	}

	for (const sizes of joinableBySizeByHall(tables)) extend(sizes, 0, 0, 0, 0);
	return best.tables;
}

/** The smallest table that fits, else the smallest joinable set. Null when there is no room. */
export const bestTables = (free, partySize) => bestSingle(free, partySize) ?? bestJoined(free, partySize);

/** Each of these starts that has room, with its best tables. */
export const slotsWithRoom = (starts, { tables, takenSpans, partySize, durationMin }) =>
	starts.flatMap((startAt) => {
		const visit = { startAt, endAt: startAt + durationMin * MINUTE };
		const best = bestTables(freeTables(tables, takenSpans, visit), partySize);
		return best ? [{ startAt, tableIds: best.map(({ id }) => id) }] : [];
	});
