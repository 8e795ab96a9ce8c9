import { advanceBooking, reopenBooking, settleBooking } from "../services/reservations";
import { t } from "../src/config/i18n";
import { askFirst, pauseTaps } from "../src/stores/useOverlayStore";
import { openBooking } from "../src/stores/useOpenBookingStore";
import { partyName } from "../utils/format";
import { askIfBlacklisted } from "./askIfBlacklisted";
import { askToCredit } from "./askToCredit";
import { useAction } from "./useAction";
import { useMoment } from "./useMoment";
import { useSeat } from "./useSeat";
import { CHOSE_OTHER_TABLE, makingRoom } from "./useSeating";
import { useVenue } from "./useVenue";

function questionBefore(booking, status) {
	const name = partyName(booking);
	if (status === "cancelled") return { title: t("moves.askCancel", { name }), label: t("moves.cancelled") };
	if (status === "noshow") return { title: t("moves.askNoShow", { name }), label: t("moves.noshow") };
	return null;
}

/**
 * `run({ booking, status })` takes a booking to a status in one request, whatever steps lie between.
 * `isReopening` starts from a final status, and `onDone` follows success.
 */
export function useStatusMove() {
	const moment = useMoment();
	const { partners, isManager } = useVenue();
	const { seatAsBooked } = useSeat();
	return useAction(async ({ booking, status, isReopening, onDone }) => {
		if (status === "seated" && !(await askIfBlacklisted(booking))) return;
		if (status === "seated" && !isReopening) return seatAsBooked(booking, onDone);
		const question = questionBefore(booking, status);
		if (question && !(await askFirst(question))) return;
		const credit = await askToCredit(booking, status, { partners, isManager, today: moment.today });
		if (!credit) return;

		const move = isReopening ? reopenBooking : advanceBooking;
		const outcome = await makingRoom((finishIds) => move(booking, { status, finishIds, ...credit }));
		pauseTaps();
		if (outcome?.status === status) onDone?.();
		if (outcome === CHOSE_OTHER_TABLE) openBooking(booking);
	});
}

/** `run({ booking, outcome })` records what became of a booking that was left open, whoever has its table now. */
export const useSettle = () =>
	useAction(async ({ booking, outcome, onDone }) => {
		await settleBooking(booking.id, { outcome });
		pauseTaps();
		onDone?.();
	});
