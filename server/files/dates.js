// Dates and times as people and spreadsheets spell them.
import { foldText } from "@reservation-book/rules";
import { DateTime, Info } from "luxon";

const LANGUAGES = ["en", "de", "fr", "es", "it", "pt", "nl", "pl", "cs", "sv", "tr", "ru", "uk"];
const YEARS_AHEAD = 10;
const A_LEAP_YEAR = 2000;
// What Apple's contacts write for a birthday with no year.
const NO_YEAR = "1604";
const SPREADSHEET_DAY_ZERO = DateTime.utc(1899, 12, 30);

const INSTANT = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d\S* ?(Z|[+-]\d\d:?\d\d)$/;
const TIME_AT_END =
	/(?:^|[\s,T])(\d\d?[:h]\d\d(?::\d\d(?:\.\d+)?)?\s*(?:[ap]\.?m\.?|uhr|h)?|\d\d?\s*[ap]m)$/i;
const TIME = /^(\d\d?)(?:[:.h]?(\d\d))?(?::\d\d(?:\.\d+)?)?\s*(?:([ap])\.?\s?m\.?|uhr|hrs?|h)?$/;

const wordsOf = (text) => foldText(text).match(/\p{L}+/gu) ?? [];

let monthsByName;
function monthNamed(word) {
	monthsByName ??= new Map([
		["sep", 9],
		["mrz", 3],
		["maerz", 3],
		...LANGUAGES.flatMap((locale) =>
			["long", "short"].flatMap((length) =>
				[Info.months(length, { locale }), Info.monthsFormat(length, { locale })].flatMap((names) =>
					names.map((name, at) => [wordsOf(name)[0], at + 1]),
				),
			),
		),
	]);
	return monthsByName.get(word);
}

const padded = (number) => String(number).padStart(2, "0");

function clockOf(text) {
	const [, hour, minute = 0, half] = TIME.exec(text.toLowerCase()) ?? [];
	if (hour === undefined || minute > 59 || (half ? hour < 1 || hour > 12 : hour > 23)) return null;
	return `${padded(half ? (hour % 12) + (half === "p" ? 12 : 0) : Number(hour))}:${padded(minute)}`;
}

function inLocalWords(text, timezone) {
	const format = "yyyy-MM-dd HH:mm";
	if (INSTANT.test(text))
		return DateTime.fromISO(text.replace(/^(.{10}) /, "$1T").replace(" ", ""), { zone: timezone }).toFormat(
			format,
		);
	// A spreadsheet's count of days, from a cell that lost its format.
	if (!/^(\d{5}([.,]\d+)?|0[.,]\d{3,})$/.test(text)) return text;
	const days = Number(text.replace(",", "."));
	const moment = SPREADSHEET_DAY_ZERO.plus({ minutes: Math.round(days * 24 * 60) });
	return moment.toFormat(Number.isInteger(days) ? "yyyy-MM-dd" : format);
}

/** "HH:mm" from a time, or from a date that ends in one. Otherwise null. */
export function readTime(written, timezone) {
	const text = inLocalWords(written, timezone);
	return clockOf(TIME_AT_END.exec(text)?.[1] ?? text);
}

/** { year?, month, day }, or { year?, pair } where only the column can tell the day from the month. */
export function dateParts(written, timezone) {
	const text = inLocalWords(written, timezone).replace(TIME_AT_END, "");
	const numbers = /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
	const [first, second, third] = numbers;
	// A weekday comes first, and "mar" is Tuesday in three languages.
	const month = numbers.length < 3 && wordsOf(text).map(monthNamed).findLast(Boolean);
	if (month)
		return first?.length === 4 ? { year: first, month, day: second } : { year: second, month, day: first };
	if (numbers.length < 2 || numbers.length > 3) return null;
	if (text.startsWith("--")) return { month: first, day: second };
	if (first.length === 4) return { year: first, month: second, day: third };
	return { year: third, pair: [Number(first), Number(second)], isDotted: /\d\. ?\d/.test(text) };
}

/** The order that a column's dates show, or else `unsettled`: the index of one that could be read both ways. */
export function orderOf(column) {
	const shows = (at) =>
		column.some((parts) => parts?.pair?.[at] > 12 && parts.pair[at] <= 31 && parts.pair[1 - at] <= 12);
	const [isDayFirst, isMonthFirst] = [shows(0), shows(1)];
	if (isDayFirst !== isMonthFirst) return { order: isDayFirst ? "dmy" : "mdy" };
	const isOpen = (parts) =>
		parts?.pair &&
		parts.pair[0] !== parts.pair[1] &&
		// No country writes the month first with dots.
		(isMonthFirst || (!parts.isDotted && parts.pair.every((number) => number >= 1 && number <= 12)));
	const unsettled = column.findIndex(isOpen);
	return unsettled < 0 ? { order: null } : { unsettled };
}

function fullYear(year, latest) {
	if (year.length !== 2) return Number(year);
	return Number(year) + (2000 + Number(year) <= latest ? 2000 : 1900);
}

/** "YYYY-MM-DD", or null if there is no such day. A birthday is never ahead, and may be "--MM-DD". */
export function dateOf(parts, { order, today, isBirthday }) {
	if (!parts || (!parts.year && !isBirthday)) return null;
	const inOrder = order === "mdy" ? parts.pair?.toReversed() : parts.pair;
	const [day, month] = (inOrder ?? [parts.day, parts.month]).map(Number);
	const latest = Number(today.slice(0, 4)) + (isBirthday ? 0 : YEARS_AHEAD);
	const hasYear = parts.year && !(isBirthday && parts.year === NO_YEAR);
	const year = hasYear ? fullYear(parts.year, latest) : A_LEAP_YEAR;
	if (!(year >= 1900 && year < 2200 && day <= 31 && month <= 12 && DateTime.utc(year, month, day).isValid))
		return null;
	return `${hasYear ? year : "-"}-${padded(month)}-${padded(day)}`;
}
