// A raised track with a pill that springs to the chosen item. Items are { value, label, icon, count? }.
import { useEffect, useState } from "react";
import { Animated, Platform, StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { tint } from "../../src/styles/themes";
import CountBadge from "./CountBadge";
import Icon from "./Icon";
import Text from "./Text";
import Touch from "./Touch";

const PADDING = 4;

/** `labels` is "beside", "below" or "spoken". */
export default function Segmented({ items, value, onChange, labels = "beside", style }) {
	const theme = useTheme();
	const styles = useStyles(stylesFor);
	const index = items.findIndex((item) => item.value === value);
	const [position] = useState(() => new Animated.Value(index));
	const [itemWidth, setItemWidth] = useState(0);

	useEffect(() => {
		Animated.spring(position, {
			toValue: index,
			speed: 20,
			bounciness: 5,
			useNativeDriver: Platform.OS !== "web",
		}).start();
	}, [index, position]);

	const handleLayout = ({ nativeEvent }) =>
		setItemWidth(Math.max(0, nativeEvent.layout.width - 2 * PADDING) / items.length);
	const slide = { width: itemWidth, transform: [{ translateX: Animated.multiply(position, itemWidth) }] };

	return (
		<View role="tablist" style={[styles.track, style]} onLayout={handleLayout}>
			{itemWidth > 0 && <Animated.View style={[styles.pill, slide]} />}
			{items.map((item, at) => {
				const color = at === index ? theme.toneOf(theme.accent).text : theme.secondary;
				return (
					<Touch
						key={item.value}
						role="tab"
						aria-selected={at === index}
						aria-label={item.label}
						onPress={() => onChange(item.value)}
						style={[styles.item, styles[labels]]}
					>
						<Icon name={item.icon} size={20} color={color} />
						{labels !== "spoken" && (
							<Text
								variant={labels === "below" ? "caption" : "label"}
								color={color}
								numberOfLines={1}
								maxFontSizeMultiplier={1.2}
							>
								{item.label}
							</Text>
						)}
						<CountBadge count={item.count} />
					</Touch>
				);
			})}
		</View>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		track: { flexDirection: "row", padding: PADDING, borderRadius: RADIUS.lg, backgroundColor: theme.raised },
		pill: {
			position: "absolute",
			top: PADDING,
			bottom: PADDING,
			left: PADDING,
			borderRadius: RADIUS.md,
			borderWidth: 2,
			borderColor: theme.toneOf(theme.amber).border,
			backgroundColor: theme.toneOf(theme.amber).fill,
			boxShadow: `0 0 12px ${tint(theme.amber, 0.25)}`,
		},
		item: { flex: 1, alignItems: "center", justifyContent: "center" },
		beside: { flexDirection: "row", gap: 6 },
		below: { gap: 2, paddingVertical: 6 },
	});
