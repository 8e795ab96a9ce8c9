// The reports' previews are written piece by piece in their own thread, so a test holds them to these shapes.
import { STATUSES } from "@reservation-book/rules";
import { flag, listOf, number, record, text, texts } from "../base/shapes.js";

const counts = (...names) => Object.fromEntries(names.map((name) => [name, number]));

const TOTALS = record({
	...counts("bookings", "covers", "unresolved"),
	byStatus: record(counts(...STATUSES)),
});
export const WORKING = listOf(record({ from: text, kind: text, ...counts("rate", "quantity", "amount") }));
export const WITH_MONEY = TOTALS.extend({
	...counts("amount", "billsMissing"),
	working: WORKING,
});
const OUTCOMES = TOTALS.extend(
	counts("came", "noShows", "cancelled", "open", "amount", "billsMissing", "unpaid"),
);

const FIGURES = record(counts("covers", "bookings", "noShowRate", "averagePartySize", "turnover"));
const DATED_FIGURES = FIGURES.extend({ from: text, to: text });

export const STATISTICS = FIGURES.extend({
	bookingsAfterToday: number,
	comparison: record({ current: DATED_FIGURES, previous: DATED_FIGURES }),
	byDay: listOf(record({ date: text, ...counts("bookings", "covers") })),
	bySource: listOf(record({ source: text, ...counts("bookings", "covers") })),
	byStaff: listOf(record({ staffId: text, name: text, ...counts("bookings", "covers") })),
});

const ROW_AS_SENT = record({
	id: text,
	date: text,
	time: text,
	partySize: number,
	covers: number,
	status: text,
	partnerRef: text,
	outcome: text,
	billAmount: number,
	amount: number,
	currency: text,
});

export const BOOKING_ROW = ROW_AS_SENT.extend({
	guestName: text,
	partner: text,
	takenBy: text,
	createdAt: text,
	source: text,
	partnerId: text,
	startAt: text,
	unresolved: flag,
	replacedBy: text,
	needsBill: flag,
	billMissing: flag,
});

const FILE_MADE = record({
	at: text,
	staffId: text,
	format: text,
	rowCount: number,
	added: texts,
	changed: texts,
	removed: texts,
	sentAs: listOf(ROW_AS_SENT),
	movedTo: listOf(
		record({
			id: text,
			guestName: text,
			date: text,
			source: text,
			partnerId: text,
			partner: text,
			partnerRef: text,
		}),
	),
});

const PREVIEWS = [
	record({ rows: listOf(BOOKING_ROW), totals: WITH_MONEY, exports: listOf(FILE_MADE) }),
	record({
		rows: listOf(
			OUTCOMES.extend({
				partnerId: text,
				partner: text,
				archived: flag,
				currency: text,
				state: text,
				statementId: text,
			}),
		),
		totals: OUTCOMES,
	}),
	record({ rows: listOf(BOOKING_ROW.extend({ tables: text })), totals: WITH_MONEY, stats: STATISTICS }),
];

export const REPORT_PREVIEW = { schema: { anyOf: PREVIEWS.map(({ schema }) => schema) } };
