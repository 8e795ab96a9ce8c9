// What a row does to the cards. It only decides, so a dry run and a real import cannot differ.
import { hash } from "node:crypto";
import { foldText, formatPhone, LIMITS, nameKey } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { differences, isEmpty } from "../activity/changes.js";
import { consentChange } from "../cards/consent.js";

const TAGS_A_CARD = 100;
// More than this comes from a column that holds something else.
const TAGS_A_VENUE = 500;

const NO_CARD = { phones: [], tagIds: [], noteKeys: [], listStatus: "none" };

/** Short, since a dry run remembers one for every note. */
export const noteKey = ({ kind, text }) => hash("sha1", `${kind} ${nameKey(text)}`, "base64url");

const wordsOf = (name) => foldText(name).match(/[\p{L}\p{N}]+/gu) ?? [];

// "Müller" may be "Anna Müller", and "Ben Müller" is not.
function mayBeOne(...names) {
	const [shorter, longer] = names.map((name) => wordsOf(name ?? "")).sort((a, b) => a.length - b.length);
	return shorter.every((word) => longer.includes(word));
}

/** The card of the row's first phone. A further phone may be a household's, so there the name must fit too. */
function cardFor({ name, phones }, { cards }) {
	const owners = [...new Set(phones.map((phone) => cards.get(phone)).filter(Boolean))];
	const fitting = owners.filter((card) => mayBeOne(card.name, name));
	const card = cards.get(phones[0]) ?? fitting[0];
	const isOnlySharing = fitting.length === 1 && fitting[0] === card;
	if (!card || owners.length === 1 || isOnlySharing) return { card };
	const both = owners.slice(0, 2).map((owner) => phones.find((phone) => owner.phones.includes(phone)));
	return {
		message: `${both.map(formatPhone).join(" and ")} are on different cards. Merge them, or remove one number.`,
	};
}

function gapsFilled(card, { values: guest, isOurExport }, now) {
	const listStatus = card.listStatus === "none" ? guest.listStatus : card.listStatus;
	// Our own export counts the visits that this book holds already.
	const isCounted = isOurExport && card.visits > 0;
	return {
		name: card.name ?? guest.name,
		email: card.email ?? guest.email,
		birthday: card.birthday ?? guest.birthday,
		listStatus,
		listReason: card.listReason ?? (listStatus === guest.listStatus ? guest.listReason : null),
		...(guest.consent && consentChange(card, { isGiven: true, at: now, by: "import" })),
		...(guest.visits && !isCounted && { earlierVisits: card.earlierVisits || guest.visits }),
		...(!isCounted && { earlierVisitOn: card.earlierVisitOn ?? guest.lastVisit }),
	};
}

function limitPassed({ phones, tagIds }, newTags, { tags }) {
	if (phones?.length > LIMITS.phonesPerRecord)
		return `A card keeps at most ${LIMITS.phonesPerRecord} phones.`;
	if (tagIds?.length > TAGS_A_CARD) return `A card keeps at most ${TAGS_A_CARD} tags.`;
	if (newTags.length > 0 && tags.size + newTags.length > TAGS_A_VENUE)
		return `An import makes tags only up to ${TAGS_A_VENUE}. Check which column holds the tags.`;
	return null;
}

/**
 * Gives { message }, or { outcome, card, changes, notes, newTags } and enters that into `known`,
 * which has `cards` and `partners` by phone and `tags` by name. A new card has only its id.
 */
export function planRow(row, known, now) {
	const guest = row.values;
	const shared = guest.phones.find((phone) => known.partners.has(phone));
	if (shared)
		return { message: `${formatPhone(shared)} is a number of the partner ${known.partners.get(shared)}.` };
	const { card: found, message } = cardFor(guest, known);
	if (message) return { message };

	const card = found ?? NO_CARD;
	const tags = guest.tags.map((name) => known.tags.get(nameKey(name)) ?? { id: newId(), name });
	const newTags = tags.filter(({ name }) => !known.tags.has(nameKey(name)));
	const changes = differences(card, {
		...gapsFilled(card, row, now),
		phones: card.phones.concat(guest.phones.filter((phone) => !known.cards.has(phone))),
		tagIds: [...new Set([...card.tagIds, ...tags.map(({ id }) => id)])].sort(),
	});
	const tooMany = limitPassed(changes, newTags, known);
	if (tooMany) return { message: tooMany };
	const notes = [
		...guest.allergies.map((text) => ({ kind: "allergy", text })),
		...guest.notes.map((text) => ({ kind: "other", text })),
	].filter((note) => !card.noteKeys.includes(noteKey(note)));
	if (isEmpty(changes) && notes.length === 0) return { outcome: "unchanged" };

	const id = card.id ?? newId();
	const next = { id, ...card, ...changes, noteKeys: card.noteKeys.concat(notes.map(noteKey)) };
	for (const phone of next.phones) known.cards.set(phone, next);
	for (const tag of newTags) known.tags.set(nameKey(tag.name), tag);
	return { outcome: found ? "updated" : "added", card: found ?? { id }, changes, notes, newTags };
}
