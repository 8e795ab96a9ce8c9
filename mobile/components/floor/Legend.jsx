// How many of a hall's tables have each look. The unusual ones show only when there are some.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { colorOfLook } from "../../utils/tableLook";
import { Badge, Stack } from "../ui";

const USUAL = ["free", "soon", "seated"];
const UNUSUAL = ["late", "over", "blocked"];

export default function Legend({ looks }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const countOf = (wanted) => [...looks.values()].filter(({ look }) => look === wanted).length;
	return (
		<Stack wraps gap={8} style={styles.legend}>
			{[...USUAL, ...UNUSUAL.filter(countOf)].map((look) => (
				<Badge
					key={look}
					color={colorOfLook(look, theme)}
					label={`${t(`tableState.${look}`)}: ${countOf(look)}`}
				/>
			))}
		</Stack>
	);
}

const styles = StyleSheet.create({
	legend: { justifyContent: "center", paddingHorizontal: 12, paddingBottom: 12 },
});
