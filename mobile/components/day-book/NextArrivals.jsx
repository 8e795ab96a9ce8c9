// Today's parties that are still to come, as a narrow column to stand beside the plan.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useArrivalOrder } from "../../hooks/useArrivalOrder";
import { useMoment } from "../../hooks/useMoment";
import { useStyles } from "../../hooks/useStyles";
import { List, Text } from "../ui";
import ArrivalRow from "./ArrivalRow";

const renderRow = (booking) => <ArrivalRow booking={booking} />;

export default function NextArrivals({ bookings }) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const { now, today } = useMoment();
	const { toCome } = useArrivalOrder(
		bookings.filter(
			({ serviceDate, endAt }) => serviceDate === today || (serviceDate < today && endAt > now),
		),
	);
	return (
		<View testID="next-arrivals" style={styles.column}>
			<Text variant="section" role="heading" style={styles.heading}>
				{t("dayBook.toCome")}
			</Text>
			<List
				isDense
				items={toCome}
				renderRow={renderRow}
				windowSize={3}
				empty={<Text variant="small">{t("dayBook.nobodyToCome")}</Text>}
			/>
		</View>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		column: { width: 360, alignSelf: "stretch", borderLeftWidth: 1, borderColor: theme.border },
		heading: { paddingHorizontal: 12, paddingVertical: 8 },
	});
