import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import Icon from "./Icon";
import Text from "./Text";

const initialsOf = (name) =>
	name
		.split(" ")
		.slice(0, 2)
		.map(([first]) => first.toUpperCase())
		.join("");

export default function Avatar({ name }) {
	const styles = useStyles(stylesFor);
	return (
		<View style={styles.disc} aria-hidden>
			{name ? (
				<Text variant="strong" tone="onAvatar" allowFontScaling={false}>
					{initialsOf(name)}
				</Text>
			) : (
				<Icon name="person" tone="onAvatar" />
			)}
		</View>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		disc: {
			width: 44,
			height: 44,
			borderRadius: 22,
			alignItems: "center",
			justifyContent: "center",
			backgroundColor: theme.avatar,
		},
	});
