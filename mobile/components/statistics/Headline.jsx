// A period's figures. When it reaches past today, each says whether it counts those days.
import { useTranslation } from "react-i18next";
import { useTheme } from "../../hooks/useTheme";
import { Figures, Text } from "../ui";
import { figureKinds, formatFigure } from "./figures";

export default function Headline({ stats, today }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const hasFuture = stats.byDay.at(-1).date > today;
	const looks = {
		covers: { icon: "people", color: theme.success, note: t("stats.cameSoFar") },
		bookings: {
			icon: "calendar",
			color: theme.accent,
			note: t("stats.afterToday", { count: stats.bookingsAfterToday }),
		},
		noShowRate: { icon: "eye-off", color: theme.status.noshow },
		averagePartySize: { icon: "person", color: theme.info },
		turnover: { icon: "sync" },
	};
	const items = Object.entries(figureKinds()).map(([field, kind]) => ({
		...looks[field],
		label: kind.label,
		value: formatFigure(stats[field], kind),
		note: hasFuture ? (looks[field].note ?? t("stats.soFar")) : null,
	}));
	return (
		<>
			<Figures items={items} tileWidth={140} />
			{hasFuture && <Text variant="small">{t("stats.futureHint")}</Text>}
		</>
	);
}
