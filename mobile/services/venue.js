import { queryClient } from "../src/config/queryClient";
import { serverAddress } from "../src/stores/usePreferencesStore";
import { meQuery } from "./account";
import { get, getItems, send, TIMEOUT_MS } from "./http";

export const hallsQuery = { queryKey: ["halls"], queryFn: () => getItems("/halls"), meta: { isKept: true } };
export const tablesQuery = {
	queryKey: ["tables"],
	queryFn: () => getItems("/tables"),
	meta: { isKept: true },
};
export const backupsQuery = { queryKey: ["backups"], queryFn: () => get("/backups") };

export const createVenue = (venue) => send("POST", "/venue", venue);

/** The reply goes into the app's own copy, which the forms follow and a reload starts from. */
export async function editVenue(changes) {
	// A new time zone rewrites every booking.
	const timeout = changes.timezone ? TIMEOUT_MS.report : TIMEOUT_MS.write;
	const { affected, ...venue } = await send("PATCH", "/venue", changes, timeout);
	await queryClient.cancelQueries(meQuery);
	queryClient.setQueryData(meQuery.queryKey, (me) => me && { ...me, venue });
	return { ...venue, affected };
}

export const addSpecialDay = (day) => send("POST", "/special-days", day);
export const editSpecialDay = (id, changes) => send("PATCH", `/special-days/${id}`, changes);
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
