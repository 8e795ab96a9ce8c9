// Adds a tag, or edits or deletes one that has an id.
import { tagSchema } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { TAG_COLORS } from "../../constants/tokens";
import { useSavingForm } from "../../hooks/useSavingForm";
import { deleteTag, saveTag } from "../../services/guests";
import { Bound, RemoveButton, ChoiceField, FormDialog, TextField } from "../ui";

export default function TagDialog({ tag: { id, name = "", color = TAG_COLORS.amber }, onClose }) {
	const { t } = useTranslation();
	const saving = useSavingForm({
		schema: tagSchema,
		defaultValues: { name, color },
		follows: true,
		save: (tag) => saveTag(id, id ? saving.changedOf(tag) : tag).then(onClose),
	});
	const colors = Object.entries(TAG_COLORS).map(([hue, value]) => ({
		value,
		color: value,
		label: t(`color.${hue}`),
	}));
	const deleteButton = id && (
		<RemoveButton
			label={t("common.delete")}
			question={t("common.askDelete", { name })}
			message={t("tags.deleteHint")}
			onRemove={() => deleteTag(id).then(onClose)}
		/>
	);
	return (
		<FormDialog
			title={id ? t("tags.edit") : t("tags.new")}
			width={400}
			saving={saving}
			otherAction={deleteButton}
			onClose={onClose}
		>
			<Bound control={saving.control} name="name" as={TextField} autoFocus={!id} label={t("common.name")} />
			<Bound
				control={saving.control}
				name="color"
				as={ChoiceField}
				label={t("field.color")}
				options={colors}
			/>
		</FormDialog>
	);
}
