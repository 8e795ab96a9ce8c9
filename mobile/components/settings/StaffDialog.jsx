// Invites someone, or edits `member`.
import { inviteSchema, ROLES, staffEditSchema } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useSavingForm } from "../../hooks/useSavingForm";
import { editStaffMember, invite } from "../../services/staff";
import { Bound, ChoiceField, FormDialog, TextField, Toggle } from "../ui";

export default function StaffDialog({ member, onClose }) {
	const { t } = useTranslation();
	const saving = useSavingForm({
		schema: member ? staffEditSchema : inviteSchema,
		defaultValues: member ?? { email: "", name: "", role: "hostess" },
		save: (values) =>
			(member ? editStaffMember(member.id, saving.changedOf(values)) : invite(values)).then(onClose),
	});
	const { control } = saving;
	return (
		<FormDialog
			title={member?.name ?? t("staff.invite")}
			subtitle={member?.email}
			width={420}
			saving={saving}
			saveLabel={member ? undefined : t("staff.sendInvite")}
			onClose={onClose}
		>
			{!member && (
				<Bound
					control={control}
					name="email"
					as={TextField}
					kind="email"
					autoFocus
					label={t("common.email")}
					hint={t("staff.inviteHint")}
				/>
			)}
			<Bound control={control} name="name" as={TextField} kind="name" label={t("common.name")} />
			<Bound
				control={control}
				name="role"
				as={ChoiceField}
				label={t("field.role")}
				options={ROLES.map((value) => ({ value, label: t(`role.${value}`) }))}
			/>
			{member && (
				<Bound
					control={control}
					name="active"
					as={Toggle}
					label={t("staff.active")}
					hint={t("staff.activeHint")}
				/>
			)}
		</FormDialog>
	);
}
