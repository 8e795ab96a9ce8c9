// A red count in its parent's top right corner.
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import Text from "./Text";

const MOST_SHOWN = 99;

export default function CountBadge({ count }) {
	const styles = useStyles(stylesFor);
	if (!count) return null;
	return (
		<View style={styles.badge}>
			<Text variant="caption" tone="onAlert" style={styles.count}>
				{count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
			</Text>
		</View>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		badge: {
			position: "absolute",
			top: -4,
			right: -4,
			minWidth: 20,
			minHeight: 20,
			paddingHorizontal: 5,
			borderRadius: 10,
			alignItems: "center",
			justifyContent: "center",
			backgroundColor: theme.alert,
		},
		count: { fontWeight: "700" },
	});
