import { guestNoteSchema, NOTE_KINDS } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSavingForm } from "../../hooks/useSavingForm";
import { addNote } from "../../services/guests";
import { newId } from "../../utils/newId";
import { Bound, ChoiceField, FormDialog, TextField } from "../ui";

export default function NoteDialog({ guestId, onClose }) {
	const { t } = useTranslation();
	const [id] = useState(newId);
	const saving = useSavingForm({
		schema: guestNoteSchema,
		defaultValues: { kind: "preference", text: "" },
		save: (note) => addNote(guestId, { ...note, id }).then(onClose),
	});
	return (
		<FormDialog title={t("notes.add")} saving={saving} onClose={onClose}>
			<Bound
				control={saving.control}
				name="kind"
				as={ChoiceField}
				label={t("notes.kind")}
				options={NOTE_KINDS.map((value) => ({ value, label: t(`noteKind.${value}`) }))}
			/>
			<Bound
				control={saving.control}
				name="text"
				as={TextField}
				kind="lines"
				autoFocus
				label={t("notes.text")}
			/>
		</FormDialog>
	);
}
