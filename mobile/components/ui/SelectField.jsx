// One of a long list, found by typing. `options` are { value, label }.
import { textMatcher } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Dialog from "./Dialog";
import ListRow from "./ListRow";
import PickerField from "./PickerField";
import SearchField from "./SearchField";
import Stack from "./Stack";
import Text from "./Text";

const MOST_SHOWN = 30;

export default function SelectField({ options, value, onChange, ...field }) {
	const { t } = useTranslation();
	const [typed, setTyped] = useState(null);
	const text = options.find((option) => option.value === value)?.label ?? (value || t("select.choose"));
	const isMatch = textMatcher(typed ?? "");
	const matches = typed === null ? [] : options.filter(({ label }) => isMatch(label));

	function handleChoose(option) {
		setTyped(null);
		onChange(option.value);
	}

	return (
		<>
			<PickerField text={text} onPress={() => setTyped("")} {...field} />
			{typed !== null && (
				<Dialog isTall title={field.label} onClose={() => setTyped(null)}>
					<SearchField autoFocus label={t("select.search")} value={typed} onChange={setTyped} />
					<Stack gap={8}>
						{matches.slice(0, MOST_SHOWN).map((option) => (
							<ListRow key={option.value} title={option.label} onPress={() => handleChoose(option)} />
						))}
					</Stack>
					{matches.length === 0 && <Text tone="secondary">{t("select.none")}</Text>}
					{matches.length > MOST_SHOWN && <Text tone="secondary">{t("select.more")}</Text>}
				</Dialog>
			)}
		</>
	);
}
