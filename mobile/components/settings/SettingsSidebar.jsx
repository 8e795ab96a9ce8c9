import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useStyles } from "../../hooks/useStyles";
import { useTheme } from "../../hooks/useTheme";
import { Icon, Text, Touch } from "../ui";

export default function SettingsSidebar({ sections, value, onChange, children }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const styles = useStyles(stylesFor);
	return (
		<ScrollView style={styles.sidebar} contentContainerStyle={styles.content}>
			<View role="tablist" style={styles.items}>
				{sections.map(({ name, icon }) => {
					const isOpen = name === value;
					const color = isOpen ? theme.toneOf(theme.accent).text : theme.secondary;
					return (
						<Touch
							key={name}
							role="tab"
							aria-selected={isOpen}
							onPress={() => onChange(name)}
							style={[styles.item, isOpen && styles.open]}
						>
							<Icon name={icon} color={color} />
							<Text variant="label" color={color}>
								{t(`settings.${name}.title`)}
							</Text>
						</Touch>
					);
				})}
			</View>
			{children}
		</ScrollView>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		sidebar: {
			flexGrow: 0,
			flexShrink: 0,
			width: 240,
			borderTopRightRadius: RADIUS.lg,
			backgroundColor: theme.card,
		},
		content: { gap: 16, padding: 16 },
		items: { gap: 4 },
		item: {
			flexDirection: "row",
			alignItems: "center",
			gap: 10,
			padding: 12,
			borderRadius: RADIUS.sm,
			borderLeftWidth: 3,
			borderColor: "transparent",
		},
		open: { borderColor: theme.amber, backgroundColor: theme.toneOf(theme.amber).fill },
	});
