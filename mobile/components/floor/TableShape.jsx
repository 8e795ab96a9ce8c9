// A table's outline in one colour, with its name and up to three more lines inside.
import { StyleSheet, View } from "react-native";
import Svg, { Ellipse, Rect } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";
import { Text } from "../ui";

const STROKE = 2;
const LINE_HEIGHT = 14;
const LARGE_FROM = 110;

/** The style that puts a table's own view at its place on the plan. */
export const placeOf = ({ x, y, w, h }, scale) => ({
	position: "absolute",
	left: x * scale,
	top: y * scale,
	width: w * scale,
	height: h * scale,
});

export default function TableShape({ table, scale, color, lines, isMarked }) {
	const tone = useTheme().toneOf(color);
	const [width, height] = [table.w * scale, table.h * scale];
	const paint = {
		fill: tone.ground,
		stroke: tone.solid,
		strokeWidth: STROKE,
		strokeDasharray: isMarked ? [6, 4] : undefined,
	};
	const isLarge = height >= LARGE_FROM;
	const linesThatFit = Math.max(1, Math.floor((height - 34) / LINE_HEIGHT));
	return (
		<>
			<Svg width={width} height={height} aria-hidden>
				{table.shape === "round" ? (
					<Ellipse cx={width / 2} cy={height / 2} rx={width / 2 - 1} ry={height / 2 - 1} {...paint} />
				) : (
					<Rect x={1} y={1} width={width - STROKE} height={height - STROKE} rx={12} {...paint} />
				)}
			</Svg>
			<View style={styles.words}>
				<Text
					variant="strong"
					numberOfLines={1}
					allowFontScaling={false}
					style={[styles.line, isLarge && styles.large]}
				>
					{table.label}
				</Text>
				{lines
					.filter(Boolean)
					.slice(0, linesThatFit)
					.map((line, at) => (
						<Text
							key={at}
							variant={isLarge ? "small" : "caption"}
							color={at === 0 ? tone.text : undefined}
							tone="text"
							numberOfLines={1}
							allowFontScaling={false}
							style={styles.line}
						>
							{line}
						</Text>
					))}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	words: {
		position: "absolute",
		inset: 0,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: 5,
		pointerEvents: "none",
	},
	line: { maxWidth: "100%", userSelect: "none" },
	large: { fontSize: 20, fontWeight: "700" },
});
