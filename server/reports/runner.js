// Runs reports off the main thread, where they would hold up bookings.
import { IN_MEMORY } from "../db/sqlite.js";
import { StorageUnavailable } from "../db/failures.js";
import { first } from "../db/rows.js";
import { Refusal } from "../base/refusals.js";
import { bookingsIn } from "./bookingRows.js";

const IDLE_MS = 5 * 60_000;
const SMALL_REPORT_ROWS = 2000;
const JOBS_THAT_LIST_BOOKINGS = ["partner", "venue"];

async function startPool(location) {
	const { Piscina } = await import("piscina");
	return new Piscina({
		filename: new URL("worker.js", import.meta.url).href,
		workerData: location,
		minThreads: 0,
		maxThreads: 1,
		idleTimeout: IDLE_MS,
		// Left alone, V8 lets a thread's garbage grow to several times what it needs.
		resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 128 },
		atomics: "disabled",
	});
}

// Large reports take turns in one thread, which bounds memory however many are asked for.
// The other thread keeps statistics and small files live meanwhile.
async function laneOf(job, ctx, request) {
	if (request.rowCount > SMALL_REPORT_ROWS || (job === "campaign" && request.format === "xlsx"))
		return "large";
	if (!JOBS_THAT_LIST_BOOKINGS.includes(job)) return "small";
	const oneMore = bookingsIn(ctx, request).select("serviceDate").limit(1).offset(SMALL_REPORT_ROWS);
	return (await first(oneMore)) ? "large" : "small";
}

export function createReportRunner(db, location) {
	const pools = {};
	return {
		async run(job, { venue, now, today }, request) {
			const scope = { venue, now, today };
			// No other thread can reach a database in memory.
			if (location.file === IN_MEMORY)
				return (await import("./jobs.js")).JOBS[job]({ ...scope, db }, request);

			const lane = await laneOf(job, { venue, db }, request);
			const pool = (pools[lane] ??= startPool(location));
			const { result, refusal, storageProblem } = await (await pool).run({ job, scope, request });
			if (refusal) throw new Refusal(refusal.status, refusal.code, refusal.message, refusal.details);
			if (storageProblem) throw new StorageUnavailable(storageProblem);
			return result;
		},
		close: () => Promise.all(Object.values(pools).map(async (pool) => (await pool).destroy())),
	};
}
