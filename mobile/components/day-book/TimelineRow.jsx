// One table's day. The whole row is a single target, as a view per cell would be thousands.
import { isLate, MINUTE, nextDueOn } from "@reservation-book/rules";
import { memo } from "react";
import { Pressable, StyleSheet } from "react-native";
import { RADIUS, TOUCH_SIZE } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { useVenue } from "../../hooks/useVenue";
import { t } from "../../src/config/i18n";
import { formatElapsed, formatTime, joinFacts, partyName } from "../../utils/format";
import { GRID, placeOf } from "../../utils/timelineLayout";
import { Icon, PlainView, Text } from "../ui";
import { LINE } from "./TimelineAxes";
import TimelineBlock from "./TimelineBlock";

const TEXT_ROOM = 90;

const staysOn = ({ booking, endAt }) => endAt >= booking.endAt + MINUTE;

function TimelineRow({ row, index, axis, now, scrolledTo, nearFrom, nearTo, onPressEmpty }) {
	const styles = useStyles(stylesFor);
	const { venue } = useVenue();
	const { table, visits, blocks, startsHall } = row;
	// A browser's click has offsetX where a phone's touch has locationX.
	const handlePress = ({ nativeEvent }) => onPressEmpty(table, nativeEvent.locationX ?? nativeEvent.offsetX);
	const indentOf = ({ left, width }) => Math.max(0, Math.min(scrolledTo - left, width - TEXT_ROOM));

	function overdueText(visit) {
		const { booking } = visit;
		if (isLate(booking, now)) return t("booking.late", { time: formatElapsed(now - booking.startAt) });
		if (!staysOn(visit)) return null;
		const next = nextDueOn(
			[table.id],
			visits.map((other) => other.booking),
			now,
		);
		return joinFacts(
			t("booking.over", { time: formatElapsed(now - booking.endAt) }),
			next && t("dayBook.dueNext", { name: partyName(next), time: formatTime(next.startAt, venue) }),
		);
	}

	// A tap goes through to the cells, which know its time.
	function renderBlocked(block) {
		const place = placeOf(block, axis);
		return (
			<PlainView key={block.id} testID={`blocked-${table.label}`} style={[styles.blocked, place]}>
				<PlainView style={{ marginLeft: 6 + indentOf(place) }}>
					<Icon name="ban" size={14} />
				</PlainView>
				<Text {...LINE} style={styles.reason}>
					{joinFacts(t("blocks.blocked"), block.reason)}
				</Text>
			</PlainView>
		);
	}

	// Keyed by position, so that a change of day refills the views that are there.
	function renderVisit(visit, at) {
		const place = placeOf(visit, axis);
		if (place.left > nearTo || place.left + place.width < nearFrom) return null;
		return (
			<TimelineBlock
				key={at}
				booking={visit.booking}
				tableLabel={table.label}
				left={place.left}
				width={Math.max(TOUCH_SIZE, place.width)}
				indent={indentOf(place)}
				overdue={overdueText(visit)}
			/>
		);
	}

	// The time past the end is underlined on top, since the next booking may be drawn over it.
	const renderOverstay = ({ booking, endAt }) => (
		<PlainView key={booking.id} style={[styles.overstay, placeOf({ startAt: booking.endAt, endAt }, axis)]} />
	);

	return (
		<PlainView style={[styles.row, { top: index * GRID.rowHeight }]}>
			<Pressable
				testID={`cells-${table.label}`}
				aria-hidden
				tabIndex={-1}
				disabled={!table.active}
				style={[styles.cells, startsHall && styles.hallStart]}
				onPress={handlePress}
			/>
			{blocks.map(renderBlocked)}
			{visits.map(renderVisit)}
			{visits.filter(staysOn).map(renderOverstay)}
		</PlainView>
	);
}

export default memo(TimelineRow);

const stylesFor = (theme) =>
	StyleSheet.create({
		row: { position: "absolute", left: 0, right: 0, height: GRID.rowHeight },
		cells: { flex: 1, outlineWidth: 0, borderBottomWidth: 1, borderBottomColor: theme.border },
		hallStart: { borderTopWidth: 1, borderTopColor: theme.toneOf(theme.amber).border },
		blocked: {
			position: "absolute",
			top: 1,
			bottom: 2,
			flexDirection: "row",
			alignItems: "center",
			gap: 4,
			overflow: "hidden",
			borderWidth: 1,
			borderStyle: "dashed",
			borderColor: theme.toneOf(theme.secondary).border,
			borderRadius: RADIUS.xs,
			backgroundColor: theme.raised,
			pointerEvents: "none",
		},
		reason: { flexShrink: 1 },
		overstay: {
			position: "absolute",
			bottom: 2,
			height: 4,
			borderRadius: 2,
			backgroundColor: theme.error,
			pointerEvents: "none",
		},
	});
