// The latest notice. Taps pass through it, so it never holds up the next guest.
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { useOverlayStore } from "../../src/stores/useOverlayStore";
import Banner from "./Banner";

const TONES = { success: "success", warning: "accent", error: "error" };

export default function Toast() {
	const styles = useStyles(stylesFor);
	const toast = useOverlayStore((overlays) => overlays.toast);
	if (!toast) return null;
	return (
		<View style={styles.toast}>
			<Banner tone={TONES[toast.kind]} title={toast.title} message={toast.message} />
		</View>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		toast: {
			position: "absolute",
			left: 16,
			bottom: 92,
			maxWidth: "70%",
			borderRadius: RADIUS.sm,
			backgroundColor: theme.card,
			boxShadow: `0 6px 20px ${theme.scrim}`,
			pointerEvents: "none",
		},
	});
