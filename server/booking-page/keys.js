// Who may open a request's private page. Only a hash of its key is stored, and the guest's deletion blanks that.
import { foldText } from "@reservation-book/rules";
import { hashOf, newSecret } from "../base/secrets.js";
import { first, inVenue } from "../db/rows.js";

/**
 * Each form that is handed out holds a secret of its own. The key follows from that and the visit asked for,
 * so the same form comes back to the same page, and the details alone lead nowhere.
 */
export function pageKeyOf(
	{ venue },
	{ formKey, phone, guestName, startAt, partySize, partnerKey, partnerRef },
) {
	if (!formKey) return newSecret();
	const visit = [venue.id, phone, foldText(guestName), startAt, partySize, partnerKey, partnerRef];
	return hashOf(JSON.stringify([formKey, ...visit]));
}

/** What a new request keeps of its key, and of the number that was typed with it. */
export const keyFields = (key, phone) => ({ pageHash: hashOf(key), requestHash: hashOf(`${key} ${phone}`) });

export const wasTypedWith = (key, phone, booking) =>
	keyFields(key, phone).requestHash === booking.requestHash;

export const bookingOfKey = (ctx, key) =>
	first(inVenue(ctx, "reservations").selectAll().where("pageHash", "=", hashOf(key)));

const formHash = (key, { note, adConsent }) => hashOf(JSON.stringify([key, note, adConsent]));

/** Whether this very form was taken before, whatever has become of its booking since. */
export const wasSent = async ({ db }, key, request) =>
	Boolean(await first(db.selectFrom("sentForms").select("hash").where("hash", "=", formHash(key, request))));

/** It is kept until the time asked for, after which the online rules refuse the form anyway. */
export async function noteSent({ db, now }, key, request) {
	await db.deleteFrom("sentForms").where("keepUntil", "<", now).execute();
	await db
		.insertInto("sentForms")
		.values({ hash: formHash(key, request), keepUntil: request.startAt })
		.onConflict((clash) => clash.column("hash").doNothing())
		.execute();
}
