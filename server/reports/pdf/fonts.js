import fs from "node:fs";
import { createRequire } from "node:module";
import anyAscii from "any-ascii";
import { create as readFont } from "fontkit";

const require = createRequire(import.meta.url);

const load = (weight) =>
	fs.readFileSync(require.resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`));

export const FONTS = { regular: load("400Regular"), bold: load("700Bold") };

const glyphs = readFont(FONTS.regular);

const isDrawable = (character) => glyphs.hasGlyphForCodePoint(character.codePointAt(0));

const codeOf = (character) => `U+${character.codePointAt(0).toString(16).toUpperCase()} `;

/** Spells what the font cannot draw in Latin letters, so that a name is never a row of boxes. */
export function legible(text) {
	if (/^[ -~]*$/.test(text)) return text;
	const spelled = [...text]
		.map((character) => (isDrawable(character) ? character : anyAscii(character)))
		.join("");
	return spelled.trim() ? spelled : [...text].map(codeOf).join("");
}
