// The period's days up to today against the same days of the period before.
import { useTranslation } from "react-i18next";
import { namePeriod } from "../../utils/format";
import { Card, Stack, Text } from "../ui";
import { figureKinds, formatChange, formatFigure } from "./figures";

export default function Comparison({ current, previous, today }) {
	const { t } = useTranslation();
	const compared = t("stats.compared", { current: namePeriod(current), previous: namePeriod(previous) });
	return (
		<Card title={t("stats.change")}>
			<Text variant="small">
				{current.to === today ? `${compared} ${t("stats.todayUnfinished")}` : compared}
			</Text>
			{Object.entries(figureKinds()).map(([field, kind]) => (
				<Stack key={field} isRow accessible>
					<Stack fills gap={0}>
						<Text variant="strong">{kind.label}</Text>
						<Text variant="small">
							{t("stats.wasBefore", {
								now: formatFigure(current[field], kind),
								before: formatFigure(previous[field], kind),
							})}
						</Text>
					</Stack>
					<Text variant="strong">{formatChange(current[field], previous[field], kind)}</Text>
				</Stack>
			))}
		</Card>
	);
}
