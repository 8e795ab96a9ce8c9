// Reads exports back with parsers other than the ones that wrote them.
import { parse } from "csv-parse/sync";
import { readSheet } from "read-excel-file/node";
import { extractText, getDocumentProxy } from "unpdf";

// PDF.js looks for this global, which Node has from version 22.
globalThis.Iterator ??= { prototype: Object.getPrototypeOf(Object.getPrototypeOf([].values())) };

export const readCsv = (bytes, delimiter = ",") => parse(bytes, { bom: true, columns: true, delimiter });

/** Each page's text, on one line. */
export async function readPdfPages(bytes) {
	const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
	const { text } = await extractText(document);
	return text.map((page) => page.replace(/\s+/g, " "));
}

export const readPdf = async (bytes) => (await readPdfPages(bytes)).join(" ");

/** The band of figures at the head of a report. */
export function totalsInPdf(text) {
	const band = /(\d+) Bookings (\d+) Came (\d+) No-shows (\d+) Cancelled (\d+) Open (\d+) Covers/.exec(text);
	const [bookings, came, noShows, cancelled, open, covers] = band.slice(1).map(Number);
	const unresolved = Number(/Unresolved: (\d+)/.exec(text)?.[1] ?? 0);
	return { bookings, came, noShows, cancelled, open, covers, unresolved };
}

/** Each row as a record, with dates as Date. */
export async function readExcel(bytes) {
	const [header, ...rows] = await readSheet(bytes);
	return rows.map((row) => Object.fromEntries(header.map((key, at) => [key, row[at]])));
}
