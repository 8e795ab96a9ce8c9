import { serviceDateOf } from "@reservation-book/rules";
import { t } from "../src/config/i18n";
import { formatDay, formatTime } from "./format";

function describeMove({ from, to }, venue) {
	const instants = [from, to].map(Date.parse);
	const days = instants.map((instant) => formatDay(serviceDateOf(instant, venue)));
	const [before, after] = instants.map(
		(instant, at) => (days[0] === days[1] ? "" : `${days[at]}, `) + formatTime(instant, venue),
	);
	return t("inbox.changed.startAt", { from: before, to: after });
}

/** What a guest has done on their own page, as a title over a message. */
export function describeGuestChange({ cancelled, startAt, partySize, wishes }, venue) {
	if (cancelled) return { title: t("inbox.cancelledByGuest") };
	const parts = [
		startAt && describeMove(startAt, venue),
		partySize && t("inbox.changed.partySize", partySize),
		wishes && t("inbox.changed.wishes"),
	];
	return { title: t("inbox.changedByGuest"), message: parts.filter(Boolean).join("\n") };
}
