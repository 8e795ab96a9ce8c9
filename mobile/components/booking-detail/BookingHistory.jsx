import { useTranslation } from "react-i18next";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useStaffNames } from "../../hooks/useStaffNames";
import { bookingQuery } from "../../services/reservations";
import { partyName } from "../../utils/format";
import { ActivityRow } from "../bookings";
import { Dialog, NotLoaded, Stack } from "../ui";

export default function BookingHistory({ booking, onClose }) {
	const { t } = useTranslation();
	const staffName = useStaffNames();
	const query = useLiveQuery(bookingQuery(booking.id));
	const history = query.data?.history;
	return (
		<Dialog title={t("booking.history")} subtitle={partyName(booking)} onClose={onClose}>
			<Stack gap={8} tabIndex={0}>
				{history
					?.map((entry, at) => (
						<ActivityRow key={at} entry={{ ...entry, entity: "reservation" }} staffName={staffName} />
					))
					.reverse()}
			</Stack>
			{!history && <NotLoaded query={query} />}
		</Dialog>
	);
}
