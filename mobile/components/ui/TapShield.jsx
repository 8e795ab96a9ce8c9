// Swallows taps for as long as `pauseTaps` asks.
import { StyleSheet, View } from "react-native";
import { useLayerStore } from "../../src/stores/useLayerStore";

export default function TapShield() {
	const areTapsPaused = useLayerStore((layers) => layers.areTapsPaused);
	return areTapsPaused && <View collapsable={false} style={styles.shield} />;
}

const styles = StyleSheet.create({ shield: { position: "absolute", inset: 0, userSelect: "none" } });
