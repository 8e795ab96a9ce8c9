// Two cards of one person become one. Calls and waiting parties find their card by phone, so they come along.
import { hasYear, LIMITS } from "@reservation-book/rules";
import { keepName } from "../activity/names.js";
import { invalid } from "../base/refusals.js";
import { consentChange, lastWordOn } from "./consent.js";
import { saveCard } from "./store.js";

const STRONGEST_FIRST = ["black", "white", "none"];
const POINTING_AT_A_CARD = { formerPhones: "guestId", guestNotes: "guestId", activity: "entityId" };

const union = (...lists) => [...new Set(lists.flat())];
export const laterOf = (one, other) => ((one ?? "") > (other ?? "") ? one : other);

function mergedList(cards) {
	const listStatus = STRONGEST_FIRST.find((status) => cards.some((card) => card.listStatus === status));
	const reasons = cards.filter((card) => card.listStatus === listStatus).map((card) => card.listReason);
	const joined = union(reasons).filter(Boolean).join("; ");
	return { listStatus, listReason: joined.slice(0, LIMITS.noteLength).toWellFormed() || null };
}

function mergedBirthday(own, other) {
	const addsTheYear = own && !hasYear(own) && other?.endsWith(own.slice(1));
	return own && !addsTheYear ? own : other;
}

/** Where only one value fits, the kept card's stays. */
export function mergedFields(card, other) {
	const phones = union(card.phones, other.phones);
	if (phones.length > LIMITS.phonesPerRecord)
		throw invalid("otherId", `A card holds at most ${LIMITS.phonesPerRecord} phones. Remove some first.`);
	return {
		name: card.name ?? other.name,
		email: card.email ?? other.email,
		birthday: mergedBirthday(card.birthday, other.birthday),
		phones,
		tagIds: union(card.tagIds, other.tagIds).sort(),
		earlierVisits: card.earlierVisits + other.earlierVisits,
		earlierVisitOn: laterOf(card.earlierVisitOn, other.earlierVisitOn),
		...mergedList([card, other]),
		...consentChange(card, lastWordOn(other)),
	};
}

/** Moves all that `other` holds to the card, and removes it. Call it inside `write`, once no booking is on `other`. */
export async function absorbCard(ctx, card, other) {
	const { db } = ctx;
	const fields = mergedFields(card, other);
	// This files them as former phones, so that one which the card does not take is still found at deletion.
	await db.deleteFrom("guestPhones").where("guestId", "=", other.id).execute();
	await keepName(db, other.id, other.name);
	for (const [table, column] of Object.entries(POINTING_AT_A_CARD)) {
		await db
			.updateTable(table)
			.set({ [column]: card.id })
			.where(column, "=", other.id)
			.execute();
	}
	await db.deleteFrom("guests").where("id", "=", other.id).execute();
	ctx.log({ action: "merge", entity: "guest", id: card.id, after: { otherId: other.id } });
	return saveCard(ctx, card, fields);
}
