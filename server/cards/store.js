// Saving a card with its activity row. Call these inside `write`.
import { v7 as newId } from "uuid";
import { differences, isEmpty } from "../activity/changes.js";
import { requireManager } from "../base/refusals.js";
import { insert, toRow, update } from "../db/rows.js";
import { cardSearchKey } from "./read.js";

export const BLANK_CARD = {
	name: null,
	email: null,
	birthday: null,
	listStatus: "none",
	listReason: null,
	adConsent: false,
	consentAt: null,
	consentBy: null,
	earlierVisits: 0,
	earlierVisitOn: null,
};

async function insertLists({ db, venue }, guestId, { phones = [], tagIds = [] }) {
	for (const [position, phone] of phones.entries()) {
		await insert(db, "guestPhones", { venueId: venue.id, phone, guestId, position });
	}
	for (const tagId of tagIds) await insert(db, "guestTags", { guestId, tagId });
}

const newCard = (ctx, { id = newId(), phones, tagIds = [], ...columns }) => ({
	id,
	venueId: ctx.venue.id,
	...BLANK_CARD,
	...differences(BLANK_CARD, columns),
	createdAt: ctx.now,
	phones,
	tagIds,
});

const recordOf = ({ phones, tagIds: _tagIds, ...card }) => ({
	...card,
	searchKey: cardSearchKey(card.name, phones),
});

async function finishNewCard(ctx, card) {
	await insertLists(ctx, card.id, card);
	ctx.log({ action: "create", entity: "guest", id: card.id });
	return card;
}

/** The caller has made sure that no card or partner has the `phones`. The card returned has no counters. */
export async function createCard(ctx, fields) {
	const card = newCard(ctx, fields);
	await insert(ctx.db, "guests", recordOf(card));
	return finishNewCard(ctx, card);
}

/** The same for many. SQLite writes out its search index after each statement, so they share one. */
export async function createCards(ctx, list) {
	if (list.length === 0) return;
	const cards = list.map((fields) => newCard(ctx, fields));
	await ctx.db
		.insertInto("guests")
		.values(cards.map((card) => toRow("guests", recordOf(card))))
		.execute();
	for (const card of cards) await finishNewCard(ctx, card);
}

/** Saves what differs from the card. */
export async function saveCard(ctx, card, wanted) {
	const { db } = ctx;
	const changes = differences(card, wanted);
	if (isEmpty(changes)) return card;
	const { phones, tagIds, ...columns } = changes;
	const next = { ...card, ...changes };
	// A ban holds by phone, so taking one off the card lifts it.
	if (card.listStatus === "black" && card.phones.some((phone) => !next.phones.includes(phone)))
		requireManager(ctx, "change or remove a blacklisted guest's phone");
	await update(db, "guests", card.id, { ...columns, searchKey: cardSearchKey(next.name, next.phones) });
	if (phones) await db.deleteFrom("guestPhones").where("guestId", "=", card.id).execute();
	if (tagIds) await db.deleteFrom("guestTags").where("guestId", "=", card.id).execute();
	await insertLists(ctx, card.id, changes);
	ctx.log({ action: "edit", entity: "guest", id: card.id, before: card, after: changes });
	return next;
}
