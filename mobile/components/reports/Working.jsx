// How an amount comes about, a line for each rate. Where the terms changed, each says from when.
import { describeWorking } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/format";
import { Stack, Text } from "../ui";

export default function Working({ working, currency }) {
	const { t } = useTranslation();
	const starts = [...new Set(working.map(({ from }) => from))];
	if (starts.length === 0) return <Text tone="secondary">{t("report.nothingEarned")}</Text>;
	const groups = starts.map((start) => (
		<Stack key={start} gap={4}>
			{starts.length > 1 && <Text variant="label">{t("report.sinceDay", { day: formatDate(start) })}</Text>}
			{working
				.filter(({ from }) => from === start)
				.map((line) => (
					<Text key={`${line.kind} ${line.rate}`} selectable>
						{describeWorking(line, currency)}
					</Text>
				))}
		</Stack>
	));
	const hasPercent = working.some(({ kind }) => kind === "percent");
	return (
		<>
			{groups}
			{hasPercent && <Text variant="small">{t("report.rounded")}</Text>}
		</>
	);
}
