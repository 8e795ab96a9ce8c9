// Cuts the fonts down to what the app draws, which saves a quarter of the web app's first load.
import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { create as readFont } from "fontkit";
import subsetFont from "subset-font";

const require = createRequire(new URL("../mobile/", import.meta.url));
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const OPTIONS = { targetFormat: "woff2", keepFeatures: ["kern", "mark"], noHinting: true };

/** Fills `folder` with files named after the ones that they replace, where metro.config.js finds them. */
export async function shrinkFonts(folder) {
	async function cut(font, keptOf) {
		const whole = fs.readFileSync(require.resolve(font));
		const small = await subsetFont(whole, String.fromCodePoint(...keptOf(whole)), OPTIONS);
		fs.writeFileSync(path.join(folder, `${path.basename(font, ".ttf")}.woff2`), small);
	}

	const everyGlyph = require(`${ICONS}/glyphmaps/Ionicons.json`);
	const names = require("./constants/iconNames.json");
	const unknown = names.filter((name) => !(name in everyGlyph));
	if (unknown.length > 0) throw new Error(`Ionicons has no icon named ${unknown.join(", ")}.`);
	const glyphs = Object.fromEntries(names.map((name) => [name, everyGlyph[name]]));

	fs.mkdirSync(folder, { recursive: true });
	fs.writeFileSync(path.join(folder, "Ionicons.json"), JSON.stringify(glyphs));
	await cut(`${ICONS}/Fonts/Ionicons.ttf`, () => Object.values(glyphs));
	await cut(
		"@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf",
		(whole) => readFont(whole).characterSet,
	);
}
