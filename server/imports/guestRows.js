// Turns a row's cells into what a card holds. It runs in the reader's thread (`refine` in files/table.js).
import {
	foldText,
	lineField,
	nameKey,
	noteField,
	optionalEmailField,
	readPhone,
} from "@reservation-book/rules";
import { TOTAL } from "../matching/theirList.js";

const [LINE, NOTE] = [lineField(), noteField()];
const QUOTED_LENGTH = 60;
const MOST_VISITS = 100_000;

const words = (list) => new RegExp(`^(${foldText(list).replace(/,\s*/g, "|")})[.!]?$`, "u");
const YES = words(`yes, y, true, 1, ✓, ✔, ☑, ✅, ja, j, wahr, oui, vrai, sí, sim, tak, да, opt(ed)?.?in,
	subscribed, granted, given, agreed, accepted`);
const NO = words("no, n, false, 0, none, nein, falsch, keine?, non, faux, aucune, ninguna, nee, geen, нет");
const LISTS = Object.entries({
	black: words(
		"black( ?list(ed)?)?, banned, blocked, gesperrt, schwarze liste, liste noire, чёрный( список)?",
	),
	white: words("white( ?list(ed)?)?, weiße liste, liste blanche, белый( список)?"),
	none: words("normal, regular, standard, neutral, active, aktiv, ok"),
});

// Google puts ::: between values. A slash also stands within a number, so it parts only two long ones.
const BETWEEN_VALUES = /\s*(?::::|[,;|\n])\s*/;
const BETWEEN_PHONES =
	/(?<=\d)\s+(?=\+)|(?<=(?:\d[\s().-]{0,3}){8})\/(?=(?:[\s()+./-]{0,3}\d){8})|\s(?:or|oder)\s/;
// Google's own groups, and the one that it makes for each import.
const NO_TAG = /^\* |^imported (on )?\d/i;

class Unusable extends Error {}

function unusable(text, why) {
	throw new Unusable(`"${text.slice(0, QUOTED_LENGTH).toWellFormed()}": ${why}`);
}

function checked(schema, text) {
	const { data, error } = schema.safeParse(text);
	return error ? unusable(text, error.issues[0].message) : data;
}

const says = (pattern, text) => pattern.test(foldText(text ?? ""));
const piecesOf = (cells) => cells.flatMap((cell) => cell.split(BETWEEN_VALUES)).filter(Boolean);
const distinct = (texts) =>
	[...new Map(texts.toReversed().map((text) => [nameKey(text), text])).values()].reverse();

// "Name" beside "Vorname" is the surname, and beside both halves it is the whole.
function nameOf({ name, firstName, middleName, lastName }) {
	const holds = (part) => ` ${nameKey(name).replaceAll(",", "")} `.includes(` ${nameKey(part)} `);
	const [before, after] = [[firstName, middleName], [lastName]].map((parts) =>
		parts.filter((part) => part && !(name && holds(part))),
	);
	const whole = (
		name && !(before.length > 0 && after.length > 0)
			? [...before, name, ...after]
			: [firstName, middleName, lastName]
	)
		.filter(Boolean)
		.join(" ");
	return whole ? checked(LINE, whole) : null;
}

function phonesOf(cells, country) {
	// A column of numbers may have been given decimals or thousands.
	const plain = cells.map((cell) =>
		checked(NOTE, cell)
			.replace(/^(\d{7,})[.,]00?$/, "$1")
			.replace(/^\d{1,3}(,\d{3}){2,}$/, (digits) => digits.replaceAll(",", "")),
	);
	const phones = piecesOf(plain)
		.flatMap((piece) => piece.split(BETWEEN_PHONES))
		.map((typed) => {
			const { phone, problem } = readPhone(typed, country);
			return phone ?? unusable(typed, problem);
		});
	if (phones.length === 0) throw new Unusable("This row has no phone number, and a card needs one.");
	return [...new Set(phones)];
}

function emailOf(cells) {
	const typed = piecesOf(cells).map((text) => /<([^<>]+)>$/.exec(text)?.[1] ?? text.replace(/^mailto:/i, ""));
	for (const text of typed) {
		const { data } = optionalEmailField.safeParse(text);
		if (data) return data;
	}
	return typed.length > 0 ? unusable(typed[0], "This is not an e-mail address.") : null;
}

/** `wholeTags` are the venue's tags whose own names hold a separator. */
function tagsOf(cells, { wholeTags, isOurExport }) {
	const names = cells.flatMap((cell) => {
		const whole = wholeTags.filter((name) => cell.includes(name));
		const rest = whole.reduce((text, name) => text.replace(name, ""), cell);
		const separator = cell.includes(":::") ? ":::" : isOurExport ? ", " : BETWEEN_VALUES;
		return [...whole, ...rest.split(separator).map((name) => name.trim())];
	});
	return distinct(names.filter((name) => name && !NO_TAG.test(name)).map((name) => checked(LINE, name)));
}

function listStatusOf({ listStatus, blacklisted }) {
	if (blacklisted && !says(NO, blacklisted)) {
		if (says(YES, blacklisted) || says(/^x$/, blacklisted)) return "black";
		const [status] = LISTS.find(([, pattern]) => says(pattern, blacklisted)) ?? [];
		return status ?? unusable(blacklisted, "Say yes or no to the blacklist.");
	}
	if (!listStatus || says(NO, listStatus)) return "none";
	const [status] = LISTS.find(([, pattern]) => says(pattern, listStatus)) ?? [];
	return status ?? unusable(listStatus, "A list status is blacklist, whitelist or none.");
}

function consentOf(text) {
	if (says(YES, text)) return true;
	return says(NO, text) ? false : null;
}

function guestOf(values, known) {
	const { birthday, lastVisit, visits } = values;
	if (birthday > known.today) unusable(birthday, "A birthday cannot be in the future.");
	if (lastVisit > known.today) unusable(lastVisit, "A last visit cannot be in the future.");
	if (visits > MOST_VISITS) unusable(String(visits), "This is too many visits.");
	const listStatus = listStatusOf(values);
	const notesOf = (texts) => distinct(texts.map((text) => checked(NOTE, text)));
	return {
		name: nameOf(values),
		phones: phonesOf(values.phones, known.country),
		email: emailOf(values.email),
		birthday,
		tags: tagsOf(values.tags, known),
		notes: notesOf(values.notes),
		allergies: notesOf(values.allergies.filter((text) => !says(NO, text))),
		listStatus,
		listReason: listStatus !== "none" && values.listReason ? checked(NOTE, values.listReason) : null,
		consent: consentOf(values.consent),
		visits,
		lastVisit,
	};
}

const isSum = ({ cells, values }) => values.phones.length === 0 && TOTAL.test(cells.find(Boolean));

export default function guestRows({ tagNames, ...venue }, { columns }) {
	const isOurExport = ["otherPhones", "noShows"].every((key) => columns.some(({ title }) => title === key));
	const wholeTags = tagNames.filter((name) => BETWEEN_VALUES.test(name));
	const known = { ...venue, wholeTags, isOurExport };
	return ({ row, cells, values, problems }) => {
		if (isSum({ cells, values })) return { row, values: null, problems: [] };
		try {
			if (problems.length === 0) return { row, cells, values: guestOf(values, known), problems, isOurExport };
		} catch (error) {
			if (!(error instanceof Unusable)) throw error;
			problems.push({ message: error.message });
		}
		return { row, cells, problems };
	};
}
