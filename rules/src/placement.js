// Whether a party may sit at the given tables. The form previews what the server enforces.
import { blocksOn } from "./blocks.js";
import { LIMITS } from "./limits.js";
import { isOnSlotStep, isWithinHours } from "./serviceDay.js";
import { seatsOf } from "./tableChoice.js";
import { MINUTE } from "./time.js";

const labelOrder = new Intl.Collator("en", { numeric: true });

/** For the server, which sends tables in this order: a phone's collator could give another. */
export const byLabel = (a, b) => labelOrder.compare(a.label, b.label);

export const tableNames = (tables) => tables.map(({ label }) => label).join(" + ");

export const canJoin = (tables) =>
	tables.length === 1 || tables.every((table) => table.combinable && table.hallId === tables[0].hallId);

/** The first broken rule as { field, message }, or null. */
export function seatingProblem(partySize, tables) {
	const onTables = (message) => ({ field: "tableIds", message });
	if (tables.length === 0) return onTables("Choose a table.");

	const removed = tables.filter(({ active }) => !active);
	if (removed.length > 0) {
		return onTables(`${tableNames(removed)} has been removed. Choose another table.`);
	}
	if (!canJoin(tables)) {
		return onTables(`${tableNames(tables)} cannot be joined: only combinable tables in one hall can.`);
	}
	const seats = seatsOf(tables, "maxSeats");
	if (partySize <= seats) return null;
	return {
		field: "partySize",
		message: `${tableNames(tables)} seats at most ${seats}. Choose a larger table or join tables.`,
	};
}

export function durationProblem({ startAt, endAt }) {
	const { minDurationMin, maxDurationMin } = LIMITS;
	const minutes = (endAt - startAt) / MINUTE;
	if (minutes >= minDurationMin && minutes <= maxDurationMin) return null;
	return { field: "endAt", message: `A visit lasts ${minDurationMin} to ${maxDurationMin} minutes.` };
}

/** Things that staff may do, but should be told about. */
export function placementWarnings(booking, tables, { venue, now, blocks = [] }) {
	const tableIds = tables.map(({ id }) => id);
	const isPlanned = booking.status !== "seated";
	return [
		booking.partySize < seatsOf(tables, "minSeats") && "below_min_seats",
		isPlanned && booking.startAt < now && "in_past",
		isPlanned && !isOnSlotStep(booking.startAt, venue) && "off_step",
		isPlanned && !isWithinHours(booking, venue) && "outside_hours",
		blocksOn(tableIds, booking, blocks).length > 0 && "blocked",
	].filter(Boolean);
}
