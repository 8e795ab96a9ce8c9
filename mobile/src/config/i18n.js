// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "../locales/en";

const i18n = createInstance();

i18n.use(initReactI18next).init({
	lng: "en",
	resources: { en: { translation: en } },
	initAsync: false,
	// React never reads text as markup.
	interpolation: { escapeValue: false },
	// The error fails any test that meets it.
	parseMissingKeyHandler(key, defaultValue) {
		if (defaultValue === undefined) console.error(`Missing text: ${key}`);
		return defaultValue ?? key;
	},
});

const remembered = new Map();

/** For code outside components, and rows drawn by the hundred. Texts that hold nobody's words are remembered. */
export function t(key, values) {
	if (values && !Object.values(values).every(Number.isFinite)) return i18n.t(key, values);
	const id = values ? key + JSON.stringify(values) : key;
	if (!remembered.has(id)) remembered.set(id, i18n.t(key, values));
	return remembered.get(id);
}
