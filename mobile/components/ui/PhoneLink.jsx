// A phone number that rings when it is tapped. `label` is for a line that says more than the number.
import { formatPhone } from "@reservation-book/rules";
import { Linking, StyleSheet } from "react-native";
import { t } from "../../src/config/i18n";
import { showToast } from "../../src/stores/useOverlayStore";
import Icon from "./Icon";
import Text from "./Text";
import Touch from "./Touch";

/** `phone` is in the stored form, +49…. A tablet may have nothing to ring with. */
export const ring = (phone) =>
	Linking.openURL(`tel:${phone}`).catch(() => showToast("error", t("ring.failed"), formatPhone(phone)));

export default function PhoneLink({ phone, label, icon = "call-outline" }) {
	if (!phone) return null;
	const shown = label ?? formatPhone(phone);
	return (
		<Touch
			role="link"
			aria-label={t("ring.label", { whom: shown })}
			style={styles.link}
			onPress={() => ring(phone)}
		>
			<Icon name={icon} size={16} />
			<Text tone="accent" style={styles.number}>
				{shown}
			</Text>
		</Touch>
	);
}

const styles = StyleSheet.create({
	link: { flexDirection: "row", alignItems: "center", alignSelf: "flex-start", gap: 8, maxWidth: "100%" },
	number: { flexShrink: 1 },
});
