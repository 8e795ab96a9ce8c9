// `kind` is a gradient's name, "secondary", "danger" or "quiet". One that `writes` is disabled offline.
import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { useIsOffline } from "../../src/stores/useConnectionStore";
import Icon from "./Icon";
import Text from "./Text";
import Touch from "./Touch";

const RIGHTWARDS = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

export default function Button({
	label,
	icon,
	kind = "primary",
	isLarge,
	fills,
	isBusy,
	writes,
	disabled,
	...props
}) {
	const theme = useTheme();
	const styles = useStyles(stylesFor);
	const isOffline = useIsOffline();
	const gradient = theme.gradients[kind];
	const plainColors = {
		secondary: theme.text,
		danger: theme.toneOf(theme.error).text,
		quiet: theme.toneOf(theme.accent).text,
	};
	const color = gradient ? theme.onBright : plainColors[kind];
	return (
		<Touch
			aria-label={label}
			disabled={disabled || isBusy || (writes && isOffline)}
			style={[styles.button, styles[kind], isLarge && styles.large, fills && styles.fills]}
			{...props}
		>
			{gradient && <LinearGradient colors={gradient} {...RIGHTWARDS} style={styles.gradient} />}
			{isBusy ? (
				<ActivityIndicator size={18} color={color} aria-hidden />
			) : (
				icon && <Icon name={icon} color={color} />
			)}
			<Text variant="strong" color={color} isCentred style={[styles.label, isLarge && styles.largeLabel]}>
				{label}
			</Text>
		</Touch>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		button: {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: 8,
			paddingVertical: 8,
			paddingHorizontal: 14,
			borderRadius: RADIUS.md,
			overflow: "hidden",
			maxWidth: "100%",
		},
		gradient: { position: "absolute", inset: 0 },
		secondary: { backgroundColor: theme.raised, borderWidth: 1, borderColor: theme.border },
		danger: {
			backgroundColor: theme.toneOf(theme.error).fill,
			borderWidth: 1,
			borderColor: theme.toneOf(theme.error).border,
		},
		large: { minHeight: 52 },
		fills: { flexGrow: 1 },
		label: { flexShrink: 1 },
		largeLabel: { fontSize: 17, fontWeight: "700" },
	});
