// Chooses tables for a party that is here well before or after its time, and seats it there.
import { visitIfSeated } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useMoment } from "../../hooks/useMoment";
import { useSeat } from "../../hooks/useSeat";
import { useVenue } from "../../hooks/useVenue";
import { closeBooking } from "../../src/stores/useOpenBookingStore";
import { formatPeople, partyName } from "../../utils/format";
import { dueTime, shortestVisitFrom } from "../../utils/walkIn";
import { TableDialog } from "../bookings";
import { Banner } from "../ui";

export default function SeatElsewhereDialog({ booking, onClose }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const moment = useMoment();
	const { now, today } = moment;
	const { seat, askWhoSent } = useSeat();
	const { id, partySize } = booking;
	const wishedEndAt = visitIfSeated(booking, [], moment).endAt;

	function explain({ tableIds, others }) {
		const { next, isCutShort, isPossible } = visitIfSeated({ ...booking, tableIds }, others, moment);
		if (!isCutShort || !isPossible) return null;
		const due = { name: partyName(next), time: dueTime(next, today, venue) };
		return <Banner icon="time" message={t("seat.freeUntil", due)} />;
	}

	async function save({ tableIds }, finishIds) {
		const credit = await askWhoSent(booking);
		if (!credit) return;
		await seat(booking, { tableIds, finishIds, ...credit });
		closeBooking();
	}

	return (
		<TableDialog
			title={t("waiting.seat", { name: partyName(booking) })}
			subtitle={formatPeople(partySize)}
			party={{ id, date: today, partySize, visit: shortestVisitFrom(now), wishedEndAt }}
			saveLabel={t("moves.seated")}
			explain={explain}
			save={save}
			onClose={onClose}
		/>
	);
}
