// What each opening period brings, on a day that has more than one.
import { periodsOn } from "@reservation-book/rules";
import { StyleSheet } from "react-native";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useVenue } from "../../hooks/useVenue";
import { formatLoad, loadByPeriod } from "../../utils/dayLoad";
import { formatPeople, formatSpan } from "../../utils/format";
import { Stack, Text } from "../ui";

export default function PeriodTotals({ date, bookings }) {
	const { venue } = useVenue();
	const { isWide } = useScreenSize();
	const periods = periodsOn(date, venue);
	if (periods.length < 2) return null;
	return (
		<Stack wraps={!isWide} isRow style={isWide ? styles.beside : styles.below}>
			{loadByPeriod(bookings, periods).map((period) => (
				<Stack key={period.startAt} testID="period-total" isRow={!isWide} gap={isWide ? 2 : 4}>
					<Text variant="caption">{formatSpan(period, venue)}</Text>
					<Text variant="label" tone="text">
						{isWide ? formatLoad(period) : formatPeople(period.covers)}
					</Text>
				</Stack>
			))}
		</Stack>
	);
}

const styles = StyleSheet.create({
	beside: { gap: 24, paddingRight: 16 },
	below: { rowGap: 0, paddingHorizontal: 16, paddingBottom: 6 },
});
