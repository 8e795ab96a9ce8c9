// A card's fields. List status is offered only to managers.
import { LIST_STATUSES } from "@reservation-book/rules";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { Bound, ChoiceField, PhoneListField, TextField, Toggle } from "../ui";
import TagsField from "./TagsField";

function ListFields({ form }) {
	const { t } = useTranslation();
	const { control } = form;
	const { field } = useController({ control, name: "listStatus" });
	function choose(listStatus) {
		if (listStatus === field.value) return;
		const saved = form.formState.defaultValues;
		field.onChange(listStatus);
		form.setValue("listReason", listStatus === saved.listStatus ? saved.listReason : "", {
			shouldDirty: true,
		});
	}
	return (
		<>
			<ChoiceField
				label={t("guest.list")}
				options={LIST_STATUSES.map((value) => ({ value, label: t(`list.${value}`) }))}
				value={field.value}
				onChange={choose}
			/>
			{field.value !== "none" && (
				<Bound control={control} name="listReason" as={TextField} label={t("guest.reason")} />
			)}
		</>
	);
}

export default function GuestFields({ form }) {
	const { t } = useTranslation();
	const { isManager } = useVenue();
	const { control } = form;
	return (
		<>
			<Bound control={control} name="name" as={TextField} kind="name" label={t("common.name")} />
			<PhoneListField control={control} />
			<Bound
				control={control}
				name="email"
				as={TextField}
				kind="email"
				autoComplete="off"
				label={t("common.email")}
			/>
			<Bound
				control={control}
				name="birthday"
				as={TextField}
				kind="verbatim"
				label={t("guest.birthday")}
				hint={t("guest.birthdayHint")}
			/>
			<Bound control={control} name="tagIds" as={TagsField} />
			<Bound control={control} name="adConsent" as={Toggle} label={t("guest.consents")} />
			{isManager && <ListFields form={form} />}
		</>
	);
}
