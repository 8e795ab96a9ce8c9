// A table during service, in colour and in words. It shows one of `tableLooks`.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { formatPeople, formatTime, joinFacts, partyName } from "../../utils/format";
import { marksOf, sayMarks } from "../../utils/guestMarks";
import { colorOfLook } from "../../utils/tableLook";
import { detailsIn, MarkIcons } from "../guests";
import { PlainView, Text, Touch } from "../ui";
import TableShape, { placeOf } from "./TableShape";

const ROOM_FOR_LONG_WORDS = 84;
const ROOM_FOR_SIZE = 22;

function PartySize({ size, color }) {
	const theme = useTheme();
	const tone = theme.toneOf(color);
	return (
		<PlainView style={[styles.size, { backgroundColor: tone.text }]}>
			<Text variant="caption" color={theme.card} allowFontScaling={false} style={styles.figure}>
				{size}
			</Text>
		</PlainView>
	);
}

// A small table has them down its side, as bare icons, so that its name stays readable.
function Marks({ marks, room, isSmall }) {
	const theme = useTheme();
	const shown = [...marks.warnings, ...detailsIn(room, marks)];
	if (shown.length === 0) return null;
	const borderColor = marks.warnings.length > 0 ? theme.error : theme.border;
	return (
		<PlainView
			style={[styles.marks, isSmall && styles.downTheSide, { backgroundColor: theme.card, borderColor }]}
		>
			<MarkIcons marks={isSmall ? shown.map((mark) => ({ ...mark, short: null })) : shown} />
		</PlainView>
	);
}

export default function FloorTable({ table, plan, look, booking, next, block, freeUntil, onPress }) {
	const { t } = useTranslation();
	const theme = useTheme();
	const { venue, tagsOf } = useVenue();
	const place = placeOf(table, plan);
	const timeOf = (instant) => formatTime(instant, venue);

	/** What the table says, the most needed first, since a small one has room for one line. */
	function linesOf(isShort) {
		const until = (instant) => t(isShort ? "floor.untilShort" : "floor.until", { time: timeOf(instant) });
		if (look === "free") {
			const seats = t(isShort ? "table.seatsShort" : "table.seats", table);
			const lines = [seats, freeUntil && until(freeUntil)];
			return isShort ? lines.reverse() : lines;
		}
		if (look === "blocked") return [block.reason];
		if (look === "soon" || look === "late") return [timeOf(booking.startAt), partyName(booking)];
		if (look === "seated" || !next || !freeUntil) return [partyName(booking), until(booking.endAt)];
		const nextName = t(isShort ? "floor.nextShort" : "floor.next", { name: partyName(next) });
		return [nextName, t("floor.due", { time: timeOf(next.startAt) })];
	}

	const isShort = place.width < ROOM_FOR_LONG_WORDS;
	const word = t(`tableState.${look}`);
	const size = look === "free" || look === "blocked" ? null : (booking.arrivedSize ?? booking.partySize);
	const marks = size !== null && marksOf(booking, { tagsOf });
	const color = colorOfLook(look, theme);
	const spoken = joinFacts(
		table.label,
		look === "over" && t("tableState.seated"),
		word,
		...linesOf(false),
		size !== null && formatPeople(size),
		block && look !== "blocked" && t("tableState.blocked"),
		marks && sayMarks(marks),
	);
	return (
		<Touch aria-label={spoken} onPress={onPress} style={place}>
			<TableShape
				table={table}
				plan={plan}
				color={color}
				wordColor={look === "over" ? theme.error : undefined}
				isMarked={Boolean(block)}
				lines={[isShort ? t(`tableStateShort.${look}`) : word, ...linesOf(isShort)]}
			/>
			{marks && <Marks marks={marks} room={place.width - ROOM_FOR_SIZE} isSmall={isShort} />}
			{size !== null && <PartySize size={size} color={color} />}
		</Touch>
	);
}

const styles = StyleSheet.create({
	size: {
		position: "absolute",
		top: -2,
		right: -1,
		minWidth: 14,
		paddingHorizontal: 2,
		alignItems: "center",
		borderRadius: 7,
	},
	marks: {
		position: "absolute",
		top: -5,
		left: -1,
		flexDirection: "row",
		alignItems: "center",
		gap: 2,
		paddingHorizontal: 2,
		borderWidth: 1,
		borderRadius: 7,
	},
	downTheSide: { top: -4, left: -4, flexDirection: "column", gap: 0, paddingHorizontal: 0, borderWidth: 0 },
	figure: { lineHeight: 14, fontWeight: "800", userSelect: "none" },
});
