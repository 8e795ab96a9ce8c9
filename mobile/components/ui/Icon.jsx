// Icons are decoration: whatever they mean is also said in words or a label.
import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";
import { useTheme } from "../../hooks/useTheme";

export default function Icon({ name, size = 18, tone = "secondary", color }) {
	const theme = useTheme();
	return <Ionicons name={name} size={size} color={color ?? theme[tone]} style={styles.icon} aria-hidden />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
