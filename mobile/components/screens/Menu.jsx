// Every place that the role may open.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MENU } from "../../constants/menu";
import { useVenue } from "../../hooks/useVenue";
import { AccountCard, Invites } from "../home";
import { ListRow, Page, Screen, Stack } from "../ui";

export default function Menu({ navigation }) {
	const { t } = useTranslation();
	const { isManager } = useVenue();
	return (
		<Screen isTab title={t("screens.Menu")}>
			<Page>
				<Invites />
				<Stack wraps gap={8}>
					{MENU.filter(({ forManagers }) => isManager || !forManagers).map(({ screen, icon }) => (
						<View key={screen} style={styles.entry}>
							<ListRow
								icon={icon}
								title={t(`screens.${screen}`)}
								onPress={() => navigation.navigate(screen)}
							/>
						</View>
					))}
				</Stack>
				<AccountCard />
			</Page>
		</Screen>
	);
}

const styles = StyleSheet.create({ entry: { flexGrow: 1, flexBasis: 260 } });
