// All text, in the type scale. `tone` names a theme colour; `color` is for derived ones.
import { memo } from "react";
import { StyleSheet } from "react-native";
import { DISPLAY_FONT } from "../../constants/tokens";
import { useTheme } from "../../hooks/useTheme";
import { PlainText } from "./plainElements";
import { sharedStyle } from "./sharedStyle";

const HEADINGS = ["title", "heading"];
const inkOf = sharedStyle("color");

function Text({ variant = "body", tone, color, isCentred, style, ...props }) {
	const theme = useTheme();
	const usualTone = ["small", "caption", "label", "section"].includes(variant) ? "secondary" : "text";
	return (
		<PlainText
			role={HEADINGS.includes(variant) ? "heading" : undefined}
			style={[styles[variant], inkOf(color ?? theme[tone ?? usualTone]), isCentred && styles.centred, style]}
			{...props}
		/>
	);
}

export default memo(Text);

const styles = StyleSheet.create({
	display: { fontFamily: DISPLAY_FONT, fontSize: 22 },
	figure: { fontSize: 24, fontWeight: "800" },
	title: { fontSize: 22, fontWeight: "700" },
	heading: { fontSize: 17, fontWeight: "700" },
	strong: { fontSize: 15, fontWeight: "600" },
	body: { fontSize: 15 },
	label: { fontSize: 13, fontWeight: "600" },
	small: { fontSize: 13 },
	caption: { fontSize: 11, fontWeight: "500" },
	section: { fontSize: 11, fontWeight: "700", letterSpacing: 0.8, textTransform: "uppercase" },
	centred: { textAlign: "center" },
});
