// Which card a booking belongs to once its name or phone is edited. Call it inside `write`.
import { NEEDS_NAME_OR_PHONE, needsNameOrPhone } from "@reservation-book/rules";
import { invalid } from "../base/refusals.js";
import { absorbCard } from "../cards/absorb.js";
import { cardWithPhone, fieldsFromCard, linkCard } from "../cards/link.js";
import { getCard } from "../cards/read.js";
import { saveCard } from "../cards/store.js";
import { first } from "../db/rows.js";
import { followCard } from "./follow.js";

const hasAny = async (query) => Boolean(await first(query.select("id").limit(1)));

/** The card that a booking would leave behind with no reason to exist, if any. */
async function strayCardOf(ctx, { id, guestId, phone }) {
	if (!guestId) return null;
	const { db } = ctx;
	const { firstBookingId } = await first(
		db.selectFrom("guests").select("firstBookingId").where("id", "=", guestId),
	);
	const others = db.selectFrom("reservations").where("guestId", "=", guestId).where("id", "<>", id);
	if (!firstBookingId || (await hasAny(others))) return null;
	const card = await getCard(ctx, guestId);
	// A ban stays on its number, or a hostess could lift it by editing a booking.
	const standsAlone =
		card.listStatus === "black" || card.earlierVisits > 0 || card.phones.some((other) => other !== phone);
	return standsAlone ? null : { ...card, isOwn: firstBookingId === id };
}

const isBare = async ({ db }, card) =>
	!(card.email || card.birthday || card.consentAt || card.tagIds.length > 0 || card.listStatus !== "none") &&
	!(await hasAny(db.selectFrom("guestNotes").where("guestId", "=", card.id)));

/** The card that this booking made is corrected with it, and keeps what was written on it. */
async function correctOwnCard(ctx, card, { current, next, save }) {
	const name =
		card.name === current.guestName ? (next.guestName ?? card.name) : (card.name ?? next.guestName);
	const booking = await save({ guestName: next.guestName ?? name });
	await followCard(ctx, card, await saveCard(ctx, card, { name, phones: next.phone ? [next.phone] : [] }));
	return booking;
}

async function moveToCard(ctx, { current, next, isNameGiven, save }, stray) {
	if (!next.phone) return save({ guestId: null, nameFromCard: current.nameFromCard && !isNameGiven });
	const isOtherCard = (await cardWithPhone(ctx, next.phone))?.id !== current.guestId;
	const staysBehind = current.nameFromCard && !isNameGiven && isOtherCard && !stray?.isOwn;
	const guestName = staysBehind ? null : next.guestName;
	return save(fieldsFromCard(await linkCard(ctx, { ...next, guestName }), guestName));
}

async function changePhone(ctx, edit) {
	const stray = await strayCardOf(ctx, edit.current);
	const { phone } = edit.next;
	const known = phone && (await cardWithPhone(ctx, phone));
	const isEmpty = stray && (await isBare(ctx, stray));
	if (stray?.isOwn && !known && (phone || !isEmpty)) return correctOwnCard(ctx, stray, edit);

	const booking = await moveToCard(ctx, edit, stray);
	if (stray?.isOwn && known) {
		await absorbCard(ctx, await getCard(ctx, known.id), { ...stray, phones: [] });
	} else if (isEmpty) {
		await ctx.db.deleteFrom("guests").where("id", "=", stray.id).execute();
		ctx.log({ action: "delete", entity: "guest", id: stray.id });
	}
	return booking;
}

async function changeName(ctx, { current, next, save }) {
	// The phone may have left its card since, and the booking then stays with that card.
	const isOnItsCard = next.phone && (await cardWithPhone(ctx, next.phone))?.id === current.guestId;
	return save(
		isOnItsCard ? fieldsFromCard(await linkCard(ctx, next), next.guestName) : { nameFromCard: false },
	);
}

/** `next` is `current` as edited, and `save` stores it with the fields given. Returns the saved booking. */
export function relinkGuest(ctx, { current, next, isNameGiven, save }) {
	const hasContact = ({ guestName, phone }) => Boolean(guestName || phone);
	if (hasContact(current) && !hasContact(next) && !next.contactPhone && needsNameOrPhone(next)) {
		throw invalid("guestName", NEEDS_NAME_OR_PHONE);
	}
	const guestDeleted = current.guestDeleted && !hasContact(next);
	const edit = { current, next, isNameGiven, save: (fields) => save({ guestDeleted, ...fields }) };
	return next.phone === current.phone ? changeName(ctx, edit) : changePhone(ctx, edit);
}
