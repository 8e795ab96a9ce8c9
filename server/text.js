import { createHash, randomBytes } from "node:crypto";
import anyAscii from "any-ascii";

const SLUG_LENGTH = 60;

/** A name as plain letters and dashes, fit for an address or a file name. */
export const slugOf = (name, fallback) =>
	anyAscii(name)
		.toLowerCase()
		.replace(/['`]/g, "")
		.replace(/[^a-z0-9]+/g, "-")
		.slice(0, SLUG_LENGTH)
		.replace(/^-|-$/g, "") || fallback;

export const newSecret = () => randomBytes(32).toString("base64url");

export const hashOf = (text) => createHash("sha256").update(text).digest("base64url");

export const byName = (a, b) => a.name.localeCompare(b.name, "en");
