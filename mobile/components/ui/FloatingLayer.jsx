// What floats over everything. A dialog is a window of its own, so the topmost one draws this itself.
import { createContext, useContext } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../../hooks/useTheme";
import { useConnectionStore } from "../../src/stores/useConnectionStore";
import { useLayerStore } from "../../src/stores/useLayerStore";
import Question from "./Question";
import Toast from "./Toast";

/** An element to float besides toasts and questions: the incoming call, once signed in. */
export const AlsoFloating = createContext(null);

export default function FloatingLayer({ dialogId }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const insets = useSafeAreaInsets();
	const extra = useContext(AlsoFloating);
	const isOnTop = useLayerStore(({ dialogIds }) => dialogIds.at(-1) === dialogId);
	const isSlow = useConnectionStore(({ slowRequests }) => slowRequests > 0);
	if (!isOnTop) return null;
	return (
		<View style={[styles.layer, { top: insets.top, bottom: insets.bottom }]}>
			{isSlow && (
				<ActivityIndicator color={theme.accent} aria-label={t("common.waiting")} style={styles.spinner} />
			)}
			{extra}
			<Toast />
			<Question />
		</View>
	);
}

const styles = StyleSheet.create({
	layer: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
	spinner: { position: "absolute", top: 2, alignSelf: "center", pointerEvents: "none" },
});
