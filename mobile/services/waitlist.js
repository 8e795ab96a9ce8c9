import { queryClient } from "../src/config/queryClient";
import { showSaved } from "./bookingLists";
import { getItems, send } from "./http";
import { readBooking } from "./reservations";

const readEntry = (entry) => ({
	...entry,
	addedAt: Date.parse(entry.addedAt),
	wantedAt: entry.wantedAt && Date.parse(entry.wantedAt),
});

export const waitlistQuery = {
	queryKey: ["waitlist"],
	queryFn: () => getItems("/waitlist", {}, readEntry),
	meta: { isKept: true },
};

/** Shows a write at once: the list without the entry `id`, and with those `added` at its end. */
async function showChange(id, added = []) {
	const known = queryClient.getQueryState(waitlistQuery.queryKey);
	if (!known?.data) return;
	await queryClient.cancelQueries(waitlistQuery);
	queryClient.setQueryData(
		waitlistQuery.queryKey,
		(entries) => [...entries.filter((entry) => entry.id !== id), ...added],
		{ updatedAt: known.dataUpdatedAt },
	);
}

export async function addToWaitlist(fields) {
	const entry = readEntry(await send("POST", "/waitlist", fields));
	await showChange(entry.id, entry.state === "waiting" ? [entry] : []);
	return entry;
}

export async function removeFromWaitlist(id) {
	await send("DELETE", `/waitlist/${id}`);
	await showChange(id);
}

export async function seatFromWaitlist(id, seating) {
	const entry = await send("POST", `/waitlist/${id}/seat`, seating);
	const reservation = readBooking(entry.reservation);
	await Promise.all([showChange(id), showSaved([reservation], seating.finishIds)]);
	return { ...readEntry(entry), reservation };
}
