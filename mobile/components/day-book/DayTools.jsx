// Search and the counter of unseen online bookings, each with its dialog.
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { unseenQuery } from "../../services/reservations";
import { openBooking, useOpenBookingStore } from "../../src/stores/useOpenBookingStore";
import { IconButton } from "../ui";
import BookingSearch from "./BookingSearch";
import OnlineInbox from "./OnlineInbox";

function DayTools() {
	const { t } = useTranslation();
	const [tool, setTool] = useState(null);
	const unseen = useLiveQuery(unseenQuery);
	const count = unseen.data?.length ?? 0;
	const isBookingOpen = useOpenBookingStore(({ id }) => id !== null);
	const handleClose = () => setTool(null);

	// The inbox comes back after each request, until the last has been read.
	function handleOpen(booking) {
		if (tool !== "inbox" || count === 1) handleClose();
		openBooking(booking);
	}

	return (
		<>
			<IconButton icon="search" label={t("search.title")} onPress={() => setTool("search")} />
			<IconButton
				icon={count ? "notifications" : "notifications-outline"}
				tone={count ? "accent" : undefined}
				count={count}
				label={t("inbox.button", { count })}
				onPress={() => setTool("inbox")}
			/>
			{tool === "search" && <BookingSearch onOpen={handleOpen} onClose={handleClose} />}
			{tool === "inbox" && !isBookingOpen && (
				<OnlineInbox query={unseen} onOpen={handleOpen} onClose={handleClose} />
			)}
		</>
	);
}

export default memo(DayTools);
