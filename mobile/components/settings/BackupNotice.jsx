import { MINUTE } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useVenue } from "../../hooks/useVenue";
import { backupsQuery } from "../../services/venue";
import { formatMoment } from "../../utils/format";
import { Banner } from "../ui";

export default function BackupNotice() {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { data } = useLiveQuery(backupsQuery, { refetchInterval: MINUTE });
	if (!data) return null;

	const { lastAt, isOverdue, isAutomatic } = data;
	const last = lastAt ? t("backups.last", { when: formatMoment(lastAt, venue) }) : t("backups.none");
	if (isOverdue)
		return <Banner title={t("backups.overdue")} message={`${last} ${t("backups.tellOperator")}`} />;
	const message = lastAt || isAutomatic ? last : t("backups.notAutomatic");
	return <Banner tone="info" icon="archive" title={t("backups.title")} message={message} />;
}
