// Writes any report in any format. A report has:
//   columns   the keys of a row that a spreadsheet shows, in order. columnTypes.js says what they hold
//   plainPhones   the columns whose phone numbers a CSV gives without the guard against formulas, if any
//   batches   its rows, as arrays that are read once
//   summary   () → what goes beside the rows, such as totals. Called after the last batch
//   layout    the name of its PDF layout
//   kept      () → what to store about a file that is handed out, if anything
import { plainMoney } from "@reservation-book/rules";
import { stringify } from "csv-stringify/sync";
import { atOneMoment } from "./batches.js";
import { COLUMN_TYPES, currencyOfRow } from "./columnTypes.js";
import { assertRowsFit } from "./rowLimits.js";
import { Spool } from "./spool.js";

// A spreadsheet that expects semicolons does so because its decimal mark is the comma.
const MARKS = { comma: { delimiter: ",", decimal: "." }, semicolon: { delimiter: ";", decimal: "," } };

const ONLY_PHONES = /^\+\d+( \+\d+)*$/;

async function csv(out, { columns, plainPhones, batches }, { separator }, { venue }) {
	const { delimiter, decimal } = MARKS[separator];
	const moneyColumns = columns.filter((key) => COLUMN_TYPES[key] === "money");
	function withMoney(row) {
		const filled = moneyColumns.filter((key) => typeof row[key] === "number");
		const figure = (key) => plainMoney(row[key], currencyOfRow(row, venue)).replace(".", decimal);
		return { ...row, ...Object.fromEntries(filled.map((key) => [key, { figure: figure(key) }])) };
	}
	const options = {
		columns,
		delimiter,
		record_delimiter: "windows",
		escape_formulas: true,
		// Keeps a cell whole even when the file is opened with the other separator.
		quoted_match: /[,;\t\r\n]/,
		cast: {
			boolean: String,
			...(plainPhones && {
				string: (value, { column }) =>
					plainPhones.includes(column) && ONLY_PHONES.test(value) ? { value, escape_formulas: false } : value,
			}),
			// An amount's minus sign starts no formula.
			object: ({ figure }) => (figure.startsWith("-") ? { value: figure, escape_formulas: false } : figure),
		},
	};
	// Excel reads a file without the mark in the system's old code page.
	out.write(stringify([], { ...options, header: true, bom: true }));
	for await (const rows of batches) out.write(stringify(rows.map(withMoney), options));
}

const isGenerator = (value) => typeof value?.next === "function";

/** A generator stands for a list. It yields batches of items, or single records that hold more generators. */
async function writeList(out, parts) {
	let comma = "";
	out.write("[");
	for await (const part of parts) {
		if (part.length === 0) continue;
		out.write(comma);
		if (Array.isArray(part)) out.write(JSON.stringify(part).slice(1, -1));
		else await writeRecord(out, part);
		comma = ",";
	}
	out.write("]");
}

async function writeFields(out, record, opening) {
	let text = opening;
	for (const [at, [key, value]] of Object.entries(record).entries()) {
		text += `${at === 0 ? "" : ","}"${key}":${isGenerator(value) ? "" : JSON.stringify(value)}`;
		if (!isGenerator(value)) continue;
		out.write(text);
		text = "";
		await writeList(out, value);
	}
	if (text) out.write(text);
}

async function writeRecord(out, record) {
	await writeFields(out, record, "{");
	out.write("}");
}

async function json(out, { batches, summary }) {
	await writeFields(out, { rows: batches }, "{");
	await writeFields(out, await summary(), ",");
	out.write("}");
}

// The rows of a PDF or a workbook are limited, so they can all be held, and the slow step keeps no transaction open.
async function everyRow(batches, format) {
	const rows = [];
	for await (const batch of batches) {
		rows.push(...batch);
		assertRowsFit(format, rows.length);
	}
	return rows;
}

async function xlsx(out, { columns, batches }) {
	const rows = await everyRow(batches, "xlsx");
	return async ({ venue }) => out.write(await (await import("./excel.js")).workbookOf(columns, rows, venue));
}

async function pdf(out, { batches, summary, layout }, request) {
	const report = { rows: await everyRow(batches, "pdf"), ...(await summary()) };
	return async (ctx) => out.write(await (await import("./pdf/layouts.js"))[layout](ctx, request, report));
}

/** Each takes (out, report, request, ctx), and may return a last step to run once the database is let go. */
const WRITERS = { csv, json, pdf, xlsx };

/** Makes a job of `describe(ctx, request)`, which gives a report. */
export const written = (describe) => async (ctx, request) => {
	const out = new Spool();
	let rowCount = 0;
	async function* counted(batches) {
		for await (const rows of batches) {
			rowCount += rows.length;
			yield rows;
		}
	}
	const { lastStep, kept } = await atOneMoment(ctx, async (ctx) => {
		const report = await describe(ctx, request);
		const write = WRITERS[request.format];
		return {
			...report,
			lastStep: await write(out, { ...report, batches: counted(report.batches) }, request, ctx),
		};
	});
	await lastStep?.(ctx);
	return { spool: out.finish(), rowCount, ...kept?.() };
};
