import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";
import { Animated, Platform, useWindowDimensions } from "react-native";
import { GRID } from "../utils/timelineLayout";

// Rows are drawn in batches, so that scrolling by one row redraws nothing.
const ROW_BATCH = 2;
// The least that the header, toolbar and tab bar take of the window.
const ABOVE_GRID = 230;
const SETTLE_MS = 80;

/** Which rows are near enough to draw, and how far the grid has scrolled sideways. */
export function useTimelineScroll() {
	const { height } = useWindowDimensions();
	const [batch, setBatch] = useState(0);
	const [scrolledTo, setScrolledTo] = useState(0);
	const [scrollX] = useState(() => new Animated.Value(0));
	const settle = useMemo(() => debounce(setScrolledTo, SETTLE_MS), []);
	useEffect(() => settle.cancel, [settle]);

	const handleSideScroll = useMemo(
		() =>
			Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
				useNativeDriver: Platform.OS !== "web",
				listener: ({ nativeEvent }) => settle(nativeEvent.contentOffset.x),
			}),
		[scrollX, settle],
	);

	return {
		firstRow: Math.max(0, (batch - 1) * ROW_BATCH),
		lastRow: (batch + 1) * ROW_BATCH + Math.ceil((height - ABOVE_GRID) / GRID.rowHeight),
		scrolledTo,
		headerShift: useMemo(() => Animated.multiply(scrollX, -1), [scrollX]),
		handleSideScroll,
		handleDownScroll: ({ nativeEvent }) =>
			setBatch(Math.max(0, Math.floor(nativeEvent.contentOffset.y / GRID.rowHeight / ROW_BATCH))),
	};
}
