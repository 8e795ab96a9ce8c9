// A block takes tables out of use for a while. Nothing picks them by itself, but staff may.
import { z } from "zod";
import { LIMITS } from "./limits.js";
import { overlaps } from "./occupancy.js";
import { idField, idListField, instantField, optionalLineField } from "./schemas/fields.js";
import { DAY } from "./time.js";

/** The blocks on any of these tables during `span`. */
export const blocksOn = (tableIds, span, blocks) =>
	blocks.filter((block) => overlaps(block, span) && tableIds.some((id) => block.tableIds.includes(id)));

export function withoutBlocked(tables, span, blocks) {
	const during = blocks.filter((block) => overlaps(block, span));
	if (during.length === 0) return tables;
	const blocked = new Set(during.flatMap(({ tableIds }) => tableIds));
	return tables.filter(({ id }) => !blocked.has(id));
}

/** The broken rule as { field, message }, or null. */
export function blockSpanProblem({ startAt, endAt }) {
	if (endAt <= startAt) return { field: "endAt", message: "The block must end after it starts." };
	if (endAt - startAt <= LIMITS.periodYears * 366 * DAY) return null;
	return { field: "endAt", message: `A block lasts at most ${LIMITS.periodYears} years.` };
}

export const blockSchema = z.object({
	id: idField.optional(),
	tableIds: idListField(LIMITS.activeTables).min(1, "Choose a table."),
	startAt: instantField,
	endAt: instantField,
	reason: optionalLineField,
});
