// Only the moves that are allowed right now.
import { allowedMoves, canReopen, canUndoSeat, isLeftOpen } from "@reservation-book/rules";
import { useTranslation } from "react-i18next";
import { STATUS_ICONS } from "../../constants/icons";
import { useMoment } from "../../hooks/useMoment";
import { useUndoSeat } from "../../hooks/useSeat";
import { useSettle, useStatusMove } from "../../hooks/useStatusMove";
import { useVenue } from "../../hooks/useVenue";
import { ask } from "../../src/stores/useOverlayStore";
import { closeBooking } from "../../src/stores/useOpenBookingStore";
import { Button, Stack } from "../ui";

const ENDINGS = ["noshow", "cancelled"];

export default function StatusButtons({ booking }) {
	const { t } = useTranslation();
	const { venue, staff } = useVenue();
	const { now, today } = useMoment();
	const move = useStatusMove();
	const settle = useSettle();
	const undo = useUndoSeat();
	const isRunning = move.isRunning || settle.isRunning || undo.isRunning;
	const allowed = allowedMoves(booking, now);
	const onwards = [
		...allowed.filter((status) => !ENDINGS.includes(status)),
		...(booking.status === "pending" ? ["seated"] : []),
	];
	const isToSettle = isLeftOpen(booking, now);

	const moveButton = (status, props) => (
		<Button
			key={status}
			writes
			icon={STATUS_ICONS[status]}
			label={t(`moves.${status}`)}
			disabled={isRunning}
			onPress={() => move.run({ booking, status, onDone: closeBooking })}
			{...props}
		/>
	);

	async function handleReopen() {
		const choices = ["confirmed", "seated"].map((value) => ({
			value,
			kind: value,
			label: t(`reopen.${value}`),
		}));
		const status = await ask({ title: t("reopen.title"), choices });
		if (status) move.run({ booking, status, isReopening: true });
	}

	if (allowed.length === 0) {
		const mayReopen = canReopen(booking, { role: staff.role, venue, today });
		return (
			mayReopen && (
				<Button
					writes
					kind="secondary"
					icon="refresh"
					label={t("reopen.button")}
					isBusy={move.isRunning}
					onPress={handleReopen}
				/>
			)
		);
	}
	return (
		<Stack gap={8}>
			{isToSettle &&
				moveButton("finished", {
					kind: "seated",
					isLarge: true,
					label: t("outcome.came"),
					onPress: () => settle.run({ booking, outcome: "came", onDone: closeBooking }),
				})}
			{onwards.map((status) =>
				moveButton(status, isToSettle ? { kind: "secondary" } : { kind: status, isLarge: true }),
			)}
			<Stack wraps gap={8}>
				{canUndoSeat(booking, now) && (
					<Button
						writes
						fills
						kind="secondary"
						icon="refresh"
						label={t("seat.undoSeat")}
						disabled={isRunning}
						onPress={() => undo.run(booking)}
					/>
				)}
				{allowed
					.filter((status) => ENDINGS.includes(status))
					.map((status) => moveButton(status, { kind: "danger", fills: true }))}
			</Stack>
		</Stack>
	);
}
