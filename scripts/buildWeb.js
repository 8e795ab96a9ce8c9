// Builds the web app into mobile/dist, unless that is newer than all of its sources.
import { execSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { brotliCompressSync, gzipSync } from "node:zlib";
import { shrinkFonts } from "./shrinkFonts.js";

const ROOT = fileURLToPath(new URL("..", import.meta.url));
const APP = path.join(ROOT, "mobile");
const BUILD = path.join(APP, "dist");
const CUT_FONTS = path.join(APP, "assets/cut-fonts");
// Written last, so a build that was cut short counts as missing.
const LAST_FILE = path.join(BUILD, "index.html.br");
const NOT_SOURCES = ["node_modules", "dist", "dist-native", "cut-fonts", "test", "ios", "android", ".expo"];

const modifiedAt = (file) => fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const filesIn = (folder, skipped = []) =>
	fs
		.readdirSync(folder, { withFileTypes: true })
		.filter(({ name }) => !skipped.includes(name))
		.flatMap((entry) => {
			const file = path.join(folder, entry.name);
			return entry.isDirectory() ? filesIn(file, skipped) : [file];
		});

function compress(file) {
	const bytes = fs.readFileSync(file);
	// Browsers take Brotli only over HTTPS.
	fs.writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
	fs.writeFileSync(`${file}.br`, brotliCompressSync(bytes));
}

const sources = [
	...filesIn(APP, NOT_SOURCES),
	...filesIn(path.join(ROOT, "rules/src")),
	path.join(ROOT, "package-lock.json"),
];

if (sources.some((file) => modifiedAt(file) > modifiedAt(LAST_FILE))) {
	// Standard output is left to `npm pack`, whose callers read the file's name from it.
	console.error("Building the web app. This takes about a minute.");
	await shrinkFonts(CUT_FONTS);
	const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CUT_FONTS };
	execSync("npx expo export --platform web --output-dir dist", { cwd: APP, env, stdio: ["ignore", 2, 2] });
	filesIn(BUILD)
		.filter((file) => /\.(js|ico)$/.test(file))
		.forEach(compress);
	compress(path.join(BUILD, "index.html"));
}
