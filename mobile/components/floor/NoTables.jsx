import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useVenue } from "../../hooks/useVenue";
import { Button, EmptyState } from "../ui";

export default function NoTables() {
	const { t } = useTranslation();
	const { isManager } = useVenue();
	const navigation = useNavigation();
	return (
		<EmptyState icon="grid-outline" title={t("floor.noTables")} hint={t("floor.noTablesHint")}>
			{isManager && (
				<Button label={t("floor.openEditor")} onPress={() => navigation.navigate("HallEditor")} />
			)}
		</EmptyState>
	);
}
