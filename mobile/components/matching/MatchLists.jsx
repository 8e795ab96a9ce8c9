// The four lists of a check, one at a time, starting with the first that needs a look.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Choices, Stack, Text } from "../ui";
import MatchRow from "./MatchRow";

const PAGE_ROWS = 50;

export default function MatchLists({ result: { differing, onlyTheirs, onlyOurs, matched, reading } }) {
	const { t } = useTranslation();
	const lists = [
		{ name: t("match.differing"), hint: t("match.differingHint"), items: differing },
		{
			name: t("match.onlyTheirs"),
			hint: t("match.onlyTheirsHint"),
			items: onlyTheirs.map((theirs) => ({ theirs })),
		},
		{ name: t("match.onlyOurs"), hint: t("match.onlyOursHint"), items: onlyOurs.map((ours) => ({ ours })) },
		{ name: t("match.matched"), hint: t("match.matchedHint"), items: matched },
	];
	const [chosen, setChosen] = useState(() =>
		Math.max(
			0,
			lists.findIndex(({ items }) => items.length > 0),
		),
	);
	const [shown, setShown] = useState(PAGE_ROWS);
	const { items, hint } = lists[chosen];
	const lacks = (wanted) => !reading.columns.some(({ field }) => field === wanted);
	const unchecked = [lacks("date") && t("match.noDates"), lacks("people") && t("match.noPeople")].filter(
		Boolean,
	);
	const agrees = matched.length > 0 && differing.length + onlyTheirs.length + onlyOurs.length === 0;

	function handleChoose(at) {
		setChosen(at);
		setShown(PAGE_ROWS);
	}

	return (
		<Stack>
			{unchecked.length > 0 && <Banner message={unchecked.join(" ")} />}
			{agrees && unchecked.length === 0 && <Banner tone="success" title={t("match.agrees")} />}
			<Choices
				label={t("match.lists")}
				options={lists.map(({ name, items: { length } }, at) => ({ value: at, label: `${name}: ${length}` }))}
				value={chosen}
				onChange={handleChoose}
			/>
			<Text variant="small">{items.length > 0 ? hint : t("match.none")}</Text>
			{items.slice(0, shown).map((item) => (
				<MatchRow key={item.ours?.id ?? item.theirs.row} {...item} />
			))}
			{items.length > shown && (
				<Button kind="quiet" label={t("common.showMore")} onPress={() => setShown(shown + PAGE_ROWS)} />
			)}
		</Stack>
	);
}
