// Why a line is on a statement. The partner reads this, so it names no other partner.
import { formatMoney, OUTCOME_WORDS } from "@reservation-book/rules";

const people = (covers) => `${covers} ${covers === 1 ? "cover" : "covers"}`;

function changesOf(was, is, currency) {
	const bill = ({ billAmount }) => (billAmount === null ? "none" : formatMoney(billAmount, currency));
	const reference = ({ partnerRef }) => partnerRef ?? "none";
	const isRepriced = was.amount !== is.amount;
	const figures = [
		was.covers !== is.covers && `${people(is.covers)}, not ${was.covers}`,
		isRepriced && was.billAmount !== is.billAmount && `Bill ${bill(is)}, was ${bill(was)}`,
		isRepriced && was.date !== is.date && `Moved from ${was.date}`,
	].filter(Boolean);
	if (isRepriced && figures.length === 0) figures.push("Terms changed");
	if (was.partnerRef !== is.partnerRef) figures.push(`Reference ${reference(is)}, was ${reference(was)}`);
	return figures.join(". ");
}

export function explain({ partnerId, currency }, booking, was, is) {
	if (!is) {
		return booking.partnerId === partnerId
			? `Moved to ${booking.serviceDate}`
			: "No longer credited to this partner";
	}
	if (!was) return `Added after closing: ${people(is.covers)}`;
	if (was.outcome === is.outcome) return changesOf(was, is, currency);
	const now = is.covers > 0 ? `Came with ${people(is.covers)}` : OUTCOME_WORDS[is.outcome];
	return `${now}, was counted as ${OUTCOME_WORDS[was.outcome].toLowerCase()}`;
}
