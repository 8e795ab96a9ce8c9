// The day as a list in time order, cancelled bookings and no-shows included. Today's closed ones go last.
import { isActive, MINUTE, SOURCES } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SOURCE_ICONS } from "../../constants/icons";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { Choices, List } from "../ui";
import ArrivalRow from "./ArrivalRow";

// Long enough that a row never moves under the finger that closed it.
const SINKS_AFTER = 15 * MINUTE;

const renderRow = (booking) => <ArrivalRow booking={booking} />;

const isFrom = (origin) => (booking) => booking.source === origin || booking.partnerId === origin;

export default function Arrivals({ bookings }) {
	const { t } = useTranslation();
	const { partners } = useVenue();
	const { now, today } = useMoment();
	const [wanted, setWanted] = useState(null);

	const origins = [
		...SOURCES.map((source) => ({ value: source, label: t(`source.${source}`), icon: SOURCE_ICONS[source] })),
		...partners.map(({ id, name }) => ({ value: id, label: name })),
	].filter(({ value }) => bookings.some(isFrom(value)));
	// The last booking of a source can be corrected away, and its chip goes with it.
	const origin = origins.some(({ value }) => value === wanted) ? wanted : null;

	const isBehindUs = (booking) =>
		booking.serviceDate === today && !isActive(booking) && booking.closedAt < now - SINKS_AFTER;
	const shown = bookings
		.filter((booking) => !origin || isFrom(origin)(booking))
		.sort((a, b) => isBehindUs(a) - isBehindUs(b));

	const header = (
		<Choices
			scrolls
			label={t("booking.source")}
			options={[{ value: null, label: t("common.all") }, ...origins]}
			value={origin}
			onChange={setWanted}
		/>
	);
	return <List items={shown} header={header} renderRow={renderRow} />;
}
