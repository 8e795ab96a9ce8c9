// A call event, in the spellings that phone systems use.
import { lineField, optionalLineField, typedNumber } from "@reservation-book/rules";
import { DateTime } from "luxon";
import { z } from "zod";

const DIRECTION = /^(in|inbound|incoming|out|outbound|outgoing)(?![a-z])/;
const LONGEST_CALL_SEC = 1_000_000;
const YEAR_2200_SEC = 7_258_118_400;

const asText = (field) => z.preprocess((value) => (typeof value === "number" ? String(value) : value), field);

export const UNREADABLE = Symbol("unreadable");

const isBlank = (value) => typeof value === "string" && !value.trim();

// A line does not send a refused hang-up again, so one bad field must not cost the event.
const ifReadable = (field) =>
	z
		.preprocess((value) => (isBlank(value) ? null : value), field.nullable())
		.catch(UNREADABLE)
		.optional();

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

export const callEventSchema = z.object({
	externalId: asText(lineField("Give the call's externalId.")),
	fromNumber: ifReadable(asText(optionalLineField)),
	toNumber: ifReadable(asText(optionalLineField)),
	direction: ifReadable(
		z
			.string()
			.trim()
			.toLowerCase()
			.regex(DIRECTION)
			.transform((word) => (word.startsWith("out") ? "out" : "in")),
	),
	startedAt: ifReadable(asText(optionalLineField)),
	durationSec: ifReadable(typedNumber(z.number().min(0).max(LONGEST_CALL_SEC).transform(Math.ceil))),
	recordingUrl: ifReadable(z.url({ protocol: /^https?$/, normalize: true }).max(2000)),
});
