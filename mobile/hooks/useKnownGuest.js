// What this device knows of a guest, from their card or else from the facts that came with their bookings.
import { useQuery } from "@tanstack/react-query";
import { notesQuery } from "../services/notes";
import { queryClient } from "../src/config/queryClient";
import { useIsOffline } from "../src/stores/useConnectionStore";
import { useDebounced } from "./useDebounced";

const newestOf = (reports) => reports.filter(Boolean).sort((a, b) => b.at - a.at)[0];

function heardWithBookings(isTheirs) {
	const loaded = ["bookings", "booking"].flatMap((key) =>
		queryClient.getQueryCache().findAll({ queryKey: [key] }),
	);
	return loaded.map(({ state: { data = [], dataUpdatedAt } }) => {
		const booking = [data].flat().find((booking) => booking.guest && isTheirs(booking));
		return booking && { guestId: booking.guestId, facts: booking.guest, at: dataUpdatedAt };
	});
}

function heardFromCard(card, notes) {
	if (!card.data || !notes.data) return null;
	const allergies = notes.data.filter(({ kind }) => kind === "allergy").map(({ text }) => text);
	return {
		facts: { ...card.data, allergies: allergies.reverse() },
		at: Math.min(card.dataUpdatedAt, notes.dataUpdatedAt),
	};
}

// What an earlier look left in the cache may be hours old.
const isFresh = (query) => query.isSuccess && query.isFetchedAfterMount;

/**
 * `card` is the query for the guest's card, whose data is null if they have none. The guest is that of a `booking`,
 * or the owner of a `phone`. Gives null when there is nobody to look up.
 */
export function useKnownGuest(card, { booking, phone }) {
	const isOffline = useIsOffline();
	const cardId = card.data?.id ?? booking?.guestId;
	const notes = useQuery({ ...notesQuery(cardId), enabled: Boolean(cardId) });
	const isChecked = isFresh(card) && (!cardId || isFresh(notes));
	// Most answers come at once, and a line that flashed would move the form under the finger.
	const isSlow = useDebounced(card.isFetching || notes.isFetching);
	if (!(booking?.guestId ?? phone) || (isChecked && !cardId)) return null;

	const heard = newestOf([
		heardFromCard(card, notes),
		...heardWithBookings((other) => (cardId ? other.guestId === cardId : other.phone === phone)),
	]);
	const facts = heard?.facts ?? booking?.guest;
	const hasFailed = !isChecked && (isOffline || card.isError || notes.isError);
	return {
		guestId: cardId ?? heard?.guestId,
		guest: (facts || card.data) && { allergies: [], ...card.data, ...facts },
		notes: notes.data ?? [],
		hasFacts: Boolean(facts),
		hasFailed,
		// A booking brings current facts with it, while those found for a phone may be old.
		isChecking: !isChecked && !hasFailed && isSlow && !booking?.guest,
		retry: () => Promise.all([card.refetch(), cardId && notes.refetch()]),
	};
}
