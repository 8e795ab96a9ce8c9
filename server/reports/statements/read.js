// A partner's statements, and one statement as a report. Names are read live, so a deleted guest is blanked.
import { guestLabel, toIso } from "@reservation-book/rules";
import { getOwn } from "../../db/ownership.js";
import { atOneMoment } from "../batches.js";
import { namesIn, PARTNER_COLUMNS, takerOf } from "../bookingRows.js";
import { bookingsWithIds, isAnyChanged, reviewPeriods } from "./corrections.js";
import { describeStatement, frozenRows, getStatement, linesOn, statementsOf, unpaidOf } from "./store.js";

async function namedBookings(ctx, ids) {
	const bookings = await bookingsWithIds(ctx, ids, ["guestName", "guestDeleted", "createdBy"]);
	return new Map(bookings.map((booking) => [booking.id, booking]));
}

async function namedLines(ctx, batches) {
	const named = [];
	for await (const lines of batches) {
		const bookings = await namedBookings(
			ctx,
			lines.map(({ reservationId }) => reservationId),
		);
		for (const line of lines)
			named.push({ ...line, guestName: guestLabel(bookings.get(line.reservationId)) });
	}
	return named;
}

/** Newest first, with the corrections that wait for the next one. */
export const listStatements = (ctx, { partnerId }) =>
	atOneMoment(ctx, async (ctx) => {
		const statements = await statementsOf(ctx, partnerId);
		const linesById = new Map();
		for await (const { id, batches } of reviewPeriods(ctx, statements)) {
			linesById.set(id, await namedLines(ctx, batches));
		}
		const items = statements.map((one) =>
			describeStatement(one, statements, linesById.get(one.id).length > 0),
		);
		return {
			items: items.reverse(),
			next: null,
			waiting: [...linesById.values()].flat(),
			unpaid: unpaidOf(statements),
		};
	});

async function described(ctx, statement) {
	const statements = await statementsOf(ctx, statement.partnerId);
	return describeStatement(statement, statements, await isAnyChanged(ctx, statements, [statement]));
}

export const readStatement = (ctx, { id }) =>
	atOneMoment(ctx, async (ctx) => described(ctx, await getStatement(ctx, id)));

const SHEET_COLUMNS = [...PARTNER_COLUMNS, "line", "statementNumber", "reason"];
const EMPTY_ROW = Object.fromEntries(SHEET_COLUMNS.map((column) => [column, null]));

export async function statementReport(ctx, { id, format }) {
	const statement = await getStatement(ctx, id);
	const { partnerId, number, currency, totals } = statement;
	const lines = await namedLines(ctx, linesOn(ctx, id));
	const [{ name: partner }, staff] = [await getOwn(ctx, "partners", partnerId), await namesIn(ctx, "staff")];

	async function* bookingRows() {
		for await (const rows of frozenRows(ctx, id)) {
			const bookings = await namedBookings(
				ctx,
				rows.map((row) => row.id),
			);
			yield rows.map((row) => {
				const booking = bookings.get(row.id);
				return { ...row, guestName: guestLabel(booking), takenBy: takerOf(booking, staff), partner };
			});
		}
	}

	// A sheet has no place beside its rows, so corrections follow them, and the amounts add up to the total.
	async function* sheetRows() {
		for await (const rows of bookingRows()) {
			yield rows.map((row) => ({ ...EMPTY_ROW, ...row, line: "booking", statementNumber: number }));
		}
		const shared = { ...EMPTY_ROW, line: "adjustment", partner, partnerId, currency };
		yield lines.map((line) => ({ ...shared, ...line, id: line.reservationId }));
	}

	return {
		columns: SHEET_COLUMNS,
		batches: ["json", "pdf"].includes(format) ? bookingRows() : sheetRows(),
		summary: async () => ({
			...(await described(ctx, statement)),
			closedAt: toIso(statement.closedAt),
			partner,
			totals,
			working: totals.working,
			lines,
		}),
		layout: "statementPdf",
	};
}
