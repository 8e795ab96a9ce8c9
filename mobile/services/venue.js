import { queryClient } from "../src/config/queryClient";
import { serverAddress } from "../src/stores/usePreferencesStore";
import { get, getItems, send, TIMEOUT_MS } from "./http";

export const hallsQuery = { queryKey: ["halls"], queryFn: () => getItems("/halls"), meta: { isKept: true } };
export const tablesQuery = {
	queryKey: ["tables"],
	queryFn: () => getItems("/tables"),
	meta: { isKept: true },
};
export const backupsQuery = { queryKey: ["backups"], queryFn: () => get("/backups") };

export const createVenue = (venue) => send("POST", "/venue", venue);
// A new time zone rewrites every booking.
export const editVenue = (changes) =>
	send("PATCH", "/venue", changes, changes.timezone ? TIMEOUT_MS.report : TIMEOUT_MS.write);
export const saveSpecialDay = (day) => send("POST", "/special-days", day);
export const removeSpecialDay = (id) => send("DELETE", `/special-days/${id}`);
export const saveHall = (hall) => send("PUT", "/halls", { items: [hall] });
export const removeHall = (id) => send("DELETE", `/halls/${id}`);

/** The reply is every table, so a dropped table never jumps back while the list reloads. */
export async function saveTables(items) {
	const saved = await send("PUT", "/tables", { items });
	await queryClient.cancelQueries(tablesQuery);
	queryClient.setQueryData(tablesQuery.queryKey, saved.items);
	return saved.items;
}

/** Where the outside world finds a path: PUBLIC_URL if the server has one, else this device's way there. */
export const publicAddress = (venue, path) => (venue.publicUrl ?? serverAddress()) + path;
