// A hairline that fades out at both ends.
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { tint } from "../../src/styles/themes";

export default function Divider() {
	const { border } = useTheme();
	const clear = tint(border, 0);
	return (
		<LinearGradient
			colors={[clear, border, border, clear]}
			start={{ x: 0, y: 0 }}
			end={{ x: 1, y: 0 }}
			style={styles.line}
		/>
	);
}

const styles = StyleSheet.create({ line: { height: 1 } });
