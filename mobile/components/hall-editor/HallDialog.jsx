// Adds a hall, or renames or deletes `hall`.
import { hallSchema } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { removeHall, saveHall } from "../../services/venue";
import { latestOf } from "../../utils/formEdits";
import { newId } from "../../utils/newId";
import { Bound, RemoveButton, FormDialog, TextField } from "../ui";
import { useBookingsInTheWay } from "./useBookingsInTheWay";

export default function HallDialog({ hall: opened, onSaved, onClose }) {
	const { t } = useTranslation();
	const { halls } = useVenue();
	const hall = opened && latestOf(opened, halls);
	const [id] = useState(() => hall?.id ?? newId());
	const { attempt, rows } = useBookingsInTheWay();
	const saving = useSavingForm({
		schema: hallSchema,
		defaultValues: { id, name: hall?.name ?? "" },
		follows: true,
		async save(values) {
			if (values.name !== hall?.name) await saveHall(values);
			onSaved(id);
			onClose();
		},
	});
	const deleteButton = hall && (
		<RemoveButton
			label={t("common.delete")}
			question={t("common.askDelete", hall)}
			message={t("halls.deleteHint")}
			failureTitle={t("halls.notDeleted")}
			onRemove={() => attempt(removeHall(id).then(onClose), t("halls.notDeleted"))}
		/>
	);
	return (
		<FormDialog
			title={hall ? t("halls.edit") : t("halls.add")}
			width={400}
			saving={saving}
			otherAction={deleteButton}
			onClose={onClose}
		>
			<Bound
				control={saving.control}
				name="name"
				as={TextField}
				kind="name"
				autoFocus
				label={t("halls.name")}
				onSubmitEditing={saving.submit}
			/>
			{rows}
		</FormDialog>
	);
}
