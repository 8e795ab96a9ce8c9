// A bar for each day: labelled rows for a week or so, and else a chart for each month, all on one scale.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import { formatDay, joinFacts } from "../../utils/format";
import { Card, Stack, Text, Touch } from "../ui";
import Bars from "./Bars";

const MOST_ROWS = 10;
const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, at) => at + 1);
const TICKS = [1, 5, 10, 15, 20, 25, 30];
const CHART_HEIGHT = 64;

const labelled = (days) => days.map((day) => ({ ...day, key: day.date, label: formatDay(day.date) }));

function Month({ days, most }) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const [isOpen, setOpen] = useState(false);
	const name = formatDay(days[0].date, "LLLL yyyy");
	const total = t("common.bookings", { count: days.reduce((sum, { bookings }) => sum + bookings, 0) });
	const action = isOpen ? t("stats.hideDays") : t("stats.showDays");
	const byNumber = new Map(days.map((day) => [Number(day.date.slice(8)), day]));
	return (
		<Stack>
			<Touch
				aria-label={joinFacts(name, total, action)}
				aria-expanded={isOpen}
				onPress={() => setOpen(!isOpen)}
			>
				<Stack wraps gap={8}>
					<Text variant="strong">{name}</Text>
					<Text variant="small" style={styles.total}>
						{total}
					</Text>
					<Text variant="label" tone="accent">
						{action}
					</Text>
				</Stack>
				<View style={styles.chart}>
					{DAYS_OF_MONTH.map((number) => {
						const day = byNumber.get(number);
						const height = day?.bookings ? Math.max(3, (CHART_HEIGHT * day.bookings) / most) : 1;
						return (
							<View key={number} style={styles.column}>
								{day && <View style={[styles.bar, day.isLater && styles.later, { height }]} />}
								{TICKS.includes(number) && (
									<Text variant="caption" isCentred maxFontSizeMultiplier={1.3} style={styles.tick}>
										{number}
									</Text>
								)}
							</View>
						);
					})}
				</View>
			</Touch>
			{isOpen && <Bars rows={labelled(days)} />}
		</Stack>
	);
}

function Months({ days }) {
	const { t } = useTranslation();
	const styles = useStyles(stylesFor);
	const busiest = days.reduce((best, day) => (day.bookings > best.bookings ? day : best));
	const months = [...new Set(days.map(({ date }) => date.slice(0, 7)))];
	if (busiest.bookings === 0) return <Bars rows={[]} />;
	return (
		<>
			<Stack wraps gap={6}>
				<Text variant="small" style={styles.total}>
					{t("stats.busiest", {
						day: formatDay(busiest.date, months.length > 12 ? "ccc d LLL yyyy" : undefined),
						bookings: t("common.bookings", { count: busiest.bookings }),
					})}
				</Text>
				{days.at(-1).isLater && (
					<Stack isRow gap={6}>
						<View style={[styles.swatch, styles.later]} />
						<Text variant="small">{t("stats.later")}</Text>
					</Stack>
				)}
			</Stack>
			{months.map((month) => (
				<Month key={month} days={days.filter(({ date }) => date.startsWith(month))} most={busiest.bookings} />
			))}
		</>
	);
}

export default function DayBars({ byDay, today }) {
	const { t } = useTranslation();
	const days = byDay.map((day) => ({ ...day, isLater: day.date > today }));
	return (
		<Card title={t("stats.byDay")} gap={14}>
			{days.length > MOST_ROWS ? <Months days={days} /> : <Bars rows={labelled(days)} />}
		</Card>
	);
}

const stylesFor = (theme) =>
	StyleSheet.create({
		total: { flexGrow: 1 },
		chart: { flexDirection: "row", gap: 2, height: CHART_HEIGHT, marginTop: 8, marginBottom: 18 },
		column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
		bar: {
			alignSelf: "stretch",
			borderTopLeftRadius: 2,
			borderTopRightRadius: 2,
			backgroundColor: theme.amber,
		},
		later: { backgroundColor: theme.secondary },
		swatch: { width: 10, height: 10, borderRadius: 2 },
		tick: { position: "absolute", top: CHART_HEIGHT + 3, width: 24 },
	});
