import { bookingFieldsWhere, isUnanswered } from "@reservation-book/rules";
import { keepUnchanged, replaceOlder, showSaved } from "./bookingLists";
import { get, getItems, pagedQuery, send } from "./http";

const INSTANTS = bookingFieldsWhere(({ type, shown }) => shown && type === "instant");

/** The rules count in milliseconds. */
export function readBooking(sent) {
	const booking = { ...sent };
	for (const field of INSTANTS) booking[field] &&= Date.parse(booking[field]);
	return booking;
}

function readList({ items }) {
	const bookings = items.map(readBooking);
	replaceOlder(bookings);
	return bookings;
}

const listQuery = (key, path, query, isKept = false) => ({
	queryKey: ["bookings", ...key],
	queryFn: () => get(path, query, { read: readList }),
	structuralSharing: keepUnchanged,
	meta: { isKept },
});

export const dayQuery = (date, isKept) =>
	listQuery(["day", date], "/reservations", { from: date, to: date }, isKept);
export const aroundQuery = (date, isKept) =>
	listQuery(["around", date], "/reservations/around", { date }, isKept);
export const inboxQuery = listQuery(["inbox"], "/reservations/inbox", {});
export const referenceQuery = (partnerId, partnerRef) =>
	listQuery(["reference", partnerId, partnerRef], "/reservations", { partnerId, partnerRef });

export const bookingPagesQuery = (filters) =>
	pagedQuery(["bookingPages", filters], "/reservations", filters, readBooking);

export const countsQuery = (period) => ({
	queryKey: ["counts", period],
	queryFn: () => getItems("/reservations/counts", period),
});

export const bookingQuery = (id) => ({
	queryKey: ["booking", id],
	queryFn: () => get(`/reservations/${id}`, {}, { read: readBooking }),
});

async function saving(method, path, body) {
	const { swappedWith, ...reply } = await send(method, path, body);
	const saved = (swappedWith ? [reply, swappedWith] : [reply]).map(readBooking);
	await showSaved(saved, body?.finishIds);
	return saved[0];
}

export const createBooking = (booking) => saving("POST", "/reservations", booking);
export const editBooking = (id, changes) => saving("PATCH", `/reservations/${id}`, changes);
export const settleBooking = (id, result) => saving("POST", `/reservations/${id}/settle`, result);
export const reopenBooking = ({ id }, move) => saving("POST", `/reservations/${id}/reopen`, move);
export const markSeen = (id, version) => saving("POST", `/reservations/${id}/seen`, { version });
export const unseatBooking = (id, body) => saving("POST", `/reservations/${id}/unseat`, body);
export const swapBookings = (id, swap) => saving("POST", `/reservations/${id}/swap`, swap);

/** An online request is answered only as it was shown, since its guest can change it. */
export const advanceBooking = (booking, move) =>
	saving("POST", `/reservations/${booking.id}/advance`, {
		...move,
		...(isUnanswered(booking) && { version: booking.version }),
	});

export async function declineRequests(requests) {
	const reply = await send("POST", "/reservations/decline", { requests });
	await showSaved([...reply.declined, ...reply.skipped].map(readBooking));
	return reply;
}
