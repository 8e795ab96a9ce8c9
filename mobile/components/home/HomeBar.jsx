// The tab bar: at the bottom on phones, and at the top beside the venue's name on tablets.
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MENU } from "../../constants/menu";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useStyles } from "../../hooks/useStyles";
import { useVenue } from "../../hooks/useVenue";
import { Logo, Segmented, Stack, Text } from "../ui";
import InviteReminder from "./InviteReminder";

const TABS = [...MENU.filter(({ isTab }) => isTab), { screen: "Menu", icon: "menu-outline" }];

function HomeBar({ current, onNavigate }) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const insets = useSafeAreaInsets();
	const { venue } = useVenue();
	const { isPhone, isWide } = useScreenSize();
	const safeArea = isPhone
		? { paddingBottom: insets.bottom + 6 }
		: { paddingTop: insets.top + 6, paddingLeft: insets.left + 16, paddingRight: insets.right + 16 };

	// A tab keeps its place, such as the Day Book's date, until it is tapped a second time.
	const handleChange = (screen) => onNavigate(screen, undefined, { merge: screen !== current });

	const reminder = current !== "Menu" && <InviteReminder onPress={() => onNavigate("Menu")} />;

	return (
		<>
			{isPhone && reminder}
			<Stack isRow style={[styles.bar, isPhone ? styles.bottom : styles.top, safeArea]}>
				{!isPhone && (
					<Stack isRow fills>
						<Logo />
						<Text variant="display" numberOfLines={1} style={[styles.name, isWide && styles.wideName]}>
							{venue.name}
						</Text>
					</Stack>
				)}
				<Segmented
					items={TABS.map(({ screen, icon }) => ({ value: screen, icon, label: t(`screens.${screen}`) }))}
					value={current}
					onChange={handleChange}
					labels={isWide ? "beside" : "below"}
					style={isPhone ? styles.whole : { width: isWide ? 640 : 420 }}
				/>
			</Stack>
			{!isPhone && reminder}
		</>
	);
}

export default memo(HomeBar);

const stylesFor = (theme) =>
	StyleSheet.create({
		bar: { borderColor: theme.border, backgroundColor: theme.card },
		bottom: { paddingHorizontal: 6, paddingTop: 6, borderTopWidth: 1 },
		top: { paddingBottom: 6, borderBottomWidth: 1 },
		whole: { flex: 1 },
		name: { flex: 1 },
		wideName: { fontSize: 32 },
	});
