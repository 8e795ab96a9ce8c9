// What the Floor Plan shows of a table.
import { blocksOn, serviceDaySpan, tableState } from "@reservation-book/rules";

function lookOf({ state, isLate, isOverstaying }, block) {
	if (state === "seated") return isOverstaying ? "over" : "seated";
	if (state === "soon") return isLate ? "late" : "soon";
	return block ? "blocked" : "free";
}

/**
 * Each table's `tableState` by id, with its `look`, the `block` on it now,
 * and `freeUntil` when a booking or a block takes it later today.
 */
export function tableLooks(tables, { bookings, blocks, moment, venue }) {
	const restOfDay = { startAt: moment.now, endAt: serviceDaySpan(moment.today, venue).endAt };
	return new Map(
		tables.map(({ id }) => {
			const facts = tableState(id, bookings, moment);
			const ownBlocks = blocksOn([id], restOfDay, blocks);
			const block = ownBlocks.find(({ startAt }) => startAt <= moment.now);
			const takenAt = Math.min(facts.next?.startAt ?? Infinity, ...ownBlocks.map(({ startAt }) => startAt));
			const freeUntil = takenAt < restOfDay.endAt ? takenAt : null;
			return [id, { ...facts, block, freeUntil, look: lookOf(facts, block) }];
		}),
	);
}

export const colorOfLook = (look, theme) =>
	({ ...theme.table, late: theme.error, over: theme.table.seated, blocked: theme.secondary })[look];
