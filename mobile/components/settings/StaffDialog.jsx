// Invites someone, or edits `member`.
import { inviteSchema, isManager, ROLES, staffEditSchema } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { editStaffMember, invite } from "../../services/staff";
import { askFirst } from "../../src/stores/useOverlayStore";
import { Bound, ChoiceField, FormDialog, TextField, Toggle } from "../ui";

/** What to ask a manager before saving these changes to themselves, if anything. */
function questionBefore({ active, role }, t) {
	if (active === false)
		return {
			title: t("staff.deactivateSelf.title"),
			message: t("staff.deactivateSelf.message"),
			label: t("staff.deactivateSelf.label"),
		};
	if (role && !isManager(role))
		return {
			title: t("staff.demoteSelf.title"),
			message: t("staff.demoteSelf.message"),
			label: t("staff.demoteSelf.label"),
		};
	return null;
}

export default function StaffDialog({ member, onClose }) {
	const { t } = useTranslation();
	const { staff } = useVenue();

	async function saveMember(changes) {
		const question = member.id === staff.id && questionBefore(changes, t);
		if (question && !(await askFirst(question))) return;
		await editStaffMember(member.id, changes);
		onClose();
	}

	const saving = useSavingForm({
		schema: member ? staffEditSchema : inviteSchema,
		defaultValues: member ?? { email: "", name: "", role: "hostess" },
		follows: true,
		save: (values) => (member ? saveMember(saving.changedOf(values)) : invite(values).then(onClose)),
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
