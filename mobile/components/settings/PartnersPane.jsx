import { useNavigation } from "@react-navigation/native";
import { formatPhone } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { joinFacts } from "../../utils/format";
import { PartnerDialog } from "../partners";
import { Avatar, Badge, EmptyState, Fab, List, ListRow, Stack } from "../ui";

export default function PartnersPane() {
	const { t } = useTranslation();
	const theme = useTheme();
	const { partners } = useVenue();
	const navigation = useNavigation();
	const [isAdding, setIsAdding] = useState(false);
	const renderRow = ({ id, name, contact, phones, archived, clashes }) => (
		<ListRow
			leading={<Avatar name={name} />}
			title={archived ? t("partner.archivedName", { name }) : name}
			subtitle={joinFacts(contact, ...phones.map(formatPhone))}
			onPress={() => navigation.navigate("Partner", { id })}
		>
			{clashes?.length > 0 && (
				<Stack wraps>
					<Badge icon="warning" color={theme.accent} label={t("sharedNumber.badge")} />
				</Stack>
			)}
		</ListRow>
	);
	return (
		<>
			<List
				items={[...partners].sort((a, b) => a.archived - b.archived)}
				renderRow={renderRow}
				empty={
					<EmptyState icon="business-outline" title={t("partners.empty")} hint={t("partners.emptyHint")} />
				}
			/>
			<Fab label={t("partner.new")} onPress={() => setIsAdding(true)} />
			{isAdding && <PartnerDialog onClose={() => setIsAdding(false)} />}
		</>
	);
}
