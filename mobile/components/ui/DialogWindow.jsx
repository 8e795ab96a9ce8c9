// Shows its children over the screens while they stay where they are in the tree, so they keep
// their contexts and their error boundary, and get their props in their owner's commit.
import { useId, useLayoutEffect } from "react";
import { Keyboard, Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { stackDialog, useOverlayStore } from "../../src/stores/useOverlayStore";
import FloatingLayer from "./FloatingLayer";

// iOS cannot present and dismiss two modals at once. This is a plain view in the app's window.
function IosWindow({ isOnTop, onClose, children }) {
	const isSystemSheetShown = useOverlayStore((overlays) => overlays.isSystemSheetShown);
	useLayoutEffect(() => void Keyboard.dismiss(), []);
	if (isSystemSheetShown) return null;
	return (
		<FullWindowOverlay unstable_accessibilityContainerViewIsModal={isOnTop}>
			{/* Like Modal, it keeps touches from whatever surrounds it in the tree. */}
			<View style={styles.window} onStartShouldSetResponder={() => true} onAccessibilityEscape={onClose}>
				{children}
			</View>
		</FullWindowOverlay>
	);
}

// Modal brings Android's Back, and in a browser the focus trap and Escape. There it would drop its
// own role while it fades in or lies under another.
const ModalWindow = ({ title, onClose, children }) => (
	<Modal
		transparent
		statusBarTranslucent
		navigationBarTranslucent
		animationType="fade"
		accessibilityRole="dialog"
		aria-label={title}
		onRequestClose={() => onClose()}
	>
		{children}
	</Modal>
);

const Window = Platform.OS === "ios" ? IosWindow : ModalWindow;

/** Windows stack in the order that they open. Two that can open together must be siblings, the upper last. */
export default function DialogWindow({ title, onClose, children }) {
	const id = useId();
	const isOnTop = useOverlayStore(({ dialogIds }) => dialogIds.at(-1) === id);
	useLayoutEffect(() => stackDialog(id), [id]);
	return (
		<Window title={title} isOnTop={isOnTop} onClose={onClose}>
			{children}
			{isOnTop && <FloatingLayer />}
		</Window>
	);
}

const styles = StyleSheet.create({ window: { flex: 1 } });
