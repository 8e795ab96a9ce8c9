// A booking as one iCalendar event (RFC 5545).
import { formatPhone, toIso } from "@reservation-book/rules";

const LINE_OCTETS = 75;

const asText = (text) => text.replace(/[\\;,]/g, "\\$&").replaceAll("\n", "\\n");

const asTime = (instant) => toIso(instant).replace(/[-:]|\.\d+/g, "");

/** Breaks between characters, never inside one. */
function fold(line) {
	const parts = [""];
	for (const character of line) {
		if (Buffer.byteLength(parts.at(-1) + character) > LINE_OCTETS) parts.push(" ");
		parts[parts.length - 1] += character;
	}
	return parts.join("\r\n");
}

export function calendarOf({ venue, now }, booking, url) {
	const description = [`See, change or cancel: ${url}`, venue.phone && `Phone: ${formatPhone(venue.phone)}`];
	const lines = [
		"BEGIN:VCALENDAR",
		"VERSION:2.0",
		"PRODID:-//Reservation Book//EN",
		"BEGIN:VEVENT",
		`UID:${booking.id}`,
		`SEQUENCE:${booking.version}`,
		`DTSTAMP:${asTime(now)}`,
		`DTSTART:${asTime(booking.startAt)}`,
		`DTEND:${asTime(booking.endAt)}`,
		`STATUS:${{ pending: "TENTATIVE", cancelled: "CANCELLED" }[booking.status] ?? "CONFIRMED"}`,
		`SUMMARY:${asText(`Table for ${booking.partySize} at ${venue.name}`)}`,
		venue.address && `LOCATION:${asText(venue.address)}`,
		`DESCRIPTION:${asText(description.filter(Boolean).join("\n"))}`,
		`URL:${url}`,
		"END:VEVENT",
		"END:VCALENDAR",
	];
	return `${lines.filter(Boolean).map(fold).join("\r\n")}\r\n`;
}
