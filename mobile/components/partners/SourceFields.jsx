// Where a booking came from: a form's `source`, `partnerId` and `partnerRef`.
import { SOURCES } from "@reservation-book/rules";
import { memo, useEffect, useMemo, useRef } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Bound, ChoiceField } from "../ui";
import PartnerField from "./PartnerField";
import ReferenceField from "./ReferenceField";

// A reference is one partner's own. It leaves the field with its partner, and comes back with it.
function useReferenceOfPartner(control, { partnerId, partnerRef, savedPartnerId }) {
	const { onChange } = useController({ control, name: "partnerRef" }).field;
	const shown = useRef({ partnerId, savedPartnerId });
	const setAside = useRef({});
	useEffect(() => {
		const before = shown.current;
		shown.current = { partnerId, savedPartnerId };
		// When a colleague's correction is filled in, what was typed here is kept for the user to check.
		if (!before.partnerId || before.partnerId === partnerId || before.savedPartnerId !== savedPartnerId)
			return;
		setAside.current[before.partnerId] = partnerRef;
		onChange(setAside.current[partnerId] ?? "");
	}, [onChange, partnerId, partnerRef, savedPartnerId]);
}

function SourceFields({ control, sources = SOURCES, bookingId, savedPartnerId, offersArchived }) {
	const { t } = useTranslation();
	const [source, partnerId, partnerRef, againOf] = useWatch({
		control,
		name: ["source", "partnerId", "partnerRef", "againOf"],
	});
	useReferenceOfPartner(control, { partnerId, partnerRef, savedPartnerId });
	const options = useMemo(
		() => sources.map((value) => ({ value, label: t(`source.${value}`) })),
		[sources, t],
	);
	return (
		<>
			<Bound control={control} name="source" as={ChoiceField} label={t("booking.source")} options={options} />
			{source === "partner" && (
				<Bound control={control} name="partnerId" as={PartnerField} offersArchived={offersArchived} />
			)}
			{source === "partner" && (
				<Bound
					control={control}
					name="partnerRef"
					as={ReferenceField}
					partnerId={partnerId}
					ownIds={[bookingId, againOf]}
				/>
			)}
		</>
	);
}

export default memo(SourceFields);
