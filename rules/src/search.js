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

const WRITTEN_OUT = { ä: "ae", ö: "oe", ü: "ue", ø: "oe", å: "aa" };

/** Müller is "muller" and "mueller". */
function spellingsOf(text) {
	const lower = text.normalize("NFKC").toLowerCase();
	const writtenOut = lower.replace(/[äöüøå]/g, (letter) => WRITTEN_OUT[letter]);
	return writtenOut === lower ? [foldText(text)] : [foldText(text), foldText(writtenOut)];
}

const joined = (folded) => folded.replace(/[\s-]/g, "");

// Stored keys are made here, so a change needs a migration that makes them again.
export const shortSearchKey = (texts, phones) =>
	[
		...texts.filter(Boolean).flatMap(spellingsOf).map(joined),
		...phones.filter(Boolean).flatMap(phoneSpellings),
	].join(" ");

/** A key to sort by too. The first word leads, or Ann Zed would come after Anna Berg. */
export function searchKey(texts, phones) {
	const [firstWord, ...others] = foldText(texts[0] ?? "").split(/[\s-]/);
	const key = shortSearchKey(texts, phones);
	return others.length > 0 ? `${firstWord} ${key}` : key;
}

// Reading a phone is slow, and fewer digits are found as they were typed.
const SHORTEST_PHONE = 6;

const wordReadings = (query) =>
	spellingsOf(query).map((spelling) => spelling.split(/[\s,]/).map(joined).filter(Boolean));

/** A record matches when its search key holds every term of any one of the returned lists. */
export function searchTerms(query, country) {
	const digits = phoneFragment(query);
	if (!digits) return wordReadings(query);
	const readings = [
		digits,
		joined(foldText(query)),
		digits.replace(/^00(?=\d{4})/, ""),
		digits.length >= SHORTEST_PHONE && readPhone(query, country).phone?.slice(1),
	];
	// A reading that holds a shorter one can find nothing more.
	const terms = [...new Set(readings.filter(Boolean))];
	return terms
		.filter((term) => !terms.some((other) => other !== term && term.includes(other)))
		.map((term) => [term]);
}

/** For lists that the app searches itself: a test of whether a text holds what was typed. */
export function textMatcher(typed) {
	const readings = wordReadings(typed);
	return (text) => {
		const key = shortSearchKey([text], []);
		return readings.some((terms) => terms.every((term) => key.includes(term)));
	};
}
