import { getItems, send } from "./http";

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

export const addToWaitlist = (entry) => send("POST", "/waitlist", entry);
export const removeFromWaitlist = (id) => send("DELETE", `/waitlist/${id}`);
export const seatFromWaitlist = (id, seating) => send("POST", `/waitlist/${id}/seat`, seating);
