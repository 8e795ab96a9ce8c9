// Exports the Guests screen's filter, saying first how many of them may be written to, and why not the others.
import { useTranslation } from "react-i18next";
import { campaignFile } from "../../services/guests";
import { FileButtons } from "../files";
import { Dialog, Text } from "../ui";

export default function CampaignDialog({ filters, counts, onClose }) {
	const { t } = useTranslation();
	const { noConsent, blacklisted, unreachable } = counts;
	const fetchFile = counts.consenting > 0 ? (options) => campaignFile({ ...filters, ...options }) : null;
	const footer = <FileButtons formats={["xlsx", "csv"]} fetchFile={fetchFile} />;
	return (
		<Dialog title={t("campaignCount.title")} footer={footer} onClose={onClose}>
			<Text variant="heading">{t("campaignCount.inFile", counts)}</Text>
			{noConsent > 0 && <Text>{t("campaignCount.noConsent", { count: noConsent })}</Text>}
			{blacklisted > 0 && <Text>{t("campaignCount.blacklisted", { count: blacklisted })}</Text>}
			{unreachable > 0 && <Text>{t("campaignCount.unreachable", { count: unreachable })}</Text>}
			<Text tone="secondary">{t("campaignCount.hint")}</Text>
		</Dialog>
	);
}
