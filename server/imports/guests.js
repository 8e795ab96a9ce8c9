import { nameKey } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { createRecord } from "../activity/records.js";
import { write } from "../activity/write.js";
import { cardsInOrder } from "../cards/read.js";
import { createCards, saveCard } from "../cards/store.js";
import { insert, isAmong, preparedAll } from "../db/rows.js";
import { followCard } from "../reservations/follow.js";
import { importRows } from "./batches.js";
import { noteKey, planRow } from "./guestPlans.js";
import { GUESTS_FILE } from "./guestsFile.js";

const ROWS_A_WRITE = 100;
const TAG_COLOUR = "#F59E0B";

const havingPhones = (db, table, { venueId, phones }) =>
	db
		.selectFrom(table)
		.where(`${table}.venueId`, "=", venueId)
		.where(isAmong(db, "phone", phones));

const ownersOf = preparedAll((db, slots) => havingPhones(db, "guestPhones", slots).select("guestId as id"));

const partnersOf = preparedAll((db, slots) =>
	havingPhones(db, "partnerPhones", slots)
		.innerJoin("partners", "partners.id", "partnerId")
		.select(["phone", "name"]),
);

const notesOf = preparedAll((db, { ids }) =>
	db
		.selectFrom("guestNotes")
		.select(["guestId", "kind", "text"])
		.where(isAmong(db, "guestId", ids)),
);

const tagsOf = preparedAll((db, { venueId }) =>
	db.selectFrom("tags").select(["id", "name"]).where("venueId", "=", venueId),
);

const nothingKnown = () => ({ cards: new Map(), partners: new Map(), tags: new Map() });

async function cardsWithNotes(ctx, owners) {
	if (owners.length === 0) return [];
	const cards = await cardsInOrder(ctx, owners);
	const notes = await notesOf(ctx.db, { ids: JSON.stringify(cards.map(({ id }) => id)) });
	for (const card of cards) card.noteKeys = notes.filter(({ guestId }) => guestId === card.id).map(noteKey);
	return cards;
}

/** Adds what the book holds about these rows to `known`, and plans them in their order. */
async function planRows(ctx, rows, known) {
	const { db, venue, now } = ctx;
	const unknown = rows
		.flatMap(({ values }) => values?.phones ?? [])
		.filter((phone) => !known.cards.has(phone));
	const wanted = { venueId: venue.id, phones: JSON.stringify(unknown) };
	for (const card of await cardsWithNotes(ctx, await ownersOf(db, wanted))) {
		for (const phone of card.phones) known.cards.set(phone, card);
	}
	for (const { phone, name } of await partnersOf(db, wanted)) known.partners.set(phone, name);
	for (const tag of await tagsOf(db, wanted)) known.tags.set(nameKey(tag.name), tag);
	return rows.map((row) => row.values && planRow(row, known, now));
}

async function saveRest(ctx, { outcome, card, changes, notes }) {
	if (outcome === "updated") await followCard(ctx, card, await saveCard(ctx, card, changes));
	for (const note of notes) {
		const byWhom = { staffId: ctx.staff.id, createdAt: ctx.now };
		await insert(ctx.db, "guestNotes", { id: newId(), guestId: card.id, ...note, ...byWhom });
	}
	if (notes.length > 0 && outcome === "updated") ctx.log({ action: "note", entity: "guest", id: card.id });
}

async function carryOut(ctx, plans) {
	for (const tag of plans.flatMap(({ newTags }) => newTags))
		await createRecord(ctx, "tags", { ...tag, color: TAG_COLOUR });
	const added = plans.filter(({ outcome }) => outcome === "added");
	await createCards(
		ctx,
		added.map(({ card, changes }) => ({ ...card, ...changes })),
	);
	for (const plan of plans) await saveRest(ctx, plan);
}

// The cards are read afresh in each write, since staff go on working in between.
const saveRows = (ctx, rows) =>
	write(ctx, async (ctx) => {
		const plans = await planRows(ctx, rows, nothingKnown());
		await carryOut(
			ctx,
			plans.filter((plan) => plan?.card),
		);
		return plans;
	});

export async function importGuests(ctx, input) {
	const tags = await tagsOf(ctx.db, { venueId: ctx.venue.id });
	const given = { country: ctx.venue.country, today: ctx.today, tagNames: tags.map(({ name }) => name) };
	const layout = { ...GUESTS_FILE, refine: { module: new URL("guestRows.js", import.meta.url).href, given } };
	// A dry run remembers what its earlier rows would have saved.
	const known = nothingKnown();
	async function take(rows) {
		const plans = await (input.query.dryRun ? planRows(ctx, rows, known) : saveRows(ctx, rows));
		return plans.map((plan) => plan?.outcome ?? plan);
	}
	return importRows(ctx, input, layout, take, ROWS_A_WRITE);
}
