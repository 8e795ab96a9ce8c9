// What an import did, or as a preview what it would do.
import { useTranslation } from "react-i18next";
import { useFileExport } from "../../hooks/useFileExport";
import { useTheme } from "../../hooks/useTheme";
import { joinFacts } from "../../utils/format";
import { rejectedFile } from "../../utils/rejectedFile";
import { Button, Card, Figures, Stack, Text } from "../ui";
import { FACTS_OF } from "./importKinds";

const REJECTED_SHOWN = 20;

function Line({ title, children }) {
	return (
		<Stack gap={2}>
			<Text variant="strong" numberOfLines={2}>
				{title}
			</Text>
			<Text variant="small" numberOfLines={4}>
				{children}
			</Text>
		</Stack>
	);
}

function RejectedRows({ result }) {
	const { t } = useTranslation();
	const { rejected, reading } = result;
	const saving = useFileExport(({ separator }) => rejectedFile(result, separator));
	const nameIn = (cells) =>
		cells
			.filter((_, at) => /name$/i.test(reading.columns[at]?.field))
			.join(" ")
			.trim();
	return (
		<Card title={t("imports.rejectedRows")}>
			<Text variant="small">{t("imports.rejectedHint")}</Text>
			<Button
				kind="secondary"
				icon="share-outline"
				label={t("imports.saveRejected")}
				isBusy={saving.isRunning}
				onPress={() => saving.run("csv")}
			/>
			{rejected.slice(0, REJECTED_SHOWN).map(({ row, message, cells }) => (
				<Line key={row} title={joinFacts(t("imports.row", { row }), nameIn(cells))}>
					{message}
				</Line>
			))}
			{rejected.length > REJECTED_SHOWN && (
				<Text variant="small">{t("imports.moreRejected", { more: rejected.length - REJECTED_SHOWN })}</Text>
			)}
		</Card>
	);
}

export default function ImportResult({ kind, result, isPreview }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const { added, updated, unchanged, rejected, samples } = result;
	const figures = [
		{ label: isPreview ? t("imports.toAdd") : t("imports.added"), value: added, color: theme.success },
		kind === "guests" && {
			label: isPreview ? t("imports.toUpdate") : t("imports.updated"),
			value: updated,
			color: theme.info,
		},
		{ label: t("imports.unchanged"), value: unchanged },
		{
			label: t("imports.rejected"),
			value: rejected.length,
			color: rejected.length > 0 ? theme.error : undefined,
		},
	];
	return (
		<>
			<Figures items={figures.filter(Boolean)} tileWidth={kind === "guests" ? 130 : 90} />
			{isPreview && samples.length > 0 && (
				<Card title={t("imports.samples")}>
					{samples.map(({ row, values }) => (
						<Line key={row} title={values.name ?? t("booking.noName")}>
							{joinFacts(...FACTS_OF[kind](values))}
						</Line>
					))}
					<Text variant="small" tone="muted">
						{t("imports.samplesHint")}
					</Text>
				</Card>
			)}
			{rejected.length > 0 && <RejectedRows result={result} />}
		</>
	);
}
