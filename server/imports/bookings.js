// Brings upcoming bookings in from a file, under the rules of any other booking.
import {
	addDays,
	bestTables,
	blocksOn,
	clashesWith,
	freeTables,
	overlapMessage,
	overlaps,
	tableNames,
	takenSpansByTable,
	withoutBlocked,
} from "@reservation-book/rules";
import { write } from "../activity/write.js";
import { all, inVenue, update } from "../db/rows.js";
import { takenSpansOn } from "../reservations/active.js";
import { assertPartnerFits, assertPlaceable } from "../reservations/checks.js";
import { takeBooking } from "../reservations/create.js";
import { blocksDuring } from "../venue/blocks.js";
import { activeTables } from "../venue/tables.js";
import { importRows, outcomeOf } from "./batches.js";
import {
	BOOKINGS_FILE,
	isNoBooking,
	partnerNamed,
	readBooking,
	refusal,
	sampleOf,
	tablesNamed,
} from "./bookingsFile.js";
import { everyBookingOn, fingerprintOf, idFor, isOwnBooking, isSameParty } from "./bookingsKnown.js";
import { movedRowCheck } from "./bookingsMoved.js";

function oncePerDate(load) {
	const loaded = new Map();
	return (date) => loaded.get(date) ?? loaded.set(date, load(date)).get(date);
}

/** The book as a batch finds it. Staff may change it before the next. */
const bookFor = async (ctx) => ({
	tables: await activeTables(ctx),
	partners: await all(inVenue(ctx, "partners").select(["id", "name", "archived"])),
	bookingsOn: oncePerDate((date) => everyBookingOn(ctx, date)),
	takenOn: oncePerDate((date) => takenSpansOn(ctx, date)),
});

function attributionOf({ partner, source }, { partnerRef }, partners) {
	if (partner) return { source: "partner", partnerId: partnerNamed(partner, partners).id };
	if (source?.toLowerCase() === "partner") throw refusal("The source is a partner, but none is named.");
	return {
		source: source?.toLowerCase() === "online" ? "online" : "phone",
		// Only a partner's booking has a reference, and the guest may still quote the old system's.
		partnerRef: null,
		note: partnerRef && `Reference: ${partnerRef}`,
	};
}

class BookingImport {
	/** What the file has added so far, by service date. In a dry run the database has none of it. */
	added = new Map();
	/** By fingerprint: the first row of each party, and what it asked for. */
	firstRows = new Map();
	/** Bookings that stand for a row, and so for no other. */
	claimed = new Set();

	constructor(isDryRun) {
		this.isDryRun = isDryRun;
	}

	/** Rows that name a table go first, so that no table chosen here is one that they need. */
	arrange({ reading, rows }, venue) {
		const hasTimeColumn = reading.columns.some(({ field }) => field === "time");
		this.read = (values) => readBooking(values, venue, hasTimeColumn);
		const arranged = [...rows].sort((a, b) => !a.values.tables - !b.values.tables);
		this.assertNotMoved = movedRowCheck(arranged, this.read);
		return { reading, rows: arranged };
	}

	addedDuring(visit) {
		return [-1, 0, 1]
			.flatMap((days) => this.added.get(addDays(visit.serviceDate, days)) ?? [])
			.filter((other) => overlaps(other, visit));
	}

	async tablesFor(ctx, book, visit, cell) {
		const [added, blocks] = [this.addedDuring(visit), await blocksDuring(ctx, visit)];
		if (cell) {
			const tables = tablesNamed(cell, book.tables);
			const tableIds = tables.map(({ id }) => id);
			const clashes = clashesWith({ ...visit, tableIds }, added);
			if (clashes.length > 0)
				throw refusal(`${overlapMessage(clashes, ctx.venue, tables)} See row ${clashes[0].row}.`);
			// Staff may book a blocked table after a warning, which nobody would see here.
			if (blocksOn(tableIds, visit, blocks).length > 0)
				throw refusal(`${tableNames(tables)} is blocked then.`);
			return tables;
		}
		const unbooked = freeTables(book.tables, await book.takenOn(visit.serviceDate), visit);
		const free = withoutBlocked(freeTables(unbooked, takenSpansByTable(added, ctx), visit), visit, blocks);
		const best = bestTables(free, visit.partySize, { floor: book.tables });
		if (!best) throw refusal(`No table for ${visit.partySize} is free then.`);
		return best;
	}

	async isTypedIn(book, wanted) {
		const same = (await book.bookingsOn(wanted.serviceDate)).find(
			(saved) => !this.claimed.has(saved.id) && isSameParty(saved, wanted),
		);
		if (same) this.claimed.add(same.id);
		return Boolean(same);
	}

	async add(ctx, booking, fingerprint) {
		if (this.isDryRun) {
			await assertPartnerFits(ctx, booking);
			await assertPlaceable(ctx, booking);
		} else {
			await takeBooking(ctx, booking);
			await update(ctx.db, "reservations", booking.id, { requestHash: fingerprint });
		}
		if (!this.added.has(booking.serviceDate)) this.added.set(booking.serviceDate, []);
		this.added.get(booking.serviceDate).push(booking);
	}

	async addIfNew(ctx, book, { row, values }, wanted, fingerprint) {
		const { id, isSaved } = await idFor(ctx, wanted, fingerprint);
		if (isSaved) this.claimed.add(id);
		if (isSaved || (await this.isTypedIn(book, wanted))) return "unchanged";
		if (wanted.startAt < ctx.now) throw refusal("This time has passed. Only upcoming bookings are imported.");
		await this.assertNotMoved(ctx, values, wanted, fingerprint);
		const attribution = attributionOf(values, wanted, book.partners);
		const tableIds = (await this.tablesFor(ctx, book, wanted, values.tables)).map((table) => table.id);
		await this.add(ctx, { ...wanted, ...attribution, id, row, tableIds, status: "confirmed" }, fingerprint);
		this.claimed.add(id);
		return "added";
	}

	async takeRow(ctx, book, { row, values }) {
		if (isNoBooking(values)) return null;
		if (await isOwnBooking(ctx, values.id)) return "unchanged";
		const wanted = this.read(values);
		const fingerprint = fingerprintOf(wanted, values.id);
		const first = this.firstRows.get(fingerprint);
		if (first) {
			if (first.partySize === wanted.partySize && first.tables === values.tables) return "unchanged";
			throw refusal(
				`Row ${first.row} books this guest at the same time. Join the two rows, or change one's name.`,
			);
		}
		const outcome = await this.addIfNew(ctx, book, { row, values }, wanted, fingerprint);
		this.firstRows.set(fingerprint, { row, partySize: wanted.partySize, tables: values.tables });
		return outcome;
	}

	async take(ctx, rows) {
		const [book, outcomes] = [await bookFor(ctx), []];
		for (const row of rows) outcomes.push(await outcomeOf(() => this.takeRow(ctx, book, row)));
		return outcomes;
	}
}

export async function importBookings(ctx, input) {
	const { dryRun } = input.query;
	const job = new BookingImport(dryRun);
	const take = (rows) => (dryRun ? job.take(ctx, rows) : write(ctx, (ctx) => job.take(ctx, rows)));
	const files = { read: async (...request) => job.arrange(await ctx.files.read(...request), ctx.venue) };
	const result = await importRows({ ...ctx, files }, input, BOOKINGS_FILE, take);
	return {
		...result,
		rejected: result.rejected.sort((a, b) => a.row - b.row),
		samples: result.samples.map(({ row, values }) => ({ row, values: sampleOf(values, ctx.venue) })),
	};
}
