// Search and the bell, each with its dialog. The bell is lit while a request waits, and counts the unseen.
import { isUnseen } from "@reservation-book/rules";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { inboxQuery } from "../../services/reservations";
import { openBooking, useOpenBookingStore } from "../../src/stores/useOpenBookingStore";
import { IconButton } from "../ui";
import BookingSearch from "./BookingSearch";
import OnlineInbox from "./OnlineInbox";

function DayTools() {
	const { t } = useTranslation();
	const [tool, setTool] = useState(null);
	const inbox = useLiveQuery(inboxQuery);
	const waiting = inbox.data?.length ?? 0;
	const count = inbox.data?.filter(isUnseen).length ?? 0;
	const isBookingOpen = useOpenBookingStore(({ id }) => id !== null);
	const handleClose = () => setTool(null);

	// The inbox comes back after each request, unless that was its only one.
	function handleOpen(booking) {
		if (tool !== "inbox" || waiting === 1) handleClose();
		openBooking(booking);
	}

	return (
		<>
			<IconButton icon="search" label={t("search.title")} onPress={() => setTool("search")} />
			<IconButton
				icon={waiting ? "notifications" : "notifications-outline"}
				tone={waiting ? "accent" : undefined}
				count={count}
				label={waiting > count ? t("inbox.buttonWaiting", { count, waiting }) : t("inbox.button", { count })}
				onPress={() => setTool("inbox")}
			/>
			{tool === "search" && <BookingSearch onOpen={handleOpen} onClose={handleClose} />}
			{tool === "inbox" && !isBookingOpen && (
				<OnlineInbox query={inbox} onOpen={handleOpen} onClose={handleClose} />
			)}
		</>
	);
}

export default memo(DayTools);
