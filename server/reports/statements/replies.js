import { flag, instant, listOf, number, record, text, texts } from "../../base/shapes.js";
import { BOOKING_ROW, WITH_MONEY, WORKING } from "../replies.js";

export const STATEMENT = record({
	id: text,
	partnerId: text,
	number,
	from: text,
	to: text,
	currency: text,
	amount: number,
	adjustments: number,
	total: number,
	bookings: number,
	covers: number,
	billsMissing: number,
	state: text,
	closedAt: instant,
	sentOn: text,
	paidOn: text,
	isChanged: flag,
	canWithdraw: flag,
});

const FIGURES = record({
	date: text,
	outcome: text,
	covers: number,
	billAmount: number,
	partnerRef: text,
	amount: number,
});

const LINES = listOf(
	record({
		reservationId: text,
		date: text,
		guestName: text,
		partnerRef: text,
		statementNumber: number,
		was: FIGURES,
		is: FIGURES,
		amount: number,
		reason: text,
	}),
);

export const STATEMENT_LIST = record({
	items: listOf(STATEMENT),
	next: text,
	waiting: LINES,
	unpaid: number,
});

export const CLOSED_FOR_ALL = record({ items: listOf(STATEMENT), skipped: texts });

export const WHOLE_STATEMENT = STATEMENT.extend({
	partner: text,
	rows: listOf(BOOKING_ROW),
	totals: WITH_MONEY,
	working: WORKING,
	lines: LINES,
});
