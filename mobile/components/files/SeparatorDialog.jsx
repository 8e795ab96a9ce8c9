import { useTranslation } from "react-i18next";
import { setPreferences, usePreferencesStore } from "../../src/stores/usePreferencesStore";
import { Choices, Dialog, Text } from "../ui";

export default function SeparatorDialog({ onClose }) {
	const { t } = useTranslation();
	function choose(separator) {
		setPreferences({ separator });
		onClose();
	}
	return (
		<Dialog title={t("export.separator")} onClose={onClose}>
			<Choices
				label={t("export.separator")}
				options={[
					{ value: "comma", label: t("export.comma") },
					{ value: "semicolon", label: t("export.semicolon") },
				]}
				value={usePreferencesStore(({ separator }) => separator)}
				onChange={choose}
			/>
			<Text tone="secondary">{t("export.separatorHint")}</Text>
		</Dialog>
	);
}
