// Loads the next page of a short list inside a card or dialog.
import { useTranslation } from "react-i18next";
import Button from "./Button";

export default function MoreButton({ query }) {
	const { t } = useTranslation();
	if (!query.hasNextPage) return null;
	return (
		<Button
			kind="quiet"
			label={t("common.showMore")}
			isBusy={query.isFetchingNextPage}
			onPress={query.fetchNextPage}
		/>
	);
}
