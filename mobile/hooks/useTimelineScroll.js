import { startTransition, useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { Animated, Platform, useWindowDimensions } from "react-native";
import { GRID } from "../utils/timelineLayout";
import { useIsInView } from "./useIsInView";

// What is drawn changes in steps, so that most scroll events redraw nothing.
const SIDE_STEP = 26;
// Rows and points drawn out of sight. A day's first frame has only what rounding needs.
const MARGIN = { above: 2, below: 2, left: 104, right: 104 };
const FIRST_MARGIN = { above: 1, below: 0, left: SIDE_STEP, right: 0 };
// The least that the header, toolbar and tab bar take of the window.
const ABOVE_GRID = 220;

const steppedUp = (x) => Math.ceil(x / SIDE_STEP) * SIDE_STEP;

/**
 * Which part of a grid `gridWidth` wide is near enough to draw.
 * Whenever `viewKey` changes, the grid scrolls sideways to `startX`. Left there, it follows `startX`.
 */
export function useTimelineScroll({ viewKey, startX, gridWidth }) {
	const window = useWindowDimensions();
	const isInView = useIsInView();

	const sideways = useRef(null);
	const [topRow, setTopRow] = useState(0);
	const [scrolled, setScrolled] = useState(null);
	const [scrollX] = useState(() => new Animated.Value(0));

	const visibleWidth = window.width - GRID.nameWidth;
	const firstX = Math.max(0, Math.min(startX, gridWidth - visibleWidth));
	const isLeftBehind =
		Math.abs(scrolled?.x - scrolled?.openedX) <= SIDE_STEP + 1 && firstX - scrolled.openedX > 2 * SIDE_STEP;
	const hasOpened = scrolled?.viewKey === viewKey && !isLeftBehind;
	const scrolledTo = hasOpened ? scrolled.x : steppedUp(firstX);

	// A hidden or unmeasured grid cannot scroll, so this waits for a frame in view.
	const scrollToStart = useEffectEvent(() => {
		sideways.current?.scrollTo({ x: firstX, animated: false });
		startTransition(() => setScrolled({ viewKey, x: steppedUp(firstX), openedX: firstX }));
	});
	useEffect(() => {
		if (!isInView || hasOpened) return;
		const frame = requestAnimationFrame(scrollToStart);
		return () => cancelAnimationFrame(frame);
	}, [hasOpened, isInView, viewKey]);

	const handleSideScroll = useMemo(
		() =>
			Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
				useNativeDriver: Platform.OS !== "web",
				listener({ nativeEvent }) {
					const x = steppedUp(nativeEvent.contentOffset.x);
					setScrolled((last) => (last?.x === x ? last : { ...last, x }));
				},
			}),
		[scrollX],
	);

	const margin = hasOpened ? MARGIN : FIRST_MARGIN;
	return {
		sideways,
		topRow,
		firstRow: Math.max(0, topRow - margin.above),
		lastRow: topRow + margin.below + Math.ceil((window.height - ABOVE_GRID) / GRID.rowHeight),
		scrolledTo,
		nearFrom: scrolledTo - margin.left,
		nearTo: scrolledTo + visibleWidth + margin.right,
		headerShift: useMemo(() => Animated.multiply(scrollX, -1), [scrollX]),
		handleSideScroll,
		handleDownScroll: ({ nativeEvent }) =>
			setTopRow(Math.max(0, Math.round(nativeEvent.contentOffset.y / GRID.rowHeight))),
	};
}
