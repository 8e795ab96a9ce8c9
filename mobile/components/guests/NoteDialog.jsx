import { guestNoteSchema, NOTE_KINDS } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSavingForm } from "../../hooks/useSavingForm";
import { addNote, correctNote, removeNote } from "../../services/notes";
import { newId } from "../../utils/newId";
import { Bound, ChoiceField, FormDialog, RemoveButton, TextField } from "../ui";

/** Corrects `note`, or adds one. */
export default function NoteDialog({ guestId, note, onClose }) {
	const { t } = useTranslation();
	const [id] = useState(newId);
	const saving = useSavingForm({
		schema: guestNoteSchema,
		defaultValues: { kind: note?.kind ?? "preference", text: note?.text ?? "" },
		save: (values) =>
			(note ? correctNote(note.id, saving.changedOf(values)) : addNote(guestId, { ...values, id })).then(
				onClose,
			),
	});
	const remove = note && (
		<RemoveButton
			label={t("common.remove")}
			question={t("note.askRemove")}
			message={note.text}
			onRemove={() => removeNote(note.id).then(onClose)}
		/>
	);
	return (
		<FormDialog
			title={note ? t("note.correct") : t("notes.add")}
			saving={saving}
			otherAction={remove}
			onClose={onClose}
		>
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
