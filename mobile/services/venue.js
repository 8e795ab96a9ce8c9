import { queryClient } from "../src/config/queryClient";
import { getItems, send } from "./http";

export const hallsQuery = { queryKey: ["halls"], queryFn: () => getItems("/halls"), meta: { isKept: true } };
export const tablesQuery = {
	queryKey: ["tables"],
	queryFn: () => getItems("/tables"),
	meta: { isKept: true },
};

export const createVenue = (venue) => send("POST", "/venue", venue);
export const editVenue = (changes) => send("PATCH", "/venue", changes);
export const saveHall = (hall) => send("PUT", "/halls", { items: [hall] });
export const removeHall = (id) => send("DELETE", `/halls/${id}`);

/** The reply is every table, so a dropped table never jumps back while the list reloads. */
export async function saveTables(items) {
	const saved = await send("PUT", "/tables", { items });
	await queryClient.cancelQueries(tablesQuery);
	queryClient.setQueryData(tablesQuery.queryKey, saved.items);
}
