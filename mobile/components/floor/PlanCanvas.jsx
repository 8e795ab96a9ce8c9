// A hall's plan, scaled to the room it has. `renderTable(table, plan)` draws each table.
import { GRID_STEP } from "@reservation-book/rules";
import { useMemo, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { fitPlan, fitPlanToEdit } from "../../utils/planLayout";

function gridPath({ width, height, scale }) {
	const step = GRID_STEP * scale;
	const offsets = (length) => Array.from({ length: Math.ceil(length / step) }, (_, line) => line * step);
	return [
		...offsets(width).map((x) => `M${x} 0V${height}`),
		...offsets(height).map((y) => `M0 ${y}H${width}`),
	].join("");
}

export default function PlanCanvas({ tables, hasGrid, renderTable }) {
	const theme = useTheme();
	const styles = useStyles(stylesFor);
	const [room, setRoom] = useState(null);
	const plan = useMemo(
		() => room && (hasGrid ? fitPlanToEdit : fitPlan)(tables, room),
		[tables, room, hasGrid],
	);

	// A covered screen measures nothing, and the plan should stay as it was.
	function handleLayout({ nativeEvent: { layout } }) {
		if (layout.width > 0)
			setRoom({ width: Math.floor(layout.width) - 2, height: Math.floor(layout.height) - 2 });
	}

	return (
		<View testID="plan" style={styles.panel} onLayout={handleLayout}>
			{plan && (
				<ScrollView contentContainerStyle={styles.centred}>
					<ScrollView horizontal style={styles.band} contentContainerStyle={styles.centred}>
						<View style={{ width: plan.width, height: plan.height }}>
							{hasGrid && (
								<Svg width={plan.width} height={plan.height} aria-hidden>
									<Path d={gridPath(plan)} stroke={theme.border} />
								</Svg>
							)}
							{tables.map((table) => renderTable(table, plan))}
						</View>
					</ScrollView>
				</ScrollView>
			)}
		</View>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		centred: { flexGrow: 1, justifyContent: "center" },
		band: { flexGrow: 0 },
		panel: {
			flex: 1,
			marginHorizontal: 12,
			marginBottom: 12,
			overflow: "hidden",
			borderRadius: RADIUS.lg,
			borderWidth: 1,
			borderColor: theme.border,
			backgroundColor: theme.card,
		},
	});
