// What both imports share. Rows are taken a few at a time, so that bookings go on in between.
import { setTimeout as rest } from "node:timers/promises";
import { Refusal } from "../base/refusals.js";

const ROWS_A_BATCH = 5;
const BUSY_FOR_MS = 500;
const REST_PER_WORK = 1.25;
const SAMPLES = 5;

const lastOfVenue = new Map();
const progressOfVenue = new Map();

export const progressOf = ({ venue }) => progressOfVenue.get(venue.id) ?? { done: null, total: null };

/** What `work` returns, or else its refusal as the outcome of a rejected row. */
export async function outcomeOf(work) {
	try {
		return await work();
	} catch (error) {
		if (error instanceof Refusal && error.status < 500) return { message: error.message };
		throw error;
	}
}

// A repeat after a lost connection waits for the first try, which may still be running.
async function inTurn(venueId, work) {
	const turn = Promise.allSettled([lastOfVenue.get(venueId)]).then(work);
	lastOfVenue.set(venueId, turn);
	try {
		return await turn;
	} finally {
		progressOfVenue.delete(venueId);
		if (lastOfVenue.get(venueId) === turn) lastOfVenue.delete(venueId);
	}
}

const lastSaveAt = new WeakMap();

/** Whether someone has just sent the HTTP server something to save. */
function isBusy(server) {
	if (!lastSaveAt.has(server)) {
		lastSaveAt.set(server, -Infinity);
		server.on("request", ({ method }) => method === "GET" || lastSaveAt.set(server, performance.now()));
	}
	return performance.now() - lastSaveAt.get(server) < BUSY_FOR_MS;
}

/** While others are saving, an import leaves them more than half of the time. */
async function restAfter({ request }, work) {
	const start = performance.now();
	await work();
	await rest(isBusy(request.server.server) ? (performance.now() - start) * REST_PER_WORK : 1);
}

function* inGroups(rows, size) {
	let group = [];
	for (const row of rows) {
		if (group.push(row) < size) continue;
		yield group;
		group = [];
	}
	if (group.length > 0) yield group;
}

async function takeInto(result, rows, take) {
	const sound = rows.filter(({ problems }) => problems.length === 0);
	const outcomes = sound.length > 0 ? [...(await take(sound))] : [];
	for (const { row, cells, values, problems } of rows) {
		const outcome =
			problems.length > 0 ? { message: problems.map(({ message }) => message).join(" ") } : outcomes.shift();
		if (outcome?.message) result.rejected.push({ row, message: outcome.message, cells });
		else if (outcome) {
			result[outcome]++;
			if (result.samples.length < SAMPLES) result.samples.push({ row, values });
		}
	}
}

/**
 * Reads the request's file by `layout` (see files/table.js), and hands its sound rows to `take(rows)`.
 * That does its own writing, or none in a dry run, and gives one outcome for each row:
 * "added", "updated", "unchanged", { message } to reject it, or null for a row that is no record.
 */
export const importRows = (ctx, { query, body }, layout, take, rowsABatch = ROWS_A_BATCH) =>
	inTurn(ctx.venue.id, async () => {
		const { reading, rows } = await ctx.files.read(ctx, body, layout, query);
		const result = { added: 0, updated: 0, unchanged: 0, rejected: [], samples: [], reading };
		const progress = { done: 0, total: reading.rowCount };
		progressOfVenue.set(ctx.venue.id, progress);
		for (const batch of inGroups(rows, rowsABatch)) {
			// A preview that nobody waits for would only hold up the next one.
			if (query.dryRun && ctx.request.socket.destroyed) break;
			await restAfter(ctx, () => takeInto(result, batch, take));
			progress.done += batch.length;
		}
		return result;
	});
