// Edits a card. List status is offered only to managers.
import {
	dateField,
	formatPhone,
	guestEditSchema,
	LIST_STATUSES,
	phoneFieldFor,
} from "@reservation-book/rules";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { editGuest } from "../../services/guests";
import { Bound, ChoiceField, DateField, FormDialog, PhoneListField, TextField, Toggle } from "../ui";
import TagsField from "./TagsField";

const birthday = z.preprocess((typed) => typed || null, dateField.nullable());

export default function GuestDialog({ guest, onClose }) {
	const { t } = useTranslation();
	const { venue, isManager } = useVenue();
	const saving = useSavingForm({
		schema: guestEditSchema.extend({ birthday, phones: phoneFieldFor(venue.country).array() }),
		defaultValues: {
			name: guest.name ?? "",
			phones: guest.phones.map(formatPhone),
			birthday: guest.birthday ?? "",
			tagIds: guest.tagIds,
			adConsent: guest.adConsent,
			listStatus: guest.listStatus,
			listReason: guest.listReason ?? "",
		},
		save: (values) => editGuest(guest.id, saving.changedOf(values)).then(onClose),
	});
	const { control } = saving;
	const listStatus = useWatch({ control, name: "listStatus" });
	return (
		<FormDialog title={t("guest.edit")} saving={saving} onClose={onClose}>
			<Bound control={control} name="name" as={TextField} kind="name" label={t("common.name")} />
			<PhoneListField control={control} />
			<Bound control={control} name="birthday" as={DateField} isClearable label={t("guest.birthday")} />
			<Bound control={control} name="tagIds" as={TagsField} />
			<Bound control={control} name="adConsent" as={Toggle} label={t("guest.consents")} />
			{isManager && (
				<Bound
					control={control}
					name="listStatus"
					as={ChoiceField}
					label={t("guest.list")}
					options={LIST_STATUSES.map((value) => ({ value, label: t(`list.${value}`) }))}
				/>
			)}
			{isManager && listStatus !== "none" && (
				<Bound control={control} name="listReason" as={TextField} label={t("guest.reason")} />
			)}
		</FormDialog>
	);
}
