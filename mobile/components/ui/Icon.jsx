// Icons are decoration: whatever they mean is also said in words or a label.
import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { StyleSheet } from "react-native";
import ICON_NAMES from "../../constants/iconNames.json";
import { useTheme } from "../../hooks/useTheme";
import { PlainText } from "./plainElements";
import { sharedStyle } from "./sharedStyle";

const [sizeOf, inkOf] = [sharedStyle("fontSize"), sharedStyle("color")];

function Icon({ name, size = 18, tone = "secondary", color }) {
	const theme = useTheme();
	// The web build has no other icons. The error fails any test that meets it.
	if (!ICON_NAMES.includes(name)) console.error(`Missing icon: ${name}`);
	// The font is loaded before any screen, and the library's own component is slow by the hundred.
	return (
		<PlainText
			aria-hidden
			allowFontScaling={false}
			style={[styles.icon, sizeOf(size), inkOf(color ?? theme[tone])]}
		>
			{String.fromCodePoint(Ionicons.glyphMap[name] ?? Ionicons.glyphMap.warning)}
		</PlainText>
	);
}

export default memo(Icon);

const styles = StyleSheet.create({
	icon: { flexShrink: 0, fontFamily: Ionicons.getFontFamily(), fontWeight: "normal", userSelect: "none" },
});
