// Uses the guests' pages as a browser without scripts would.
import { clientOf } from "./client.js";

const FORM = { "content-type": "application/x-www-form-urlencoded" };

/** Posts a form and follows its redirect. `path` is where it ended. */
export async function postForm({ send }, url, fields) {
	const browser = clientOf(send);
	const reply = await browser.request("POST", url, String(new URLSearchParams(fields)), FORM);
	const { location } = reply.headers;
	return reply.status === 303 ? { ...(await browser.get(location)), path: location } : reply;
}

export const timesIn = (html) =>
	[...html.matchAll(/name="startAt"[^>]*><span>([^<]*)/g)].map(([, time]) => time);

export const inputIn = (html, name) => new RegExp(`<input[^>]* name="${name}"[^>]*>`).exec(html)[0];

export const valueIn = (html, name) => /value="([^"]*)"/.exec(inputIn(html, name))[1];

/** What a private page lists, by label. */
export const factsIn = (html) =>
	Object.fromEntries([...html.matchAll(/<dt>(.*?)<\/dt><dd>([^<]*)/g)].map(([, ...fact]) => fact));
