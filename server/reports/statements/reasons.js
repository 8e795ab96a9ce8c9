// Why a line is on a statement. The partner reads this, so it names no other partner.
import { earningOf, formatMoney, OUTCOME_WORDS } from "@reservation-book/rules";

const people = (covers) => `${covers} ${covers === 1 ? "cover" : "covers"}`;

function haveTermsChanged({ date, covers, billAmount, amount }, terms) {
	const asTold = { status: "finished", serviceDate: date, partySize: covers, billAmount };
	return (earningOf(asTold, terms).amount ?? 0) !== amount;
}

function changesOf(was, is, { currency, terms }) {
	const bill = ({ billAmount }) => (billAmount === null ? "none" : formatMoney(billAmount, currency));
	const reference = ({ partnerRef }) => partnerRef ?? "none";
	const isRepriced = was.amount !== is.amount;
	const changes = [
		was.covers !== is.covers && `${people(is.covers)}, not ${was.covers}`,
		isRepriced && was.billAmount !== is.billAmount && `Bill ${bill(is)}, was ${bill(was)}`,
		isRepriced && was.date !== is.date && `Moved from ${was.date}`,
		haveTermsChanged(was, terms) && "Terms changed",
		was.partnerRef !== is.partnerRef && `Reference ${reference(is)}, was ${reference(was)}`,
	];
	return changes.filter(Boolean).join(". ");
}

/** `statement` is the one corrected, with its partner's `terms` of today. */
export function explain(statement, booking, was, is) {
	if (!is) {
		return booking.partnerId === statement.partnerId
			? `Moved to ${booking.serviceDate}`
			: "No longer credited to this partner";
	}
	if (!was) return `Added after closing: ${people(is.covers)}`;
	if (was.outcome === is.outcome) return changesOf(was, is, statement);
	const now = is.covers > 0 ? `Came with ${people(is.covers)}` : OUTCOME_WORDS[is.outcome];
	return `${now}, was counted as ${OUTCOME_WORDS[was.outcome].toLowerCase()}`;
}
