// Over the timeline it is one line, so that the empty cells can still be tapped.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, EmptyState, Stack, Text } from "../ui";

export default function EmptyDay({ isCompact, onAdd }) {
	const { t } = useTranslation();
	const title = t("dayBook.empty");
	const button = <Button writes icon="add" label={t("common.add")} onPress={onAdd} />;
	if (!isCompact) {
		return (
			<EmptyState icon="calendar-outline" title={title}>
				{button}
			</EmptyState>
		);
	}
	return (
		<Stack isRow style={styles.line}>
			<Stack fills gap={2}>
				<Text variant="heading">{title}</Text>
				<Text variant="small">{t("dayBook.emptyHint")}</Text>
			</Stack>
			{button}
		</Stack>
	);
}

const styles = StyleSheet.create({ line: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 12 } });
