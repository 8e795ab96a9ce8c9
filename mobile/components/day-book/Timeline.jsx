// Tables as rows and time as columns, with the names, hours and arriving covers pinned.
import { HOUR, isExpectedOrCame, periodsOn } from "@reservation-book/rules";
import { useCallback, useMemo } from "react";
import { Animated, ScrollView, StyleSheet, View } from "react-native";
import { useMoment } from "../../hooks/useMoment";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useStyles } from "../../hooks/useStyles";
import { useTimelineScroll } from "../../hooks/useTimelineScroll";
import { useVenue } from "../../hooks/useVenue";
import {
	closedSpans,
	drawnVisit,
	GRID,
	HOUR_WIDTH,
	slotAt,
	timelineRows,
	timelineSpan,
	xOf,
} from "../../utils/timelineLayout";
import { FAB_CLEARANCE } from "../ui/Fab";
import { Corner, HourLabels, HourRules, TableName } from "./TimelineAxes";
import TimelineRow from "./TimelineRow";

const LEAD_IN = HOUR / 2;

function useGrid(date, bookings) {
	const house = useVenue();
	const { venue } = house;
	const moment = useMoment();
	const hourWidth = useScreenSize().isPhone ? HOUR_WIDTH.phone : HOUR_WIDTH.tablet;
	const drawn = useMemo(() => bookings.filter(isExpectedOrCame), [bookings]);
	const visits = useMemo(() => drawn.map((booking) => drawnVisit(booking, moment)), [drawn, moment]);
	const { startAt, hours } = useMemo(() => timelineSpan(date, visits, venue), [date, visits, venue]);
	const axis = useMemo(() => ({ startAt, hours, hourWidth }), [startAt, hours, hourWidth]);
	const closed = useMemo(() => closedSpans(periodsOn(date, venue), axis), [date, venue, axis]);
	const rows = useMemo(() => timelineRows(house, visits, axis), [house, visits, axis]);
	const arrivals = useMemo(() => drawn.filter(({ serviceDate }) => serviceDate === date), [date, drawn]);
	return { arrivals, axis, closed, rows };
}

/** `focusAt` is an instant to bring into view: that of a booking just saved. */
export default function Timeline({ date, bookings, focusAt, onPressSlot }) {
	const styles = useStyles(stylesFor);
	const { venue } = useVenue();
	const { now, today } = useMoment();
	const { arrivals, axis, closed, rows } = useGrid(date, bookings);
	const size = { width: axis.hours * axis.hourWidth, height: rows.length * GRID.rowHeight };
	const opensAt = focusAt ?? (date === today ? now : (arrivals[0]?.startAt ?? axis.startAt));
	const { sideways, topRow, firstRow, lastRow, headerShift, handleSideScroll, handleDownScroll, ...near } =
		useTimelineScroll({
			viewKey: `${date} ${focusAt} ${axis.hourWidth}`,
			startX: xOf(opensAt - LEAD_IN, axis),
			gridWidth: size.width,
		});
	const [nearRows, nowLeft] = [rows.slice(firstRow, lastRow), xOf(now, axis)];

	const handlePressEmpty = useCallback(
		(table, x) => onPressSlot(table, slotAt(x, axis, venue)),
		[onPressSlot, axis, venue],
	);

	return (
		<View style={styles.timeline}>
			<View style={styles.header}>
				<Corner hallName={rows[topRow]?.hallName} />
				<View testID="hours" style={styles.headerWindow}>
					<Animated.View
						style={[styles.hours, { width: size.width, transform: [{ translateX: headerShift }] }]}
					>
						<HourLabels axis={axis} bookings={arrivals} />
					</Animated.View>
				</View>
			</View>
			<ScrollView
				testID="tables"
				onScroll={handleDownScroll}
				scrollEventThrottle={32}
				contentContainerStyle={styles.body}
			>
				<View style={[styles.names, { height: size.height }]}>
					{nearRows.map(({ table, hallName, startsHall }, at) => (
						<TableName key={table.id} table={table} hallName={startsHall && hallName} index={firstRow + at} />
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
						<HourRules axis={axis} closed={closed} />
						{nearRows.map((row, at) => (
							<TimelineRow
								key={row.table.id}
								row={row}
								index={firstRow + at}
								axis={axis}
								now={now}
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
			flexDirection: "row",
			height: GRID.headerHeight,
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
