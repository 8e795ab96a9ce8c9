// Remembers what each file told a partner, and finds what has changed since.
// A snapshot lists rows. So that years of them fit in memory, an entry can also be { month, packed }.
import zlib from "node:zlib";
import { addDays, guestLabel, toIso } from "@reservation-book/rules";
import { sql } from "kysely";
import { all, first, inVenue, isAmong } from "../db/rows.js";
import { BATCH_ROWS } from "./batches.js";
import { compareSnapshots, lacksReference, rowAsSent, snapshotRow } from "./snapshots.js";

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

const ROW_OR_PACK = /\[(?:"(?:[^"\\]|\\.)*"|[^[\]{}"])+\]|\{[^{}]+\}/g;

// The first release packed nothing, so this parses entry by entry.
async function readLargeSnapshot(file) {
	const { text } = await first(file.select("snapshot as text"));
	const [entries, rows] = [[], []];
	for (const [json] of text.matchAll(ROW_OR_PACK)) {
		const entry = JSON.parse(json);
		if (!entry.packed) rows.push(entry);
		else entries.push(entry);
		if (rows.length === BATCH_ROWS) entries.push(...packIfMany(rows.splice(0)));
	}
	return [...entries, ...rows];
}

/** The first release remembered no references. The log knows what those corrected since `at` were. */
async function referencesBefore(ctx, at) {
	const edits = await all(
		inVenue(ctx, "activity")
			.select(["entityId", "changes"])
			.where("serviceDate", ">=", addDays(toIso(at).slice(0, 10), -2))
			.where("at", ">", at)
			.where("action", "!=", "create")
			.where("changes", "like", '%"partnerRef":%')
			.orderBy("seq", "desc"),
	);
	return new Map(edits.map(({ entityId, changes }) => [entityId, changes.partnerRef.from]));
}

function* rowsAsSent(sent, ids, read) {
	if (ids.size === 0) return;
	for (const entries of sent.values()) {
		yield read(entries)
			.filter(([id]) => ids.has(id))
			.map(rowAsSent);
	}
}

/** Where the bookings that left a file are now. Names are read afresh, so a deleted guest has none. */
async function* whereNow(db, ids) {
	for (let at = 0; at < ids.length; at += BATCH_ROWS) {
		const bookings = await all(
			db
				.selectFrom("reservations")
				.leftJoin("partners", "partners.id", "reservations.partnerId")
				.select(["reservations.id", "guestName", "guestDeleted", "serviceDate as date", "source"])
				.select(["partnerId", "partners.name as partner", "partnerRef"])
				.where(isAmong(db, "reservations.id", JSON.stringify(ids.slice(at, at + BATCH_ROWS)))),
		);
		yield bookings.map(({ guestDeleted, ...booking }) => ({
			...booking,
			guestName: guestLabel({ ...booking, guestDeleted }),
		}));
	}
}

function differences(sent, current, references) {
	const read = (entries) =>
		rowsOf(entries).map((row) => (references?.has(row[0]) ? [...row, references.get(row[0])] : row));
	const [differing, gone, fresh] = [new Set(), new Set(), []];
	let rowCount = 0;
	for (const month of [...new Set([...sent.keys(), ...current.keys()])].sort()) {
		const [then, now] = [read(sent.get(month)), rowsOf(current.get(month))];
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
		sentAs: rowsAsSent(sent, differing, read),
	};
}

/** The files made for this partner and period, newest first, each compared with the snapshot of today. */
export async function* filesMade(ctx, { partnerId, from, to }, snapshotNow) {
	const files = ctx.db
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
		const isOld = rowsOf(snapshot.slice(0, 1)).some(lacksReference);
		const since = differences(byMonth(snapshot), current, isOld ? await referencesBefore(ctx, at) : null);
		yield { at: toIso(at), staffId, format, ...since, movedTo: whereNow(ctx.db, since.removed) };
	}
}
