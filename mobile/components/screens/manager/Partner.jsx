import { formatPhone, monthOf } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../../hooks/useAction";
import { useMoment } from "../../../hooks/useMoment";
import { useVenue } from "../../../hooks/useVenue";
import { savePartner } from "../../../services/partners";
import { SharedNumbers } from "../../numbers";
import { PartnerDialog, PartnerMonth } from "../../partners";
import PartnerLink from "../../partners/PartnerLink";
import TermsCard from "../../partners/TermsCard";
import { Banner, Button, DetailsCard, EmptyState, Fact, Page, Screen, Stack, Text } from "../../ui";

export default function Partner({ route }) {
	const { t } = useTranslation();
	const { partners } = useVenue();
	const { today } = useMoment();
	const [isEditing, setIsEditing] = useState(false);
	const partner = partners.find(({ id }) => id === route.params.id);
	const archive = useAction((archived) => savePartner(partner.id, { archived }));
	if (!partner) {
		return (
			<Screen title={t("source.partner")}>
				<EmptyState icon="business-outline" title={t("partner.missing")} />
			</Screen>
		);
	}
	const { id, name, contact, phones, commissionNote, archived } = partner;
	return (
		<Screen title={name} subtitle={t("source.partner")}>
			<Page>
				<SharedNumbers partner={partner} />
				{archived && (
					<Banner icon="archive" title={t("partner.archived")} message={t("partner.archivedHint")} />
				)}
				<Stack gap={8}>
					<PartnerMonth partnerId={id} title={t("period.thisMonth")} month={monthOf(today)} />
					<PartnerMonth partnerId={id} title={t("period.lastMonth")} month={monthOf(today, -1)} />
				</Stack>
				<TermsCard partnerId={id} />
				<DetailsCard onEdit={() => setIsEditing(true)}>
					<Fact icon="person-outline">{contact}</Fact>
					<Fact icon="call-outline">{phones.map(formatPhone).join("\n")}</Fact>
					<Fact icon="cash-outline">{commissionNote}</Fact>
					{!contact && !commissionNote && phones.length === 0 && (
						<Text tone="secondary">{t("partner.noDetails")}</Text>
					)}
				</DetailsCard>
				<PartnerLink partner={partner} />
				<Button
					writes
					kind="secondary"
					icon="archive-outline"
					label={archived ? t("partner.restore") : t("partner.archive")}
					isBusy={archive.isRunning}
					onPress={() => archive.run(!archived)}
				/>
			</Page>
			{isEditing && <PartnerDialog partner={partner} onClose={() => setIsEditing(false)} />}
		</Screen>
	);
}
