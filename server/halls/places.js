// Keeps a hall's tables off each other.
import { atFreePlace, atNearestPlace, PLAN_EXTENT, spreadOut, tableUnder } from "@reservation-book/rules";
import { invalid } from "../base/refusals.js";

const PLACE = ["x", "y", "w", "h"];

const standsIn = (table, hallId) => Boolean(table?.active) && table.hallId === hallId;

const differences = (table, was) =>
	Object.fromEntries(PLACE.filter((key) => table[key] !== was[key]).map((key) => [key, table[key]]));

/** Sorts a hall's tables by what the request does to their place. */
function sortOut(hallId, { before, after, requests }) {
	const shown = spreadOut([...before.values()].filter((table) => standsIn(table, hallId)));
	const shownById = new Map(shown.map((table) => [table.id, table]));
	const groups = { kept: [], moved: [], resized: [], arriving: [], unplaced: [] };
	for (const table of [...after.values()].filter((table) => standsIn(table, hallId))) {
		const was = before.get(table.id);
		if (!standsIn(was, hallId)) {
			const hasPlace = requests.get(table.id).hasPosition || was?.hallId === hallId;
			groups[hasPlace ? "arriving" : "unplaced"].push(table);
			continue;
		}
		const asked = differences(table, was);
		const group = "x" in asked || "y" in asked ? "moved" : Object.keys(asked).length > 0 ? "resized" : "kept";
		groups[group].push({ ...table, ...differences(shownById.get(table.id), was), ...asked });
	}
	return groups;
}

function placeInHall(hallId, layout) {
	const { kept, moved, resized, arriving, unplaced } = sortOut(hallId, layout);
	const count = [kept, moved, resized, arriving, unplaced].flat().length;
	if (kept.length === count) return [];

	const standing = [...kept];
	for (const table of moved) {
		const under = tableUnder(table, standing);
		const field = `items.${layout.requests.get(table.id).at}.x`;
		if (under) throw invalid(field, `${table.label} would cover ${under.label}. Choose a free place.`);
		standing.push(table);
	}
	for (const table of resized) standing.push(atNearestPlace(table, standing));
	const crowdedOut = [];
	for (const table of arriving) (tableUnder(table, standing) ? crowdedOut : standing).push(table);
	for (const table of [...crowdedOut, ...unplaced]) standing.push(atFreePlace(table, standing, count));

	const offPlan = standing.find(({ y }) => y > PLAN_EXTENT);
	if (offPlan) throw invalid("items", `The hall has no room for ${offPlan.label}. Make its tables smaller.`);
	return standing;
}

/**
 * The tables of each hall whose plan changes, at their places. A move onto another table is refused.
 * A table that arrives or grows is given a free place, and overlaps in old data are stored as the app shows them.
 * `before` and `after` map ids to tables, and `requests` the changed ids to { at, hasPosition }.
 */
export function placeTables(layout) {
	const hallIds = new Set([...layout.requests.keys()].map((id) => layout.after.get(id).hallId));
	return [...hallIds].flatMap((hallId) => placeInHall(hallId, layout));
}
