// One choice among several. Without `isChosen` it is a plain button in the same shape.
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import Icon from "./Icon";
import Text from "./Text";
import Touch from "./Touch";

export default function Chip({ label, icon, color, isChosen, isStruck, role = "radio", style, ...props }) {
	const theme = useTheme();
	const styles = useStyles(stylesFor);
	const tone = theme.toneOf(color ?? theme.accent);
	const ink = isChosen || color ? tone.text : theme.secondary;
	return (
		<Touch
			{...(isChosen !== undefined && { role, "aria-checked": isChosen })}
			style={[styles.chip, isChosen && { borderColor: tone.solid, backgroundColor: tone.fill }, style]}
			{...props}
		>
			{icon && <Icon name={icon} size={16} color={ink} />}
			<Text
				variant="label"
				color={ink}
				numberOfLines={1}
				style={[styles.label, isChosen && styles.chosen, isStruck && styles.struck]}
			>
				{label}
			</Text>
		</Touch>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		chip: {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: 6,
			maxWidth: "100%",
			paddingHorizontal: 12,
			borderRadius: RADIUS.xl,
			borderWidth: 1,
			borderColor: theme.border,
			backgroundColor: theme.card,
		},
		label: { flexShrink: 1 },
		chosen: { fontWeight: "700" },
		struck: { textDecorationLine: "line-through", fontWeight: "400" },
	});
