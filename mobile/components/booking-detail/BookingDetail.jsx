// The open booking, over whichever screen opened it.
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useMarkSeen } from "../../hooks/useMarkSeen";
import { useVenue } from "../../hooks/useVenue";
import { bookingQuery } from "../../services/reservations";
import { closeBooking, showBookingStep, useOpenBookingStore } from "../../src/stores/useOpenBookingStore";
import { formatBookedDay, formatSpan, joinFacts, partyName } from "../../utils/format";
import { Dialog, NotLoaded } from "../ui";
import BillDialog from "./BillDialog";
import BookingActions from "./BookingActions";
import BookingFacts from "./BookingFacts";
import BookingHistory from "./BookingHistory";
import HeadCountDialog from "./HeadCountDialog";
import MoveTableDialog from "./MoveTableDialog";
import RequestNotes from "./RequestNotes";
import RetimeButtons from "./RetimeButtons";
import RetimeDialog from "./RetimeDialog";
import SeatElsewhereDialog from "./SeatElsewhereDialog";
import SourceDialog from "./SourceDialog";
import StatusButtons from "./StatusButtons";
import UnseatDialog from "./UnseatDialog";

const STEPS = {
	move: MoveTableDialog,
	seat: SeatElsewhereDialog,
	unseat: UnseatDialog,
	source: SourceDialog,
	headCount: HeadCountDialog,
	bill: BillDialog,
	history: BookingHistory,
};

function useCloseWithScreen() {
	const navigation = useNavigation();
	useEffect(() => {
		const screenKey = () => navigation.getCurrentRoute()?.key;
		const openedOver = screenKey();
		return navigation.addListener("state", () => screenKey() !== openedOver && closeBooking());
	}, [navigation]);
}

function LoadedBooking({ booking, step }) {
	const { venue } = useVenue();
	const [clashingChange, setClashingChange] = useState(null);
	const handleRead = useMarkSeen(booking);
	// Seating would confirm the change that is still to be read.
	const Step = handleRead && step === "seat" ? null : STEPS[step];
	return (
		<>
			<Dialog
				title={partyName(booking)}
				subtitle={joinFacts(formatBookedDay(booking, venue), formatSpan(booking, venue))}
				onClose={closeBooking}
			>
				<RequestNotes booking={booking} onRead={handleRead} />
				<BookingFacts booking={booking} />
				{!handleRead && (
					<>
						<StatusButtons booking={booking} />
						<RetimeButtons booking={booking} onClash={setClashingChange} />
						<BookingActions booking={booking} />
					</>
				)}
			</Dialog>
			{Step && <Step booking={booking} onClose={() => showBookingStep(null)} />}
			{clashingChange && (
				<RetimeDialog booking={booking} change={clashingChange} onClose={() => setClashingChange(null)} />
			)}
		</>
	);
}

function OpenBooking({ id, known, step }) {
	const { t } = useTranslation();
	const query = useLiveQuery(bookingQuery(id));
	// A copy loaded earlier can be older than what the list shows.
	const booking = !query.data || known?.version > query.data.version ? known : query.data;
	useCloseWithScreen();

	if (booking) return <LoadedBooking booking={booking} step={step} />;
	return (
		<Dialog title={t("booking.title")} onClose={closeBooking}>
			<NotLoaded query={query} />
		</Dialog>
	);
}

export default function BookingDetail() {
	const open = useOpenBookingStore();
	return open.id && <OpenBooking key={open.id} {...open} />;
}
