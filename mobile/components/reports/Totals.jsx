// Bookings and covers, and the four outcomes that add up to the bookings.
import { outcomesOf } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { useTheme } from "../../hooks/useTheme";
import { Figures, Stack, Text } from "../ui";

export default function Totals({ totals }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const figures = [
		{ label: t("outcome.bookings"), value: totals.bookings, color: theme.accent },
		{ label: t("outcome.covers"), value: totals.covers, color: theme.success },
	];
	return (
		<Stack gap={8}>
			<Figures items={figures} />
			<Text variant="label" tone="text">
				{t("report.sum", { ...totals, ...outcomesOf(totals) })}
			</Text>
		</Stack>
	);
}
