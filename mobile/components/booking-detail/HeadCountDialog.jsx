import { LIMITS, partySizeField } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useSavingForm } from "../../hooks/useSavingForm";
import { editBooking } from "../../services/reservations";
import { partyName } from "../../utils/format";
import { Bound, FormDialog, Stepper } from "../ui";

const schema = z.object({ arrivedSize: partySizeField });

export default function HeadCountDialog({ booking, onClose }) {
	const { t } = useTranslation();
	const { id, partySize, arrivedSize, version } = booking;
	const saving = useSavingForm({
		schema,
		defaultValues: { arrivedSize: arrivedSize ?? partySize },
		save: (values) => editBooking(id, { ...values, version }).then(onClose),
	});
	return (
		<FormDialog
			title={t("booking.headCount")}
			subtitle={partyName(booking)}
			width={400}
			saving={saving}
			onClose={onClose}
		>
			<Bound
				control={saving.control}
				name="arrivedSize"
				as={Stepper}
				max={LIMITS.partySize}
				label={t("booking.whoCame")}
				hint={t("booking.whoCameHint", { partySize })}
			/>
		</FormDialog>
	);
}
