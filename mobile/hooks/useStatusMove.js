import { movesTo } from "@reservation-book/rules";
import { reopenBooking, setStatus } from "../services/reservations";
import { t } from "../src/config/i18n";
import { askFirst } from "../src/stores/useNoticeStore";
import { openBooking } from "../src/stores/useOpenBookingStore";
import { formatDay, partyName } from "../utils/format";
import { CHOSE_OTHER_TABLE, makingRoom } from "../utils/makingRoom";
import { useAction } from "./useAction";
import { useMoment } from "./useMoment";

function questionBefore(booking, status, today) {
	const name = partyName(booking);
	if (status === "cancelled") return { title: t("moves.askCancel", { name }), label: t("moves.cancelled") };
	if (status === "noshow") return { title: t("moves.askNoShow", { name }), label: t("moves.noshow") };
	if (status !== "seated" || booking.serviceDate === today) return null;
	return {
		title: t("moves.askSeat", { name }),
		message: t("moves.otherDay", { day: formatDay(booking.serviceDate) }),
		label: t("moves.seated"),
		kind: "seated",
	};
}

/**
 * `run({ booking, status })` takes a booking to a status through each step on the way.
 * `isSure` skips the question, `isReopening` starts from a final status, and `onDone` follows success.
 */
export function useStatusMove() {
	const { today } = useMoment();
	return useAction(async ({ booking, status, isSure, isReopening, onDone }) => {
		const question = !isSure && questionBefore(booking, status, today);
		if (question && !(await askFirst(question))) return;

		let current = booking;
		const outcome = await makingRoom(async () => {
			if (isReopening) current = await reopenBooking(booking.id, status);
			for (const step of movesTo(current, status)) current = await setStatus(booking.id, step);
		});
		if (outcome === CHOSE_OTHER_TABLE) openBooking(current, isReopening ? null : "move");
		else if (current.status === status) onDone?.();
	});
}
