import { MINUTE, slotsOn, slotsWithRoom } from "@reservation-book/rules";
import { blocksDuring } from "../venue/blocks.js";
import { activeTables } from "../venue/tables.js";
import { takenSpansOn } from "./active.js";

/** Each of the date's slots that has room, with its best tables. `only` narrows the slots tried. */
export async function openSlots(
	ctx,
	{ date, partySize, durationMin = ctx.venue.defaultDurationMin, only = () => true },
) {
	const starts = slotsOn(date, ctx.venue, durationMin).filter(only);
	if (starts.length === 0) return [];
	const blocks = await blocksDuring(ctx, { startAt: starts[0], endAt: starts.at(-1) + durationMin * MINUTE });
	const [tables, takenSpans] = [await activeTables(ctx), await takenSpansOn(ctx, date)];
	return slotsWithRoom(starts, { tables, takenSpans, blocks, partySize, durationMin });
}
