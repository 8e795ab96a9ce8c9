// A card as its form holds it.
import {
	birthdayAsDate,
	formatPhone,
	guestEditSchema,
	hasYear,
	phoneFieldFor,
	readBirthday,
	readPhone,
} from "@reservation-book/rules";
import { z } from "zod";
import { formatDate, formatDay } from "./format";

export const NEW_GUEST = { phones: [""], tagIds: [], adConsent: false, listStatus: "none" };

export const birthdayText = (birthday) =>
	birthday && (hasYear(birthday) ? formatDate(birthday) : formatDay(birthdayAsDate(birthday), "d LLL"));

const typedBirthday = (today) =>
	z.string().transform((text, { issues }) => {
		const { birthday = null, problem } = text.trim() ? readBirthday(text, today) : {};
		if (problem) issues.push({ code: "custom", message: problem, input: text });
		return birthday;
	});

export const guestFormSchema = ({ country }, today) =>
	guestEditSchema.extend({ birthday: typedBirthday(today), phones: phoneFieldFor(country).array() });

export const formValuesOf = (card) => ({
	name: card.name ?? "",
	phones: card.phones.map(formatPhone),
	email: card.email ?? "",
	birthday: birthdayText(card.birthday) ?? "",
	tagIds: card.tagIds,
	adConsent: card.adConsent,
	listStatus: card.listStatus,
	listReason: card.listReason ?? "",
});

const without = (list, others) => list.filter((item) => !others.includes(item));

/** The edit for the `changed` fields, worded so that it keeps what a colleague did since `card` was read. */
export const editOf = (card, { tagIds, ...changed }, { listReason }) => ({
	...changed,
	...(changed.listStatus && { listReason }),
	...(changed.phones && { phonesBefore: card.phones }),
	...(tagIds && { addTagIds: without(tagIds, card.tagIds), removeTagIds: without(card.tagIds, tagIds) }),
});

const reapplied = (before, typed, now) => [
	...new Set([...without(now, without(before, typed)), ...without(typed, before)]),
];

/** The form's lists once `card` has become `merged`, with the additions and removals that were typed. */
export function listsAfterMerge(card, merged, typed, { country }) {
	const phones = typed.phones
		.filter((text) => text.trim())
		.map((text) => readPhone(text, country).phone ?? text);
	return {
		phones: reapplied(card.phones, phones, merged.phones).map(formatPhone),
		tagIds: reapplied(card.tagIds, typed.tagIds, merged.tagIds),
	};
}
