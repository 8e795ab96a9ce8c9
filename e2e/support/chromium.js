import fs from "node:fs";
import path from "node:path";

/** Not localhost, so the page is an insecure origin, as on a restaurant's own network. */
export const LAN_HOST = "book.test";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
	const candidates = process.env.PATH.split(path.delimiter).flatMap((folder) =>
		NAMES.map((name) => path.join(folder, name)),
	);
	const found = process.env.CHROMIUM ?? candidates.find((file) => fs.existsSync(file));
	if (!found) throw new Error("Chromium is missing. Install it, or set CHROMIUM to its path.");
	return found;
}

export const launchOptions = () => ({
	executablePath: findChromium(),
	args: [`--host-resolver-rules=MAP ${LAN_HOST} 127.0.0.1`, "--no-proxy-server", "--disable-quic"],
});

export const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };
