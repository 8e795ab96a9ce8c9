import {
	bestTables,
	clashesWith,
	freeTables,
	heldSpan,
	isActive,
	overlaps,
	overlapMessage,
	seatingProblem,
	takenSpansByTable,
	withoutBlocked,
} from "@reservation-book/rules";
import { useMemo } from "react";
import { ApiError } from "../services/http";
import { t } from "../src/config/i18n";
import { ask } from "../src/stores/useOverlayStore";
import { partyName } from "../utils/format";
import { useBookingsAround } from "./useBookingsAround";
import { useMoment } from "./useMoment";
import { useVenue } from "./useVenue";

// A party that overstays needs a table for a while yet, although its visit has ended on paper.
const stayOf = (visit, own, moment) =>
	own ? { ...visit, endAt: heldSpan({ ...own, ...visit }, moment).endAt } : visit;

/** By table, the first party still to come during `span`. */
function dueByTable(tables, others, span) {
	const due = new Map();
	if (span.endAt <= span.startAt) return due;
	const coming = others.filter(
		(other) => isActive(other) && other.status !== "seated" && overlaps(other, span),
	);
	for (const booking of coming.sort((a, b) => b.startAt - a.startAt)) {
		for (const table of tables) if (booking.tableIds.includes(table.id)) due.set(table, booking);
	}
	return due;
}

/**
 * Where a party could sit during `visit`, by the rules that the server will apply.
 * `chosenIds` is null to take the best free tables, if possible ones free until `wishedEndAt`.
 * `blocked` tables are chosen only by hand, and `due` ones are booked before the party would leave.
 * `wishedIds` come first, while they are free and seat the party. The booking `id` is never in its own way.
 */
export function useSeating({
	id,
	date,
	visit: { startAt, endAt },
	wishedEndAt,
	partySize,
	chosenIds,
	wishedIds,
}) {
	const { activeTables, tablesOf, blocks } = useVenue();
	const moment = useMoment();
	const { query } = useBookingsAround(date);
	const bookings = query.data;
	const others = useMemo(() => bookings?.filter((booking) => booking.id !== id) ?? [], [bookings, id]);
	const takenSpans = useMemo(() => takenSpansByTable(others, moment), [others, moment]);

	return useMemo(() => {
		const visit = { startAt, endAt };
		const stay = stayOf(
			visit,
			bookings?.find((booking) => booking.id === id),
			moment,
		);
		const usable = (tables, span) => withoutBlocked(freeTables(tables, takenSpans, span), span, blocks);
		const free = usable(activeTables, stay);
		const freeForLonger = wishedEndAt ? usable(free, { startAt, endAt: wishedEndAt }) : [];
		const unbooked = freeTables(activeTables, takenSpans, visit);
		const vacant = freeTables(unbooked, takenSpans, stay);
		const due = dueByTable(unbooked, others, {
			startAt: endAt,
			endAt: Math.max(stay.endAt, wishedEndAt ?? endAt),
		});
		const wished = free.filter((table) => wishedIds?.includes(table.id));
		const isWishMet = wished.length === wishedIds?.length && !seatingProblem(partySize, wished);
		const bestOf = (tables) => bestTables(tables, partySize, { floor: activeTables });
		const choose = () => (isWishMet ? wished : (bestOf(freeForLonger) ?? bestOf(free)));
		const best = bookings ? choose() : null;
		const tables = chosenIds ? tablesOf(chosenIds) : (best ?? []);
		const tableIds = tables.map((table) => table.id);
		return {
			isLoaded: Boolean(bookings),
			isAutomatic: !chosenIds,
			partySize,
			visit,
			others,
			takenSpans,
			free,
			blocked: vacant.filter((table) => !free.includes(table)),
			due,
			stay,
			best,
			tables,
			tableIds,
			problem: seatingProblem(partySize, tables),
			clashes: clashesWith({ ...visit, tableIds }, others),
		};
	}, [
		activeTables,
		blocks,
		bookings,
		chosenIds,
		endAt,
		id,
		moment,
		others,
		partySize,
		startAt,
		tablesOf,
		takenSpans,
		wishedEndAt,
		wishedIds,
	]);
}

export const noRoomMessage = ({ partySize }) => t("seating.noRoom", { partySize });

export const tableJustTaken = () => new ApiError({ message: t("seating.justTaken") });

/** Why this seating cannot be saved, or null. */
export function refusalOf(seating, { venue, tables }) {
	if (seating.isAutomatic && seating.isLoaded && !seating.best) return noRoomMessage(seating);
	if (seating.problem) return seating.problem.message;
	return seating.clashes.length > 0 ? overlapMessage(seating.clashes, venue, tables) : null;
}

export function assertSeatable(seating, venueData) {
	const message = refusalOf(seating, venueData);
	if (message) throw new ApiError({ message });
}

export const CHOSE_OTHER_TABLE = "otherTable";

/**
 * Runs `seat()`. If another party still sits there, offers to finish them with `seat(finishIds)`,
 * which the server does whole or not at all. Resolves to what `seat` returns, CHOSE_OTHER_TABLE or null.
 */
export async function makingRoom(seat) {
	try {
		return await seat();
	} catch (error) {
		if (error.code !== "occupied") throw error;
		const names = error.reservations.map(partyName).join(", ");
		const choice = await ask({
			title: t("occupied.title"),
			message: error.message,
			choices: [
				{ value: "finish", kind: "primary", label: t("occupied.finish", { names }) },
				{ value: CHOSE_OTHER_TABLE, kind: "secondary", label: t("occupied.otherTable") },
			],
		});
		return choice === "finish" ? seat(error.reservations.map(({ id }) => id)) : choice;
	}
}
