// SQLite zeroes a deleted row, but not the stale copies left in a page's unused middle when rows moved
// between pages. Its only cure is `vacuum`, which stops every booking, so those middles are zeroed here.
import fs from "node:fs";
import { promisify } from "node:util";
import { sizeOf } from "./sqliteFile.js";

const [read, sync] = [fs.read, fs.fdatasync].map(promisify);

const PAGES_PER_READ = 1024;
// The end of a stale copy may have been written over.
const TRACE_BYTES = 16;
// By page type: https://www.sqlite.org/fileformat.html#b_tree_pages
const HEADER_BYTES = { 2: 12, 5: 12, 10: 8, 13: 8 };
// Other pages start with a page number, which from here on could be taken for a type.
const MOST_PAGES = 2 ** 25;

function unusedPart(page) {
	const header = HEADER_BYTES[page[0]];
	return header
		? page.subarray(header + 2 * page.readUInt16BE(3), page.readUInt16BE(5))
		: page.subarray(0, 0);
}

export function leftoversIn(database, file) {
	// Closing a file drops this process's locks on it, so this stays open as long as the database.
	let descriptor;
	const setting = (name) => database.pragma(name, { simple: true });

	function zeroInFile(positions) {
		// While the -wal is empty and the write lock is ours, nothing else writes to the file.
		if (sizeOf(`${file}-wal`) > 0) return false;
		if (setting("page_count") >= MOST_PAGES) throw new Error("The file is too large to be cleared.");
		// Its map pages could be taken for pages of a table.
		if (setting("auto_vacuum")) throw new Error("A file with auto_vacuum on cannot be cleared.");
		const page = Buffer.alloc(setting("page_size"));
		for (const position of positions) {
			if (fs.readSync(descriptor, page, 0, page.length, position) < page.length) continue;
			const unused = unusedPart(page).fill(0);
			fs.writeSync(descriptor, unused, 0, unused.length, position + unused.byteOffset - page.byteOffset);
		}
		// A cached page would bring its stale copy back. A commit makes other connections drop theirs.
		database.pragma("shrink_memory");
		database.pragma(`user_version = ${setting("user_version")}`);
		return true;
	}

	return {
		/** Where the pages with a stale copy of one of these texts start. */
		async find(texts) {
			descriptor ??= fs.openSync(file, "r+");
			const traces = [...new Set(texts)].map((text) => Buffer.from(text).subarray(0, TRACE_BYTES));
			const pageSize = setting("page_size");
			const [pages, zeros] = [Buffer.alloc(pageSize * PAGES_PER_READ), Buffer.alloc(pageSize)];
			const found = [];
			for (let position = 0; database.open; position += pages.length) {
				const { bytesRead } = await read(descriptor, pages, 0, pages.length, position);
				if (bytesRead === 0) break;
				for (let start = 0; start < bytesRead; start += pageSize) {
					const unused = unusedPart(pages.subarray(start, start + pageSize));
					if (unused.compare(zeros, 0, unused.length) === 0) continue;
					if (traces.some((trace) => unused.includes(trace))) found.push(position + start);
				}
			}
			return found;
		},

		/** Call it straight after a checkpoint. It gives false if another process has written since. */
		zero: (positions) => database.transaction(zeroInFile).immediate(positions),

		sync: () => sync(descriptor),

		/** The file's `user_version` counts the deletions that it has been cleared of. */
		clearedCount: () => setting("user_version"),

		countCleared: database.transaction((deletions) =>
			database.exec(`pragma user_version = ${setting("user_version") + deletions}`),
		).immediate,

		close: () => descriptor && fs.closeSync(descriptor),
	};
}
