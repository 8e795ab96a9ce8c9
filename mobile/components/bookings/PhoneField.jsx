// A form's `phone`, with what is known about its owner beneath it.
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useCallerFill } from "../../hooks/useCallerFill";
import { GuestWarnings, KnownGuest } from "../guests";
import { Banner, Bound, TextField } from "../ui";

function PhoneField({ form, bookingId, label, autoFocus }) {
	const { t } = useTranslation();
	const { known, partner } = useCallerFill(form);
	return (
		<>
			<Bound
				control={form.control}
				name="phone"
				as={TextField}
				kind="phone"
				autoFocus={autoFocus}
				label={label ?? t("common.phone")}
			/>
			<GuestWarnings known={known} />
			<KnownGuest known={known} bookingId={bookingId} />
			{partner && (
				<Banner
					tone={partner.archived ? "accent" : "info"}
					icon="business"
					title={partner.archived ? t("partner.archivedName", partner) : partner.name}
					message={t("booking.partnerPhone")}
				/>
			)}
		</>
	);
}

export default memo(PhoneField);
