// Points to an invite from every tab, but only in an unused venue, so that a stranger's cannot disturb a service.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useInvites } from "../../hooks/useInvites";
import { useStyles } from "../../hooks/useStyles";
import { ListRow } from "../ui";

export default function InviteReminder({ onPress }) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const { invites, obstacle } = useInvites();
	if (invites.length === 0 || obstacle) return null;
	const [{ venueName }] = invites;
	return (
		<View style={styles.strip}>
			<ListRow icon="mail" title={t("setup.invited", { venueName })} onPress={onPress} />
		</View>
	);
}

const stylesFor = (theme) => StyleSheet.create({ strip: { padding: 8, backgroundColor: theme.page } });
