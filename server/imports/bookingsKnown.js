// Tells whether a file's row is in the book already.
import { nameKey } from "@reservation-book/rules";
import { v5 as derivedId } from "uuid";
import { hashOf } from "../base/secrets.js";
import { preparedAll, preparedFirst } from "../db/rows.js";

export const IMPORTED = "import:";

const COLUMNS = [
	"id",
	"startAt",
	"bookedAt",
	"guestName",
	"phone",
	"contactPhone",
	"partnerRef",
	"requestHash",
];
const ofVenue = (db, venueId) => db.selectFrom("reservations").select(COLUMNS).where("venueId", "=", venueId);
const bookingById = preparedFirst((db, { venueId, id }) => ofVenue(db, venueId).where("id", "=", id));
const bookingsOfDay = preparedAll((db, { venueId, date }) =>
	ofVenue(db, venueId).where("serviceDate", "=", date),
);

export const everyBookingOn = ({ db, venue }, date) => bookingsOfDay(db, { venueId: venue.id, date });

export const isOwnBooking = async ({ db, venue }, id) =>
	Boolean(id && (await bookingById(db, { venueId: venue.id, id })));

/** Who comes when. It is saved as the booking's `requestHash`, which no edit changes. */
export const fingerprintOf = ({ startAt, guestName, phone, partnerRef }, oldId) =>
	`${IMPORTED}${hashOf(JSON.stringify([nameKey(guestName ?? ""), phone, partnerRef, oldId]))} ${startAt}`;

export function readFingerprint(fingerprint) {
	const [party, startAt] = fingerprint.split(" ");
	return { party, startAt: Number(startAt) };
}

/**
 * The id of a row's booking, which finds it again wherever staff have moved it. An id outlives its guest's
 * deletion, so it takes too little of the fingerprint to give them away, and rows that share one count on.
 */
export async function idFor({ db, venue }, { startAt }, fingerprint) {
	const hint = fingerprint.slice(IMPORTED.length).slice(0, 2);
	for (let count = 0; ; count++) {
		const id = derivedId(`${venue.id}/${startAt}/${hint}/${count}`, derivedId.URL);
		const saved = await bookingById(db, { venueId: venue.id, id });
		if (!saved || [fingerprint, null].includes(saved.requestHash)) return { id, isSaved: Boolean(saved) };
	}
}

const differ = (a, b) => Boolean(a && b) && a !== b;

/** The same party at the same time, typed in by staff or brought by a file with other columns. */
export function isSameParty(saved, wanted) {
	if ((saved.bookedAt ?? saved.startAt) !== wanted.startAt) return false;
	if (differ(saved.partnerRef?.toLowerCase(), wanted.partnerRef?.toLowerCase())) return false;
	if (differ(saved.phone ?? saved.contactPhone, wanted.phone)) return false;
	const [savedName, name] = [saved, wanted].map(({ guestName }) => nameKey(guestName ?? ""));
	if (name && name === savedName) return true;
	// Staff shorten a name, but two names in a file are two parties.
	const isNamedApart = differ(savedName, name) && saved.requestHash?.startsWith(IMPORTED);
	return Boolean(wanted.phone) && saved.phone === wanted.phone && !isNamedApart;
}
