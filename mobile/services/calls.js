import { get, pagedQuery, send } from "./http";

export const incomingQuery = { queryKey: ["incoming"], queryFn: () => get("/calls/incoming") };
export const callsQuery = (filters) => pagedQuery(["calls", filters], "/calls", filters);

export const takeCall = (id) => send("POST", `/calls/${id}/take`);
export const connectLine = () => send("PUT", "/telephony/line");
export const disconnectLine = () => send("DELETE", "/telephony/line");
