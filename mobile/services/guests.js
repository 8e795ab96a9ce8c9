import { get, getFile, getItems, pagedQuery, send } from "./http";

export const tagsQuery = { queryKey: ["tags"], queryFn: () => getItems("/tags"), meta: { isKept: true } };
export const guestsQuery = (filters) => pagedQuery(["guests", filters], "/guests", filters);
export const guestCountQuery = (filters) => ({
	queryKey: ["guestCount", filters],
	queryFn: () => get("/guests/count", filters),
});
export const guestQuery = (id) => ({ queryKey: ["guest", id], queryFn: () => get(`/guests/${id}`) });
export const guestByPhoneQuery = (phone) => ({
	queryKey: ["guestByPhone", phone],
	queryFn: async () => (await getItems("/guests", { phone }))[0] ?? null,
});
export const mergePreviewQuery = (id, otherId) => ({
	queryKey: ["mergePreview", id, otherId],
	queryFn: () => get(`/guests/${id}/merge`, { otherId }),
});

export const addGuest = (guest) => send("POST", "/guests", guest);
export const mergeGuests = (id, otherId) => send("POST", `/guests/${id}/merge`, { otherId });
export const editGuest = (id, changes) => send("PATCH", `/guests/${id}`, changes);
export const deleteGuest = (id) => send("DELETE", `/guests/${id}`);
export const campaignFile = (filters) => getFile("/guests/export", filters);

export const saveTag = (id, tag) => (id ? send("PATCH", `/tags/${id}`, tag) : send("POST", "/tags", tag));
export const deleteTag = (id) => send("DELETE", `/tags/${id}`);
