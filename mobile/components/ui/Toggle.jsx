// A setting that is on or off. The whole row is the target, as a switch alone is too small.
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import Stack from "./Stack";
import Text from "./Text";
import Touch from "./Touch";

export default function Toggle({ label, hint, value, onChange }) {
	const styles = useStyles(stylesFor);
	return (
		<Touch
			role="switch"
			aria-checked={value}
			aria-label={label}
			onPress={() => onChange(!value)}
			style={styles.row}
		>
			<Stack fills gap={2}>
				<Text variant="strong">{label}</Text>
				{Boolean(hint) && <Text variant="small">{hint}</Text>}
			</Stack>
			<View style={[styles.track, value && styles.trackOn]}>
				<View style={[styles.knob, value && styles.knobOn]} />
			</View>
		</Touch>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		row: { flexDirection: "row", alignItems: "center", gap: 12 },
		track: {
			width: 48,
			padding: 3,
			borderRadius: 15,
			borderWidth: 1,
			borderColor: theme.muted,
			backgroundColor: theme.raised,
		},
		trackOn: { alignItems: "flex-end", borderColor: theme.amber, backgroundColor: theme.amber },
		knob: { width: 20, height: 20, borderRadius: 10, backgroundColor: theme.muted },
		knobOn: { backgroundColor: theme.onBright },
	});
