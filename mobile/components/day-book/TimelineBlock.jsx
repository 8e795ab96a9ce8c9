// One booking on one table's row.
import { memo } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useTheme } from "../../hooks/useTheme";
import { useVenue } from "../../hooks/useVenue";
import { t } from "../../src/config/i18n";
import { openBooking } from "../../src/stores/useOpenBookingStore";
import { formatPeople, formatTime, joinFacts, partyName } from "../../utils/format";
import { Text, Touch } from "../ui";

const LINE = { variant: "caption", numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** `indent` keeps the text in sight when the block's start has scrolled away. */
function TimelineBlock({ booking, tableLabel, left, width, indent }) {
	const theme = useTheme();
	const { venue, partnerName } = useVenue();
	const tone = theme.toneOf(theme.status[booking.status]);
	const [name, time, partner] = [
		partyName(booking),
		formatTime(booking.startAt, venue),
		partnerName(booking.partnerId),
	];
	const facts = joinFacts(time, formatPeople(booking.partySize), t(`status.${booking.status}`));
	return (
		<Touch
			aria-label={joinFacts(name, tableLabel, facts, partner)}
			onPress={() => openBooking(booking)}
			style={[
				styles.block,
				{ left, width, paddingLeft: 6 + indent, backgroundColor: tone.ground, borderLeftColor: tone.solid },
			]}
		>
			<Text {...LINE} tone="text" style={styles.name}>
				{name}
			</Text>
			<Text {...LINE} color={tone.text}>
				{facts}
			</Text>
			{partner && (
				<Text {...LINE} color={tone.text}>
					{partner}
				</Text>
			)}
		</Touch>
	);
}

export default memo(TimelineBlock);

const styles = StyleSheet.create({
	block: {
		position: "absolute",
		top: 6,
		height: 52,
		justifyContent: "center",
		paddingRight: 4,
		overflow: "hidden",
		borderLeftWidth: 3,
		borderRadius: RADIUS.sm,
	},
	name: { fontSize: 13, fontWeight: "700" },
});
