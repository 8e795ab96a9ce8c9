// Adds a hall, or renames or deletes `hall`.
import { hallSchema } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useSavingForm } from "../../hooks/useSavingForm";
import { removeHall, saveHall } from "../../services/venue";
import { askFirst } from "../../src/stores/useNoticeStore";
import { newId } from "../../utils/newId";
import { Bound, Button, FormDialog, TextField } from "../ui";

export default function HallDialog({ hall, onSaved, onClose }) {
	const { t } = useTranslation();
	const [id] = useState(() => hall?.id ?? newId());
	const saving = useSavingForm({
		schema: hallSchema,
		defaultValues: { id, name: hall?.name ?? "" },
		async save(values) {
			await saveHall(values);
			onSaved(id);
			onClose();
		},
	});
	const remove = useAction(async () => {
		const question = {
			title: t("common.askDelete", hall),
			message: t("halls.deleteHint"),
			label: t("common.delete"),
		};
		if (await askFirst(question)) await removeHall(id).then(onClose);
	}, t("halls.notDeleted"));

	const deleteButton = hall && (
		<Button
			writes
			isLarge
			kind="danger"
			label={t("common.delete")}
			disabled={remove.isRunning}
			onPress={remove.run}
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
		</FormDialog>
	);
}
