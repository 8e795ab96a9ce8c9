// What floats over everything. The topmost dialog draws it, or the navigator when none is open.
import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../hooks/useTheme";
import { useConnectionStore } from "../../src/stores/useConnectionStore";
import { useOverlayStore } from "../../src/stores/useOverlayStore";
import Toast from "./Toast";

/** An element to float besides toasts: the incoming call, once signed in. */
export const AlsoFloating = createContext(null);

export default function FloatingLayer() {
	const { t } = useTranslation();
	const theme = useTheme();
	const insets = useSafeAreaInsets();
	const extra = useContext(AlsoFloating);
	const areTapsPaused = useOverlayStore((overlays) => overlays.areTapsPaused);
	const isSlow = useConnectionStore(({ slowRequests }) => slowRequests > 0);
	return (
		<>
			<View style={[styles.layer, { top: insets.top, bottom: insets.bottom }]}>
				{isSlow && (
					<ActivityIndicator color={theme.accent} aria-label={t("common.waiting")} style={styles.spinner} />
				)}
				{extra}
				<Toast />
			</View>
			{areTapsPaused && <View collapsable={false} style={styles.tapShield} />}
		</>
	);
}

const styles = StyleSheet.create({
	layer: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
	spinner: { position: "absolute", top: 2, alignSelf: "center", pointerEvents: "none" },
	tapShield: { position: "absolute", inset: 0, userSelect: "none" },
});
