// Draws `marksOf` a party: in words on a row, and as icons where there is no room for words.
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useTheme } from "../../hooks/useTheme";
import { Icon, PlainView, Text } from "../ui";

const ICON_SIZE = 12;
const MARK_WIDTH = ICON_SIZE + 2;

const toneOf = ({ color, tone = "secondary" }, theme) => theme.toneOf(color ?? theme[tone]);

/** A warning wraps and is never cut. Wishes take what is left of a line. `children` come before the details. */
export function MarkLine({ warnings = [], details = [], children }) {
	const theme = useTheme();
	if (warnings.length + details.length === 0 && !children) return null;

	function renderMark(mark, isWarning) {
		const { text, fill } = toneOf(mark, theme);
		const place = isWarning
			? [styles.warning, { backgroundColor: fill }]
			: mark.kind === "wishes" && styles.rest;
		return (
			<PlainView key={mark.kind} style={[styles.mark, place]}>
				<Icon name={mark.icon} size={ICON_SIZE} color={text} />
				<Text
					variant={isWarning ? "label" : "small"}
					color={text}
					numberOfLines={isWarning ? undefined : 1}
					style={styles.words}
				>
					{mark.label}
				</Text>
			</PlainView>
		);
	}

	return (
		<PlainView style={styles.line}>
			{warnings.map((mark) => renderMark(mark, true))}
			{children}
			{details.map((mark) => renderMark(mark, false))}
		</PlainView>
	);
}

/** Bare icons for a row of the caller's, which says them in its own label. */
export function MarkIcons({ marks }) {
	const theme = useTheme();
	return marks.map((mark) => {
		const color = toneOf(mark, theme).text;
		if (!mark.short) return <Icon key={mark.kind} name={mark.icon} size={ICON_SIZE} color={color} />;
		return (
			<Text key={mark.kind} variant="caption" color={color} allowFontScaling={false} style={styles.short}>
				{mark.short}
			</Text>
		);
	});
}

/** The details that fit in `room`, once the warnings have had theirs. */
export const detailsIn = (room, { warnings, details }) =>
	details.slice(0, Math.max(0, Math.floor(room / MARK_WIDTH) - warnings.length));

const styles = StyleSheet.create({
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 2 },
	mark: { flexDirection: "row", alignItems: "center", gap: 4, maxWidth: "100%" },
	warning: { paddingHorizontal: 6, borderRadius: RADIUS.xs },
	rest: { flexGrow: 1, flexBasis: 96, minWidth: 0 },
	words: { flexShrink: 1 },
	short: { flexShrink: 0, lineHeight: ICON_SIZE + 1, fontWeight: "700", userSelect: "none" },
});
