// Lifts a dialog above the screens as a plain view. On iOS a native Modal can stick, or never
// appear, when two of them open or close at the same moment.
import { useEffect, useEffectEvent, useId, useLayoutEffect } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { create } from "zustand";

const useLiftedStore = create(() => ({ windows: new Map() }));

function changeWindows(change) {
	const windows = new Map(useLiftedStore.getState().windows);
	change(windows);
	useLiftedStore.setState({ windows });
}

export default function DialogWindow({ onClose, children }) {
	const id = useId();
	const handleBack = useEffectEvent(onClose);

	useLayoutEffect(() => {
		Keyboard.dismiss();
		return () => changeWindows((windows) => windows.delete(id));
	}, [id]);
	useLayoutEffect(() => changeWindows((windows) => windows.set(id, children)), [id, children]);
	useEffect(() => {
		const listener = BackHandler.addEventListener("hardwareBackPress", () => {
			handleBack();
			return true;
		});
		return () => listener.remove();
	}, []);
	return null;
}

/** Draws the screens, and every lifted dialog over them. A screen reader meets only the topmost. */
export function DialogHost({ children }) {
	const windows = [...useLiftedStore((lifted) => lifted.windows)];
	return [["screens", children], ...windows].map(([id, content], at) => (
		<View key={id} aria-hidden={at < windows.length} collapsable={false} style={styles.window}>
			{content}
		</View>
	));
}

const styles = StyleSheet.create({ window: { position: "absolute", inset: 0 } });
