// Which combinable tables stand close enough on the plan to be pushed together.

// Both are in sides of the smaller table. The slack is under one, so that no table is ever reached over.
const SLACK = 2 / 3;
const WIDEST_GAP = 2;

function gapBetween(a, b) {
	const across = Math.max(0, a.x - b.x - b.w, b.x - a.x - a.w);
	const down = Math.max(0, a.y - b.y - b.h, b.y - a.y - a.h);
	return Math.sqrt(across * across + down * down);
}

// Plans are drawn tight or airy, so "close" is measured against the gap to a table's nearest one.
function nearestGap(table, floor) {
	let nearest = Infinity;
	for (const other of floor) {
		if (other !== table && other.hallId === table.hallId)
			nearest = Math.min(nearest, gapBetween(table, other));
		if (nearest === 0) break;
	}
	return nearest;
}

/** Places as a set of bits, which keeps a walk quick even where every table touches every other. */
export function bitsOf(places, count) {
	const bits = new Int32Array(Math.ceil(count / 32));
	for (const place of places) bits[place >> 5] |= 1 << (place & 31);
	return bits;
}

function graphOf(floor) {
	const tables = floor
		.filter(({ combinable }) => combinable)
		.sort((a, b) => b.maxSeats - a.maxSeats || a.minSeats - b.minSeats);
	const nearest = tables.map((table) => nearestGap(table, floor));
	const neighbours = tables.map(() => []);
	for (let first = 0; first < tables.length; first++) {
		for (let second = first + 1; second < tables.length; second++) {
			const a = tables[first];
			const b = tables[second];
			if (a.hallId !== b.hallId) continue;
			const side = Math.min(a.w, a.h, b.w, b.h);
			const reach = Math.min(WIDEST_GAP * side, Math.max(nearest[first], nearest[second]) + SLACK * side);
			if (gapBetween(a, b) > reach) continue;
			neighbours[first].push(second);
			neighbours[second].push(first);
		}
	}
	return {
		tables,
		neighbours,
		neighbourBits: neighbours.map((places) => bitsOf(places, tables.length)),
		placeOf: new Map(tables.map((table, place) => [table, place])),
	};
}

const graphs = new WeakMap();

/** The floor's combinable `tables`, largest first, and each one's `neighbours` as rising places in that list. */
export function neighbourGraph(floor) {
	if (!graphs.has(floor)) graphs.set(floor, graphOf(floor));
	return graphs.get(floor);
}
