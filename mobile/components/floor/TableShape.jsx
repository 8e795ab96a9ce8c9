// A table's outline in one colour, with its name and up to three more lines inside.
import { StyleSheet } from "react-native";
import Svg, { Ellipse, Rect } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";
import { frameOf } from "../../utils/planLayout";
import { PlainView, Text } from "../ui";

const STROKE = 2;
const LINE_HEIGHT = 14;
const SMALL_BELOW = 72;
const LARGE_FROM = 110;
const LETTER_WIDTH = { small: 7, usual: 10, large: 13 };

/** The style that puts a table's own view at its place on the plan. */
export function placeOf(table, plan) {
	const frame = frameOf(table, plan.scale);
	return { ...frame, position: "absolute", left: frame.left - plan.left, top: frame.top - plan.top };
}

export default function TableShape({ table, plan, color, wordColor, lines, isMarked }) {
	const theme = useTheme();
	const tone = theme.toneOf(color);
	const { width, height } = frameOf(table, plan.scale);
	const isSmall = Math.min(width, height) < SMALL_BELOW;
	const paint = {
		fill: tone.ground,
		stroke: tone.solid,
		strokeWidth: isSmall ? STROKE / 2 : STROKE,
		strokeDasharray: isMarked ? [6, 4] : undefined,
	};
	const isLarge = height >= LARGE_FROM;
	// Cut short, "Window 1" and "Window 2" would read alike. A long name is set small, on two lines.
	const isLongName =
		table.label.length * LETTER_WIDTH[isSmall ? "small" : isLarge ? "large" : "usual"] > width;
	const linesOnSmall = isLongName ? 1 : 2;
	const linesThatFit = isSmall ? linesOnSmall : Math.floor((height - 30) / LINE_HEIGHT);
	return (
		<>
			<Svg width={width} height={height} aria-hidden>
				{table.shape === "round" ? (
					<Ellipse cx={width / 2} cy={height / 2} rx={width / 2 - 1} ry={height / 2 - 1} {...paint} />
				) : (
					<Rect
						x={1}
						y={1}
						width={width - STROKE}
						height={height - STROKE}
						rx={isSmall ? 8 : 12}
						{...paint}
					/>
				)}
			</Svg>
			<PlainView style={[styles.words, isSmall && styles.tight]}>
				<Text
					variant="strong"
					isCentred
					numberOfLines={isLongName ? 2 : 1}
					allowFontScaling={false}
					style={[styles.line, isLarge && styles.large, (isSmall || isLongName) && styles.smallName]}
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
							color={at === 0 ? theme.toneOf(wordColor ?? color).text : undefined}
							tone="text"
							numberOfLines={1}
							allowFontScaling={false}
							style={[styles.line, isSmall && styles.smallLine, at > 0 && isSmall && styles.inset]}
						>
							{line}
						</Text>
					))}
			</PlainView>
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
	tight: { paddingHorizontal: 0 },
	smallName: { fontSize: 12, lineHeight: 13, fontWeight: "700" },
	smallLine: { lineHeight: 12, letterSpacing: -0.3 },
	inset: { maxWidth: "86%" },
	large: { fontSize: 20, fontWeight: "700" },
});
