import { useTheme } from "./useTheme";

const sheetsByTheme = new Map();

/** Each file's StyleSheet is made once per theme, however many components use it. */
function sheetOf(stylesFor, theme) {
	if (!sheetsByTheme.has(theme)) sheetsByTheme.set(theme, new WeakMap());
	const sheets = sheetsByTheme.get(theme);
	if (!sheets.has(stylesFor)) sheets.set(stylesFor, stylesFor(theme));
	return sheets.get(stylesFor);
}

export const useStyles = (stylesFor) => sheetOf(stylesFor, useTheme());
