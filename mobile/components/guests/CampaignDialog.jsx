// Exports the Guests screen's filter, saying first how many of them may be written to.
import { useTranslation } from "react-i18next";
import { campaignFile } from "../../services/guests";
import { FileButtons } from "../files";
import { Dialog, Text } from "../ui";

export default function CampaignDialog({ filters, counts, onClose }) {
	const { t } = useTranslation();
	const fetchFile = counts.consenting > 0 ? (options) => campaignFile({ ...filters, ...options }) : null;
	const footer = <FileButtons formats={["xlsx", "csv"]} fetchFile={fetchFile} />;
	return (
		<Dialog title={t("campaign.title")} footer={footer} onClose={onClose}>
			<Text variant="heading">{t("campaign.counts", counts)}</Text>
			<Text tone="secondary">{t("campaign.hint")}</Text>
		</Dialog>
	);
}
