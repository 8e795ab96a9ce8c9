// The latest notice. Taps pass through all but its button, so it never holds up the next guest.
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { hideToast, useOverlayStore } from "../../src/stores/useOverlayStore";
import Banner from "./Banner";
import Button from "./Button";

const TONES = { success: "success", warning: "accent", error: "error" };

export default function Toast() {
	const styles = useStyles(stylesFor);
	const toast = useOverlayStore((overlays) => overlays.toast);
	const isBusyElsewhere = useOverlayStore(
		({ dialogIds, isFormShown }) => dialogIds.length > 0 || isFormShown,
	);
	// Over a dialog or the form, its button would catch a tap meant for theirs.
	if (!toast || (toast.action && isBusyElsewhere)) return null;
	const { kind, title, message, action } = toast;

	function handleAction() {
		hideToast();
		action.onPress();
	}

	return (
		<View style={[styles.toast, action && styles.aboveFilters]}>
			<Banner tone={TONES[kind]} title={title} message={message} style={styles.notice} />
			{action && <Button writes kind="quiet" label={action.label} onPress={handleAction} />}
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
			pointerEvents: "box-none",
		},
		aboveFilters: { bottom: 132 },
		notice: { pointerEvents: "none" },
	});
