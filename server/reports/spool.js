// A reply is finished before its first byte is sent, so its length is known and a failure is an error.
// It waits in memory, packed to about a tenth, because a temporary file would put guests' names on disk.
import { Readable } from "node:stream";
import { promisify } from "node:util";
import zlib from "node:zlib";

const PIECE_BYTES = 256 * 1024;

const inflate = promisify(zlib.inflateRaw);

export class Spool {
	#packed = [];
	#loose = [];
	#looseBytes = 0;
	#length = 0;

	write(textOrBytes) {
		const bytes = Buffer.from(textOrBytes);
		this.#loose.push(bytes);
		this.#looseBytes += bytes.length;
		this.#length += bytes.length;
		if (this.#looseBytes < PIECE_BYTES) return;
		// A Buffer may share its memory, and then cannot be moved between threads.
		this.#packed.push(new Uint8Array(zlib.deflateRawSync(Buffer.concat(this.#loose), { level: 2 })));
		[this.#loose, this.#looseBytes] = [[], 0];
	}

	finish() {
		return { packed: this.#packed, tail: Buffer.concat(this.#loose), length: this.#length };
	}
}

async function* unpacked(packed, tail) {
	while (packed.length > 0) yield await inflate(packed.shift());
	yield tail;
}

/** Turns a finished spool into bytes, or into a stream of them when it is large. */
export function contentOf({ packed, tail, length }) {
	const rest = Buffer.from(tail);
	const body = packed.length === 0 ? rest : Readable.from(unpacked(packed, rest), { objectMode: false });
	return { body, length };
}
