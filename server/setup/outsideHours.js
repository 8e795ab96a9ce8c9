import { hoursOn, isWithinHours, periodsOn } from "@reservation-book/rules";

const startsWhileOpen = ({ serviceDate, startAt }, venue) =>
	periodsOn(serviceDate, venue).some((period) => period.startAt <= startAt && startAt < period.endAt);

// A booking that staff knowingly took outside the hours is listed only when it falls further out.
const FITS = [
	isWithinHours,
	startsWhileOpen,
	({ serviceDate }, venue) => hoursOn(serviceDate, venue) !== null,
];

/** Whether a party still to come is left outside when the venue's hours go from `before` to `after`. */
export const isLeftOutside = (booking, before, after) =>
	booking.status !== "seated" &&
	!isWithinHours(booking, after) &&
	FITS.some((fits) => fits(booking, before) && !fits(booking, after));
