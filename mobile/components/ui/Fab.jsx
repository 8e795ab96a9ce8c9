// The floating add button. Lists leave FAB_CLEARANCE free below their last row.
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { useIsOffline } from "../../src/stores/useConnectionStore";
import { tint } from "../../src/styles/themes";
import Icon from "./Icon";
import Touch from "./Touch";

export const FAB_CLEARANCE = 100;

/** The strip at a screen's foot in which a button that `isDocked` stands. */
export const FAB_DOCK = { height: 58, paddingRight: 84 };

export default function Fab({ label, isDocked, onPress }) {
	const theme = useTheme();
	const styles = useStyles(stylesFor);
	return (
		<Touch
			aria-label={label}
			onPress={onPress}
			disabled={useIsOffline()}
			style={[styles.fab, isDocked && styles.docked]}
		>
			<LinearGradient
				colors={theme.gradients.primary}
				start={{ x: 0, y: 0 }}
				end={{ x: 1, y: 1 }}
				style={[styles.face, isDocked && styles.dockedFace]}
			>
				<Icon name="add" size={30} tone="onBright" />
			</LinearGradient>
		</Touch>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		fab: {
			position: "absolute",
			right: 24,
			bottom: 24,
			borderRadius: 30,
			boxShadow: `0 4px 18px ${tint(theme.amber, 0.45)}`,
		},
		docked: { bottom: 4 },
		dockedFace: { width: 48, height: 48 },
		face: { width: 60, height: 60, borderRadius: 30, alignItems: "center", justifyContent: "center" },
	});
