// Late and Extend, in one tap. `onClash(change)` takes over when another party is in the way.
import { isActive, MINUTE, occupies, toIso } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAction } from "../../hooks/useAction";
import { useMoment } from "../../hooks/useMoment";
import { useVenue } from "../../hooks/useVenue";
import { editBooking } from "../../services/reservations";
import { hideToast, pauseTaps, showToast } from "../../src/stores/useOverlayStore";
import { formatSpan, partyName } from "../../utils/format";
import { Button, Stack, Text } from "../ui";

const STEPS_MIN = [15, 30];

export default function RetimeButtons({ booking, onClash }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const moment = useMoment();
	const { id, version, status, startAt, endAt } = booking;
	const isSeated = status === "seated";

	const retime = useAction(async (change) => {
		try {
			const saved = await editBooking(id, {
				startAt: toIso(change.startAt),
				endAt: toIso(change.endAt),
				version,
			});
			pauseTaps();
			showToast("success", t("retime.done", { name: partyName(saved), span: formatSpan(saved, venue) }));
		} catch (error) {
			if (error.code !== "overlap") throw error;
			hideToast();
			onClash(change);
		}
	});

	const isTonight = isSeated
		? occupies(booking, moment)
		: isActive(booking) && booking.serviceDate === moment.today;
	if (!isTonight) return null;

	const late = (minutes) => ({
		title: t("retime.lateBy", { minutes }),
		startAt: startAt + minutes * MINUTE,
		endAt: endAt + minutes * MINUTE,
	});
	// A party that has overstayed asks for minutes from now.
	const extendsFrom = isSeated ? Math.max(endAt, moment.now - (moment.now % MINUTE)) : endAt;
	const longer = (minutes) => ({
		title: t("retime.extendBy", { minutes }),
		startAt,
		endAt: extendsFrom + minutes * MINUTE,
	});

	const row = (label, changeBy) => (
		<Stack wraps gap={8}>
			<Text variant="strong" style={styles.label}>
				{label}
			</Text>
			{STEPS_MIN.map((minutes) => (
				<Button
					key={minutes}
					writes
					fills
					kind="secondary"
					label={t("retime.minutes", { minutes })}
					aria-label={changeBy(minutes).title}
					disabled={retime.isRunning}
					onPress={() => retime.run(changeBy(minutes))}
				/>
			))}
		</Stack>
	);
	return (
		<Stack gap={8}>
			{!isSeated && row(t("retime.late"), late)}
			{row(t("retime.extend"), longer)}
		</Stack>
	);
}

const styles = StyleSheet.create({ label: { minWidth: 72 } });
