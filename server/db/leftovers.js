// SQLite zeroes a deleted row, but not the stale copies left in a page's unused middle when rows moved
// between pages. About one guest in 700 has such a copy, and only rewriting the whole file removes it.
import fs from "node:fs";
import { promisify } from "node:util";

const read = promisify(fs.read);

const PAGES_PER_READ = 256;
// The end of a stale copy may have been written over.
const TRACE_BYTES = 16;
// By page type: https://www.sqlite.org/fileformat.html#b_tree_pages
const HEADER_BYTES = { 2: 12, 5: 12, 10: 8, 13: 8 };

function unusedPart(page) {
	const header = HEADER_BYTES[page[0]];
	return header ? page.subarray(header + 2 * page.readUInt16BE(3), page.readUInt16BE(5)) : Buffer.alloc(0);
}

export function leftoversIn(database, file) {
	// Closing a file drops this process's locks on it, so this stays open as long as the database.
	let descriptor;
	return {
		async include(texts) {
			descriptor ??= fs.openSync(file, "r");
			const traces = [...new Set(texts)].map((text) => Buffer.from(text).subarray(0, TRACE_BYTES));
			const pageSize = database.pragma("page_size", { simple: true });
			const pages = Buffer.alloc(pageSize * PAGES_PER_READ);
			for (let position = 0; database.open; position += pages.length) {
				const { bytesRead } = await read(descriptor, pages, 0, pages.length, position);
				if (bytesRead === 0) break;
				for (let start = 0; start < bytesRead; start += pageSize) {
					const unused = unusedPart(pages.subarray(start, start + pageSize));
					if (traces.some((trace) => unused.includes(trace))) return true;
				}
			}
			return false;
		},

		remove() {
			// The working copy is as large as the book, so it must not be made in memory.
			database.pragma("temp_store = FILE");
			try {
				database.exec("vacuum");
			} finally {
				database.pragma("temp_store = MEMORY");
			}
		},

		close: () => descriptor && fs.closeSync(descriptor),
	};
}
