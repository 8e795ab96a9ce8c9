// Adds several like tables, named and placed automatically.
import { LIMITS, tableSchema, wholeNumberField } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { saveTables } from "../../services/venue";
import { newId } from "../../utils/newId";
import { freeLabels, sizeFor } from "../../utils/planLayout";
import { Bound, FormDialog, Stepper } from "../ui";
import SeatingFields from "./SeatingFields";

const schema = tableSchema.safeExtend({
	count: wholeNumberField(1, LIMITS.activeTables, "The number of tables"),
});

export default function AddTablesDialog({ hall, onClose }) {
	const { t } = useTranslation();
	const { activeTables } = useVenue();
	// Ids outlive a failed save, so that saving again cannot add the tables twice.
	const [ids] = useState(() => Array.from({ length: LIMITS.activeTables }, newId));

	// With no position, the server finds each a free place.
	function add({ count, hallId, minSeats, maxSeats, shape, w, h, combinable, online }) {
		const model = { hallId, minSeats, maxSeats, shape, w, h, combinable, online };
		const standing = activeTables.filter(({ id }) => !ids.includes(id));
		const labels = freeLabels(count, standing);
		return saveTables(labels.map((label, at) => ({ ...model, id: ids[at], label }))).then(onClose);
	}

	const model = {
		id: ids[0],
		hallId: hall.id,
		label: "T",
		x: 0,
		y: 0,
		active: true,
		shape: "square",
		...sizeFor("square"),
	};
	const saving = useSavingForm({
		schema,
		defaultValues: { ...model, count: 1, minSeats: 2, maxSeats: 4, combinable: true, online: true },
		save: add,
	});
	return (
		<FormDialog
			title={t("halls.addTables")}
			subtitle={hall.name}
			saving={saving}
			saveLabel={t("common.add")}
			onClose={onClose}
		>
			<Bound
				control={saving.control}
				name="count"
				as={Stepper}
				max={LIMITS.activeTables}
				label={t("halls.howMany")}
			/>
			<SeatingFields form={saving.form} />
		</FormDialog>
	);
}
