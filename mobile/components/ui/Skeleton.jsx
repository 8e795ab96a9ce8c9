// Pulsing placeholders, each fainter than the last, while a screen's data loads.
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, Platform, StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";

const OPACITIES = [1, 0.75, 0.5];

export default function Skeleton() {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const [opacity] = useState(() => new Animated.Value(0.4));

	useEffect(() => {
		const fadeTo = (toValue) =>
			Animated.timing(opacity, { toValue, duration: 1200, useNativeDriver: Platform.OS !== "web" });
		const pulse = Animated.loop(Animated.sequence([fadeTo(0.8), fadeTo(0.4)]));
		pulse.start();
		return () => pulse.stop();
	}, [opacity]);

	return (
		<Animated.View role="progressbar" aria-label={t("common.loading")} style={[styles.cards, { opacity }]}>
			{OPACITIES.map((faded) => (
				<View key={faded} style={[styles.card, { opacity: faded }]}>
					<View style={[styles.bar, styles.long]} />
					<View style={styles.bar} />
				</View>
			))}
		</Animated.View>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		cards: { gap: 12, padding: 16 },
		card: {
			gap: 10,
			padding: 16,
			borderRadius: RADIUS.md,
			borderTopWidth: 4,
			borderColor: theme.toneOf(theme.amber).border,
			backgroundColor: theme.card,
		},
		bar: { width: "40%", height: 12, borderRadius: RADIUS.xs, backgroundColor: theme.border },
		long: { width: "75%", height: 18 },
	});
