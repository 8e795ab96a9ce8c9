import { queryClient } from "../src/config/queryClient";
import { forgetVenue } from "../src/stores/useSessionStore";
import { get, send } from "./http";

// The account may have joined another venue on any of its devices.
async function getMe() {
	const me = await get("/me");
	const former = queryClient.getQueryData(meQuery.queryKey)?.venue;
	if (former && former.id !== me.venue?.id) await forgetVenue(meQuery);
	return me;
}

export const meQuery = { queryKey: ["me"], queryFn: getMe, meta: { isKept: true } };

export const requestCode = (email) => send("POST", "/auth/code", { email });
export const verifyCode = (email, code) => send("POST", "/auth/verify", { email, code });
export const revokeToken = () => send("POST", "/auth/logout");
