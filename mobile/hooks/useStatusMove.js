import { clashesWith } from "@reservation-book/rules";
import { POLL_MS } from "../constants/tokens";
import { advanceBooking, aroundQuery, reopenBooking, settleBooking } from "../services/reservations";
import { t } from "../src/config/i18n";
import { queryClient } from "../src/config/queryClient";
import { askFirst, pauseTaps } from "../src/stores/useOverlayStore";
import { openBooking } from "../src/stores/useOpenBookingStore";
import { formatDay, formatTime, partyName } from "../utils/format";
import { askToCredit } from "./askToCredit";
import { useAction } from "./useAction";
import { useMoment } from "./useMoment";
import { CHOSE_OTHER_TABLE, makingRoom } from "./useSeating";
import { useVenue } from "./useVenue";

// A party that sits down early can take a table from one that is due before it.
async function questionOnEarlySeat(booking, { now, today }, venue) {
	const stay = {
		...booking,
		startAt: now,
		endAt: Math.min(booking.startAt, now + booking.endAt - booking.startAt),
	};
	if (stay.endAt <= now) return null;
	const due = clashesWith(
		stay,
		await queryClient.fetchQuery({ ...aroundQuery(today, true), staleTime: POLL_MS.book }),
	).find(({ status }) => status !== "seated");
	return (
		due && {
			title: t("moves.askSeat", { name: partyName(booking) }),
			message: t("walkIn.noTime", { name: partyName(due), time: formatTime(due.startAt, venue) }),
			label: t("moves.seatAnyway"),
			kind: "seated",
		}
	);
}

function questionBefore(booking, status, moment, venue) {
	const name = partyName(booking);
	if (status === "cancelled") return { title: t("moves.askCancel", { name }), label: t("moves.cancelled") };
	if (status === "noshow") return { title: t("moves.askNoShow", { name }), label: t("moves.noshow") };
	if (status !== "seated") return null;
	if (booking.serviceDate === moment.today) return questionOnEarlySeat(booking, moment, venue);
	return {
		title: t("moves.askSeat", { name }),
		message: t("moves.otherDay", { day: formatDay(booking.serviceDate) }),
		label: t("moves.seated"),
		kind: "seated",
	};
}

/**
 * `run({ booking, status })` takes a booking to a status in one request, whatever steps lie between.
 * `isSure` skips the question, `isReopening` starts from a final status, and `onDone` follows success.
 */
export function useStatusMove() {
	const moment = useMoment();
	const { venue, partners, isManager } = useVenue();
	return useAction(async ({ booking, status, isSure, isReopening, onDone }) => {
		const question = !isSure && (await questionBefore(booking, status, moment, venue));
		if (question && !(await askFirst(question))) return;
		const credit = await askToCredit(booking, status, { partners, isManager, today: moment.today });
		if (!credit) return;

		const move = isReopening ? reopenBooking : advanceBooking;
		const outcome = await makingRoom((finishIds) => move(booking.id, { status, finishIds, ...credit }));
		pauseTaps();
		if (outcome?.status === status) onDone?.();
		if (outcome === CHOSE_OTHER_TABLE) openBooking(booking, isReopening ? null : "move");
	});
}

/** `run({ booking, outcome })` records what became of a booking that was left open, whoever has its table now. */
export const useSettle = () =>
	useAction(async ({ booking, outcome, onDone }) => {
		await settleBooking(booking.id, { outcome });
		pauseTaps();
		onDone?.();
	});
