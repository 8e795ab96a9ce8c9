// A small tinted pill. Its words carry the meaning, and the colour only helps.
import { StyleSheet } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import Icon from "./Icon";
import { PlainView } from "./plainElements";
import { sharedStyle } from "./sharedStyle";
import Text from "./Text";

const groundOf = sharedStyle("backgroundColor");

export default function Badge({ label, color, icon }) {
	const theme = useTheme();
	const tone = theme.toneOf(color ?? theme.secondary);
	return (
		<PlainView style={[styles.badge, groundOf(tone.fill)]}>
			{icon ? (
				<Icon name={icon} size={12} color={tone.text} />
			) : (
				<PlainView style={[styles.dot, groundOf(tone.solid)]} />
			)}
			<Text variant="caption" color={tone.text} numberOfLines={1} style={styles.label}>
				{label}
			</Text>
		</PlainView>
	);
}

const styles = StyleSheet.create({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		gap: 5,
		maxWidth: "100%",
		paddingVertical: 4,
		paddingHorizontal: 10,
		borderRadius: 12,
	},
	dot: { width: 6, height: 6, borderRadius: 3 },
	label: { flexShrink: 1, fontWeight: "700" },
});
