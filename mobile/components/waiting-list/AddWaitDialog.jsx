import {
	instantOnServiceDate,
	phoneFieldFor,
	timeOfDayField,
	toIso,
	waitEntrySchema,
	withPartnerRule,
} from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useMoment } from "../../hooks/useMoment";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { ApiError } from "../../services/http";
import { addToWaitlist } from "../../services/waitlist";
import { showToast } from "../../src/stores/useOverlayStore";
import { attributionOf } from "../../utils/bookingForm";
import { newId } from "../../utils/newId";
import { PartySizeField, PhoneField } from "../bookings";
import { SourceFields } from "../partners";
import { Bound, FormDialog, TextField } from "../ui";

const time = z.preprocess((typed) => typed.trim() || null, timeOfDayField.nullable());

export default function AddWaitDialog({ onClose }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { now, today } = useMoment();
	const [id] = useState(newId);

	async function add({ time: wanted, ...entry }) {
		const wantedAt = wanted && instantOnServiceDate(today, wanted, venue, now);
		if (wanted && !wantedAt) throw new ApiError({ fields: { time: t("booking.time.skipped") } });
		await addToWaitlist({ ...entry, ...attributionOf(entry), id, wantedAt: toIso(wantedAt) }).catch(
			(error) => {
				if (!error.entry) throw error;
				showToast("warning", t("walkIn.seatedAlready"), t("waiting.addedAlready"));
			},
		);
		onClose();
	}

	const saving = useSavingForm({
		schema: withPartnerRule(waitEntrySchema.extend({ phone: phoneFieldFor(venue.country), time })),
		defaultValues: {
			guestName: "",
			phone: "",
			partySize: 2,
			time: "",
			source: "walkin",
			partnerId: null,
			partnerRef: "",
		},
		save: add,
	});
	const { control, form } = saving;
	return (
		<FormDialog title={t("waiting.add")} saving={saving} saveLabel={t("common.add")} onClose={onClose}>
			<Bound
				control={control}
				name="guestName"
				as={TextField}
				kind="name"
				autoFocus
				label={t("booking.guestName")}
			/>
			<PhoneField form={form} label={t("walkIn.phone")} />
			<Bound control={control} name="partySize" as={PartySizeField} />
			<Bound control={control} name="time" as={TextField} kind="time" label={t("waiting.wanted")} />
			<SourceFields control={control} sources={["walkin", "phone", "partner"]} />
		</FormDialog>
	);
}
