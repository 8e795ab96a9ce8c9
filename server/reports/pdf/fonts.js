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

const isPlain = (text) => /^[ -~]*$/.test(text);

// Spelled out, an emoji is noise beside a name.
const withoutEmoji = (text) =>
	text
		.replace(
			/(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]\uFE0F?\u200D?/gu,
			"",
		)
		.trim() || text;

export const needsSpelling = (text) => !isPlain(text) && ![...withoutEmoji(text)].every(isDrawable);

/** Spells what the font cannot draw in Latin letters, so that a name is never a row of boxes. */
export function legible(text) {
	if (isPlain(text)) return text;
	const spelled = [...withoutEmoji(text)]
		.map((character) => (isDrawable(character) ? character : anyAscii(character)))
		.join("");
	return spelled.trim() ? spelled : [...text].map(codeOf).join("");
}
