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

/** For code outside components. */
export const t = (...args) => i18n.t(...args);
