// Adds a tag, or edits or deletes one that has an id.
import { tagSchema } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { TAG_COLORS } from "../../constants/tokens";
import { useAction } from "../../hooks/useAction";
import { useSavingForm } from "../../hooks/useSavingForm";
import { deleteTag, saveTag } from "../../services/guests";
import { askFirst } from "../../src/stores/useNoticeStore";
import { Bound, Button, ChoiceField, FormDialog, TextField } from "../ui";

export default function TagDialog({ tag: { id, name = "", color = TAG_COLORS.amber }, onClose }) {
	const { t } = useTranslation();
	const saving = useSavingForm({
		schema: tagSchema,
		defaultValues: { name, color },
		save: (tag) => saveTag(id, tag).then(onClose),
	});
	const remove = useAction(async () => {
		const question = {
			title: t("common.askDelete", { name }),
			message: t("tags.deleteHint"),
			label: t("common.delete"),
		};
		if (await askFirst(question)) await deleteTag(id).then(onClose);
	});
	const colors = Object.entries(TAG_COLORS).map(([hue, value]) => ({
		value,
		color: value,
		label: t(`color.${hue}`),
	}));
	const deleteButton = id && (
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
