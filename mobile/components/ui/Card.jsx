// A section of a screen, with an optional title and an action at its right.
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import Stack from "./Stack";
import Text from "./Text";

export default function Card({ title, action, children, style, ...props }) {
	const styles = useStyles(stylesFor);
	return (
		<Stack style={[styles.card, style]} {...props}>
			{Boolean(title) && (
				<Stack isRow style={styles.header}>
					<Text variant="section" role="heading" style={styles.title}>
						{title}
					</Text>
					{action}
				</Stack>
			)}
			{children}
		</Stack>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		card: {
			padding: 16,
			borderRadius: RADIUS.md,
			borderWidth: 1,
			borderColor: theme.border,
			backgroundColor: theme.card,
		},
		header: { justifyContent: "space-between" },
		title: { flexShrink: 1 },
	});
