import { tableSchema } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { saveTables } from "../../services/venue";
import { askFirst } from "../../src/stores/useNoticeStore";
import { GRID_STEP } from "../../utils/planLayout";
import { Bound, Button, ChoiceField, FormDialog, Stack, Stepper, TextField } from "../ui";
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

	const remove = useAction(async () => {
		const question = {
			title: t("common.askRemove", { name: table.label }),
			message: t("table.removeHint"),
			label: t("common.remove"),
		};
		if (await askFirst(question)) await saveTables([{ id: table.id, active: false }]).then(onClose);
	}, t("table.notRemoved"));

	return (
		<FormDialog
			title={t("table.edit", table)}
			saving={saving}
			onClose={onClose}
			otherAction={
				<Button
					writes
					isLarge
					kind="danger"
					label={t("common.remove")}
					disabled={remove.isRunning}
					onPress={remove.run}
				/>
			}
		>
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
