// Remembers what each file told a partner, and finds what has changed since.
// A snapshot lists rows. So that years of them fit in memory, an entry can also be { month, packed }.
import zlib from "node:zlib";
import { toIso } from "@reservation-book/rules";
import { sql } from "kysely";
import { all, first } from "../db/rows.js";
import { BATCH_ROWS } from "./batches.js";
import { compareSnapshots, snapshotRow } from "./snapshots.js";

const SMALL_SNAPSHOT_BYTES = 20_000;

function byMonth(entries) {
	const months = new Map();
	for (const entry of entries) {
		const month = entry.month ?? entry[1].slice(0, 7);
		if (months.has(month)) months.get(month).push(entry);
		else months.set(month, [entry]);
	}
	return months;
}

const pack = ([month, rows]) => ({
	month,
	packed: zlib.deflateRawSync(JSON.stringify(rows)).toString("base64"),
});

const unpack = ({ packed }) => JSON.parse(zlib.inflateRawSync(Buffer.from(packed, "base64")));

function rowsOf(entries = []) {
	const rows = [];
	for (const entry of entries) {
		if (entry.packed) rows.push(...unpack(entry));
		else rows.push(entry);
	}
	return rows;
}

const packIfMany = (rows) => (rows.length < BATCH_ROWS ? rows : [...byMonth(rows)].map(pack));

/** A batch of a report's rows, as entries of its snapshot. */
export const snapshotEntries = (batch) => packIfMany(batch.map(snapshotRow));

// The first release packed nothing, so this parses entry by entry. No value in them holds a bracket.
async function readLargeSnapshot(file) {
	const { text } = await first(file.select("snapshot as text"));
	const [entries, rows] = [[], []];
	for (const [json] of text.matchAll(/\[[^[\]{}]+\]|\{[^{}]+\}/g)) {
		const entry = JSON.parse(json);
		if (!entry.packed) rows.push(entry);
		else entries.push(entry);
		if (rows.length === BATCH_ROWS) entries.push(...packIfMany(rows.splice(0)));
	}
	return [...entries, ...rows];
}

function* rowsAsSent(sent, ids) {
	if (ids.size === 0) return;
	for (const entries of sent.values()) {
		yield rowsOf(entries)
			.filter(([id]) => ids.has(id))
			.map(([id, date, time, partySize, covers, status]) => ({ id, date, time, partySize, covers, status }));
	}
}

function differences(sent, current) {
	const [differing, gone, fresh] = [new Set(), new Set(), []];
	let rowCount = 0;
	for (const month of [...new Set([...sent.keys(), ...current.keys()])].sort()) {
		const [then, now] = [rowsOf(sent.get(month)), rowsOf(current.get(month))];
		const { added, changed, removed } = compareSnapshots(then, now);
		rowCount += then.length;
		for (const id of [...changed, ...removed]) differing.add(id);
		for (const id of removed) gone.add(id);
		for (const id of [...added, ...changed]) fresh.push(id);
	}
	// A booking that left one month for another has changed, and is not removed.
	for (const id of fresh) gone.delete(id);
	return {
		rowCount,
		added: fresh.filter((id) => !differing.has(id)),
		changed: fresh.filter((id) => differing.has(id)),
		removed: [...gone],
		sentAs: rowsAsSent(sent, differing),
	};
}

/** The files made for this partner and period, newest first, each compared with the snapshot of today. */
export async function* filesMade({ db }, { partnerId, from, to }, snapshotNow) {
	const files = db
		.selectFrom("partnerFiles")
		.where("partnerId", "=", partnerId)
		.where("fromDate", "=", from)
		.where("toDate", "=", to);
	// Large snapshots are read one at a time.
	const ifSmall = sql`case when octet_length(snapshot) < ${sql.lit(SMALL_SNAPSHOT_BYTES)} then snapshot end`;
	const listed = files.select(["seq", "at", "staffId", "format", ifSmall.as("snapshot")]);
	const current = byMonth(snapshotNow);
	for (const file of await all(listed.orderBy("seq", "desc"))) {
		const snapshot = file.snapshot ?? (await readLargeSnapshot(files.where("seq", "=", file.seq)));
		const { at, staffId, format } = file;
		yield { at: toIso(at), staffId, format, ...differences(byMonth(snapshot), current) };
	}
}
