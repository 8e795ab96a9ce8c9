import { StyleSheet, View } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import Icon from "./Icon";

export default function Logo({ size = 44 }) {
	const theme = useTheme();
	const tile = {
		width: size,
		height: size,
		borderRadius: size / 3.2,
		backgroundColor: theme.toneOf(theme.amber).fill,
	};
	return (
		<View style={[styles.tile, tile]}>
			<Icon name="book" size={size / 2} tone="accent" />
		</View>
	);
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
