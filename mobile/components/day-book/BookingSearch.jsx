// Finds a booking on any date.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounced } from "../../hooks/useDebounced";
import { usePagedList } from "../../hooks/usePagedList";
import { bookingPagesQuery } from "../../services/reservations";
import { BookingRow } from "../bookings";
import { Dialog, MoreButton, NotLoaded, SearchField, Stack, Text } from "../ui";

export default function BookingSearch({ onOpen, onClose }) {
	const { t } = useTranslation();
	const [typed, setTyped] = useState("");
	const q = useDebounced(typed.trim());
	const found = usePagedList(bookingPagesQuery({ q }), { enabled: q !== "" });

	function renderResults() {
		if (!q) return <Text tone="secondary">{t("search.hint")}</Text>;
		if (!found.data) return <NotLoaded query={found} />;
		if (found.data.length === 0) return <Text tone="secondary">{t("search.none")}</Text>;
		return found.data.map((booking) => (
			<BookingRow key={booking.id} showsDate booking={booking} onOpen={onOpen} />
		));
	}

	return (
		<Dialog isTall width={520} title={t("search.title")} onClose={onClose}>
			<SearchField autoFocus label={t("search.label")} value={typed} onChange={setTyped} />
			<Stack gap={8}>{renderResults()}</Stack>
			<MoreButton query={found} />
		</Dialog>
	);
}
