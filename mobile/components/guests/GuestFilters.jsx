// Chips that narrow the guest list to one list status and one tag. A second tap lifts each.
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useVenue } from "../../hooks/useVenue";
import { Chip } from "../ui";

export default function GuestFilters({ value, onChange }) {
	const { t } = useTranslation();
	const { tags } = useVenue();
	const chip = (filter, option, props) => (
		<Chip
			key={option}
			role="checkbox"
			isChosen={value[filter] === option}
			onPress={() => onChange({ ...value, [filter]: value[filter] === option ? undefined : option })}
			{...props}
		/>
	);
	return (
		<ScrollView
			horizontal
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			contentContainerStyle={styles.chips}
		>
			{chip("listStatus", "white", { icon: "star", label: t("list.white") })}
			{chip("listStatus", "black", { icon: "ban", label: t("list.black") })}
			{tags.map(({ id, name, color }) => chip("tagId", id, { label: name, color }))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({ chips: { gap: 8 } });
