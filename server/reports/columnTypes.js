// A column holds the same kind of value in every report. One not listed is text, a count or a flag.
export const COLUMN_TYPES = {
	date: "date",
	birthday: "date",
	lastVisitOn: "date",
	time: "time",
	createdAt: "instant",
	startAt: "instant",
	amount: "money",
	billAmount: "money",
	unpaid: "money",
};

/** A statement's rows keep the currency that it was closed in. */
export const currencyOfRow = (row, venue) => row.currency ?? venue.currency;
