import {
	bestTables,
	clashesWith,
	freeTables,
	overlapMessage,
	seatingProblem,
	takenSpansByTable,
} from "@reservation-book/rules";
import { useMemo } from "react";
import { ApiError } from "../services/http";
import { aroundQuery } from "../services/reservations";
import { t } from "../src/config/i18n";
import { ask } from "../src/stores/useOverlayStore";
import { partyName } from "../utils/format";
import { useLiveQuery } from "./useLiveQuery";
import { useMoment } from "./useMoment";
import { useVenue } from "./useVenue";

/** The bookings that could be in the way on a date, kept up to date. */
export function useBookingsAround(date) {
	const { today } = useMoment();
	const query = aroundQuery(date, date === today);
	return { queryKey: query.queryKey, query: useLiveQuery(query) };
}

/**
 * Where a party could sit during `visit`, by the rules that the server will apply.
 * `chosenIds` is null to take the best free tables, if possible ones free until `wishedEndAt`.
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
	const { activeTables, tablesOf } = useVenue();
	const moment = useMoment();
	const { query } = useBookingsAround(date);
	const bookings = query.data;
	const others = useMemo(() => bookings?.filter((booking) => booking.id !== id) ?? [], [bookings, id]);
	const takenSpans = useMemo(() => takenSpansByTable(others, moment), [others, moment]);

	return useMemo(() => {
		const visit = { startAt, endAt };
		const free = freeTables(activeTables, takenSpans, visit);
		const freeForLonger = wishedEndAt ? freeTables(free, takenSpans, { startAt, endAt: wishedEndAt }) : [];
		const wished = free.filter((table) => wishedIds?.includes(table.id));
		const isWishMet = wished.length === wishedIds?.length && !seatingProblem(partySize, wished);
		const choose = () =>
			isWishMet ? wished : (bestTables(freeForLonger, partySize) ?? bestTables(free, partySize));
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
			best,
			tables,
			tableIds,
			problem: seatingProblem(partySize, tables),
			clashes: clashesWith({ ...visit, tableIds }, others),
		};
	}, [
		activeTables,
		bookings,
		chosenIds,
		endAt,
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

export function assertSeatable(seating, { venue, tables }) {
	const refuse = (message) => {
		throw new ApiError({ message });
	};
	if (seating.isAutomatic && seating.isLoaded && !seating.best) refuse(noRoomMessage(seating));
	if (seating.problem) refuse(seating.problem.message);
	if (seating.clashes.length > 0) refuse(overlapMessage(seating.clashes, venue, tables));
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
