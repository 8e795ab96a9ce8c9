// Says that the app is offline, and how old the data of `queryKey` is.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDataAge } from "../../hooks/useDataAge";
import { formatElapsed } from "../../utils/format";
import Banner from "./Banner";

export default function OfflineBanner({ queryKey }) {
	const { t } = useTranslation();
	const age = useDataAge(queryKey);
	const message = age === null ? t("offline.blocked") : t("offline.age", { age: formatElapsed(age) });
	return <Banner icon="cloud-offline" title={t("offline.title")} message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 12, marginVertical: 6, paddingVertical: 8 } });
