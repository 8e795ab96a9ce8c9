// Reads large files off the main thread, where they would hold up bookings.
import { invalid, Refusal } from "../base/refusals.js";
import { unpacked } from "./packs.js";
import { tooLargeUnpacked } from "./refusals.js";

const SMALL_FILE_BYTES = 100_000;
const SMALL_REFINED_BYTES = 4000;
// An idle thread keeps its memory, which the import that follows needs.
const IDLE_MS = 2000;
const GIVE_UP_MS = 60_000;

async function startThread() {
	const { Piscina } = await import("piscina");
	return new Piscina({
		filename: new URL("worker.js", import.meta.url).href,
		minThreads: 0,
		maxThreads: 1,
		idleTimeout: IDLE_MS,
		resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 192 },
		atomics: "disabled",
	});
}

// One stray cell in a sheet's far corner makes a small file into a vast table.
function refuseIfVast(error) {
	throw error.code === "ERR_WORKER_OUT_OF_MEMORY" || error.name === "AbortError" ? tooLargeUnpacked() : error;
}

export function createFileReader() {
	let thread;

	// The parsers load with the first file.
	async function readTable(bytes, layout, options) {
		const { isWorkbook } = await import("./grids.js");
		if (bytes.length <= (layout.refine ? SMALL_REFINED_BYTES : SMALL_FILE_BYTES) && !isWorkbook(bytes))
			return (await import("./table.js")).readTable(bytes, layout, options);

		const { table, refusal } = await (
			await (thread ??= startThread())
		)
			.run({ bytes, layout, options }, { signal: AbortSignal.timeout(GIVE_UP_MS) })
			.catch(refuseIfVast);
		if (refusal) throw new Refusal(refusal.status, refusal.code, refusal.message, refusal.details);
		return table;
	}

	return {
		/** Reads a request's body as its query says (see table.js). `rows` can be walked once. */
		async read({ venue, today }, bytes, layout, { columns, dateOrder, sheet }) {
			if (!Buffer.isBuffer(bytes))
				throw invalid("file", "Send the file as the request's body, as application/octet-stream.");
			const options = { columns, dateOrder, sheet, today, timezone: venue.timezone };
			const { reading, packs } = await readTable(bytes, layout, options);
			return { reading, rows: unpacked(packs) };
		},
		close: async () => (await thread)?.destroy(),
	};
}
