// What the app shows must not depend on the phone's Intl. These tests run with one that answers as Hermes' does.
import fs from "node:fs";
import path from "node:path";
import { instantAt, isTimeZone, noteField, toIso, wallClock } from "@reservation-book/rules";
import { DateTime } from "luxon";
import { Platform } from "react-native";
import { formatDay, formatMoment, formatPeople, formatPeriod } from "../utils/format";
import { countryOptions } from "../utils/venueForm";

test("the stand-in has Hermes' known faults", () => {
	const heading = DateTime.fromISO("2027-01-06", { locale: "en-GB" }).toFormat("ccc d LLL");
	expect(heading).toBe(Platform.select({ ios: "null 6 null", android: "Wed 6 Jan" }));
	expect([Intl.RelativeTimeFormat, Intl.DisplayNames, Intl.Locale]).toEqual([
		undefined,
		undefined,
		undefined,
	]);
	const timeZone = Platform.select({ ios: "Asia/Kolkata", android: "Europe/Kyiv" });
	expect(() => new Intl.DateTimeFormat("en", { timeZone })).toThrow("timeZone");
});

test("days and months are named", () => {
	expect(formatDay("2027-01-06")).toBe("Wed 6 Jan");
	expect(formatDay("2027-09-05", "cccc d LLLL")).toBe("Sunday 5 September");
	expect(formatPeriod({ from: "2027-08-01", to: "2027-09-30" })).toBe("1 Aug 2027 – 30 Sep 2027");
	expect(formatMoment("2027-03-31T22:05:00Z", { timezone: "Europe/Berlin" })).toBe("1 Apr 2027, 00:05");
});

test.each([
	["Europe/Berlin", "2027-07-15", "00:30", "2027-07-14T22:30:00.000Z"],
	["Europe/Berlin", "2027-10-31", "02:30", "2027-10-31T00:30:00.000Z"],
	["America/St_Johns", "2027-12-31", "23:59", "2028-01-01T03:29:00.000Z"],
	["Asia/Kolkata", "2027-01-06", "00:00", "2027-01-05T18:30:00.000Z"],
	["Europe/Kyiv", "2027-01-06", "19:00", "2027-01-06T17:00:00.000Z"],
	["UTC", "2027-01-06", "12:00", "2027-01-06T12:00:00.000Z"],
])("in %s, %s %s is %s", (zone, date, time, instant) => {
	expect(isTimeZone(zone)).toBe(true);
	expect(toIso(instantAt(date, time, zone))).toBe(instant);
	expect(wallClock(Date.parse(instant), zone)).toEqual({ date, time });
});

test("a zone's offset needs no labelled parts", () => {
	const { DateTimeFormat } = Intl;
	const unlabelled = jest.spyOn(Intl, "DateTimeFormat").mockImplementation((...args) => {
		const { format } = new DateTimeFormat(...args);
		return { format, formatToParts: (date) => [{ type: "literal", value: format(date) }] };
	});
	const clock = wallClock(Date.parse("2027-01-06T10:00Z"), "Asia/Tokyo");
	unlabelled.mockRestore();
	expect(clock).toEqual({ date: "2027-01-06", time: "19:00" });
});

test("numbers and lists read as English on a phone in another language", () => {
	expect([0, 1, 2].map(formatPeople)).toEqual(["0 guests", "1 guest", "2 guests"]);
	const { error } = noteField("Enter a note.").safeParse("x".repeat(100_000));
	expect(error.issues[0].message).toMatch(/^Use at most \d{1,2},\d{3} characters\.$/);
	const countries = countryOptions().map(({ value }) => value);
	expect(countries.slice(0, 3)).toEqual(["AF", "AX", "AL"]);
});

test("nothing new asks Intl", () => {
	const ASKS_INTL =
		/\bIntl\.\w+|\.(toLocale\w+|localeCompare|formatToParts|toRelative\w*|toHuman|setLocale)\(|\bInfo\.\w+\(|\blocale: "(?!en")/g;
	const root = path.join(__dirname, "../..");
	const folders = ["app", "components", "constants", "hooks", "services", "src", "utils"];
	const uses = ["rules/src", ...folders.map((folder) => `mobile/${folder}`)]
		.flatMap((folder) =>
			fs.readdirSync(path.join(root, folder), { recursive: true }).map((file) => `${folder}/${file}`),
		)
		.filter((file) => /(?<!\.web)\.jsx?$/.test(file))
		.flatMap((file) => {
			const code = fs.readFileSync(path.join(root, file), "utf8").replace(/^\s*\/\/.*/gm, "");
			return (code.match(ASKS_INTL) ?? []).map((use) => `${file}: ${use}`);
		});
	expect(uses.sort()).toEqual([
		"rules/src/placement.js: Intl.Collator",
		"rules/src/time.js: Intl.DateTimeFormat",
	]);
});
