// Tiles of one figure each. `items` are { label, value, color?, icon?, note? }.
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useTheme } from "../../hooks/useTheme";
import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";

export default function Figures({ items, tileWidth = 90 }) {
	const theme = useTheme();
	return (
		<Stack wraps gap={10} style={styles.tiles}>
			{items.map(({ label, value, color = theme.secondary, icon, note }) => {
				const { fill, text } = theme.toneOf(color);
				return (
					<Stack
						key={label}
						gap={2}
						role="group"
						aria-label={note ? `${label}: ${value}. ${note}` : `${label}: ${value}`}
						accessible
						style={[styles.tile, { flexBasis: tileWidth, backgroundColor: fill }]}
					>
						{icon && <Icon name={icon} color={text} />}
						<Text variant="figure">{value}</Text>
						<Text variant="label" color={text}>
							{label}
						</Text>
						{Boolean(note) && (
							<Text variant="small" tone="text">
								{note}
							</Text>
						)}
					</Stack>
				);
			})}
		</Stack>
	);
}

const styles = StyleSheet.create({
	tiles: { alignItems: "stretch" },
	tile: { flexGrow: 1, padding: 12, borderRadius: RADIUS.md },
});
