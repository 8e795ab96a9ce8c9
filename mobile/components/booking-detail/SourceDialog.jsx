// Corrects who sent a booking, in any status, without touching its time or tables.
import { bookingFields } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { editBooking } from "../../services/reservations";
import { attributionOf, withPartnerRule } from "../../utils/bookingForm";
import { partyName } from "../../utils/format";
import { SourceFields } from "../partners";
import { FormDialog } from "../ui";

const schema = withPartnerRule(
	z.object(bookingFields).pick({ source: true, partnerId: true, partnerRef: true }),
);

export default function SourceDialog({ booking, onClose }) {
	const { t } = useTranslation();
	const { isManager } = useVenue();
	const { id, source, partnerId, partnerRef, version } = booking;
	const saving = useSavingForm({
		schema,
		defaultValues: { source, partnerId, partnerRef: partnerRef ?? "" },
		save: (values) => editBooking(id, { ...attributionOf(values), version }).then(onClose),
	});
	return (
		<FormDialog
			title={t("booking.correctSource")}
			subtitle={partyName(booking)}
			saving={saving}
			onClose={onClose}
		>
			<SourceFields control={saving.control} bookingId={id} offersArchived={isManager} />
		</FormDialog>
	);
}
