// A booking in the day's list, with its next step one tap away. The name and the table are never cut for a badge.
import { isLeftOpen } from "@reservation-book/rules";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { RADIUS } from "../../constants/tokens";
import { useMoment } from "../../hooks/useMoment";
import { useSettle, useStatusMove } from "../../hooks/useStatusMove";
import { useStyles } from "../../hooks/useStyles";
import { useVenue } from "../../hooks/useVenue";
import { t } from "../../src/config/i18n";
import { openBooking } from "../../src/stores/useOpenBookingStore";
import { headCountOf } from "../../utils/dayLoad";
import { formatDay, formatPeople, formatTime, joinFacts, partyName } from "../../utils/format";
import { marksOf } from "../../utils/guestMarks";
import { BookingBadges } from "../bookings";
import { MarkLine } from "../guests";
import { Button, Icon, PlainView, Text, Touch } from "../ui";

const NEXT_STEP = { pending: "seated", confirmed: "seated", seated: "finished" };

function NextStep({ booking }) {
	const move = useStatusMove();
	const settle = useSettle();
	const isToSettle = isLeftOpen(booking, useMoment().now);
	const status = NEXT_STEP[booking.status];
	const label = isToSettle ? t("outcome.came") : t(`moves.${status}`);
	return (
		<Button
			writes
			kind={status === "seated" ? "seated" : "secondary"}
			label={label}
			aria-label={`${label} ${partyName(booking)}`}
			isBusy={move.isRunning || settle.isRunning}
			onPress={() => (isToSettle ? settle.run({ booking, outcome: "came" }) : move.run({ booking, status }))}
		/>
	);
}

/** `showsDay` marks a party from another day. */
function ArrivalRow({ booking, showsDay }) {
	const styles = useStyles(stylesFor);
	const { venue, tableLabels, tagsOf } = useVenue();
	const { startAt, serviceDate, tableIds, partnerRef, status } = booking;
	const facts = joinFacts(
		showsDay && formatDay(serviceDate, "ccc"),
		formatPeople(headCountOf(booking)),
		tableLabels(tableIds),
	);
	return (
		<PlainView testID="arrival" style={styles.row}>
			<Touch style={styles.body} onPress={() => openBooking(booking)}>
				<PlainView style={styles.head}>
					<Text variant="strong" numberOfLines={1} style={styles.whole}>
						{joinFacts(formatTime(startAt, venue), partyName(booking))}
					</Text>
					<Text variant="small" numberOfLines={1} style={styles.facts}>
						{facts}
					</Text>
					<PlainView style={styles.badges}>
						<BookingBadges isOneLine booking={booking} />
					</PlainView>
				</PlainView>
				<MarkLine {...marksOf(booking, { tagsOf })}>
					{Boolean(partnerRef) && (
						<Text variant="label" numberOfLines={1} style={styles.whole}>
							{partnerRef}
						</Text>
					)}
				</MarkLine>
			</Touch>
			<PlainView style={styles.step}>
				{NEXT_STEP[status] ? <NextStep booking={booking} /> : <Icon name="chevron-forward" />}
			</PlainView>
		</PlainView>
	);
}

export default memo(ArrivalRow);

const stylesFor = (theme) =>
	StyleSheet.create({
		row: {
			flexDirection: "row",
			minHeight: 52,
			borderRadius: RADIUS.md,
			borderWidth: 1,
			borderColor: theme.border,
			backgroundColor: theme.card,
		},
		body: { flex: 1, justifyContent: "center", gap: 2, paddingLeft: 12, paddingVertical: 4 },
		head: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8, rowGap: 2 },
		whole: { maxWidth: "100%" },
		// As wide for every status, so that Seat does not wrap the row anew and move the next.
		badges: { minWidth: 96, maxWidth: "100%" },
		facts: { flexGrow: 1, maxWidth: "100%" },
		step: { minWidth: 78, alignItems: "flex-end", justifyContent: "center", paddingLeft: 6, paddingRight: 4 },
	});
