// A call event, in the spellings that phone systems use.
import { lineField, optionalLineField, typedNumber } from "@reservation-book/rules";
import { DateTime } from "luxon";
import { z } from "zod";

const DIRECTIONS = { in: "in", inbound: "in", incoming: "in", out: "out", outbound: "out", outgoing: "out" };
const LONGEST_CALL_SEC = 1_000_000;
const YEAR_2200_SEC = 7_258_118_400;

const asText = (field) => z.preprocess((value) => (typeof value === "number" ? String(value) : value), field);

const unlessBlank = (field) =>
	z.preprocess((value) => (value === "" ? null : value), field.nullable()).optional();

/** ISO 8601, RFC 2822 or Unix time. A time without an offset is the venue's. Null if unreadable. */
export function readCallTime(text, zone) {
	const unix = Number(text);
	const readings = /^\d{9,}(\.\d+)?$/.test(text)
		? [DateTime.fromMillis(Math.round(unix < YEAR_2200_SEC ? unix * 1000 : unix))]
		: [
				DateTime.fromISO(text.replace(/^(\S{10}) /, "$1T").replace(" ", ""), { zone }),
				DateTime.fromRFC2822(text),
			];
	return readings.find(({ year }) => year >= 1970 && year < 2200)?.toMillis() ?? null;
}

const NO_DURATION = `The duration is a number of seconds from 0 to ${LONGEST_CALL_SEC}.`;
const NO_LINK = "A recording's link starts with http:// or https:// and has at most 2,000 characters.";

export const callEventSchema = z.object({
	externalId: asText(lineField("Give the call's externalId.")),
	fromNumber: asText(optionalLineField).optional(),
	toNumber: asText(optionalLineField).optional(),
	direction: unlessBlank(
		z
			.string()
			.toLowerCase()
			.pipe(z.enum(Object.keys(DIRECTIONS), "The direction is in or out."))
			.transform((word) => DIRECTIONS[word]),
	),
	startedAt: asText(optionalLineField).optional(),
	durationSec: unlessBlank(
		typedNumber(
			z.number(NO_DURATION).min(0, NO_DURATION).max(LONGEST_CALL_SEC, NO_DURATION).transform(Math.ceil),
		),
	),
	recordingUrl: unlessBlank(
		z.url({ protocol: /^https?$/, normalize: true, error: NO_LINK }).max(2000, NO_LINK),
	),
});
