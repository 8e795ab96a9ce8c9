// Tables as rows and time as columns, with the names and hours pinned.
import { HOUR, isExpectedOrCame } from "@reservation-book/rules";
import { useCallback, useMemo } from "react";
import { Animated, ScrollView, StyleSheet, View } from "react-native";
import { useMoment } from "../../hooks/useMoment";
import { useStyles } from "../../hooks/useStyles";
import { useTimelineScroll } from "../../hooks/useTimelineScroll";
import { useVenue } from "../../hooks/useVenue";
import { GRID, slotAt, timelineRows, timelineSpan, widthOf } from "../../utils/timelineLayout";
import { FAB_CLEARANCE } from "../ui/Fab";
import { HourLabels, HourRules, TableName } from "./TimelineAxes";
import TimelineRow from "./TimelineRow";

const LEAD_IN = HOUR / 2;

/** `focusAt` is an instant to bring into view: that of a booking just saved. */
export default function Timeline({ date, bookings, focusAt, onPressSlot }) {
	const styles = useStyles(stylesFor);
	const { venue, activeTables, tables } = useVenue();
	const { now, today } = useMoment();
	const drawn = useMemo(() => bookings.filter(isExpectedOrCame), [bookings]);
	const rows = useMemo(() => timelineRows(activeTables, tables, drawn), [activeTables, tables, drawn]);
	const { startAt, hours } = useMemo(() => timelineSpan(date, drawn, venue), [date, drawn, venue]);
	const size = { width: widthOf(hours * HOUR), height: rows.length * GRID.rowHeight };
	const opensAt = focusAt ?? (date === today ? now : (drawn[0]?.startAt ?? startAt));
	const { sideways, firstRow, lastRow, headerShift, handleSideScroll, handleDownScroll, ...near } =
		useTimelineScroll({
			viewKey: `${date} ${focusAt}`,
			startX: widthOf(opensAt - LEAD_IN - startAt),
			gridWidth: size.width,
		});
	const [nearRows, nowLeft] = [rows.slice(firstRow, lastRow), widthOf(now - startAt)];

	const handlePressEmpty = useCallback(
		(table, x) => onPressSlot(table, slotAt(x, startAt, venue)),
		[onPressSlot, startAt, venue],
	);

	return (
		<View style={styles.timeline}>
			<View style={styles.header}>
				<View style={styles.headerWindow}>
					<Animated.View
						style={[styles.hours, { width: size.width, transform: [{ translateX: headerShift }] }]}
					>
						<HourLabels startAt={startAt} hours={hours} />
					</Animated.View>
				</View>
			</View>
			<ScrollView onScroll={handleDownScroll} scrollEventThrottle={32} contentContainerStyle={styles.body}>
				<View style={[styles.names, { height: size.height }]}>
					{nearRows.map(({ table }, at) => (
						<TableName key={table.id} table={table} index={firstRow + at} />
					))}
				</View>
				<Animated.ScrollView
					ref={sideways}
					horizontal
					tabIndex={0}
					onScroll={handleSideScroll}
					scrollEventThrottle={16}
				>
					<View style={size}>
						<HourRules hours={hours} />
						{nearRows.map((row, at) => (
							<TimelineRow
								key={row.table.id}
								{...row}
								index={firstRow + at}
								startAt={startAt}
								{...near}
								onPressEmpty={handlePressEmpty}
							/>
						))}
						{nowLeft >= 0 && nowLeft <= size.width && (
							<View testID="now-line" style={[styles.nowLine, { left: nowLeft }]}>
								<View style={styles.nowDot} />
							</View>
						)}
					</View>
				</Animated.ScrollView>
			</ScrollView>
		</View>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		timeline: { flex: 1 },
		header: {
			height: GRID.headerHeight,
			paddingLeft: GRID.nameWidth,
			borderBottomWidth: 1,
			borderColor: theme.border,
			backgroundColor: theme.raised,
		},
		headerWindow: { flex: 1, overflow: "hidden" },
		hours: { flex: 1, flexDirection: "row", alignItems: "center" },
		body: { flexDirection: "row", paddingBottom: FAB_CLEARANCE },
		names: { width: GRID.nameWidth, backgroundColor: theme.raised },
		nowLine: {
			position: "absolute",
			top: 0,
			bottom: 0,
			width: 2,
			backgroundColor: theme.nowLine,
			pointerEvents: "none",
		},
		nowDot: { width: 12, height: 12, marginLeft: -5, borderRadius: 6, backgroundColor: theme.nowLine },
	});
