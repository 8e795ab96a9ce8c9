import { addDays, calendarDay, DAY, monthOf } from "@reservation-book/rules";

const lengthOf = ({ from, to }) => (Date.parse(to) - Date.parse(from)) / DAY + 1;

export const datesIn = (period) =>
	Array.from({ length: lengthOf(period) }, (_, at) => addDays(period.from, at));

/**
 * The part of a period up to today, and the same days of the period before. It must have begun.
 * Whole months go back by months, and once over they stand against whole months.
 */
export function daysToCompare({ from, to }, today) {
	const current = { from, to: to < today ? to : today };
	const isWholeMonths = from === monthOf(from).from && to === monthOf(to).to;
	const step = isWholeMonths
		? calendarDay(addDays(to, 1)).diff(calendarDay(from), "months")
		: { days: lengthOf({ from, to }) };
	const earlier = (date) => calendarDay(date).minus(step).toISODate();
	return { current, previous: { from: earlier(from), to: to < today ? addDays(from, -1) : earlier(today) } };
}
