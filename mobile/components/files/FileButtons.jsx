// A button for each format of one file. `fetchFile({ format, separator })` is null while there is none.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFileExport } from "../../hooks/useFileExport";
import { Button, IconButton, Stack } from "../ui";
import SeparatorDialog from "./SeparatorDialog";

const NAMES = { pdf: "PDF", xlsx: "Excel", csv: "CSV" };

export default function FileButtons({ fetchFile, formats = Object.keys(NAMES), kind = "primary" }) {
	const { t } = useTranslation();
	const { run, isRunning, input } = useFileExport(fetchFile);
	const [isChoosing, setIsChoosing] = useState(false);
	return (
		<Stack wraps gap={8}>
			{formats.map((format, at) => {
				const [name, isBusy] = [NAMES[format], isRunning && input === format];
				return (
					<Button
						key={format}
						fills
						writes
						kind={at === 0 ? kind : "secondary"}
						icon={at === 0 ? "share-outline" : undefined}
						label={name}
						aria-label={isBusy ? t("export.making", { name }) : t("export.as", { name })}
						isBusy={isBusy}
						disabled={!fetchFile || isRunning}
						onPress={() => run(format)}
					/>
				);
			})}
			<IconButton icon="settings-outline" label={t("export.separator")} onPress={() => setIsChoosing(true)} />
			{isChoosing && <SeparatorDialog onClose={() => setIsChoosing(false)} />}
		</Stack>
	);
}
