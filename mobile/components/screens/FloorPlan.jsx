// The halls right now. Colours follow the clock as well as the bookings.
import { tableState } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useHall } from "../../hooks/useHall";
import { useMoment } from "../../hooks/useMoment";
import { useBookingsAround } from "../../hooks/useSeating";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { openBooking } from "../../src/stores/useOpenBookingStore";
import { formatTime } from "../../utils/format";
import { roomForWalkIn } from "../../utils/walkIn";
import { FloorTable, HallTabs, NoTables, PlanCanvas, WalkInDialog } from "../floor";
import { Badge, NotLoaded, Screen, Stack } from "../ui";

export default function FloorPlan() {
	const { t } = useTranslation();
	const theme = useTheme();
	const { venue, activeTables } = useVenue();
	const moment = useMoment();
	const { hall, tables, chooseHall } = useHall();
	const { query, queryKey } = useBookingsAround(moment.today);
	const [walkInTable, setWalkInTable] = useState(null);
	const bookings = query.data;

	function handlePress(table, { state, booking }) {
		const offersWalkIn =
			state !== "seated" && roomForWalkIn([table.id], bookings, { ...moment, venue }).isPossible;
		if (offersWalkIn) setWalkInTable(table);
		else openBooking(booking);
	}

	function renderHall() {
		if (activeTables.length === 0) return <NoTables />;
		if (!bookings) return <NotLoaded query={query} />;
		const states = new Map(tables.map(({ id }) => [id, tableState(id, bookings, moment)]));
		const countOf = (wanted) => [...states.values()].filter(({ state }) => state === wanted).length;
		const renderTable = (table, scale) => (
			<FloorTable
				key={table.id}
				table={table}
				scale={scale}
				{...states.get(table.id)}
				onPress={() => handlePress(table, states.get(table.id))}
			/>
		);
		return (
			<>
				<HallTabs hall={hall} onChange={chooseHall} />
				<PlanCanvas tables={tables} renderTable={renderTable} />
				<Stack wraps gap={8} style={styles.legend}>
					{Object.entries(theme.table).map(([state, color]) => (
						<Badge key={state} color={color} label={`${t(`tableState.${state}`)}: ${countOf(state)}`} />
					))}
				</Stack>
				{walkInTable && (
					<WalkInDialog table={walkInTable} bookings={bookings} onClose={() => setWalkInTable(null)} />
				)}
			</>
		);
	}

	return (
		<Screen
			isTab
			title={t("screens.FloorPlan")}
			subtitle={t("floor.now", { time: formatTime(moment.now, venue) })}
			dataKey={queryKey}
		>
			{renderHall()}
		</Screen>
	);
}

const styles = StyleSheet.create({
	legend: { justifyContent: "center", paddingHorizontal: 12, paddingBottom: 12 },
});
