// Consent to advertising. A card keeps the guest's last word on it, given or withdrawn, with when and how.
import { first } from "../db/rows.js";
import { getCard } from "./read.js";
import { saveCard } from "./store.js";

const NEVER_SAID = -1;
const BEFORE_ALL = 0;

// What a file brings was said in the old system, whenever it was imported.
function timeOf({ isGiven, at, by }) {
	if (by === "import") return BEFORE_ALL;
	return at ?? (isGiven ? BEFORE_ALL : NEVER_SAID);
}

export const lastWordOn = (card) => ({ isGiven: card.adConsent, at: card.consentAt, by: card.consentBy });

/** What `word` changes on the card: nothing, if the guest has spoken since. An unticked box is not a word. */
export function consentChange(card, word) {
	const lead = timeOf(word) - timeOf(lastWordOn(card));
	const winsTie = word.by === "staff";
	if (lead < 0 || (lead === 0 && !winsTie)) return {};
	return { adConsent: word.isGiven, consentAt: word.at, consentBy: word.by };
}

const waitingTickOf = ({ db }, card) =>
	first(
		db
			.selectFrom("reservations")
			.select("id")
			.where("guestId", "=", card.id)
			.where("status", "=", "pending")
			.where("adConsent", "=", 1)
			.where("createdAt", ">=", card.consentAt ?? BEFORE_ALL)
			.limit(1),
	);

/** What staff change by sending `isGiven`. A no also withdraws a tick that still waits to be confirmed. */
export async function consentByStaff(ctx, card, isGiven) {
	if (isGiven === undefined) return {};
	const isNews = isGiven !== card.adConsent || (!isGiven && card.id && (await waitingTickOf(ctx, card)));
	return isNews ? consentChange(card, { isGiven, at: ctx.now, by: "staff" }) : {};
}

/** Once staff confirm an online request, what it said may reach the card. Call it inside `write`. */
export async function adoptRequest(ctx, { guestId, guestName, adConsent, createdAt }) {
	if (!guestId) return;
	const card = await getCard(ctx, guestId);
	await saveCard(ctx, card, {
		name: card.name ?? guestName,
		...(adConsent && consentChange(card, { isGiven: true, at: createdAt, by: "online" })),
	});
}
