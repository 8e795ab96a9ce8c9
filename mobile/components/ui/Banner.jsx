// A tinted notice. `tone` is a theme colour's name; children are its actions.
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useTheme } from "../../hooks/useTheme";
import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";

const ICONS = { accent: "warning", error: "alert-circle", success: "checkmark-circle", info: "bulb" };

export default function Banner({ tone = "accent", icon = ICONS[tone], title, message, children, style }) {
	const theme = useTheme();
	const { fill, border, text } = theme.toneOf(theme[tone]);
	return (
		<Stack gap={10} style={[styles.banner, { backgroundColor: fill, borderColor: border }, style]}>
			<Stack isRow gap={10} role={tone === "info" ? undefined : "alert"}>
				<Icon name={icon} color={text} />
				<Stack fills gap={2}>
					{Boolean(title) && (
						<Text variant="strong" color={text}>
							{title}
						</Text>
					)}
					{Boolean(message) && (
						<Text variant="small" tone="text">
							{message}
						</Text>
					)}
				</Stack>
			</Stack>
			{children}
		</Stack>
	);
}

const styles = StyleSheet.create({ banner: { padding: 12, borderWidth: 1, borderRadius: RADIUS.sm } });
