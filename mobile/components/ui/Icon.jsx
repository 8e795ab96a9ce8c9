// Icons are decoration: whatever they mean is also said in words or a label.
import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";
import ICON_NAMES from "../../constants/iconNames.json";
import { useTheme } from "../../hooks/useTheme";

export default function Icon({ name, size = 18, tone = "secondary", color }) {
	const theme = useTheme();
	// The web build has no other icons. The error fails any test that meets it.
	if (!ICON_NAMES.includes(name)) console.error(`Missing icon: ${name}`);
	return <Ionicons name={name} size={size} color={color ?? theme[tone]} style={styles.icon} aria-hidden />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
