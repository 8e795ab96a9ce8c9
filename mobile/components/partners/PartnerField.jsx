// The partners used most recently as one-tap chips, then a search over all of them.
import { textMatcher } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { Chip, Field, SearchField, Stack } from "../ui";

const RECENT = 5;
const MOST_FOUND = 12;

const byLastUse = (a, b) => new Date(b.lastUsedAt ?? 0) - new Date(a.lastUsedAt ?? 0);

export default function PartnerField({ value, onChange, error, offersArchived, label }) {
	const { t } = useTranslation();
	const { partners } = useVenue();
	const [typed, setTyped] = useState("");
	// The order is fixed on opening, so that a colleague's booking cannot move a chip under the finger.
	const [recentIds] = useState(() =>
		partners
			.filter(({ archived }) => !archived)
			.sort(byLastUse)
			.slice(0, RECENT)
			.map(({ id }) => id),
	);

	const offered = partners.filter(({ id, archived }) => offersArchived || !archived || id === value);
	const recent = recentIds.map((id) => offered.find((partner) => partner.id === id)).filter(Boolean);
	const wanted = typed.trim();
	const isMatch = textMatcher(wanted);
	const shown = wanted
		? offered.filter(({ name }) => isMatch(name)).slice(0, MOST_FOUND)
		: [...recent, ...offered.filter((partner) => partner.id === value && !recent.includes(partner))];

	function handleChoose(id) {
		setTyped("");
		onChange(id);
	}

	const emptyHint = wanted ? t("partner.noMatch") : t("partner.none");
	return (
		<Field label={label ?? t("source.partner")} error={error} hint={shown.length === 0 && emptyHint}>
			<Stack wraps gap={8}>
				{shown.map(({ id, name, archived }) => (
					<Chip
						key={id}
						label={archived ? t("partner.archivedName", { name }) : name}
						isChosen={id === value}
						onPress={() => handleChoose(id)}
					/>
				))}
			</Stack>
			{offered.length > recent.length && (
				<SearchField label={t("partner.search")} value={typed} onChange={setTyped} />
			)}
		</Field>
	);
}
