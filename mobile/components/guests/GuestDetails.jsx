import { formatPhone } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/format";
import { DetailsCard, Fact } from "../ui";
import GuestBadges from "./GuestBadges";
import GuestDialog from "./GuestDialog";

export default function GuestDetails({ guest }) {
	const { t } = useTranslation();
	const [isEditing, setIsEditing] = useState(false);
	return (
		<DetailsCard onEdit={() => setIsEditing(true)}>
			<GuestBadges guest={guest} />
			<Fact icon="information-circle-outline">{guest.listReason}</Fact>
			<Fact icon="call-outline">{guest.phones.map(formatPhone).join("\n")}</Fact>
			<Fact icon="gift-outline">{guest.birthday && formatDate(guest.birthday)}</Fact>
			<Fact icon="megaphone-outline">{guest.adConsent ? t("guest.consents") : t("guest.noConsent")}</Fact>
			{isEditing && <GuestDialog guest={guest} onClose={() => setIsEditing(false)} />}
		</DetailsCard>
	);
}
