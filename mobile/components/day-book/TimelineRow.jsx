// One table's day. The whole row is a single target, as a view per cell would be thousands.
import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import { blockPlace, GRID } from "../../utils/timelineLayout";
import TimelineBlock from "./TimelineBlock";

const TEXT_ROOM = 90;

function TimelineRow({ table, bookings, index, startAt, scrolledTo, nearFrom, nearTo, onPressEmpty }) {
	const styles = useStyles(stylesFor);
	// A browser's click has offsetX where a phone's touch has locationX.
	const handlePress = ({ nativeEvent }) => onPressEmpty(table, nativeEvent.locationX ?? nativeEvent.offsetX);
	// Blocks are keyed by position, so that a change of day refills the views that are there.
	return (
		<View style={[styles.row, { top: index * GRID.rowHeight }]}>
			<Pressable
				testID={`cells-${table.label}`}
				aria-hidden
				tabIndex={-1}
				disabled={!table.active}
				style={styles.cells}
				onPress={handlePress}
			/>
			{bookings.map((booking, at) => {
				const { left, width } = blockPlace(booking, startAt);
				if (left > nearTo || left + width < nearFrom) return null;
				const indent = Math.max(0, Math.min(scrolledTo - left, width - TEXT_ROOM));
				return <TimelineBlock key={at} tableLabel={table.label} {...{ booking, left, width, indent }} />;
			})}
		</View>
	);
}

export default memo(TimelineRow);

const stylesFor = (theme) =>
	StyleSheet.create({
		row: {
			position: "absolute",
			left: 0,
			right: 0,
			height: GRID.rowHeight,
			borderBottomWidth: 1,
			borderColor: theme.border,
		},
		cells: { flex: 1, outlineWidth: 0 },
	});
