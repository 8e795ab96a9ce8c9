import { formatPhone } from "@reservation-book/rules";
import { differences } from "../activity/changes.js";
import { write } from "../activity/write.js";
import { duplicate, invalid, phoneOrRefuse, phonesOrRefuse, requireManager } from "../base/refusals.js";
import { cardWithPhone } from "../cards/link.js";
import { assertNoPartnerHas } from "../cards/partnerPhones.js";
import { getCard } from "../cards/read.js";
import { saveCard } from "../cards/store.js";
import { requireOwn } from "../db/ownership.js";

async function checkedPhones(ctx, card, typed) {
	const phones = phonesOrRefuse(typed, ctx.venue);
	if (phones.length === 0 && card.phones.length > 0)
		throw invalid("phones", "A card needs at least one phone.");
	for (const phone of phones.filter((phone) => !card.phones.includes(phone))) {
		await assertNoPartnerHas(ctx, phone);
		const other = await cardWithPhone(ctx, phone);
		if (other) {
			const owner = other.name ? `${other.name}'s card` : "another card";
			throw duplicate("phones", `${formatPhone(phone)} is already on ${owner}.`, { guestId: other.id });
		}
	}
	return phones;
}

export const editGuest = (ctx, id, { phone, phones, tagIds, ...wanted }) =>
	write(ctx, async (ctx) => {
		const card = await getCard(ctx, id);
		const typedPhones = phones ?? (phone && [phoneOrRefuse(phone, ctx.venue), ...card.phones.slice(1)]);
		if (typedPhones) wanted.phones = await checkedPhones(ctx, card, typedPhones);
		for (const tagId of tagIds ?? []) await requireOwn(ctx, "tags", tagId, "tagIds");
		if (tagIds) wanted.tagIds = [...tagIds].sort();
		if (wanted.listStatus === "none" && card.listStatus !== "none") wanted.listReason = null;
		if (wanted.birthday > ctx.today) throw invalid("birthday", "A birthday cannot be in the future.");

		const changes = differences(card, wanted);
		if ("listStatus" in changes || "listReason" in changes)
			requireManager(ctx, "change the blacklist or whitelist");
		await saveCard(ctx, card, changes);
		return getCard(ctx, id);
	});
