import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { bestTables } from "../src/index.js";

const table = (id, minSeats, maxSeats, more) => ({
	id,
	minSeats,
	maxSeats,
	hallId: "main",
	combinable: true,
	x: 0,
	y: 0,
	w: 90,
	h: 90,
	...more,
});
const chosen = (tables, partySize, options) =>
	bestTables(tables, partySize, options)
		?.map(({ id }) => id)
		.sort() ?? null;
const ONLINE = { isOnline: true };
const sum = (tables, bound) => tables.reduce((total, one) => total + one[bound], 0);

test("one table that fits beats any joined set", () => {
	assert.deepEqual(chosen([table("a", 1, 2), table("b", 1, 2), table("ten", 1, 10), table("six", 1, 6)], 4), [
		"six",
	]);
});

test("a table whose minimum the party reaches is preferred, but not required", () => {
	const tables = [table("strict", 4, 4), table("easy", 1, 6)];
	assert.deepEqual(chosen(tables, 2), ["easy"]);
	assert.deepEqual(chosen(tables.slice(0, 1), 2), ["strict"]);
});

test("combinable tables of one hall are joined: any number for staff, and three online", () => {
	const twos = ["a", "b", "c", "d"].map((id) => table(id, 1, 2));
	assert.equal(chosen(twos, 6, ONLINE).length, 3);
	assert.equal(chosen(twos, 7, ONLINE), null);
	assert.equal(chosen(twos, 7).length, 4);
	assert.equal(chosen(twos, 9), null);
	assert.equal(chosen([twos[0], table("far", 1, 2, { hallId: "terrace" })], 3), null);
	assert.equal(chosen([twos[0], table("fixed", 1, 2, { combinable: false })], 3), null);
});

test("among equals, a table that cannot be joined goes first", () => {
	assert.deepEqual(chosen([table("a", 1, 4), table("booth", 1, 4, { combinable: false })], 3), ["booth"]);
	assert.deepEqual(chosen([table("a", 1, 4), table("booth", 1, 6, { combinable: false })], 3), ["a"]);
});

test("online, a party is at most one under the minimum", () => {
	const banquet = table("banquet", 8, 12);
	assert.equal(chosen([banquet], 6, ONLINE), null);
	assert.deepEqual(chosen([banquet], 7, ONLINE), ["banquet"]);
	assert.deepEqual(chosen([banquet, table("a", 1, 2), table("b", 1, 2)], 4, ONLINE), ["a", "b"]);
});

test("no table is reached over, however tight or airy the plan", () => {
	for (const pitch of [90, 120, 150, 200, 260]) {
		const floor = ["a", "b", "c", "d"].map((id, at) => table(id, 1, 4, { x: at * pitch }));
		const without = (id) => floor.filter((one) => one.id !== id);
		assert.deepEqual(chosen(without("b"), 8, { floor }), ["c", "d"]);
		assert.equal(chosen(without("b"), 12, { floor }), null);
		assert.deepEqual(chosen(floor, 16), ["a", "b", "c", "d"]);
	}
	assert.equal(chosen([table("door", 1, 4), table("window", 1, 4, { x: 900 })], 8), null);
});

test("500 tables seat a party of 500, in rows or all at one spot", () => {
	for (const pitch of [0, 120]) {
		const floor = Array.from({ length: 500 }, (_, at) =>
			table(at, 1, 1, { x: (at % 25) * pitch, y: Math.floor(at / 25) * pitch }),
		);
		assert.equal(chosen(floor, 500).length, 500);
		assert.equal(chosen(floor, 28).length, 28);
	}
});

function* setsOf(tables, size) {
	if (size === 0) return yield [];
	for (const [at, first] of tables.entries()) {
		for (const rest of setsOf(tables.slice(at + 1), size - 1)) yield [first, ...rest];
	}
}

// The drawn floors are full grids, where a table's neighbours are the eight around it.
const isBeside = (a, b) => a.hallId === b.hallId && Math.abs(a.x - b.x) <= 120 && Math.abs(a.y - b.y) <= 120;

function groupOf(first, tables) {
	const group = new Set([first]);
	for (const one of group) for (const other of tables) if (isBeside(one, other)) group.add(other);
	return [...group];
}

const isJoinable = (set) =>
	set.length === 1 || (set.every((one) => one.combinable) && groupOf(set[0], set).length === set.length);

const rankOf = (set, partySize) => [
	Number(set.length > 1),
	Number(sum(set, "minSeats") > partySize),
	sum(set, "maxSeats"),
	set.length,
	Number(set[0].combinable),
];

const mostly = fc.constantFrom(true, true, true, false);
const anyTable = fc.record({
	minSeats: fc.integer({ min: 1, max: 6 }),
	spare: fc.nat(3),
	combinable: mostly,
	isFree: mostly,
});

const anyFloor = (perHall) =>
	fc
		.tuple(fc.array(anyTable, { maxLength: 2 * perHall, size: "max" }), fc.constantFrom(0, 120, 120))
		.map(([drawn, pitch]) =>
			drawn.map(({ spare, ...one }, id) =>
				table(id, one.minSeats, one.minSeats + spare, {
					...one,
					hallId: id < perHall ? "main" : "terrace",
					x: (id % 4) * pitch,
					y: Math.floor((id % perHall) / 4) * pitch,
				}),
			),
		);

test("up to three tables are as good as the best of every combination", () => {
	const property = fc.property(
		anyFloor(8),
		fc.integer({ min: 1, max: 20 }),
		fc.boolean(),
		(floor, partySize, isOnline) => {
			const free = floor.filter(({ isFree }) => isFree);
			const [bestRank] = [1, 2, 3]
				.flatMap((size) => [...setsOf(free, size)])
				.filter((set) => sum(set, "maxSeats") >= partySize && isJoinable(set))
				.filter((set) => !isOnline || sum(set, "minSeats") <= partySize + 1)
				.map((set) => rankOf(set, partySize))
				.sort((a, b) => a.map((value, at) => value - b[at]).find(Boolean) ?? 0);
			const best = bestTables(free, partySize, { floor, isOnline });
			if (bestRank) assert.deepEqual(rankOf(best, partySize), bestRank);
			else assert.ok(best === null || (!isOnline && best.length > 3));
			if (best) assert.ok(isJoinable(best));
		},
	);
	fc.assert(property, { seed: 20270304, numRuns: 3000 });
});

test("staff get free neighbours whenever some have the seats", () => {
	const property = fc.property(anyFloor(48), fc.integer({ min: 10, max: 150 }), (floor, partySize) => {
		const free = floor.filter(({ isFree }) => isFree);
		const joinable = free.filter(({ combinable }) => combinable);
		const best = bestTables(free, partySize, { floor });
		assert.equal(
			best !== null,
			joinable.some((one) => sum(groupOf(one, joinable), "maxSeats") >= partySize),
		);
		if (best)
			assert.ok(isJoinable(best) && sum(best, "maxSeats") >= partySize && best.every(({ isFree }) => isFree));
	});
	fc.assert(property, { seed: 20270305, numRuns: 500 });
});
