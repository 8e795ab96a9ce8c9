import { Platform } from "react-native";

/** In a browser the app talks to the server that sent it. On a phone the user names the server. */
export const CAN_CHOOSE_SERVER = Platform.OS !== "web";

export const DEFAULT_ADDRESS =
	process.env.EXPO_PUBLIC_SERVER_URL ?? (CAN_CHOOSE_SERVER ? "" : window.location.origin);

const LOCAL_HOST = /^(localhost|[\d.]+|[^./:]+|[^/:]+\.local)(:\d+)?(\/|$)/i;

/** Reads an address as typed or pasted from the browser. Null if it is none. */
export function readServerAddress(typed) {
	const text = typed.trim();
	const withScheme = /^\w+:\/\//.test(text) ? text : `${LOCAL_HOST.test(text) ? "http" : "https"}://${text}`;
	return /^https?:\/\/[^\s/?#@]+(?=$|[/?#])/i.exec(withScheme)?.[0].toLowerCase() ?? null;
}
