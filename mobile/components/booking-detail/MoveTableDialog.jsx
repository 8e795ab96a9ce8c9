import { MINUTE, nextBookingOn, occupies } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useBookingEdit } from "../../hooks/useBookingEdit";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { formatPeople, formatSpan, formatTime, joinFacts, partyName } from "../../utils/format";
import { TableDialog } from "../bookings";
import { Banner } from "../ui";
import SwapButton from "./SwapButton";

// A seated party may well stay this much longer, whatever its booking says.
const STAYS_ON_MIN = 30;

export default function MoveTableDialog({ booking, onClose }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const moment = useMoment();
	const { now, today } = moment;
	const { id, serviceDate, startAt, endAt, partySize } = booking;
	const edit = useBookingEdit(booking);
	const stay = occupies(booking, moment) && {
		date: today,
		visit: { startAt, endAt: Math.max(endAt, now + 1) },
		wishedEndAt: Math.max(endAt, now + STAYS_ON_MIN * MINUTE),
	};

	function warnOfDue({ tableIds, others, clashes }) {
		const next = stay && clashes.length === 0 && nextBookingOn(tableIds, others, now);
		if (!next || next.startAt >= stay.wishedEndAt) return null;
		const due = { name: partyName(next), time: formatTime(next.startAt, venue) };
		return <Banner icon="time" message={t("walkIn.noTime", due)} />;
	}

	return (
		<TableDialog
			title={t("booking.move")}
			subtitle={joinFacts(partyName(booking), formatPeople(partySize), formatSpan(booking, venue))}
			party={{ id, date: serviceDate, visit: booking, partySize, chosenIds: booking.tableIds, ...stay }}
			explain={warnOfDue}
			waysOut={(seating) => <SwapButton booking={booking} seating={seating} onDone={onClose} />}
			saveLabel={t("booking.moveHere")}
			save={({ tableIds }, finishIds) => edit({ tableIds, finishIds })}
			onClose={onClose}
		/>
	);
}
