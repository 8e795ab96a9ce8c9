// A birthday is "YYYY-MM-DD", or "--MM-DD" when the year is not known.
import { addDays, calendarDay, WEEKDAYS, weekdayOf } from "./time.js";

const A_LEAP_YEAR = "2000";
const NEAR_DAYS = 3;
const MONTHS = Array.from({ length: 12 }, (_, months) =>
	calendarDay("2000-01-01").plus({ months }).toFormat("LLLL").toLowerCase(),
);
const NO_BIRTHDAY = { problem: "Enter a day that exists, like 14 March or 14 March 1990." };

export const hasYear = (birthday) => !birthday.startsWith("--");

/** The birthday as a date, in a leap year if it has none. */
export const birthdayAsDate = (birthday) => (hasYear(birthday) ? birthday : A_LEAP_YEAR + birthday.slice(1));

/** Whether the birthday is in the date's week from Monday to Sunday, or within three days of the date. */
export function hasBirthdayNear(birthday, date) {
	if (!birthday) return false;
	const sinceMonday = WEEKDAYS.indexOf(weekdayOf(date));
	const first = addDays(date, -Math.max(sinceMonday, NEAR_DAYS)).slice(-5);
	const last = addDays(date, Math.max(6 - sinceMonday, NEAR_DAYS)).slice(-5);
	const day = birthday.replace(/02-29$/, "02-28").slice(-5);
	return first <= last ? day >= first && day <= last : day >= first || day <= last;
}

function partsOf(text) {
	const numbers = text.match(/\d+/g) ?? [];
	const word = /\p{L}{3,}/u.exec(text.replace(/^the /, ""))?.[0];
	const [first, second, third] = numbers;
	if (numbers.length > (word ? 2 : 3)) return {};
	if (word) {
		const month = MONTHS.findIndex((name) => name.startsWith(word)) + 1;
		return first?.length === 4 ? { year: first, month, day: second } : { year: second, month, day: first };
	}
	if (text.startsWith("--") && !third) return { month: first, day: second };
	if (first?.length === 4) return { year: first, month: second, day: third };
	if (second > 12) return { year: third, month: first, day: second };
	// No country writes the month first with dots.
	const isOpen = first <= 12 && Number(first) !== Number(second) && !text.includes(".");
	return { year: third, month: second, day: first, isOpen };
}

/** Returns { birthday } for "14.3.", "March 14th", "14/03/90" and the like, or else { problem }. */
export function readBirthday(typed, today) {
	const { year, month, day, isOpen } = partsOf(typed.normalize("NFKC").trim().toLowerCase());
	if (!month || !day) return NO_BIRTHDAY;
	const monthAndDay = [month, day].map((number) => String(number).padStart(2, "0")).join("-");
	const century = year?.length === 2 ? (`20${year}-${monthAndDay}` <= today ? "20" : "19") : "";
	const birthday = `${year ? century + year : "-"}-${monthAndDay}`;
	if (!/^(\d{4}|-)-\d\d-\d\d$/.test(birthday) || !calendarDay(birthdayAsDate(birthday)).isValid)
		return NO_BIRTHDAY;
	return isOpen
		? { problem: "Day and month could be either way round. Name the month, like 3 April." }
		: { birthday };
}
