// The day's starting times in two rows. Those with no room are struck through, but can be chosen.
import { slotsWithRoom } from "@reservation-book/rules";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { startsOn } from "../../utils/bookingForm";
import { formatTime } from "../../utils/format";
import { Chip, Stack, Text } from "../ui";

const [CHIP_WIDTH, GAP] = [66, 6];

export default function TimeSlots({ date, durationMin, seating, onChange }) {
	const { t } = useTranslation();
	const { venue, activeTables: tables } = useVenue();
	const { now, today } = useMoment();
	const strip = useRef(null);
	const { takenSpans, partySize, visit } = seating;

	const starts = useMemo(() => startsOn(date, venue), [date, venue]);
	const withRoom = useMemo(
		() =>
			new Set(
				slotsWithRoom(starts, { tables, takenSpans, partySize, durationMin }).map(({ startAt }) => startAt),
			),
		[starts, tables, takenSpans, partySize, durationMin],
	);
	const columns = starts
		.filter((_, at) => at % 2 === 0)
		.map((_, column) => starts.slice(column * 2, column * 2 + 2));

	const scrollToChosen = useEffectEvent(() => {
		const from = visit.startAt ?? (date === today ? now : 0);
		const column = Math.floor(starts.filter((startAt) => startAt < from).length / 2);
		strip.current?.scrollTo({ x: Math.max(0, column - 1) * (CHIP_WIDTH + GAP), animated: false });
	});
	useEffect(() => {
		const frame = requestAnimationFrame(scrollToChosen);
		return () => cancelAnimationFrame(frame);
	}, [date]);

	if (starts.length === 0) return <Text variant="small">{t("booking.closedDay")}</Text>;
	return (
		<ScrollView
			ref={strip}
			horizontal
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={styles.columns}
		>
			{columns.map((column) => (
				<Stack key={column[0]} gap={GAP}>
					{column.map((startAt) => {
						const [time, isFull] = [formatTime(startAt, venue), !withRoom.has(startAt)];
						return (
							<Chip
								key={startAt}
								label={time}
								aria-label={isFull ? t("booking.fullAt", { time }) : time}
								isStruck={isFull}
								isChosen={startAt === visit.startAt}
								onPress={() => onChange(time)}
								style={styles.chip}
							/>
						);
					})}
				</Stack>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	columns: { gap: GAP, paddingBottom: 4 },
	chip: { minWidth: CHIP_WIDTH, paddingHorizontal: 6 },
});
