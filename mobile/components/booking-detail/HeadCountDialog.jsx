import { headCountField, LIMITS } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useBookingEdit } from "../../hooks/useBookingEdit";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { partyName } from "../../utils/format";
import { Bound, FormDialog, Stepper } from "../ui";

const schema = z.object({ arrivedSize: headCountField });

export default function HeadCountDialog({ booking, onClose }) {
	const { t } = useTranslation();
	const { isManager } = useVenue();
	const { partySize, arrivedSize } = booking;
	const edit = useBookingEdit(booking);
	const saving = useSavingForm({
		schema,
		defaultValues: { arrivedSize: arrivedSize ?? partySize },
		save: (values) => edit(values).then(onClose),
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
				min={isManager ? 0 : 1}
				max={LIMITS.partySize}
				label={t("booking.whoCame")}
				hint={
					isManager ? t("booking.whoCameOrNobody", { partySize }) : t("booking.whoCameHint", { partySize })
				}
			/>
		</FormDialog>
	);
}
