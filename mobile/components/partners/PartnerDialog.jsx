// Adds a partner, or edits `partner`.
import { formatPhone, partnerSchema, phoneFieldFor } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { askToTakeOver } from "../../hooks/askToTakeOver";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { savePartner } from "../../services/partners";
import { Bound, FormDialog, PhoneListField, TextField } from "../ui";

// The server refuses a number that is on a guest card until the manager has said what becomes of it.
async function saveAsking(id, values) {
	try {
		await savePartner(id, values);
	} catch (error) {
		if (!error.clashes) throw error;
		const takeOver = [...(values.takeOver ?? [])];
		for (const clash of error.clashes) {
			const answer = await askToTakeOver(clash);
			if (!answer) throw error;
			takeOver.push(answer);
		}
		await saveAsking(id, { ...values, takeOver });
	}
}

export default function PartnerDialog({ partner, onClose }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const saving = useSavingForm({
		schema: partnerSchema.extend({ phones: phoneFieldFor(venue.country).array() }),
		defaultValues: {
			name: partner?.name ?? "",
			contact: partner?.contact ?? "",
			commissionNote: partner?.commissionNote ?? "",
			phones: partner?.phones.length ? partner.phones.map(formatPhone) : [""],
		},
		follows: true,
		save: (values) => saveAsking(partner?.id, partner ? saving.changedOf(values) : values).then(onClose),
	});
	const { control } = saving;
	return (
		<FormDialog title={partner ? t("partner.edit") : t("partner.new")} saving={saving} onClose={onClose}>
			<Bound
				control={control}
				name="name"
				as={TextField}
				kind="name"
				autoFocus={!partner}
				label={t("common.name")}
			/>
			<Bound control={control} name="contact" as={TextField} label={t("partner.contact")} />
			<PhoneListField control={control} hint={t("partner.phonesHint")} />
			<Bound
				control={control}
				name="commissionNote"
				as={TextField}
				kind="lines"
				label={t("partner.commission")}
				hint={t("partner.commissionHint")}
			/>
		</FormDialog>
	);
}
