// Keeps the lists on this device in step with what it has last heard of each booking,
// so that they are right even if the connection drops before they reload.
import { addDays, byStart, isActive } from "@reservation-book/rules";
import { replaceEqualDeep } from "@tanstack/react-query";
import { queryClient } from "../src/config/queryClient";

const LOADED_LISTS = { queryKey: ["bookings"], predicate: ({ state }) => Boolean(state.data) };

// By kind of list. Only the server knows what belongs in the other kinds.
const BELONGS = {
	day: ({ serviceDate }, date) => serviceDate === date,
	around: (booking, date) =>
		isActive(booking) && booking.serviceDate >= addDays(date, -1) && booking.serviceDate <= addDays(date, 1),
};

/** Keeps the object of each unchanged booking wherever it has moved to, so that its row is not drawn again. */
export function keepUnchanged(before, list) {
	if (!before) return list;
	const known = new Map(before.map((booking) => [booking.id, booking]));
	const shared = list.map((booking) => replaceEqualDeep(known.get(booking.id), booking));
	return shared.length === before.length && shared.every((booking, at) => booking === before[at])
		? before
		: shared;
}

/** `change(list, belongs)` gives each list anew, or nothing to leave it. A list keeps its age. */
function changeLists(change) {
	for (const { queryKey, state } of queryClient.getQueryCache().findAll(LOADED_LISTS)) {
		const [, kind, date] = queryKey;
		const belongs = BELONGS[kind] && ((booking) => BELONGS[kind](booking, date));
		const list = change(state.data, belongs);
		if (list) queryClient.setQueryData(queryKey, list, { updatedAt: state.dataUpdatedAt });
	}
}

/** Replaces older copies of these bookings, and takes them off the lists that they have left. */
export function replaceOlder(bookings) {
	const heard = new Map(bookings.map((booking) => [booking.id, booking]));
	const isOlder = ({ id, version }) => heard.get(id)?.version > version;
	changeLists((list, belongs) => {
		if (!list.some(isOlder)) return null;
		const renewed = list.flatMap((booking) => {
			if (!isOlder(booking)) return booking;
			const newer = heard.get(booking.id);
			return !belongs || belongs(newer) ? newer : [];
		});
		return belongs ? renewed.sort(byStart) : renewed;
	});
}

function addWhereMissing(booking) {
	changeLists(
		(list, belongs) =>
			belongs?.(booking) && !list.some(({ id }) => id === booking.id) && [...list, booking].sort(byStart),
	);
}

const listedCopyOf = (id) =>
	queryClient
		.getQueriesData(LOADED_LISTS)
		.flatMap(([, list]) => list.filter((booking) => booking.id === id))
		.sort((a, b) => b.version - a.version)[0];

// The reply leaves them out, but the write could only succeed by finishing them.
const asFinished = (ids, closedAt) =>
	ids
		.map(listedCopyOf)
		.filter((party) => party && isActive(party))
		.map((party) => ({
			...party,
			status: "finished",
			outcome: "came",
			closedAt,
			version: party.version + 1,
		}));

/** Shows what a write saved, and the parties that it finished to make room. */
export async function showSaved(saved, finishIds = []) {
	// A read that set out before the write would bring the old state back.
	await queryClient.cancelQueries(LOADED_LISTS);
	const changed = [...saved, ...asFinished(finishIds, saved[0].updatedAt)];
	replaceOlder(changed);
	for (const booking of changed) {
		addWhereMissing(booking);
		queryClient.setQueryData(["booking", booking.id], (known) => ({ ...known, ...booking }));
	}
}
