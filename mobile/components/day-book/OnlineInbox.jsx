// Online requests that nobody has opened yet, on any date.
import { useTranslation } from "react-i18next";
import { BookingRow } from "../bookings";
import { Dialog, EmptyState, NotLoaded, Stack } from "../ui";

export default function OnlineInbox({ query, onOpen, onClose }) {
	const { t } = useTranslation();
	return (
		<Dialog title={t("inbox.title")} onClose={onClose}>
			{!query.data && <NotLoaded query={query} />}
			{query.data?.length === 0 && (
				<EmptyState icon="notifications-outline" title={t("inbox.empty")} hint={t("inbox.hint")} />
			)}
			<Stack gap={8}>
				{query.data?.map((booking) => (
					<BookingRow key={booking.id} showsDate booking={booking} onOpen={onOpen} />
				))}
			</Stack>
		</Dialog>
	);
}
