// The one HTTP client. It also learns the server's time, and whether the server answers.
import { t } from "../src/config/i18n";
import { setClockBy } from "../src/stores/useClockStore";
import { useConnectionStore } from "../src/stores/useConnectionStore";
import { serverAddress } from "../src/stores/usePreferencesStore";
import { endSession, useSessionStore } from "../src/stores/useSessionStore";

export const TIMEOUT_MS = { read: 8000, write: 15_000, report: 180_000, import: 900_000 };
const SLOW_AFTER_MS = 1200;
const REPLIES_KEPT = 60;
const GATEWAY_STATUSES = [502, 503, 504];

/** `details` is the server's error body: code, message, fields, and any bookings in the way. */
export class ApiError extends Error {
	constructor({ message, ...details }) {
		super(message);
		Object.assign(this, details);
	}
}

const noAnswer = () => new ApiError({ code: "offline", message: t("errors.noAnswer") });

function withQuery(path, query = {}) {
	const given = Object.entries(query).filter(
		([, value]) => value !== undefined && value !== null && value !== "",
	);
	return given.length === 0 ? path : `${path}?${new URLSearchParams(given)}`;
}

async function watched(timeoutMs, exchange) {
	const controller = new AbortController();
	const countSlow = (by) =>
		useConnectionStore.setState(({ slowRequests }) => ({ slowRequests: slowRequests + by }));
	let isSlow = false;
	const timers = [
		setTimeout(() => controller.abort(), timeoutMs),
		setTimeout(() => {
			isSlow = true;
			countSlow(1);
		}, SLOW_AFTER_MS),
	];
	try {
		return await exchange(controller.signal);
	} catch {
		return null;
	} finally {
		timers.forEach(clearTimeout);
		if (isSlow) countSlow(-1);
	}
}

async function request(method, url, { body, upload, headers, timeoutMs, isFile }) {
	const { token } = useSessionStore.getState();
	const answer = await watched(timeoutMs, async (signal) => {
		const reply = await fetch(serverAddress() + url, {
			method,
			signal,
			body: upload ?? (body && JSON.stringify(body)),
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(body && { "content-type": "application/json" }),
				...(upload && { "content-type": "application/octet-stream" }),
				...headers,
			},
		});
		const isJson = reply.status !== 304 && reply.headers.get("content-type")?.includes("json");
		const hasFile = isFile && reply.ok && reply.headers.has("content-disposition");
		const bytes = hasFile ? new Uint8Array(await reply.arrayBuffer()) : null;
		return { reply, bytes, json: isJson ? await reply.json() : null };
	});
	const { reply, json } = answer ?? {};
	// A proxy or a wifi sign-in page can answer in the server's place.
	const isOurs = answer && (json || answer.bytes || [204, 304].includes(reply.status));
	const isDown = !isOurs || (method === "GET" && GATEWAY_STATUSES.includes(reply.status));
	if (useConnectionStore.getState().serverAnswers === isDown)
		useConnectionStore.setState({ serverAnswers: !isDown });
	// A reply to someone who has signed out since must not reach the next user.
	if (!isOurs || token !== useSessionStore.getState().token) throw noAnswer();

	setClockBy(reply.headers.get("date"));
	if (reply.status === 401) await endSession();
	if (reply.status >= 400) throw new ApiError(json);
	return answer;
}

const lastReplies = new Map();
export const forgetReplies = () => lastReplies.clear();
useSessionStore.subscribe(forgetReplies);

/** An unchanged reply gives back the very same object, so nothing is redrawn. */
export async function get(path, query, { read = (json) => json, timeoutMs = TIMEOUT_MS.read } = {}) {
	const url = withQuery(path, query);
	const last = lastReplies.get(url);
	const { reply, json } = await request("GET", url, {
		timeoutMs,
		headers: last && { "if-none-match": last.etag },
	});
	const current = reply.status === 304 ? last : { etag: reply.headers.get("etag"), data: read(json) };
	lastReplies.delete(url);
	if (current.etag) lastReplies.set(url, current);
	if (lastReplies.size > REPLIES_KEPT) lastReplies.delete(lastReplies.keys().next().value);
	return current.data;
}

export const getItems = (path, query, readItem = (item) => item) =>
	get(path, query, { read: ({ items }) => items.map(readItem) });

const getPage = (path, query, readItem = (item) => item) =>
	get(path, query, { read: (page) => ({ ...page, items: page.items.map(readItem) }) });

/** Options for `usePagedList`. */
export const pagedQuery = (queryKey, path, query, readItem) => ({
	queryKey,
	queryFn: ({ pageParam }) => getPage(path, { ...query, cursor: pageParam }, readItem),
	initialPageParam: null,
	getNextPageParam: ({ next }) => next,
});

export const send = async (method, path, body, timeoutMs = TIMEOUT_MS.write) =>
	(await request(method, path, { body, timeoutMs })).json;

export const sendFile = async (path, query, bytes, timeoutMs = TIMEOUT_MS.report) =>
	(await request("POST", withQuery(path, query), { upload: bytes, timeoutMs })).json;

export async function getFile(path, query) {
	const { reply, bytes } = await request("GET", withQuery(path, query), {
		timeoutMs: TIMEOUT_MS.report,
		isFile: true,
	});
	// Android hands over a cut-off body as if it were whole, and compression removes Content-Length.
	if (String(bytes.length) !== reply.headers.get("x-file-size"))
		throw new ApiError({ code: "cut_off", message: t("export.cutOff") });
	const [, name] = /filename="(.+)"/.exec(reply.headers.get("content-disposition"));
	return { name, type: reply.headers.get("content-type").split(";")[0], bytes };
}
