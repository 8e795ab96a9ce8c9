// Instants are epoch milliseconds, dates are "YYYY-MM-DD" and times of day are "HH:mm".
import { DateTime, IANAZone } from "luxon";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"];

const OFFSET_BUCKET = 15 * MINUTE;
const MOST_REMEMBERED = 20_000;

// Hermes refuses some current zone names but knows their former ones.
const FORMER_ZONE_NAMES = {
	"America/Argentina/Buenos_Aires": "America/Buenos_Aires",
	"America/Nuuk": "America/Godthab",
	"Asia/Ho_Chi_Minh": "Asia/Saigon",
	"Asia/Kathmandu": "Asia/Katmandu",
	"Asia/Kolkata": "Asia/Calcutta",
	"Asia/Yangon": "Asia/Rangoon",
	"Atlantic/Faroe": "Atlantic/Faeroe",
	"Europe/Kyiv": "Europe/Kiev",
};

const CLOCK_FACE = {
	hourCycle: "h23",
	year: "numeric",
	month: "numeric",
	day: "numeric",
	hour: "numeric",
	minute: "numeric",
	second: "numeric",
};

// Asking Intl for an offset is slow, and clocks change only on a quarter hour.
class RememberingZone extends IANAZone {
	offsets = new Map();
	instants = new Map();
	clock = new Intl.DateTimeFormat("en-US", { ...CLOCK_FACE, timeZone: this.name });

	// luxon would ask for labelled parts, which Hermes on iOS only guesses. Midnight can read as 24.
	readOffset(instant) {
		const [month, day, year, hour, minute, second] = this.clock.format(instant).match(/\d+/g);
		// Some zones were once offset by odd seconds.
		return Math.round((Date.UTC(year, month - 1, day, hour % 24, minute, second) - instant) / MINUTE);
	}

	offset(instant) {
		const bucket = Math.floor(instant / OFFSET_BUCKET);
		if (!this.offsets.has(bucket)) {
			if (this.offsets.size >= MOST_REMEMBERED) this.offsets.clear();
			this.offsets.set(bucket, this.readOffset(bucket * OFFSET_BUCKET));
		}
		return this.offsets.get(bucket);
	}
}

const zones = new Map();

function zoneNamed(name) {
	if (!zones.has(name)) {
		const known = IANAZone.isValidZone(name) ? name : FORMER_ZONE_NAMES[name];
		if (!known) throw new RangeError(`Unknown time zone: ${name}`);
		zones.set(name, new RememberingZone(known));
	}
	return zones.get(name);
}

export const isTimeZone = (name) =>
	/^[a-z]/i.test(name) && (Object.hasOwn(FORMER_ZONE_NAMES, name) || IANAZone.isValidZone(name));

const digits = (count, width) => Array.from({ length: count }, (_, n) => String(n).padStart(width, "0"));
const TWO_DIGITS = digits(60, 2);
const THREE_DIGITS = digits(1000, 3);
const dayPrefixes = new Map();

/** As `toISOString`, which is several times slower, and a day's list holds over a thousand instants. */
export function toIso(instant) {
	if (instant === null) return null;
	if (!Number.isInteger(instant)) return new Date(instant).toISOString();
	const day = Math.floor(instant / DAY);
	if (!dayPrefixes.has(day)) {
		if (dayPrefixes.size >= MOST_REMEMBERED) dayPrefixes.clear();
		dayPrefixes.set(day, new Date(instant).toISOString().slice(0, -"00:00:00.000Z".length));
	}
	const time = instant - day * DAY;
	const hours = TWO_DIGITS[Math.floor(time / HOUR)];
	const minutes = TWO_DIGITS[Math.floor(time / MINUTE) % 60];
	const seconds = TWO_DIGITS[Math.floor(time / 1000) % 60];
	return `${dayPrefixes.get(day)}${hours}:${minutes}:${seconds}.${THREE_DIGITS[time % 1000]}Z`;
}

export function wallClock(instant, timezone) {
	const shifted = toIso(instant + zoneNamed(timezone).offset(instant) * MINUTE);
	return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/** A repeated time means the first. A skipped time moves forward, as the clock did. */
export function instantNear(date, time, timezone) {
	const [zone, local] = [zoneNamed(timezone), `${date}T${time}`];
	if (!zone.instants.has(local)) {
		if (zone.instants.size >= MOST_REMEMBERED) zone.instants.clear();
		const readings = DateTime.fromISO(local, { zone }).getPossibleOffsets();
		zone.instants.set(local, Math.min(...readings.map((reading) => reading.toMillis())));
	}
	return zone.instants.get(local);
}

/** Null when a clock change skips that time. */
export function instantAt(date, time, timezone) {
	const instant = instantNear(date, time, timezone);
	return wallClock(instant, timezone).time === time ? instant : null;
}

/** The instant at which clocks in the zone `to` show what those in `from` showed at this one. */
export function sameClockTime(instant, from, to) {
	const { date, time } = wallClock(instant, from);
	return instantNear(date, time, to) + (instant - Math.floor(instant / MINUTE) * MINUTE);
}

export const minutesOfDay = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const addDays = (date, days) => toIso(Date.parse(date) + days * DAY).slice(0, 10);

export const weekdayOf = (date) => WEEKDAYS[(new Date(date).getUTCDay() + 6) % 7];

// For "en" luxon has its own names of months and days. Any other locale asks Intl, which fails on iOS.
export const calendarDay = (date) => DateTime.fromISO(date, { zone: "utc", locale: "en" });

export function monthOf(date, monthsLater = 0) {
	const month = calendarDay(date).startOf("month").plus({ months: monthsLater });
	return { from: month.toISODate(), to: month.endOf("month").toISODate() };
}

/** Reads "19:30", "19.30", "1930", "19h", "7:30 pm" and the like. Null if it is no time. */
export function readTimeOfDay(typed) {
	const parts = /^(\d{1,2})[:.,h ]?(\d{2})? ?(?:([ap])\.?m?\.?)?$/i.exec(typed.trim());
	if (!parts) return null;
	const [, hourText, minutes = "00", half] = parts;
	const typedHour = Number(hourText);
	if (Number(minutes) > 59 || typedHour > (half ? 12 : 24)) return null;
	const hour = half ? (typedHour % 12) + (half.toLowerCase() === "p" ? 12 : 0) : typedHour % 24;
	return `${String(hour).padStart(2, "0")}:${minutes}`;
}

export const byStart = (a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1);
