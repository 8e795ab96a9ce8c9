import { useTranslation } from "react-i18next";
import { setPreferences, usePreferencesStore } from "../../src/stores/usePreferencesStore";
import { ChoiceField } from "../ui";

export default function SeparatorChoice() {
	const { t } = useTranslation();
	return (
		<ChoiceField
			label={t("export.separator")}
			hint={t("export.separatorHint")}
			options={[
				{ value: "comma", label: t("export.comma") },
				{ value: "semicolon", label: t("export.semicolon") },
			]}
			value={usePreferencesStore(({ separator }) => separator)}
			onChange={(separator) => setPreferences({ separator })}
		/>
	);
}
