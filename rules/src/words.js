// The wording that the app, the server's messages and the files share.
import { tableNames } from "./placement.js";
import { wallClock } from "./time.js";

export const STATUS_WORDS = {
	pending: "Pending",
	confirmed: "Confirmed",
	seated: "Seated",
	finished: "Finished",
	cancelled: "Cancelled",
	noshow: "No-show",
};

export const OUTCOME_WORDS = {
	came: "Came",
	noshow: STATUS_WORDS.noshow,
	cancelled: STATUS_WORDS.cancelled,
	open: "Open",
	replaced: "Replaced",
};

export const SOURCE_WORDS = { phone: "Phone", walkin: "Walk-in", online: "Online", partner: "Partner" };

export const DELETED_GUEST = "Deleted guest";

const MOST_NAMED = 5;

export const guestLabel = ({ guestName, guestDeleted }) => (guestDeleted ? DELETED_GUEST : guestName);

/** For a message: "Ada (T1, 19:00–21:00)". Only the given tables are named. */
export function nameBookings(bookings, { timezone }, tables, { withDates = false } = {}) {
	const names = bookings.slice(0, MOST_NAMED).map((booking) => {
		const start = wallClock(booking.startAt, timezone);
		const where = tableNames(tables.filter(({ id }) => booking.tableIds.includes(id)));
		const when = `${withDates ? `${start.date} ` : ""}${start.time}–${wallClock(booking.endAt, timezone).time}`;
		return `${guestLabel(booking) ?? `a party of ${booking.partySize}`} (${where}, ${when})`;
	});
	const more = bookings.length - names.length;
	return names.join(", ") + (more > 0 ? ` and ${more} more` : "");
}

export const overlapMessage = (bookings, venue, tables) =>
	`This overlaps ${nameBookings(bookings, venue, tables)}.`;
