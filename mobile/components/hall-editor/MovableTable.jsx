// A table that is dragged to move it and tapped to edit it.
import { tableUnder } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useTheme } from "../../hooks/useTheme";
import { useIsOffline } from "../../src/stores/useConnectionStore";
import { joinFacts } from "../../utils/format";
import { snap } from "../../utils/planLayout";
import TableShape, { placeOf } from "../floor/TableShape";
import { Touch } from "../ui";

const DRAG_FROM = 6;

export default function MovableTable({ table, others, plan, onPress, onMove }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const isOffline = useIsOffline();
	const [grip, setGrip] = useState(null);
	const [draggedTo, setDraggedTo] = useState(null);

	// Measured on the screen, because the view itself moves under the finger.
	const placeUnder = ({ absoluteX, absoluteY }) =>
		grip && {
			x: snap(table.x + (absoluteX - grip.x) / plan.scale),
			y: snap(table.y + (absoluteY - grip.y) / plan.scale),
		};

	const drag = Gesture.Pan()
		.runOnJS(true)
		.enabled(!isOffline)
		.minDistance(DRAG_FROM)
		.onBegin(({ absoluteX, absoluteY }) => setGrip({ x: absoluteX, y: absoluteY }))
		.onUpdate((event) => setDraggedTo(placeUnder(event)))
		// The table stays where it was dropped until the server has answered.
		.onEnd((event, isDropped) =>
			isDropped && grip ? onMove(placeUnder(event), () => setDraggedTo(null)) : setDraggedTo(null),
		);

	const under = draggedTo && tableUnder({ ...table, ...draggedTo }, others);
	const draggedColor = under ? theme.error : theme.amber;
	const seats = t("table.seats", table);
	return (
		<GestureDetector gesture={drag}>
			<View
				collapsable={false}
				style={[placeOf({ ...table, ...draggedTo }, plan), draggedTo && { zIndex: 1 }]}
			>
				<Touch aria-label={joinFacts(table.label, seats)} onPress={() => !draggedTo && onPress()}>
					<TableShape
						table={table}
						plan={plan}
						color={draggedTo ? draggedColor : theme.table.free}
						isMarked={Boolean(draggedTo)}
						lines={[under ? t("table.taken") : t("table.seatsShort", table)]}
					/>
				</Touch>
			</View>
		</GestureDetector>
	);
}
