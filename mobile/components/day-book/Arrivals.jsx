// The day as a list, with those still to come first. A past day is in time order.
// The sources stand below it in the add button's strip, so that the button covers no row.
import { SOURCES } from "@reservation-book/rules";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SOURCE_ICONS } from "../../constants/icons";
import { useArrivalOrder } from "../../hooks/useArrivalOrder";
import { useMoment } from "../../hooks/useMoment";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useStyles } from "../../hooks/useStyles";
import { useVenue } from "../../hooks/useVenue";
import { Choices, List } from "../ui";
import { FAB_DOCK } from "../ui/Fab";
import ArrivalRow from "./ArrivalRow";

const isFrom = (origin) => (booking) => booking.source === origin || booking.partnerId === origin;

const isSame = (before, after) =>
	before.value === after.value && JSON.stringify(before.options) === JSON.stringify(after.options);

// Most changes to a booking leave the chips as they are.
const OriginChips = memo(Choices, isSame);

export default function Arrivals({ date, bookings }) {
	const { t } = useTranslation();
	const { partners } = useVenue();
	const styles = useStyles(stylesFor);
	const { today } = useMoment();
	const { isPhone } = useScreenSize();
	const [wanted, setWanted] = useState(null);

	const origins = [
		...SOURCES.map((source) => ({ value: source, label: t(`source.${source}`), icon: SOURCE_ICONS[source] })),
		...partners.map(({ id, name }) => ({ value: id, label: name })),
	].filter(({ value }) => bookings.some(isFrom(value)));
	// The last booking of a source can be corrected away, and its chip goes with it.
	const origin = origins.some(({ value }) => value === wanted) ? wanted : null;

	const { toCome, others } = useArrivalOrder(bookings);
	const shown = (date < today ? bookings : [...toCome, ...others]).filter(
		(booking) => !origin || isFrom(origin)(booking),
	);
	const renderRow = (booking) => <ArrivalRow booking={booking} showsDay={booking.serviceDate !== date} />;

	return (
		<>
			<List
				testID="arrivals"
				isDense
				items={shown}
				renderRow={renderRow}
				initialNumToRender={isPhone ? 8 : 11}
				windowSize={3}
			/>
			<View style={styles.dock}>
				<OriginChips
					scrolls
					label={t("booking.source")}
					options={[{ value: null, label: t("common.all") }, ...origins]}
					value={origin}
					onChange={setWanted}
				/>
			</View>
		</>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		dock: {
			...FAB_DOCK,
			justifyContent: "center",
			paddingLeft: 12,
			borderTopWidth: 1,
			borderColor: theme.border,
		},
	});
