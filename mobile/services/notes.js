import { getItems, send } from "./http";

export const notesQuery = (guestId) => ({
	queryKey: ["notes", guestId],
	queryFn: () => getItems(`/guests/${guestId}/notes`),
});

export const addNote = (guestId, note) => send("POST", `/guests/${guestId}/notes`, note);
export const correctNote = (id, changes) => send("PATCH", `/notes/${id}`, changes);
export const removeNote = (id) => send("DELETE", `/notes/${id}`);
