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
