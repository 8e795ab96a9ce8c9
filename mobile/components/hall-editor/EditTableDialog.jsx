import { GRID_STEP, sizeProblem, tableSchema } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { saveTables } from "../../services/venue";
import { showToast } from "../../src/stores/useOverlayStore";
import { latestOf } from "../../utils/formEdits";
import { Bound, RemoveButton, ChoiceField, FormDialog, Stack, Stepper, TextField } from "../ui";
import SeatingFields from "./SeatingFields";
import { useBookingsInTheWay } from "./useBookingsInTheWay";

const SIDE = { min: 2 * GRID_STEP, max: 20 * GRID_STEP, step: GRID_STEP };

const schemaFor = (table) =>
	tableSchema.superRefine((values, context) => {
		const problem = sizeProblem(values, table, SIDE.min);
		if (problem) context.addIssue({ code: "custom", path: [problem.field], message: problem.message });
	});

export default function EditTableDialog({ table: opened, onClose }) {
	const { t } = useTranslation();
	const { halls, activeTables } = useVenue();
	const table = latestOf(opened, activeTables);
	const { attempt, rows } = useBookingsInTheWay();

	async function save(values) {
		const tables = await saveTables([{ ...saving.changedOf(values), id: table.id }]);
		const saved = tables.find(({ id }) => id === table.id);
		const hasSteppedAside = saved.hallId === table.hallId && (saved.x !== table.x || saved.y !== table.y);
		const hasNewSize = saved.w !== table.w || saved.h !== table.h;
		onClose();
		if (hasNewSize && hasSteppedAside) showToast("warning", t("table.steppedAside", saved));
	}

	const saving = useSavingForm({
		schema: schemaFor(table),
		defaultValues: table,
		follows: true,
		save: (values) => attempt(save(values), t("table.notChanged")),
	});
	const { control, form } = saving;

	const removeButton = (
		<RemoveButton
			label={t("common.remove")}
			question={t("common.askRemove", { name: table.label })}
			message={t("table.removeHint")}
			failureTitle={t("table.notRemoved")}
			onRemove={() =>
				attempt(saveTables([{ id: table.id, active: false }]).then(onClose), t("table.notRemoved"))
			}
		/>
	);
	return (
		<FormDialog title={t("table.edit", table)} saving={saving} onClose={onClose} otherAction={removeButton}>
			<Bound control={control} name="label" as={TextField} kind="verbatim" label={t("common.name")} />
			<SeatingFields form={form} />
			<Stack isRow style={styles.pair}>
				<Bound control={control} name="w" as={Stepper} fills {...SIDE} label={t("table.width")} />
				<Bound control={control} name="h" as={Stepper} fills {...SIDE} label={t("table.depth")} />
			</Stack>
			{halls.length > 1 && (
				<Bound
					control={control}
					name="hallId"
					as={ChoiceField}
					label={t("field.hallId")}
					options={halls.map(({ id, name }) => ({ value: id, label: name }))}
				/>
			)}
			{rows}
		</FormDialog>
	);
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
