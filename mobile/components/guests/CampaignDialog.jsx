// Exports the Guests screen's filter, saying first how many of them may be written to.
import { useTranslation } from "react-i18next";
import { useFileExport } from "../../hooks/useFileExport";
import { campaignFile } from "../../services/guests";
import { SeparatorChoice } from "../files";
import { Button, Dialog, Text } from "../ui";

export default function CampaignDialog({ filters, counts, onClose }) {
	const { t } = useTranslation();
	const { run, isRunning } = useFileExport(({ separator }) => campaignFile({ ...filters, separator }));
	const footer = (
		<Button
			writes
			isLarge
			icon="share-outline"
			label={t("export.as", { name: "CSV" })}
			isBusy={isRunning}
			disabled={counts.consenting === 0}
			onPress={() => run("csv")}
		/>
	);
	return (
		<Dialog title={t("campaign.title")} footer={footer} onClose={onClose}>
			<Text variant="heading">{t("campaign.counts", counts)}</Text>
			<Text tone="secondary">{t("campaign.hint")}</Text>
			<SeparatorChoice />
		</Dialog>
	);
}
