import { moneyText, typedMoney } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useBookingEdit } from "../../hooks/useBookingEdit";
import { useSavingForm } from "../../hooks/useSavingForm";
import { useVenue } from "../../hooks/useVenue";
import { partyName } from "../../utils/format";
import { Bound, FormDialog, MoneyField } from "../ui";

export default function BillDialog({ booking, onClose }) {
	const { t } = useTranslation();
	const { currency } = useVenue().venue;
	const edit = useBookingEdit(booking);
	const saving = useSavingForm({
		schema: z.object({ billAmount: typedMoney(currency) }),
		defaultValues: { billAmount: moneyText(booking.billAmount, currency) },
		save: (values) => edit(values).then(onClose),
	});
	return (
		<FormDialog
			title={t("booking.bill")}
			subtitle={partyName(booking)}
			width={400}
			saving={saving}
			onClose={onClose}
		>
			<Bound
				control={saving.control}
				name="billAmount"
				as={MoneyField}
				autoFocus
				currency={currency}
				label={t("booking.bill")}
				hint={t("booking.billHint")}
			/>
		</FormDialog>
	);
}
