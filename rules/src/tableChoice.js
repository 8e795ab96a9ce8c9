import { withoutBlocked } from "./blocks.js";
import { bitsOf, neighbourGraph } from "./neighbours.js";
import { freeTables } from "./occupancy.js";
import { MINUTE } from "./time.js";

const MOST_UNDER_MINIMUM_ONLINE = 1;
// A search settles for the best so far after this much work, so that no floor can hold up the server.
const STEPS_FOR_FEW = 6000;
const STEPS_FOR_MANY = 400;
const UNDER_MINIMUM = 1e9;

export const seatsOf = (tables, bound) => tables.reduce((sum, table) => sum + table[bound], 0);

// Lower is better: the party reaches minSeats, then fewest seats, then the lowest `tieBreak`.
function costOf(minSeats, maxSeats, tieBreak, { partySize, isOnline }) {
	if (isOnline && minSeats - partySize > MOST_UNDER_MINIMUM_ONLINE) return Infinity;
	return (minSeats > partySize ? UNDER_MINIMUM : 0) + maxSeats * 10 + tieBreak;
}

// Among equals a combinable table is kept back, since a larger party may need it.
function bestSingle(free, party) {
	let [best, lowest] = [null, Infinity];
	for (const table of free) {
		if (table.maxSeats < party.partySize) continue;
		const cost = costOf(table.minSeats, table.maxSeats, table.combinable ? 1 : 0, party);
		if (cost < lowest) [best, lowest] = [[table], cost];
	}
	return best;
}

const isAlike = (a, b) => a.maxSeats === b.maxSeats && a.minSeats === b.minSeats;

// A set takes at most two of a table's neighbours, so a third of the same size adds nothing.
function freeNeighbours(place, { tables, neighbours }, isFree) {
	const near = [];
	for (const other of neighbours[place]) {
		if (!isFree[other]) continue;
		const table = tables[other];
		if (near.length < 2 || !isAlike(table, near[near.length - 2])) near.push(table);
	}
	return near;
}

/** The best two or three: a table with one or two of its neighbours. */
function bestFew(graph, isFree, party) {
	const { partySize } = party;
	const perfect = costOf(0, partySize, 2, party);
	let [best, lowest, steps] = [null, Infinity, 0];
	for (let place = 0; place < isFree.length && lowest > perfect && steps < STEPS_FOR_FEW; place++) {
		if (!isFree[place]) continue;
		const middle = graph.tables[place];
		if (middle.maxSeats + 2 * graph.tables[0].maxSeats < partySize) break;
		const near = freeNeighbours(place, graph, isFree);
		steps += graph.neighbours[place].length;
		for (let second = 0; second < near.length && steps < STEPS_FOR_FEW; second++) {
			const least = middle.minSeats + near[second].minSeats;
			const most = middle.maxSeats + near[second].maxSeats;
			if (most >= partySize) {
				const cost = costOf(least, most, 2, party);
				if (cost < lowest) [best, lowest] = [[middle, near[second]], cost];
				continue;
			}
			for (let third = second + 1; third < near.length && most + near[third].maxSeats >= partySize; third++) {
				const cost = costOf(least + near[third].minSeats, most + near[third].maxSeats, 3, party);
				if (cost < lowest) [best, lowest] = [[middle, near[second], near[third]], cost];
				steps++;
			}
		}
	}
	return best;
}

/** From `seed`, adds the largest free neighbour until a smaller one would do. Short of seats if none is left. */
function grownFrom(seed, { tables, neighbourBits }, isFree, partySize) {
	const reached = bitsOf([seed], tables.length);
	const inReach = new Uint8Array(tables.length);
	const places = [];
	let missing = partySize;
	for (let next = seed; next >= 0;) {
		places.push(next);
		inReach[next] = 0;
		missing -= tables[next].maxSeats;
		if (missing <= 0) break;
		const near = neighbourBits[next];
		for (let word = 0; word < near.length; word++) {
			for (let bits = near[word] & ~reached[word]; bits !== 0; bits &= bits - 1) {
				const place = word * 32 + 31 - Math.clz32(bits & -bits);
				inReach[place] = isFree[place];
			}
			reached[word] |= near[word];
		}
		next = inReach.indexOf(1);
		for (let other = next + 1; next >= 0 && tables[other]?.maxSeats >= missing; other++) {
			if (inReach[other] && tables[other].maxSeats < tables[next].maxSeats) next = other;
		}
	}
	return { places, missing };
}

/** Finds a set whenever neighbours have the seats: the fewest tables, then the fewest seats, of those tried. */
function bestMany(graph, isFree, { partySize }) {
	const isHopeless = new Uint8Array(isFree.length);
	let [best, steps] = [null, 0];
	for (let seed = 0; seed < isFree.length && steps < STEPS_FOR_MANY; seed++) {
		if (!isFree[seed] || isHopeless[seed]) continue;
		const grown = grownFrom(seed, graph, isFree, partySize);
		if (grown.missing > 0) {
			for (const place of grown.places) isHopeless[place] = 1;
			continue;
		}
		steps += grown.places.length + graph.neighbours[seed].length;
		if (!best || (grown.places.length - best.places.length || best.missing - grown.missing) < 0) best = grown;
	}
	return best && best.places.map((place) => graph.tables[place]);
}

function bestJoined(free, floor, party) {
	const graph = neighbourGraph(floor);
	const isFree = new Uint8Array(graph.tables.length);
	const joinable = free.filter(({ combinable }) => combinable);
	for (const table of joinable) isFree[graph.placeOf.get(table)] = 1;
	const best = bestFew(graph, isFree, party) ?? (party.isOnline ? null : bestMany(graph, isFree, party));
	return best && joinable.filter((table) => best.includes(table));
}

/**
 * The smallest table that fits, else joined neighbours. Null when there is no room.
 * `floor` is every table that stands, of which `free` are some. `isOnline` joins at most three.
 */
export function bestTables(free, partySize, { floor = free, isOnline = false } = {}) {
	const party = { partySize, isOnline };
	return bestSingle(free, party) ?? bestJoined(free, floor, party);
}

/** Each of these starts that has room, with its best tables. */
export function slotsWithRoom(starts, { tables, takenSpans, blocks = [], partySize, durationMin, isOnline }) {
	const offered = isOnline ? tables.filter(({ online }) => online !== false) : tables;
	let before = null;
	return starts.flatMap((startAt) => {
		const visit = { startAt, endAt: startAt + durationMin * MINUTE };
		const free = withoutBlocked(freeTables(offered, takenSpans, visit), visit, blocks);
		if (free.length !== before?.free.length || free.some((table, at) => table !== before.free[at])) {
			const best = bestTables(free, partySize, { floor: tables, isOnline });
			before = { free, tableIds: best?.map(({ id }) => id) };
		}
		return before.tableIds ? [{ startAt, tableIds: before.tableIds }] : [];
	});
}
