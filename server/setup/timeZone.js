// A new time zone keeps what the clock shows: a booking for 19:00 stays one for 19:00.
import { isActive, LIMITS, MINUTE, sameClockTime, wallClock } from "@reservation-book/rules";
import { sql } from "kysely";
import { invalid } from "../base/refusals.js";
import { isSqlite } from "../db/connect.js";
import { all, inVenue } from "../db/rows.js";
import { shiftBlocks } from "../venue/blocks.js";

// Each statement, and each pause between two, stays far inside PostgreSQL's time limits.
const BATCH = 1000;
const INSTANTS = ["startAt", "endAt", "bookedAt", "seatedAt", "closedAt"];
const BY_DAY = ["serviceDate", "startAt", "id"];
const ALSO_READ = ["endAt", "bookedAt", "seatedAt", "closedAt", "beforeSeat", "status", "tableIds"];

/** Yields the venue's rows of a table a batch at a time, in `order`, which an index should give. */
async function* batchesOf(ctx, table, order, columns) {
	const query = inVenue(ctx, table)
		.select([...order, ...columns])
		.limit(BATCH);
	const ordered = order.reduce((sorted, column) => sorted.orderBy(column), query);
	const after = (row) =>
		sql`(${sql.join(order.map((column) => sql.ref(column)))}) > (${sql.join(order.map((column) => row[column]))})`;
	for (let rows = await all(ordered); rows.length > 0; rows = await all(ordered.where(after(rows.at(-1))))) {
		yield rows;
	}
}

/** Saves the instants in `columns` of many rows with one statement. `more` are further assignments. */
function saveInstants({ db }, table, rows, columns, more = {}) {
	const elements = sql.raw(isSqlite(db) ? "json_each" : "json_array_elements");
	const list = JSON.stringify(rows);
	const values = columns.map((column) => [column, sql`cast(moved.value ->> ${sql.lit(column)} as bigint)`]);
	return db
		.updateTable(table)
		.set({ ...Object.fromEntries(values), ...more })
		.from(sql`(select value from ${elements}(${list}))`.as("moved"))
		.where(`${table}.id`, "=", sql`moved.value ->> 'id'`)
		.execute();
}

// A visit keeps its length, also on a night when the clocks change.
function movedVisit({ startAt, endAt }, shift) {
	const movedStart = shift(startAt);
	return { startAt: movedStart, endAt: movedStart + endAt - startAt };
}

function movedBooking(booking, shift) {
	const { bookedAt, seatedAt, closedAt, beforeSeat } = booking;
	const visit = movedVisit(booking, shift);
	const by = visit.startAt - booking.startAt;
	return {
		...booking,
		...visit,
		bookedAt: bookedAt && shift(bookedAt),
		// The time since Seat is real time while the party is still here.
		seatedAt: seatedAt && closedAt ? seatedAt + by : seatedAt,
		closedAt: closedAt && closedAt + by,
		beforeSeat: beforeSeat?.startAt ? { ...beforeSeat, ...movedVisit(beforeSeat, shift) } : beforeSeat,
	};
}

/** An hour that the new zone skips can push two visits together. The earlier then ends sooner. */
function endBeforeNext(bookings, timezone) {
	const lastOnTable = new Map();
	for (const booking of bookings.filter(isActive).sort((a, b) => a.startAt - b.startAt)) {
		for (const tableId of booking.tableIds) {
			const earlier = lastOnTable.get(tableId);
			lastOnTable.set(tableId, booking);
			if (!earlier || earlier.endAt <= booking.startAt) continue;
			if (booking.startAt - earlier.startAt < LIMITS.minDurationMin * MINUTE) {
				const { date, time } = wallClock(booking.startAt, timezone);
				throw invalid(
					"timezone",
					`A change of the clocks would put two bookings on one table on ${date} at ${time}. Move or cancel one first.`,
				);
			}
			Object.assign(earlier, { endAt: booking.startAt, isAltered: true });
		}
	}
}

async function moveBookings(ctx, from, to, shift) {
	const bookings = [];
	for await (const rows of batchesOf(ctx, "reservations", BY_DAY, ALSO_READ)) {
		for (const row of rows) {
			const moved = movedBooking(row, shift);
			moved.isAltered = wallClock(moved.startAt, to).time !== wallClock(row.startAt, from).time;
			bookings.push(moved);
		}
	}
	endBeforeNext(bookings, to);

	// The overlap guard fires row by row, so a moved booking would meet one that is still to move.
	// Each takes its holds again as it is saved.
	for (const { id } of await all(inVenue(ctx, "tables").select("id"))) {
		await ctx.db.deleteFrom("holds").where("tableId", "=", id).execute();
	}
	for (let start = 0; start < bookings.length; start += BATCH) {
		await saveInstants(ctx, "reservations", bookings.slice(start, start + BATCH), INSTANTS, {
			beforeSeat: sql`moved.value ->> 'beforeSeat'`,
			version: sql`version + 1`,
			updatedAt: ctx.now,
		});
	}
	return new Set(bookings.filter(({ isAltered }) => isAltered).map(({ id }) => id));
}

/** Call it inside `write`. Gives the ids of the bookings whose time or length could not be kept. */
export async function keepLocalTimes(ctx, from, to) {
	const shift = (instant) => sameClockTime(instant, from, to);
	const alteredIds = await moveBookings(ctx, from, to, shift);
	for await (const entries of batchesOf(ctx, "waitEntries", ["serviceDate", "id"], ["wantedAt"])) {
		const moved = entries.map(({ id, wantedAt }) => ({ id, wantedAt: wantedAt && shift(wantedAt) }));
		await saveInstants(ctx, "waitEntries", moved, ["wantedAt"]);
	}
	await shiftBlocks(ctx, shift);
	return alteredIds;
}
