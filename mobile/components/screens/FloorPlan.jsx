// The halls right now. Colours follow the clock as well as the bookings.
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useHall } from "../../hooks/useHall";
import { useIsInView } from "../../hooks/useIsInView";
import { useMoment } from "../../hooks/useMoment";
import { useBookingsAround } from "../../hooks/useBookingsAround";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useVenue } from "../../hooks/useVenue";
import { openBooking } from "../../src/stores/useOpenBookingStore";
import { useOverlayStore } from "../../src/stores/useOverlayStore";
import { formatTime } from "../../utils/format";
import { tableLooks } from "../../utils/tableLook";
import { roomForWalkIn } from "../../utils/walkIn";
import { BlockDialog, BlocksButton } from "../blocks";
import { NextArrivals } from "../day-book";
import { FloorTable, HallTabs, Legend, NoTables, PlanCanvas, WalkInDialog } from "../floor";
import { NotLoaded, Screen } from "../ui";

export default function FloorPlan() {
	const { t } = useTranslation();
	const { isWide } = useScreenSize();
	const { venue, activeTables, blocks } = useVenue();
	const moment = useMoment();
	const { hall, tables, chooseHall } = useHall();
	const { query, queryKey } = useBookingsAround(moment.today);
	const [dialog, setDialog] = useState({});
	const handleClose = () => setDialog({});
	const bookings = query.data;

	const isInView = useIsInView();
	useEffect(() => {
		useOverlayStore.setState({ isPlanShown: isInView });
		return () => useOverlayStore.setState({ isPlanShown: false });
	}, [isInView]);

	function handlePress(table, { look, state, booking, block }) {
		if (look === "blocked") return setDialog({ block, blockedTable: table });
		const offersWalkIn =
			state !== "seated" && roomForWalkIn([table.id], bookings, { ...moment, venue }).isPossible;
		if (offersWalkIn) setDialog({ walkInTable: table });
		else openBooking(booking);
	}

	function renderHall() {
		if (activeTables.length === 0) return <NoTables />;
		if (!bookings) return <NotLoaded query={query} />;
		const looks = tableLooks(tables, { bookings, blocks, moment, venue });
		const renderTable = (table, plan) => (
			<FloorTable
				key={table.id}
				table={table}
				plan={plan}
				{...looks.get(table.id)}
				onPress={() => handlePress(table, looks.get(table.id))}
			/>
		);
		return (
			<View style={styles.room}>
				<View style={styles.hall}>
					<HallTabs hall={hall} onChange={chooseHall}>
						<BlocksButton hallId={hall.id} />
					</HallTabs>
					<PlanCanvas tables={tables} renderTable={renderTable} />
					<Legend looks={looks} />
				</View>
				{isWide && <NextArrivals bookings={bookings} />}
				{dialog.walkInTable && (
					<WalkInDialog table={dialog.walkInTable} bookings={bookings} onClose={handleClose} />
				)}
				{dialog.block && (
					<BlockDialog
						block={dialog.block}
						onBook={() => setDialog({ walkInTable: dialog.blockedTable })}
						onClose={handleClose}
					/>
				)}
			</View>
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
	room: { flex: 1, flexDirection: "row" },
	hall: { flex: 1 },
});
