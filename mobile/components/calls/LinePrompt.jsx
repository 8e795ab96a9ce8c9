// What stands in for calls while the venue has no phone line.
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { askForOverlay } from "../../src/stores/useOverlayStore";
import { Banner, Button } from "../ui";

export default function LinePrompt() {
	const { t } = useTranslation();
	const navigation = useNavigation();

	function handlePress() {
		askForOverlay(false);
		navigation.navigate("Settings", { section: "line" });
	}

	return (
		<Banner tone="info" icon="call" title={t("line.none")} message={t("line.noneHint")}>
			<Button label={t("line.setUp")} onPress={handlePress} />
		</Banner>
	);
}
