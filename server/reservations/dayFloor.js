// What a day's availability is worked out from. It is kept until the venue changes or the minute turns.
import { LIMITS, MINUTE, serviceDaySpan } from "@reservation-book/rules";
import { keptPerDatabase } from "../db/kept.js";
import { preparedFirst } from "../db/rows.js";
import { blocksDuring } from "../venue/blocks.js";
import { activeTables } from "../venue/tables.js";
import { takenSpansOn } from "./active.js";

const MOST_KEPT = 64;
const keptFloors = keptPerDatabase(MOST_KEPT);

const revisionOf = preparedFirst((db, { id }) =>
	db.selectFrom("venues").select("revision").where("id", "=", id),
);

async function readFloor(ctx, date) {
	const { startAt, endAt } = serviceDaySpan(date, ctx.venue);
	return {
		tables: await activeTables(ctx),
		takenSpans: await takenSpansOn(ctx, date),
		blocks: await blocksDuring(ctx, { startAt, endAt: endAt + LIMITS.maxDurationMin * MINUTE }),
	};
}

/** { tables, takenSpans, blocks }, which are shared and so must not be changed. */
export async function floorOn(ctx, date) {
	const { db, venue, now } = ctx;
	// A write sees its own changes, and may yet be rolled back.
	if (ctx.log) return readFloor(ctx, date);
	// The caller's copy of the venue can be older than the book.
	const { revision } = await revisionOf(db, { id: venue.id });
	// A seated party's hold grows with the clock, and slots start on whole minutes.
	const stamp = `${revision} ${venue.revision} ${Math.ceil(now / MINUTE)}`;
	const [kept, key] = [keptFloors(db), `${venue.id} ${date}`];
	const known = kept.get(key);
	if (known?.stamp === stamp) return known.floor;
	const floor = await readFloor(ctx, date);
	kept.set(key, { stamp, floor });
	return floor;
}
