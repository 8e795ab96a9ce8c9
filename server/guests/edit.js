import { formatPhone } from "@reservation-book/rules";
import { differences } from "../activity/record.js";
import { requireManager } from "../auth/gates.js";
import { requireOwn } from "../db/ownership.js";
import { write } from "../db/write.js";
import { duplicate, invalid, phoneOrRefuse, phonesOrRefuse } from "../http/refusals.js";
import { assertNoPartnerHas } from "../partners/phones.js";
import { getCard } from "./cards.js";
import { cardWithPhone } from "./link.js";
import { saveCard } from "./store.js";

async function checkedPhones(ctx, card, typed) {
	const phones = phonesOrRefuse(typed, ctx.venue);
	if (phones.length === 0) throw invalid("phones", "A card needs at least one phone.");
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
