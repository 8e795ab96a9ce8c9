// Seating a booked party, whenever it turns up, and taking that back.
import { canUndoSeat, visitIfSeated } from "@reservation-book/rules";
import { POLL_MS } from "../constants/tokens";
import { advanceBooking, aroundQuery, unseatBooking } from "../services/reservations";
import { t } from "../src/config/i18n";
import { queryClient } from "../src/config/queryClient";
import { openBooking } from "../src/stores/useOpenBookingStore";
import { ask, pauseTaps, showToast } from "../src/stores/useOverlayStore";
import { formatDay, formatSpan, formatTime, joinFacts, partyName } from "../utils/format";
import { dueTime } from "../utils/walkIn";
import { askToCredit } from "./askToCredit";
import { useAction } from "./useAction";
import { useMoment } from "./useMoment";
import { CHOSE_OTHER_TABLE, makingRoom } from "./useSeating";
import { useVenue } from "./useVenue";

const SEAT_HERE = "here";

const otherTable = () => ({ value: CHOSE_OTHER_TABLE, kind: "secondary", label: t("occupied.otherTable") });

const askAboutSeat = (booking, message, choices) =>
	ask({ title: t("moves.askSeat", { name: partyName(booking) }), message, choices });

/** Resolves to SEAT_HERE, CHOSE_OTHER_TABLE or null. An ordinary Seat asks nothing. */
function askIfUnusual(booking, visit, today, venue) {
	const lines = [];
	const seatHere = { value: SEAT_HERE, kind: "seated", label: t("moves.seated") };
	let choices = [seatHere];
	if (booking.serviceDate !== today) {
		lines.push(
			t("moves.otherDay", { day: formatDay(booking.serviceDate) }),
			visit.serviceDate === today ? t("seat.movesToToday") : t("seat.staysOnItsDay"),
		);
	}
	const { next } = visit;
	if (visit.isCutShort) {
		const due = { name: partyName(next), time: dueTime(next, today, venue) };
		lines.push(visit.isPossible ? t("seat.freeUntil", due) : t("walkIn.noTime", due));
		choices = visit.isPossible
			? [{ ...seatHere, label: t("seat.until", due) }, otherTable()]
			: [otherTable()];
	}
	return lines.length > 0 ? askAboutSeat(booking, lines.join(" "), choices) : SEAT_HERE;
}

/** `run(booking)` gives a party that was seated by mistake its status and time back. */
export function useUndoSeat() {
	const { venue } = useVenue();
	return useAction(async (booking) => {
		const saved = await unseatBooking(booking.id).catch((error) => {
			if (error.code !== "overlap") throw error;
		});
		if (!saved) return openBooking(booking, "unseat");
		pauseTaps();
		const when = joinFacts(formatDay(saved.serviceDate), formatSpan(saved, venue));
		showToast("success", t("seat.undone", { name: partyName(saved) }), when);
	}, t("seat.notUndone"));
}

const lengthOf = ({ startAt, endAt }) => endAt - startAt;

export function useSeat() {
	const moment = useMoment();
	const { now, today } = moment;
	const { venue, partners, isManager, tableLabels } = useVenue();
	const undo = useUndoSeat();

	/** Saves the move, and offers to undo it. */
	async function seat(booking, move) {
		const saved = await advanceBooking(booking, { status: "seated", ...move });
		const isCutShort = lengthOf(saved) < lengthOf(booking);
		showToast(
			"success",
			t("seat.done", { name: partyName(saved), tables: tableLabels(saved.tableIds) }),
			isCutShort && t("walkIn.freeUntil", { time: formatTime(saved.endAt, venue) }),
			canUndoSeat(saved, now) && { label: t("seat.undo"), onPress: () => undo.run(saved) },
		);
		return saved;
	}

	const askWhoSent = (booking) => askToCredit(booking, "seated", { partners, isManager, today });

	async function seatOnOwnTables(booking) {
		const credit = await askWhoSent(booking);
		if (!credit) return null;
		return makingRoom((finishIds) => seat(booking, { finishIds, ...credit })).catch((error) => {
			if (error.code !== "overlap") throw error;
			return askAboutSeat(booking, error.message, [otherTable()]);
		});
	}

	/** Seats the party on its own tables, or leads on to choosing others. */
	async function seatAsBooked(booking, onDone) {
		const isOffTime = visitIfSeated(booking, [], moment).isMoved;
		const others = isOffTime
			? await queryClient.fetchQuery({ ...aroundQuery(today, true), staleTime: POLL_MS.book })
			: [];
		const choice = await askIfUnusual(booking, visitIfSeated(booking, others, moment), today, venue);
		const outcome = choice === SEAT_HERE ? await seatOnOwnTables(booking) : choice;
		pauseTaps();
		if (outcome?.status === "seated") onDone?.();
		if (outcome === CHOSE_OTHER_TABLE) openBooking(booking, isOffTime ? "seat" : "move");
	}

	return { seat, askWhoSent, seatAsBooked };
}
