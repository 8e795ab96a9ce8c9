import { formatPhone } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePagedList } from "../../hooks/usePagedList";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { callsQuery } from "../../services/calls";
import { guestQuery } from "../../services/guests";
import { bookingPagesQuery } from "../../services/reservations";
import { cardName } from "../../utils/format";
import { BookingRow } from "../bookings";
import { CallRow } from "../calls";
import { DeleteGuestButton, GuestDetails, GuestNotes } from "../guests";
import { Button, Figures, NotLoaded, Page, PagedCard, Screen } from "../ui";

function Sections({ guest, onDeleted }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const { isManager } = useVenue();
	const bookings = usePagedList(bookingPagesQuery({ guestId: guest.id }));
	const calls = usePagedList(callsQuery({ guestId: guest.id }), { enabled: isManager });
	const counts = [
		{ label: t("guest.visits"), value: guest.visits, color: theme.status.seated },
		{ label: t("outcome.noShows"), value: guest.noShows, color: theme.status.noshow },
		{ label: t("guest.cancels"), value: guest.cancels, color: theme.status.cancelled },
	];
	return (
		<Page>
			<Figures items={counts} />
			<GuestDetails guest={guest} />
			<GuestNotes guestId={guest.id} />
			<PagedCard
				title={t("guest.history")}
				query={bookings}
				emptyText={t("guest.noBookings")}
				renderRow={(booking) => <BookingRow key={booking.id} isOnCard booking={booking} />}
			/>
			{isManager && (
				<PagedCard
					title={t("screens.Calls")}
					query={calls}
					emptyText={t("guest.noCalls")}
					renderRow={(call) => <CallRow key={call.id} showsDate call={call} />}
				/>
			)}
			{isManager && <DeleteGuestButton guest={guest} bookings={bookings.data} onDeleted={onDeleted} />}
		</Page>
	);
}

export default function GuestCard({ navigation, route }) {
	const { t } = useTranslation();
	const query = guestQuery(route.params.id);
	const card = useLiveQuery(query);
	// A colleague may have deleted the guest, and the copy here must not outlive that.
	const guest = card.error?.code === "not_found" ? null : card.data;
	// A booking finds its card by the phone.
	const book = guest?.phone && (
		<Button
			writes
			icon="add"
			label={t("guest.book")}
			onPress={() => navigation.push("ReservationForm", { phone: formatPhone(guest.phone) })}
		/>
	);
	return (
		<Screen
			title={guest ? cardName(guest) : t("screens.GuestCard")}
			subtitle={guest && t("screens.GuestCard")}
			actions={book}
			dataKey={query.queryKey}
		>
			{guest ? <Sections guest={guest} onDeleted={navigation.goBack} /> : <NotLoaded query={card} />}
		</Screen>
	);
}
