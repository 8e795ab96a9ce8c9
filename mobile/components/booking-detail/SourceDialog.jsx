// Corrects who sent a booking, in any status, without touching its time or tables.
import { bookingInputs, withPartnerRule } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useBookingEdit } from "../../hooks/useBookingEdit";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { attributionOf, rebased } from "../../utils/bookingForm";
import { partyName } from "../../utils/format";
import { SourceFields } from "../partners";
import { FormDialog } from "../ui";

const schema = withPartnerRule(
	z.object(bookingInputs).pick({ source: true, partnerId: true, partnerRef: true }),
);

const fieldsOf = ({ source, partnerId, partnerRef }) => ({ source, partnerId, partnerRef: partnerRef ?? "" });

export default function SourceDialog({ booking, onClose }) {
	const { t } = useTranslation();
	const { isManager } = useVenue();

	const edit = useBookingEdit(booking);
	const saving = useSavingForm({
		schema,
		defaultValues: fieldsOf(booking),
		save: (values) =>
			edit(attributionOf(values)).then(onClose, (error) => {
				// The colleague's correction is shown in the fields that were not touched here.
				if (error.code === "stale") {
					const [typed, theirs] = [saving.form.getValues(), fieldsOf(error.reservation)];
					const next = rebased(typed, saving.form.formState.defaultValues, theirs);
					saving.form.reset(theirs);
					saving.form.reset(next, { keepDefaultValues: true });
				}
				throw error;
			}),
	});
	return (
		<FormDialog
			title={t("booking.correctSource")}
			subtitle={partyName(booking)}
			saving={saving}
			onClose={onClose}
		>
			<SourceFields
				control={saving.control}
				bookingId={booking.id}
				savedPartnerId={saving.form.formState.defaultValues.partnerId}
				offersArchived={isManager}
			/>
		</FormDialog>
	);
}
