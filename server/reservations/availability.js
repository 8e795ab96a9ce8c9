import { slotsOn, slotsWithRoom } from "@reservation-book/rules";
import { floorOn } from "./dayFloor.js";

/** Each of the date's slots that has room, with its best tables. `only` narrows the slots tried. */
export async function openSlots(
	ctx,
	{ date, partySize, durationMin = ctx.venue.defaultDurationMin, only = () => true },
) {
	const starts = slotsOn(date, ctx.venue, durationMin).filter(only);
	if (starts.length === 0) return [];
	return slotsWithRoom(starts, { ...(await floorOn(ctx, date)), partySize, durationMin });
}
