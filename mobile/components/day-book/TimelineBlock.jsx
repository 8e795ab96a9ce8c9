// One booking on one table's row. The target is as high as the row, and the tint lies inside it.
import { memo } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { t } from "../../src/config/i18n";
import { openBooking } from "../../src/stores/useOpenBookingStore";
import { headCountOf } from "../../utils/dayLoad";
import { formatPeople, formatTime, joinFacts, partyName } from "../../utils/format";
import { marksOf, sayMarks } from "../../utils/guestMarks";
import { GRID } from "../../utils/timelineLayout";
import { detailsIn, MarkIcons } from "../guests";
import { PlainView, Text, Touch } from "../ui";
import { sharedStyle } from "../ui/sharedStyle";
import { LINE } from "./TimelineAxes";

const ROOM_FOR_NAME = 84;

const [groundOf, edgeOf] = [sharedStyle("backgroundColor"), sharedStyle("borderLeftColor")];

/** `indent` keeps the text in sight when the block's start has scrolled away. `overdue` says how late or over it is. */
function TimelineBlock({ booking, tableLabel, left, width, indent, overdue }) {
	const theme = useTheme();
	const { venue, partnerName, tagsOf } = useVenue();
	const isLate = Boolean(overdue) && booking.status !== "seated";
	const tone = theme.toneOf(isLate ? theme.error : theme.status[booking.status]);
	const [name, partner] = [partyName(booking), partnerName(booking.partnerId)];
	const facts = joinFacts(
		formatTime(booking.startAt, venue),
		formatPeople(headCountOf(booking)),
		t(`status.${booking.status}`),
		partner,
	);
	const marks = marksOf(booking, { tagsOf });
	return (
		<Touch
			aria-label={joinFacts(name, tableLabel, facts, overdue, sayMarks(marks))}
			onPress={() => openBooking(booking)}
			style={[styles.target, { left, width }]}
		>
			<PlainView
				style={[
					styles.block,
					groundOf(tone.ground),
					edgeOf(tone.solid),
					indent > 0 && { paddingLeft: 6 + indent },
				]}
			>
				<PlainView style={styles.title}>
					<MarkIcons marks={marks.warnings} />
					<Text {...LINE} tone="text" style={styles.name}>
						{name}
					</Text>
					<MarkIcons marks={detailsIn(width - indent - ROOM_FOR_NAME, marks)} />
				</PlainView>
				<Text {...LINE} color={tone.text}>
					{Boolean(overdue) && <Text {...LINE} tone="text" style={styles.overdue}>{`${overdue} · `}</Text>}
					{facts}
				</Text>
			</PlainView>
		</Touch>
	);
}

export default memo(TimelineBlock);

const styles = StyleSheet.create({
	target: {
		position: "absolute",
		top: 0,
		height: GRID.rowHeight,
		paddingTop: 3,
		paddingBottom: 4,
		paddingHorizontal: 1,
	},
	block: {
		flex: 1,
		justifyContent: "center",
		paddingLeft: 6,
		paddingRight: 4,
		overflow: "hidden",
		borderLeftWidth: 3,
		borderRadius: RADIUS.sm,
	},
	title: { flexDirection: "row", alignItems: "center", gap: 2 },
	name: { flexShrink: 1, marginRight: 2, fontSize: 13, fontWeight: "700" },
	overdue: { fontWeight: "700" },
});
