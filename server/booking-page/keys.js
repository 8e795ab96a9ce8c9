// Who may open a request's private page. Only a hash of its key is stored, and the guest's deletion blanks that.
import { foldText, MINUTE } from "@reservation-book/rules";
import { hashOf, newSecret } from "../base/secrets.js";
import { first, inVenue } from "../db/rows.js";

export const PASS_MINUTES = 5;

/**
 * Each form that is handed out holds a secret of its own. Its pass follows from that and the visit asked for,
 * so the same form comes back to the same page, and the details alone lead nowhere.
 */
export function passOf({ venue }, { formKey, phone, guestName, startAt, partySize, partnerKey, partnerRef }) {
	if (!formKey) return newSecret();
	const visit = [venue.id, phone, foldText(guestName), startAt, partySize, partnerKey, partnerRef];
	return hashOf(JSON.stringify([formKey, ...visit]));
}

/** No guest is shown the venue's id, so a pass left in a browser's history does not give the key away. */
export const keyOf = ({ venue }, pass) => hashOf(`${venue.id} ${pass}`);

/** What a new request keeps of its key, and of the number that was typed with it. */
export const keyFields = (key, phone) => ({ pageHash: hashOf(key), requestHash: hashOf(`${key} ${phone}`) });

export const wasTypedWith = (key, phone, booking) =>
	keyFields(key, phone).requestHash === booking.requestHash;

export const bookingOfKey = (ctx, key) =>
	first(inVenue(ctx, "reservations").selectAll().where("pageHash", "=", hashOf(key)));

const isNoted = async ({ db }, hash) =>
	Boolean(await first(db.selectFrom("sentForms").select("hash").where("hash", "=", hash)));

async function note({ db, now }, hash, keepUntil) {
	await db.deleteFrom("sentForms").where("keepUntil", "<", now).execute();
	await db
		.insertInto("sentForms")
		.values({ hash, keepUntil })
		.onConflict((clash) => clash.column("hash").doNothing())
		.execute();
}

const formHash = (key, request) => hashOf(JSON.stringify([key, request.note, request.adConsent]));

/** Whether this very form was taken before, whatever has become of its booking since. */
export const wasSent = (ctx, key, request) => isNoted(ctx, formHash(key, request));

/** It is kept until the time asked for, after which the online rules refuse the form anyway. */
export const noteSent = (ctx, key, request) => note(ctx, formHash(key, request), request.startAt);

const closingHash = (key) => hashOf(`${key} closed`);

export const passEndsAt = (booking) => booking.createdAt + PASS_MINUTES * MINUTE;

export const isPassValid = async (ctx, key, booking) =>
	ctx.now < passEndsAt(booking) && !(await isNoted(ctx, closingHash(key)));

export const endPass = (ctx, key, booking) => note(ctx, closingHash(key), passEndsAt(booking));
