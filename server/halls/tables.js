import {
	LIMITS,
	nameBookings,
	nameKey,
	seatingProblem,
	seatsOf,
	sizeProblem,
	tableSchema,
	USUAL_SIDE,
} from "@reservation-book/rules";
import { createRecord, editRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { conflict, duplicate, invalid } from "../base/refusals.js";
import { claimId, requireOwn } from "../db/ownership.js";
import { upcomingWhere } from "../reservations/affected.js";
import { inTheWay } from "../reservations/replies.js";
import { listTables } from "../venue/tables.js";
import { placeTables } from "./places.js";

const NEW_TABLE = {
	minSeats: 1,
	shape: "square",
	x: 0,
	y: 0,
	w: USUAL_SIDE,
	h: USUAL_SIDE,
	combinable: false,
	online: true,
	active: true,
};

async function merged(ctx, current, change, at) {
	if (!current) await claimId(ctx, "tables", change.id, `items.${at}.id`);
	const { data: table, error } = tableSchema.safeParse({ ...(current ?? NEW_TABLE), ...change });
	if (error) throw invalid(`items.${at}.${error.issues[0].path[0]}`, error.issues[0].message);
	const tooSmall = sizeProblem(table, current);
	if (tooSmall) throw invalid(`items.${at}.${tooSmall.field}`, tooSmall.message);
	const hall = await requireOwn(ctx, "halls", table.hallId, `items.${at}.hallId`);
	if (table.active && !hall.active) throw invalid(`items.${at}.hallId`, `${hall.name} has been removed.`);
	return table;
}

function assertSoundLayout(tables) {
	const active = tables.filter((table) => table.active);
	if (active.length > LIMITS.activeTables) {
		throw invalid("items", `A venue has at most ${LIMITS.activeTables} tables.`);
	}
	const labels = new Set();
	for (const { label } of active) {
		if (labels.has(nameKey(label))) throw duplicate("label", `There is already a table named ${label}.`);
		labels.add(nameKey(label));
	}
}

function isStranded({ partySize, arrivedSize, tableIds }, before, after) {
	const [had, has] = [before, after].map((layout) => tableIds.map((id) => layout.get(id)));
	// A party that already sits on extra chairs may keep them, but loses no more seats.
	const seatsNeeded = Math.min(Math.max(partySize, arrivedSize ?? 0), seatsOf(had, "maxSeats"));
	return Boolean(seatingProblem(seatsNeeded, has)) && !seatingProblem(seatsNeeded, had);
}

async function assertNoBookingStranded(ctx, before, after) {
	const stranded = await upcomingWhere(ctx, (booking) => isStranded(booking, before, after));
	if (stranded.length === 0) return;
	const names = nameBookings(stranded, ctx.venue, [...before.values()], { withDates: true });
	throw conflict("in_use", `Move these bookings first: ${names}.`, inTheWay(ctx, stranded));
}

const seatsFewer = (was, is) =>
	was?.active &&
	(!is.active || is.maxSeats < was.maxSeats || is.hallId !== was.hallId || is.combinable < was.combinable);

/** Applies all of the changes or none. Call it inside `write`. */
export async function changeTables(ctx, changes) {
	const before = new Map((await listTables(ctx)).map((table) => [table.id, table]));
	const [changed, requests] = [new Map(), new Map()];
	for (const [at, change] of changes.entries()) {
		changed.set(change.id, await merged(ctx, changed.get(change.id) ?? before.get(change.id), change, at));
		requests.set(change.id, { at, hasPosition: change.x !== undefined || change.y !== undefined });
	}
	const after = new Map([...before, ...changed]);
	assertSoundLayout([...after.values()]);
	if ([...changed.values()].some((table) => seatsFewer(before.get(table.id), table))) {
		await assertNoBookingStranded(ctx, before, after);
	}
	for (const table of placeTables({ before, after, requests })) changed.set(table.id, table);
	for (const table of changed.values()) {
		const current = before.get(table.id);
		if (!current) await createRecord(ctx, "tables", table);
		else await editRecord(ctx, "tables", current, table, current.active && !table.active ? "delete" : "edit");
	}
}

export const saveTables = (ctx, changes) =>
	write(ctx, async (ctx) => {
		await changeTables(ctx, changes);
		return listTables(ctx);
	});
