// The day's hours and starting times. Those with no room are struck through, but can be chosen.
import { periodsOn, slotsWithRoom, specialDayOn, wallClock } from "@reservation-book/rules";
import { memo, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useVenue } from "../../hooks/useVenue";
import { t } from "../../src/config/i18n";
import { startsOn } from "../../utils/bookingForm";
import { formatSpan, formatTime, joinFacts } from "../../utils/format";
import { Chip, Stack, Text } from "../ui";

// More than these are shown a part of the day at a time.
const MOST_AT_ONCE = 25;

function partOf(startAt, date, venue) {
	const clock = wallClock(startAt, venue.timezone);
	if (clock.date > date || clock.time >= "17:00") return "evening";
	return clock.time < "11:00" ? "early" : "day";
}

function OpeningHours({ date }) {
	const { venue } = useVenue();
	const special = specialDayOn(date, venue);
	const periods = periodsOn(date, venue)
		.map((period) => formatSpan(period, venue))
		.join(", ");
	const open = special ? t("choice.special", { periods }) : t("choice.open", { periods });
	return <Text variant="small">{joinFacts(periods ? open : t("booking.closedDay"), special?.reason)}</Text>;
}

const Slot = memo(function Slot({ time, isFull, isChosen, onChange }) {
	return (
		<Chip
			label={time}
			aria-label={isFull ? t("booking.fullAt", { time }) : time}
			isStruck={isFull}
			isChosen={isChosen}
			onPress={() => onChange(time)}
			style={styles.chip}
		/>
	);
});

export default function TimeSlots({ date, durationMin, seating, onChange }) {
	const { venue, activeTables: tables, blocks } = useVenue();
	const { takenSpans, partySize, visit } = seating;
	// A part that was tapped stays open until the time changes.
	const [tapped, setTapped] = useState(null);

	const starts = useMemo(() => startsOn(date, venue), [date, venue]);
	const partByStart = useMemo(
		() => starts.map((startAt) => partOf(startAt, date, venue)),
		[starts, date, venue],
	);
	const parts = starts.length > MOST_AT_ONCE ? [...new Set(partByStart)] : [];
	const wanted =
		tapped && tapped.at === visit.startAt ? tapped.part : visit.startAt && partOf(visit.startAt, date, venue);
	const part = parts.includes(wanted) ? wanted : parts.at(-1);

	const slots = useMemo(() => {
		const shown = starts.filter((_, at) => !part || partByStart[at] === part);
		const withRoom = slotsWithRoom(shown, { tables, takenSpans, blocks, partySize, durationMin });
		return shown.map((startAt) => ({
			startAt,
			time: formatTime(startAt, venue),
			isFull: !withRoom.some((slot) => slot.startAt === startAt),
		}));
	}, [starts, part, partByStart, tables, takenSpans, blocks, partySize, durationMin, venue]);

	return (
		<>
			<OpeningHours date={date} />
			{parts.length > 1 && (
				<Stack wraps gap={6}>
					{parts.map((name) => (
						<Chip
							key={name}
							label={t(`choice.part.${name}`)}
							isChosen={name === part}
							onPress={() => setTapped({ part: name, at: visit.startAt })}
							style={styles.part}
						/>
					))}
				</Stack>
			)}
			<View style={styles.grid}>
				{slots.map(({ startAt, time, isFull }) => (
					<Slot
						key={startAt}
						time={time}
						isFull={isFull}
						isChosen={startAt === visit.startAt}
						onChange={onChange}
					/>
				))}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	part: { flexGrow: 1, borderRadius: RADIUS.sm },
	grid: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
	chip: { minWidth: 56, paddingHorizontal: 4 },
});
