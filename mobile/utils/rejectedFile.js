import Papa from "papaparse";
import { t } from "../src/config/i18n";

const DELIMITERS = { comma: ",", semicolon: ";" };

/** An import's rejected rows as a CSV file that can be mended and imported in its turn. */
export function rejectedFile({ rejected, reading }, separator) {
	const titles = reading.columns.map(({ title, field }) => title || (field ?? ""));
	// The cause comes first, since a row may be longer than the titles.
	const rows = [
		[t("imports.cause"), ...titles],
		...rejected.map(({ message, cells }) => [message, ...cells]),
	];
	const text = Papa.unparse(rows, { delimiter: DELIMITERS[separator], escapeFormulae: /^[-=+@\t\r]/ });
	// Excel reads a file without the mark in the system's old code page.
	return {
		name: "rejected-rows.csv",
		type: "text/csv",
		bytes: new TextEncoder().encode(`\uFEFF${text}\r\n`),
	};
}
