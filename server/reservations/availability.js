import { slotsOn, slotsWithRoom } from "@reservation-book/rules";
import { activeTables } from "../venue/tables.js";
import { takenSpansOn } from "./active.js";

/** Each of the date's slots that has room, with its best tables. `only` narrows the slots tried. */
export async function openSlots(
	ctx,
	{ date, partySize, durationMin = ctx.venue.defaultDurationMin, only = () => true },
) {
	const starts = slotsOn(date, ctx.venue, durationMin).filter(only);
	const [tables, takenSpans] = [await activeTables(ctx), await takenSpansOn(ctx, date)];
	return slotsWithRoom(starts, { tables, takenSpans, partySize, durationMin });
}
