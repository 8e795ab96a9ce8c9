// Rows wait in small compressed packs. As objects, a large file's would fill the memory, and stop
// the main thread for a second while it took them over from the reader's.
import { deflateRawSync, inflateRawSync } from "node:zlib";

const ROWS_A_PACK = 100;

/** Packs the rows that `fill(add)` adds. */
export function packed(fill) {
	const packs = [];
	let rows = [];
	function close() {
		// The copy lets go of zlib's larger buffer.
		packs.push(new Uint8Array(deflateRawSync(JSON.stringify(rows), { level: 1 })));
		rows = [];
	}
	fill((row) => rows.push(row) === ROWS_A_PACK && close());
	close();
	return packs;
}

export function* unpacked(packs) {
	for (const pack of packs) yield* JSON.parse(inflateRawSync(pack));
}
