// The latest notice. Taps pass through all but its button, so it never holds up the next guest.
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useStyles } from "../../hooks/useStyles";
import { hideToast, useOverlayStore } from "../../src/stores/useOverlayStore";
import Banner from "./Banner";
import Button from "./Button";

const TONES = { success: "success", warning: "accent", error: "error" };

export default function Toast() {
	const styles = useStyles(stylesFor);
	const toast = useOverlayStore((overlays) => overlays.toast);
	const { isPhone } = useScreenSize();
	const isOverDialog = useOverlayStore(({ dialogIds }) => dialogIds.length > 0);
	const isOverPlan = useOverlayStore((overlays) => overlays.isPlanShown);
	const isBusyElsewhere = useOverlayStore(
		({ dialogIds, isFormShown }) => dialogIds.length > 0 || isFormShown,
	);
	// Over a dialog or the form, its button would catch a tap meant for theirs.
	if (!toast || (toast.action && isBusyElsewhere)) return null;
	const { kind, title, message, action } = toast;

	// A phone's sheet has its buttons at the bottom, and a tablet's plan its tables.
	function placeOf() {
		if (action && isPhone && isOverPlan) return styles.overHeader;
		if (action) return isPhone ? styles.aboveFilters : styles.overTitle;
		return isPhone && isOverDialog ? styles.aboveSheet : styles.aboveTabs;
	}

	function handleAction() {
		hideToast();
		action.onPress();
	}

	return (
		<View testID="toast" style={[styles.toast, placeOf()]}>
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
			maxWidth: "70%",
			borderRadius: RADIUS.sm,
			backgroundColor: theme.card,
			boxShadow: `0 6px 20px ${theme.scrim}`,
			pointerEvents: "box-none",
		},
		aboveTabs: { bottom: 92 },
		aboveSheet: { top: 6 },
		overTitle: { top: 64, flexDirection: "row", alignItems: "center" },
		overHeader: { top: 6, maxWidth: "90%", flexDirection: "row", alignItems: "center" },
		aboveFilters: { bottom: 132 },
		notice: { flexShrink: 1, pointerEvents: "none" },
	});
