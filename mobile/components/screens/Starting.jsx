// Shown until the venue has loaded for the first time on this device.
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";
import { refreshAll } from "../../src/config/queryClient";
import { SignOutButton } from "../home";
import { Button, EmptyState, Skeleton } from "../ui";

export default function Starting({ error }) {
	const { t } = useTranslation();
	return (
		<SafeAreaView>
			{error ? (
				<EmptyState icon="cloud-offline-outline" title={t("notLoaded.failed")} hint={error.message}>
					<Button label={t("common.retry")} onPress={refreshAll} />
					<SignOutButton kind="secondary" />
				</EmptyState>
			) : (
				<Skeleton />
			)}
		</SafeAreaView>
	);
}
