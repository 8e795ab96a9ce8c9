// Once anyone has deleted a guest, this device drops or reloads all that it holds of guests.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { hashKey } from "@tanstack/react-query";
import { create } from "zustand";
import { queryClient } from "../src/config/queryClient";
import { forgetReplies } from "./http";

const DEALT_WITH = "guestDeletions";

// Any other kind of query counts as naming guests, so that a new one is safe.
const WITHOUT_GUESTS = ["me", "halls", "tables", "partners", "tags", "blocks", "screen"];

/** A covered screen hears nothing of its queries, so it watches this to let go of what it drew. */
export const useTimesForgotten = create(() => 0);

/**
 * `kept` are the queries of the offline copy, which are reloaded so that the book is never missing.
 * If the connection drops on the way the next call starts again.
 */
export async function forgetDeletedGuests({ id, guestDeletions }, kept) {
	const mark = `${id} ${guestDeletions}`;
	if (!guestDeletions || (await AsyncStorage.getItem(DEALT_WITH)) === mark) return;

	const keptHashes = kept.map(({ queryKey }) => hashKey(queryKey));
	const namesGuests = ({ queryKey }) => !WITHOUT_GUESTS.includes(queryKey[0]);
	const isPassing = (query) => namesGuests(query) && !keptHashes.includes(query.queryHash);
	const passing = (isSo) => ({ predicate: (query) => isPassing(query) && isSo(query) });

	forgetReplies();
	queryClient.removeQueries(passing((query) => query.getObserversCount() === 0));
	// A read that set out before the deletion would bring the guest back.
	await queryClient.cancelQueries({ predicate: namesGuests });
	await queryClient.refetchQueries({ predicate: namesGuests, type: "active" });
	const failures = queryClient
		.getQueryCache()
		.findAll(passing((query) => query.isActive()))
		.map(({ state }) => state.error);
	// Emptying a query that got no answer could close a form with what was typed in it.
	if (failures.some((error) => error?.code === "offline")) return;
	// A refused reload keeps what it had, such as the deleted guest's own card.
	await queryClient.resetQueries(passing((query) => !query.isActive() || query.state.status === "error"));
	for (const query of kept) await queryClient.fetchQuery(query);
	useTimesForgotten.setState((times) => times + 1);
	await AsyncStorage.setItem(DEALT_WITH, mark);
}
