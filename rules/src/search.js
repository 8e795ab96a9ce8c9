import deburr from "lodash.deburr";
import { phoneFragment, phoneSpellings, readPhone } from "./phones.js";

/** Drops letter case, accents and apostrophes, in any script. */
export const foldText = (text) =>
	deburr(
		text
			.replace(/['’‘‛ʼʻʹʾʿ`´′＇]/g, "")
			.normalize("NFKD")
			.toLowerCase()
			.replace(/[\p{M}\p{Cf}]/gu, ""),
	)
		.replace(/ς/g, "σ")
		.replace(/\p{Pd}/gu, "-");

/** Two names are the same name if they differ only in case and spacing. */
export const nameKey = (name) =>
	name.normalize("NFKC").trim().replace(/\s+/g, " ").toUpperCase().toLowerCase();

export const searchKey = (texts, phones) =>
	[...texts.filter(Boolean).map(foldText), ...phones.filter(Boolean).flatMap(phoneSpellings)].join(" ");

/** A record matches when its search key holds every term of any one of the returned lists. */
export function searchTerms(query, country) {
	const digits = phoneFragment(query);
	if (!digits)
		return [
			foldText(query)
				.split(/[\s,]+/)
				.filter(Boolean),
		];
	const readings = [
		digits,
		foldText(query.trim()),
		digits.replace(/^00(?=\d{4})/, ""),
		readPhone(query, country).phone?.slice(1),
	];
	return [...new Set(readings.filter(Boolean))].map((term) => [term]);
}
