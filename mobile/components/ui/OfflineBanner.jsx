// Says that the app is offline, and how old the data of `queryKey` is.
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { POLL_MS } from "../../constants/tokens";
import { queryClient } from "../../src/config/queryClient";
import { formatElapsed } from "../../utils/format";
import Banner from "./Banner";

/** Milliseconds since a query last loaded, by the device's clock that stamped it. Null if it never did. */
function useDataAge(queryKey) {
	const [deviceNow, setDeviceNow] = useState(Date.now);
	useEffect(() => {
		const timer = setInterval(() => setDeviceNow(Date.now()), POLL_MS.book);
		return () => clearInterval(timer);
	}, []);
	const loadedAt = queryKey && queryClient.getQueryState(queryKey)?.dataUpdatedAt;
	return loadedAt ? deviceNow - loadedAt : null;
}

export default function OfflineBanner({ queryKey }) {
	const { t } = useTranslation();
	const age = useDataAge(queryKey);
	const message = age === null ? t("offline.blocked") : t("offline.age", { age: formatElapsed(age) });
	return <Banner icon="cloud-offline" title={t("offline.title")} message={message} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 12, marginVertical: 6, paddingVertical: 8 } });
