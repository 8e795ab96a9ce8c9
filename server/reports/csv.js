import { stringify } from "csv-stringify/sync";

const DELIMITERS = { comma: ",", semicolon: ";" };

export const toCsv = (rows, columns, separator, { header = true } = {}) =>
	Buffer.from(
		stringify(rows, {
			columns,
			header,
			// Excel reads a file without the mark in the system's old code page.
			bom: header,
			delimiter: DELIMITERS[separator],
			record_delimiter: "windows",
			escape_formulas: true,
			// Keeps a cell whole even when the file is opened with the other separator.
			quoted_match: /[,;\t\r\n]/,
			cast: { boolean: String },
		}),
	);
