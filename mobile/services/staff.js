import { getItems, pagedQuery, send } from "./http";

export const staffQuery = { queryKey: ["staff"], queryFn: () => getItems("/staff") };
export const invitesQuery = { queryKey: ["invites"], queryFn: () => getItems("/invites") };
export const activityQuery = (filters) => pagedQuery(["activity", filters], "/activity", filters);

export const editStaffMember = (id, changes) => send("PATCH", `/staff/${id}`, changes);
export const invite = (person) => send("POST", "/invites", person);
export const withdrawInvite = (id) => send("DELETE", `/invites/${id}`);
export const acceptInvite = (id) => send("POST", `/invites/${id}/accept`);
