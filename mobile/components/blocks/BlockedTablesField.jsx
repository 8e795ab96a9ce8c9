// Any whole hall in one tap, and the tables of the hall in view one by one.
import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { Chip, Field, Stack } from "../ui";

export default function BlockedTablesField({ hallId, value, error, onChange }) {
	const { t } = useTranslation();
	const { halls, activeTables } = useVenue();
	const tablesIn = (id) => activeTables.filter((table) => table.hallId === id);

	function chipFor(key, label, tables) {
		const ids = tables.map(({ id }) => id);
		const isChosen = ids.every((id) => value.includes(id));
		const others = value.filter((id) => !ids.includes(id));
		const toggle = () => onChange(isChosen ? others : [...others, ...ids]);
		return (
			ids.length > 0 && <Chip key={key} role="checkbox" label={label} isChosen={isChosen} onPress={toggle} />
		);
	}

	return (
		<Field label={t("blocks.tables")} error={error}>
			<Stack wraps gap={8}>
				{halls.map(({ id, name }) => chipFor(id, t("blocks.wholeHall", { name }), tablesIn(id)))}
			</Stack>
			<Stack wraps gap={8}>
				{tablesIn(hallId).map((table) => chipFor(table.id, table.label, [table]))}
			</Stack>
		</Field>
	);
}
