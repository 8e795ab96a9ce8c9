// Chooses the table for a waiting party. Any table free for the shortest visit is offered.
import { MINUTE, toIso } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { readBooking } from "../../services/reservations";
import { seatFromWaitlist } from "../../services/waitlist";
import { openBooking } from "../../src/stores/useOpenBookingStore";
import { showToast } from "../../src/stores/useOverlayStore";
import { formatPeople, partyName } from "../../utils/format";
import { newId } from "../../utils/newId";
import { roomForWalkIn, shortestVisitFrom } from "../../utils/walkIn";
import { TableDialog } from "../bookings";
import { FreeUntil } from "../floor";

export default function SeatWaitingDialog({ entry, onClose }) {
	const { t } = useTranslation();
	const { venue, tableLabels } = useVenue();
	const { now, today } = useMoment();
	const [reservationId] = useState(newId);
	const roomOf = ({ tableIds, others }) => roomForWalkIn(tableIds, others, { now, venue });
	const party = {
		id: reservationId,
		date: today,
		partySize: entry.partySize,
		visit: shortestVisitFrom(now),
		wishedEndAt: now + venue.defaultDurationMin * MINUTE,
	};

	function showFirstTry(error) {
		if (error.code !== "duplicate" || !error.reservation) throw error;
		const booking = readBooking(error.reservation);
		const where = { name: partyName(booking), tables: tableLabels(booking.tableIds) };
		showToast("warning", t("walkIn.seatedAlready"), t("seat.firstTry", where));
		onClose();
		openBooking(booking);
	}

	function seat(seating, finishIds) {
		const { endAt } = roomOf(seating);
		return seatFromWaitlist(entry.id, {
			reservationId,
			tableIds: seating.tableIds,
			endAt: endAt && toIso(endAt),
			finishIds,
		}).catch(showFirstTry);
	}

	return (
		<TableDialog
			title={t("waiting.seat", { name: partyName(entry) })}
			subtitle={formatPeople(entry.partySize)}
			party={party}
			saveLabel={t("moves.seated")}
			explain={(seating) =>
				seating.tables.length > 0 && seating.clashes.length === 0 && <FreeUntil room={roomOf(seating)} />
			}
			save={seat}
			onClose={onClose}
		/>
	);
}
