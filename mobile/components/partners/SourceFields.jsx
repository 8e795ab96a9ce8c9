// Where a booking came from: a form's `source`, `partnerId` and, if it has one, `partnerRef`.
import { SOURCES } from "@reservation-book/rules";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Bound, ChoiceField } from "../ui";
import PartnerField from "./PartnerField";
import ReferenceField from "./ReferenceField";

export default function SourceFields({ control, sources = SOURCES, bookingId, offersArchived }) {
	const { t } = useTranslation();
	const [source, partnerId, partnerRef] = useWatch({ control, name: ["source", "partnerId", "partnerRef"] });
	return (
		<>
			<Bound
				control={control}
				name="source"
				as={ChoiceField}
				label={t("booking.source")}
				options={sources.map((value) => ({ value, label: t(`source.${value}`) }))}
			/>
			{source === "partner" && (
				<Bound control={control} name="partnerId" as={PartnerField} offersArchived={offersArchived} />
			)}
			{source === "partner" && partnerRef !== undefined && (
				<Bound
					control={control}
					name="partnerRef"
					as={ReferenceField}
					partnerId={partnerId}
					bookingId={bookingId}
				/>
			)}
		</>
	);
}
