import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { formatDate, formatMoment, joinFacts } from "../../utils/format";
import { birthdayText } from "../../utils/guestForm";
import { Fact, PhoneLink } from "../ui";
import GuestBadges from "./GuestBadges";

export default function CardFacts({ guest }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { adConsent, consentAt, consentBy, lastVisitOn } = guest;
	const refusal = consentAt ? t("guest.withdrewConsent") : t("guest.noConsent");
	const when = consentAt && formatMoment(consentAt, venue);
	const how = {
		online: t("guest.consentBy.online", { when }),
		staff: t("guest.consentBy.staff", { when }),
		import: t("guest.consentBy.import", { when }),
	}[consentBy];
	return (
		<>
			<GuestBadges guest={guest} />
			<Fact icon="information-circle-outline">{guest.listReason}</Fact>
			{guest.phones.map((phone) => (
				<PhoneLink key={phone} phone={phone} />
			))}
			<Fact icon="mail-outline">{guest.email}</Fact>
			<Fact icon="gift-outline">{birthdayText(guest.birthday)}</Fact>
			<Fact icon="time-outline">
				{lastVisitOn && t("guest.lastVisit", { date: formatDate(lastVisitOn) })}
			</Fact>
			<Fact icon="megaphone-outline">{joinFacts(adConsent ? t("guest.consents") : refusal, how)}</Fact>
		</>
	);
}
