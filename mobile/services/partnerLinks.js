import { get, send } from "./http";

const routeOf = (partnerId) => `/partners/${partnerId}/link`;

export const linkQuery = (partnerId) => ({
	queryKey: ["partnerLink", partnerId],
	queryFn: () => get(routeOf(partnerId)),
});

export const makeLink = (partnerId) => send("PUT", routeOf(partnerId));
export const turnLinkOff = (partnerId) => send("DELETE", routeOf(partnerId));
