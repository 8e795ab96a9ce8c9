import { get, send } from "./http";

export const meQuery = { queryKey: ["me"], queryFn: () => get("/me"), meta: { isKept: true } };

export const requestCode = (email) => send("POST", "/auth/code", { email });
export const verifyCode = (email, code) => send("POST", "/auth/verify", { email, code });
export const revokeToken = () => send("POST", "/auth/logout");
