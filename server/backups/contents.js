// What a backup holds: { counts, migrations }.
import { MIGRATIONS } from "../db/migrate.js";

export const COUNTED = { venues: "venue", reservations: "booking", guests: "guest" };

export const describeCounts = (counts) =>
	Object.entries(COUNTED)
		.map(([table, noun]) => `${counts[table]} ${noun}${counts[table] === 1 ? "" : "s"}`)
		.join(", ");

export function assertHoldsABook({ counts }, source) {
	if (!counts.venues) throw new Error(`${source} is empty: it holds no venue.`);
}

export function assertRestorable(contents, source) {
	assertHoldsABook(contents, source);
	if (contents.migrations.some((name) => !Object.hasOwn(MIGRATIONS, name))) {
		throw new Error(`${source} was made by a newer Reservation Book. Upgrade the program to restore it.`);
	}
}

/** Devices remember revisions from after the backup, and would take one that came round again for "no change". */
export const skipUsedRevisions = () => `update venues set revision = revision + ${Date.now()}`;
