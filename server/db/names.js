import { nameKey } from "@reservation-book/rules";
import { duplicate } from "../base/refusals.js";
import { all, inVenue } from "./rows.js";

export const byName = (a, b) => a.name.localeCompare(b.name, "en");

/** Names are unique in a venue, ignoring case and extra spaces. Call it inside `write`. */
export async function assertNameFree(ctx, table, { id, name }) {
	if (!name) return;
	const records = await all(inVenue(ctx, table).selectAll());
	const other = records.find((record) => record.id !== id && nameKey(record.name) === nameKey(name));
	if (!other) return;
	throw duplicate(
		"name",
		`${other.name} exists already${other.archived ? ", archived. Restore it instead" : ""}.`,
	);
}
