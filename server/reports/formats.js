// Writes any report in any format. A report has:
//   columns   the keys of a row that a spreadsheet shows, in order
//   batches   its rows, as arrays that are read once
//   summary   () → what goes beside the rows, such as totals. Called after the last batch
//   layout    the name of its PDF layout
//   kept      () → what to store about a file that is handed out, if anything
import { stringify } from "csv-stringify/sync";
import { atOneMoment } from "./batches.js";
import { Spool } from "./spool.js";

const DELIMITERS = { comma: ",", semicolon: ";" };

async function csv(out, { columns, batches }, { separator }) {
	const options = {
		columns,
		delimiter: DELIMITERS[separator],
		record_delimiter: "windows",
		escape_formulas: true,
		// Keeps a cell whole even when the file is opened with the other separator.
		quoted_match: /[,;\t\r\n]/,
		cast: { boolean: String },
	};
	// Excel reads a file without the mark in the system's old code page.
	out.write(stringify([], { ...options, header: true, bom: true }));
	for await (const rows of batches) out.write(stringify(rows, options));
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

// A PDF's rows are limited, so they can all be held, and the slow drawing keeps no transaction open.
async function pdf(out, { batches, summary, layout }, request) {
	const rows = [];
	for await (const batch of batches) rows.push(...batch);
	const report = { rows, ...(await summary()) };
	return async (ctx) => out.write(await (await import("./pdf/layouts.js"))[layout](ctx, request, report));
}

/** Each takes (out, report, request), and may return a last step to run once the database is let go. */
const WRITERS = { csv, json, pdf };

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
			lastStep: await write(out, { ...report, batches: counted(report.batches) }, request),
		};
	});
	await lastStep?.(ctx);
	return { spool: out.finish(), rowCount, ...kept?.() };
};
