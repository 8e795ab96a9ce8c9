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
	...more,
});
const chosen = (tables, partySize) =>
	bestTables(tables, partySize)
		?.map(({ id }) => id)
		.sort() ?? null;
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

test("only up to three combinable tables of one hall are joined", () => {
	const twos = ["a", "b", "c", "d"].map((id) => table(id, 1, 2));
	assert.equal(chosen(twos, 6).length, 3);
	assert.equal(chosen(twos, 7), null);
	assert.equal(chosen([twos[0], table("far", 1, 2, { hallId: "terrace" })], 3), null);
	assert.equal(chosen([twos[0], table("fixed", 1, 2, { combinable: false })], 3), null);
});

function* setsOf(tables, size) {
	if (size === 0) return yield [];
	for (const [at, first] of tables.entries()) {
		for (const rest of setsOf(tables.slice(at + 1), size - 1)) yield [first, ...rest];
	}
}

const isJoinable = (set) =>
	set.length === 1 || set.every((one) => one.combinable && one.hallId === set[0].hallId);

const rankOf = (set, partySize) => [
	Number(set.length > 1),
	Number(sum(set, "minSeats") > partySize),
	sum(set, "maxSeats"),
	set.length,
];

test("the choice is as good as the best of every combination", () => {
	const anyTable = fc.record({
		minSeats: fc.integer({ min: 1, max: 6 }),
		spare: fc.nat(3),
		hallId: fc.constantFrom("main", "main", "terrace"),
		combinable: fc.constantFrom(true, true, true, false),
	});
	const property = fc.property(
		fc.array(anyTable, { maxLength: 10 }),
		fc.integer({ min: 1, max: 20 }),
		(drawn, partySize) => {
			const tables = drawn.map(({ spare, ...one }, id) => ({ ...one, id, maxSeats: one.minSeats + spare }));
			const [bestRank = null] = [1, 2, 3]
				.flatMap((size) => [...setsOf(tables, size)])
				.filter((set) => isJoinable(set) && sum(set, "maxSeats") >= partySize)
				.map((set) => rankOf(set, partySize))
				.sort((a, b) => a.map((value, at) => value - b[at]).find(Boolean) ?? 0);
			const best = bestTables(tables, partySize);
			assert.deepEqual(best && rankOf(best, partySize), bestRank);
			if (best) assert.ok(isJoinable(best) && new Set(best).size === best.length);
		},
	);
	fc.assert(property, { seed: 20270304, numRuns: 3000 });
});
