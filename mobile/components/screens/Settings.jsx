// A sidebar and a pane on tablets. On phones, a list that opens each pane.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { mayLeave, useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useScreenSize } from "../../hooks/useScreenSize";
import { AccountCard } from "../home";
import {
	ActivityPane,
	BackupNotice,
	LinePane,
	OnlinePane,
	PartnersPane,
	SettingsSidebar,
	StaffPane,
	TagsPane,
	VenuePane,
} from "../settings";
import { ListRow, Page, Screen, Stack } from "../ui";

function AccountPane() {
	return (
		<Page>
			<AccountCard />
		</Page>
	);
}

const SECTIONS = [
	{ name: "venue", icon: "restaurant-outline", Pane: VenuePane },
	{ name: "partners", icon: "business-outline", Pane: PartnersPane },
	{ name: "tags", icon: "pricetags-outline", Pane: TagsPane },
	{ name: "staff", icon: "people-outline", Pane: StaffPane },
	{ name: "online", icon: "globe-outline", Pane: OnlinePane },
	{ name: "line", icon: "call-outline", Pane: LinePane },
	{ name: "import", icon: "archive-outline", screen: "Import" },
	{ name: "activity", icon: "time-outline", Pane: ActivityPane },
	{ name: "account", icon: "person-outline", Pane: AccountPane },
];

export default function Settings({ navigation, route }) {
	const { t } = useTranslation();
	const { isPhone } = useScreenSize();
	const [isDirty, setIsDirty] = useState(false);
	useLeaveGuard({ isDirty });

	const open =
		SECTIONS.find(({ name, Pane }) => Pane && name === route.params?.section) ??
		(isPhone ? null : SECTIONS[0]);

	async function handleOpen(section) {
		const { screen } = SECTIONS.find(({ name }) => name === section);
		if (screen) navigation.navigate(screen);
		else if (isPhone) navigation.push("Settings", { section });
		else if (section !== open.name && (await mayLeave({ isDirty }))) navigation.setParams({ section });
	}

	if (!open) {
		return (
			<Screen title={t("screens.Settings")}>
				<Page>
					<BackupNotice />
					<Stack gap={8}>
						{SECTIONS.map(({ name, icon }) => (
							<ListRow
								key={name}
								icon={icon}
								title={t(`settings.${name}.title`)}
								subtitle={t(`settings.${name}.hint`)}
								onPress={() => handleOpen(name)}
							/>
						))}
					</Stack>
				</Page>
			</Screen>
		);
	}
	return (
		<Screen title={isPhone ? t(`settings.${open.name}.title`) : t("screens.Settings")}>
			<View style={styles.panes}>
				{!isPhone && (
					<SettingsSidebar sections={SECTIONS} value={open.name} onChange={handleOpen}>
						<BackupNotice />
					</SettingsSidebar>
				)}
				<Stack fills gap={0}>
					<open.Pane onDirty={setIsDirty} />
				</Stack>
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: "row" } });
