// What stands in for a query that has no data: loading, offline, or failed. Never an empty list.
import { useTranslation } from "react-i18next";
import { useIsOffline } from "../../src/stores/useConnectionStore";
import Button from "./Button";
import EmptyState from "./EmptyState";
import Skeleton from "./Skeleton";

export default function NotLoaded({ query, offlineTitle }) {
	const { t } = useTranslation();
	if (useIsOffline()) {
		return (
			<EmptyState
				icon="cloud-offline-outline"
				title={offlineTitle ?? t("notLoaded.offline")}
				hint={t("notLoaded.offlineHint")}
			/>
		);
	}
	if (!query.error) return <Skeleton />;
	return (
		<EmptyState icon="alert-circle-outline" title={t("notLoaded.failed")} hint={query.error.message}>
			<Button label={t("common.retry")} onPress={query.refetch} />
		</EmptyState>
	);
}
