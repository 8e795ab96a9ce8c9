import { hasArrived, isActive, isLeftOpen, MINUTE } from "@reservation-book/rules";
import { useState } from "react";
import { useMoment } from "./useMoment";

const GROUP = { toCome: 0, seated: 1, leftOpen: 2, closed: 3 };
const STAYS_FOR = MINUTE;

// Imported bookings share one instant of creation.
const byCreation = (a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);

function groupOf(booking, now) {
	if (!isActive(booking)) return GROUP.closed;
	if (hasArrived(booking)) return GROUP.seated;
	return isLeftOpen(booking, now) ? GROUP.leftOpen : GROUP.toCome;
}

/**
 * The bookings still `toCome`, and the `others`: seated, left open, then closed. Each group is in time order.
 * A row that changes while in view stays put for a minute or two, so that it never moves under the finger.
 */
export function useArrivalOrder(bookings) {
	const { now } = useMoment();
	const [shown, setShown] = useState(() => new Map());

	const places = bookings.map((booking) => {
		const [last, group] = [shown.get(booking.id), groupOf(booking, now)];
		const stays = last && last.group !== group && booking.updatedAt > now - STAYS_FOR;
		return { ...(stays ? last : { group, startAt: booking.startAt }), booking };
	});
	const hasMoved = ({ booking, group, startAt }) =>
		shown.get(booking.id)?.group !== group || shown.get(booking.id).startAt !== startAt;
	if (places.some(hasMoved)) setShown(new Map(places.map((place) => [place.booking.id, place])));

	const ordered = [...places]
		.sort((a, b) => a.group - b.group || a.startAt - b.startAt || byCreation(a.booking, b.booking))
		.map(({ booking }) => booking);
	const count = places.filter(({ group }) => group === GROUP.toCome).length;
	return { toCome: ordered.slice(0, count), others: ordered.slice(count) };
}
