// Runs reports off the main thread, where they would hold up bookings.
import { IN_MEMORY } from "../db/sqlite.js";
import { StorageUnavailable } from "../db/failures.js";
import { Refusal } from "../http/refusals.js";

const IDLE_MS = 5 * 60_000;

async function startPool(location) {
	const { Piscina } = await import("piscina");
	return new Piscina({
		filename: new URL("worker.js", import.meta.url).href,
		workerData: location,
		minThreads: 0,
		// A second thread keeps statistics live while a long PDF is being made.
		maxThreads: 2,
		idleTimeout: IDLE_MS,
		// Left alone, V8 lets a thread's garbage grow to several times what it needs.
		resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 192 },
		atomics: "disabled",
	});
}

export function createReportRunner(db, location) {
	let pool;
	return {
		async run(job, { venue, now, today }, request) {
			const scope = { venue, now, today };
			// No other thread can reach a database in memory.
			if (location.file === IN_MEMORY)
				return (await import("./jobs.js")).JOBS[job]({ ...scope, db }, request);

			pool ??= startPool(location);
			const { result, refusal, storageProblem } = await (await pool).run({ job, scope, request });
			if (refusal) throw new Refusal(refusal.status, refusal.code, refusal.message, refusal.details);
			if (storageProblem) throw new StorageUnavailable(storageProblem);
			return result;
		},
		close: async () => (await pool)?.destroy(),
	};
}
