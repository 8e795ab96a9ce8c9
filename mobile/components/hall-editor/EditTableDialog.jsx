import { tableSchema } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { saveTables } from "../../services/venue";
import { GRID_STEP } from "../../utils/planLayout";
import { Bound, RemoveButton, ChoiceField, FormDialog, Stack, Stepper, TextField } from "../ui";
import SeatingFields from "./SeatingFields";

const SIDE = { min: 2 * GRID_STEP, max: 20 * GRID_STEP, step: GRID_STEP };

export default function EditTableDialog({ table, onClose }) {
	const { t } = useTranslation();
	const { halls } = useVenue();
	const saving = useSavingForm({
		schema: tableSchema,
		defaultValues: table,
		save: (values) => saveTables([{ ...saving.changedOf(values), id: table.id }]).then(onClose),
	});
	const { control, form } = saving;

	const removeButton = (
		<RemoveButton
			label={t("common.remove")}
			question={t("common.askRemove", { name: table.label })}
			message={t("table.removeHint")}
			failureTitle={t("table.notRemoved")}
			onRemove={() => saveTables([{ id: table.id, active: false }]).then(onClose)}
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
		</FormDialog>
	);
}

const styles = StyleSheet.create({ pair: { alignItems: "flex-start" } });
