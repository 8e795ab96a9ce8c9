// A row card: something leading, a title over its facts, and actions that are tapped on their own.
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";
import Touch from "./Touch";

export default function ListRow({ icon, leading, title, subtitle, children, actions, onPress }) {
	const styles = useStyles(stylesFor);
	const Body = onPress ? Touch : View;
	return (
		<View style={styles.row}>
			<Body style={styles.body} onPress={onPress}>
				{icon ? <Icon name={icon} size={22} tone="accent" /> : leading}
				<Stack fills gap={4}>
					<Text variant="strong" numberOfLines={2}>
						{title}
					</Text>
					{Boolean(subtitle) && <Text variant="small">{subtitle}</Text>}
					{children}
				</Stack>
				{onPress && !actions && <Icon name="chevron-forward" />}
			</Body>
			{actions && (
				<Stack isRow gap={8} style={styles.actions}>
					{actions}
				</Stack>
			)}
		</View>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		row: {
			flexDirection: "row",
			flexWrap: "wrap",
			justifyContent: "flex-end",
			borderRadius: RADIUS.md,
			borderWidth: 1,
			borderColor: theme.border,
			backgroundColor: theme.card,
		},
		body: {
			flexGrow: 1,
			flexShrink: 1,
			flexBasis: 190,
			flexDirection: "row",
			alignItems: "center",
			gap: 12,
			padding: 14,
		},
		actions: { paddingRight: 12, paddingVertical: 8 },
	});
