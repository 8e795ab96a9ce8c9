// Adding and editing a card by hand.
import { formatPhone, hasYear, isManager, LIMITS } from "@reservation-book/rules";
import { differences, isEmpty } from "../activity/changes.js";
import { write } from "../activity/write.js";
import { duplicate, invalid, phoneOrRefuse, phonesOrRefuse, requireManager } from "../base/refusals.js";
import { consentByStaff } from "../cards/consent.js";
import { cardWithPhone } from "../cards/link.js";
import { assertNoPartnerHas } from "../cards/partnerPhones.js";
import { getCard } from "../cards/read.js";
import { BLANK_CARD, createCard, saveCard } from "../cards/store.js";
import { claimId, requireOwn } from "../db/ownership.js";
import { first, inVenue } from "../db/rows.js";
import { followCard } from "../reservations/follow.js";

const NO_PHONE = "A card needs at least one phone.";
const NEW_CARD = { ...BLANK_CARD, phones: [], tagIds: [] };

const without = (list, others) => list.filter((item) => !others.includes(item));

async function assertOnNoCard(ctx, card, phone) {
	const other = await cardWithPhone(ctx, phone);
	if (!other) return;
	const owner = other.name ? `${other.name}'s card` : "another card";
	const wayOut = card.id && !isManager(ctx.staff.role) ? " A manager can merge the two cards." : "";
	throw duplicate("phones", `${formatPhone(phone)} is already on ${owner}.${wayOut}`, { guestId: other.id });
}

async function wantedPhones(ctx, card, { phone, phones, phonesBefore }) {
	const typed = phones ?? (phone && [phoneOrRefuse(phone, ctx.venue), ...card.phones.slice(1)]);
	if (!typed) return undefined;
	const seen = phonesBefore ? phonesOrRefuse(phonesBefore, ctx.venue) : card.phones;
	const stillThere = without(phonesOrRefuse(typed, ctx.venue), without(seen, card.phones));
	const wanted = [...new Set([...stillThere, ...without(card.phones, seen)])];
	if (wanted.length === 0 && card.phones.length > 0) throw invalid("phones", NO_PHONE);
	if (wanted.length > LIMITS.phonesPerRecord)
		throw invalid("phones", `Keep at most ${LIMITS.phonesPerRecord} phones.`);
	for (const added of without(wanted, card.phones)) {
		await assertNoPartnerHas(ctx, added);
		await assertOnNoCard(ctx, card, added);
	}
	return wanted;
}

const deletionOfTag = (ctx, id) =>
	first(
		inVenue(ctx, "activity")
			.select("id")
			.where("entityId", "=", id)
			.where("entity", "=", "tag")
			.where("action", "=", "delete"),
	);

/** A tag that was deleted meanwhile is left out. One that the venue never had is refused. */
async function livingTags(ctx, typed, field) {
	const living = [];
	for (const id of typed[field] ?? []) {
		if (!(await deletionOfTag(ctx, id))) living.push((await requireOwn(ctx, "tags", id, field)).id);
	}
	return living;
}

async function wantedTags(ctx, card, typed) {
	const start = typed.tagIds ? await livingTags(ctx, typed, "tagIds") : card.tagIds;
	const withAdded = new Set([...start, ...(await livingTags(ctx, typed, "addTagIds"))]);
	return without([...withAdded], await livingTags(ctx, typed, "removeTagIds")).sort();
}

// A reason belongs to the list that it was given for.
function wantedList(card, { listStatus = card.listStatus, listReason }) {
	if (listStatus === card.listStatus) return { listReason };
	return { listStatus, listReason: listStatus === "none" ? null : (listReason ?? null) };
}

async function checkedChanges(ctx, card, typed) {
	const { name, email, birthday, adConsent } = typed;
	if (birthday && hasYear(birthday) && birthday > ctx.today)
		throw invalid("birthday", "A birthday cannot be in the future.");
	const listChanges = differences(card, wantedList(card, typed));
	if (!isEmpty(listChanges)) requireManager(ctx, "change the blacklist or whitelist");
	return differences(card, {
		name,
		email,
		birthday,
		phones: await wantedPhones(ctx, card, typed),
		tagIds: await wantedTags(ctx, card, typed),
		...listChanges,
		...(await consentByStaff(ctx, card, adConsent)),
	});
}

export const editGuest = (ctx, id, typed) =>
	write(ctx, async (ctx) => {
		const card = await getCard(ctx, id);
		const saved = await saveCard(ctx, card, await checkedChanges(ctx, card, typed));
		await followCard(ctx, card, saved);
		return getCard(ctx, id);
	});

async function repeatedCard(ctx, id, typed) {
	const card = await getCard(ctx, id);
	if (isEmpty(await checkedChanges(ctx, card, typed))) return card;
	const message = "This guest was saved already, with other details. Open the card to change them.";
	throw duplicate("id", message, { guestId: id });
}

export const addGuest = (ctx, { id, ...typed }) =>
	write(ctx, async (ctx) => {
		if (id && (await claimId(ctx, "guests", id)))
			return { card: await repeatedCard(ctx, id, typed), isNew: false };
		const fields = await checkedChanges(ctx, NEW_CARD, typed);
		if (!fields.phones) throw invalid(typed.phones ? "phones" : "phone", NO_PHONE);
		const made = await createCard(ctx, { id, ...fields });
		return { card: await getCard(ctx, made.id), isNew: true };
	});
