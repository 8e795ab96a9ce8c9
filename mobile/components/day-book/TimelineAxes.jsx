// The grid's fixed parts: hours and covers above, halls and tables at the left, rules and closed times behind.
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useStyles } from "../../hooks/useStyles";
import { useVenue } from "../../hooks/useVenue";
import { t } from "../../src/config/i18n";
import { tint } from "../../src/styles/themes";
import { coversByHalfHour, HALF_HOUR } from "../../utils/dayLoad";
import { formatPeople, formatTime } from "../../utils/format";
import { GRID, placeOf } from "../../utils/timelineLayout";
import { PlainView, Text } from "../ui";

export const LINE = { variant: "caption", numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

// Three lines fill a row's height at their usual size.
const TIGHT_LINE = { ...LINE, maxFontSizeMultiplier: 1 };

/** Names the hall of the topmost row. */
export const Corner = memo(function Corner({ hallName }) {
	const styles = useStyles(stylesFor);
	return (
		<PlainView style={styles.corner}>
			<Text {...LINE}>{t("dayBook.arriving")}</Text>
			<Text {...LINE} testID="top-hall" tone="accent" style={styles.bold}>
				{hallName}
			</Text>
		</PlainView>
	);
});

export const HourLabels = memo(function HourLabels({ axis, bookings }) {
	const styles = useStyles(stylesFor);
	const { venue } = useVenue();
	return coversByHalfHour(bookings, axis).map((covers, half) => {
		const time = formatTime(axis.startAt + half * HALF_HOUR, venue);
		const spoken = covers > 0 && {
			accessible: true,
			role: "img",
			"aria-label": t("dayBook.arrivingAt", { people: formatPeople(covers), time }),
		};
		return (
			<PlainView key={half} {...spoken} style={styles.half}>
				<Text {...LINE} tone="text" style={styles.covers}>
					{covers || "\u00A0"}
				</Text>
				<Text {...LINE} style={styles.bold}>
					{half % 2 === 0 ? time : "·"}
				</Text>
			</PlainView>
		);
	});
});

const Rules = memo(function Rules({ hours, hourWidth }) {
	const styles = useStyles(stylesFor);
	return Array.from({ length: hours * 2 }, (_, half) => (
		<PlainView
			key={half}
			style={[styles.rule, half % 2 === 0 && styles.hourRule, { left: (half * hourWidth) / 2 }]}
		/>
	));
});

export const HourRules = memo(function HourRules({ axis, closed }) {
	const styles = useStyles(stylesFor);
	return (
		<>
			{closed.map((span, at) => (
				<PlainView key={at} testID="closed-time" style={[styles.closed, placeOf(span, axis)]}>
					<Text {...LINE} variant="section">
						{t("dayBook.closed")}
					</Text>
				</PlainView>
			))}
			<Rules hours={axis.hours} hourWidth={axis.hourWidth} />
		</>
	);
});

/** A hall's first table carries `hallName`, so that halls take no rows of their own. */
export const TableName = memo(function TableName({ table, hallName, index }) {
	const styles = useStyles(stylesFor);
	const line = hallName ? TIGHT_LINE : LINE;
	return (
		<PlainView
			testID="table-name"
			style={[styles.name, hallName && styles.hallStart, { top: index * GRID.rowHeight }]}
		>
			{Boolean(hallName) && (
				<Text {...line} tone="accent" style={[styles.bold, styles.tight]}>
					{hallName}
				</Text>
			)}
			<Text {...line} variant="label" tone="text" numberOfLines={hallName ? 1 : 2} style={styles.tight}>
				{table.label}
			</Text>
			<Text {...line} style={styles.tight}>
				{table.active ? t("table.seats", table) : t("table.removed")}
			</Text>
		</PlainView>
	);
});

const stylesFor = (theme) =>
	StyleSheet.create({
		corner: { width: GRID.nameWidth, justifyContent: "center", gap: 2, paddingLeft: 8 },
		half: { flex: 1, paddingLeft: 6 },
		covers: { fontSize: 13, fontWeight: "700" },
		bold: { fontWeight: "700" },
		tight: { lineHeight: 14 },
		closed: {
			position: "absolute",
			top: 0,
			bottom: 0,
			alignItems: "center",
			paddingTop: 15,
			backgroundColor: tint(theme.secondary, 0.12),
		},
		rule: { position: "absolute", top: 0, bottom: 0, width: 1, backgroundColor: theme.rule },
		hourRule: { backgroundColor: theme.border },
		name: {
			position: "absolute",
			left: 0,
			right: 0,
			height: GRID.rowHeight,
			justifyContent: "center",
			paddingLeft: 8,
			overflow: "hidden",
			borderBottomWidth: 1,
			borderBottomColor: theme.border,
		},
		hallStart: { borderTopWidth: 1, borderTopColor: theme.toneOf(theme.amber).border },
	});
