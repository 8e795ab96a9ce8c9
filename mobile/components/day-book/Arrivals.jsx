// The day as a list in time order, cancelled bookings and no-shows included.
import { SOURCES } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SOURCE_ICONS } from "../../constants/icons";
import { useVenue } from "../../hooks/useVenue";
import { Choices, List } from "../ui";
import ArrivalRow from "./ArrivalRow";

const renderRow = (booking) => <ArrivalRow booking={booking} />;

const isFrom = (origin) => (booking) => booking.source === origin || booking.partnerId === origin;

export default function Arrivals({ bookings }) {
	const { t } = useTranslation();
	const { partners } = useVenue();
	const [wanted, setWanted] = useState(null);

	const origins = [
		...SOURCES.map((source) => ({ value: source, label: t(`source.${source}`), icon: SOURCE_ICONS[source] })),
		...partners.map(({ id, name }) => ({ value: id, label: name })),
	].filter(({ value }) => bookings.some(isFrom(value)));
	// A filter left on from another day must not hide this day's guests.
	const origin = origins.some(({ value }) => value === wanted) ? wanted : null;

	const header = (
		<Choices
			scrolls
			label={t("booking.source")}
			options={[{ value: null, label: t("common.all") }, ...origins]}
			value={origin}
			onChange={setWanted}
		/>
	);
	return (
		<List items={origin ? bookings.filter(isFrom(origin)) : bookings} header={header} renderRow={renderRow} />
	);
}
