import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useVenue } from "../../hooks/useVenue";
import { Choices, Stack } from "../ui";

export default function HallTabs({ hall, onChange, children }) {
	const { t } = useTranslation();
	const { halls } = useVenue();
	return (
		<Stack isRow gap={8} style={styles.tabs}>
			<Stack fills>
				<Choices
					scrolls
					label={t("floor.halls")}
					options={halls.map(({ id, name }) => ({ value: id, label: name }))}
					value={hall.id}
					onChange={onChange}
				/>
			</Stack>
			{children}
		</Stack>
	);
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: 12, paddingBottom: 10 } });
