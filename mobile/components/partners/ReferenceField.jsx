// The partner's own number for a booking, with a warning when it has been used before.
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useDebounced } from "../../hooks/useDebounced";
import { referenceQuery } from "../../services/reservations";
import { formatDate, partyName } from "../../utils/format";
import { Banner, TextField } from "../ui";

export default function ReferenceField({ partnerId, ownIds, ...field }) {
	const { t } = useTranslation();
	const reference = useDebounced(field.value.trim());
	const { data } = useQuery({
		...referenceQuery(partnerId, reference),
		enabled: Boolean(partnerId && reference),
	});
	const other = data?.find(({ id, replacedBy }) => !replacedBy && !ownIds.includes(id));
	return (
		<>
			<TextField kind="verbatim" label={t("booking.reference")} {...field} />
			{other && (
				<Banner
					message={t("booking.referenceUsed", {
						name: partyName(other),
						date: formatDate(other.serviceDate),
						status: t(`status.${other.status}`),
					})}
				/>
			)}
		</>
	);
}
