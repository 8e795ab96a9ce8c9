// PDF and CSV of one report, which is null while its period is not valid.
import { useTranslation } from "react-i18next";
import { useFileExport } from "../../hooks/useFileExport";
import { reportFile } from "../../services/reports";
import { Button, Stack } from "../ui";

export default function ExportButtons({ report, kind }) {
	const { t } = useTranslation();
	const { run, isRunning, input } = useFileExport((options) => reportFile({ ...report, ...options }));
	return (
		<Stack wraps gap={8}>
			{["pdf", "csv"].map((format) => {
				const [name, isBusy] = [format.toUpperCase(), isRunning && input === format];
				const label = isBusy ? t("export.making", { name }) : t("export.as", { name });
				return (
					<Button
						key={format}
						fills
						writes
						kind={kind}
						icon="share-outline"
						label={label}
						isBusy={isBusy}
						disabled={!report || isRunning}
						onPress={() => run(format)}
					/>
				);
			})}
		</Stack>
	);
}
