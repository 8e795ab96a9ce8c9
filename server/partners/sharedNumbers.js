// One owner per number: a partner takes a number over from a guest card only when a manager says so.
import { formatPhone } from "@reservation-book/rules";
import { duplicate } from "../base/refusals.js";
import { flag, number, present, record, text } from "../base/shapes.js";
import { getCard } from "../cards/read.js";
import { saveCard } from "../cards/store.js";
import { all, first } from "../db/rows.js";
import { creditTo } from "../reservations/credit.js";
import { updateBooking } from "../reservations/store.js";

export const CLASH = record({
	phone: text,
	guestId: text,
	guestName: text,
	bookings: number,
	uncredited: number,
	cardStays: flag,
});

const bookingsOf = ({ db }, guestId) => db.selectFrom("reservations").where("guestId", "=", guestId);

async function describeClash(ctx, { phone, guestId, partnerId }) {
	const card = await getCard(ctx, guestId);
	const bookings = await all(bookingsOf(ctx, guestId).select(["phone", "partnerId"]));
	const leaving = bookings.filter((booking) => booking.phone === phone);
	const note = await first(
		ctx.db.selectFrom("guestNotes").select("id").where("guestId", "=", guestId).limit(1),
	);
	const isWrittenOn = Boolean(note || card.birthday || card.tagIds.length > 0 || card.listStatus !== "none");
	return {
		partnerId,
		phone,
		guestId,
		guestName: card.name,
		bookings: leaving.length,
		uncredited: leaving.filter((booking) => !booking.partnerId).length,
		// With no bookings, a card's name is written nowhere else.
		cardStays:
			isWrittenOn || card.phones.length > 1 || bookings.length > leaving.length || leaving.length === 0,
	};
}

const sharedNumbers = ({ db, venue }) =>
	db
		.selectFrom("partnerPhones as ours")
		.select(["ours.partnerId", "ours.phone"])
		.select((eb) =>
			eb
				.selectFrom("guestPhones")
				.select("guestId")
				.where("venueId", "=", venue.id)
				.whereRef("phone", "=", "ours.phone")
				.as("guestId"),
		)
		.where("ours.venueId", "=", venue.id)
		.orderBy("ours.position");

/** The partners' numbers that are on a card too. The first release allowed that. */
export async function listClashes(ctx) {
	const clashes = [];
	for (const row of await all(sharedNumbers(ctx)))
		if (row.guestId) clashes.push(await describeClash(ctx, row));
	return clashes;
}

async function takeOver(ctx, clash, { credit }) {
	// An earlier number of the same request may have left this card already.
	const { partnerId, phone, guestId, cardStays } = await describeClash(ctx, clash);
	for (const booking of await all(bookingsOf(ctx, guestId).selectAll().where("phone", "=", phone))) {
		const offCard = { guestId: null, phone: null, contactPhone: phone, heldFromCard: false };
		const credited = credit && !booking.partnerId && creditTo(partnerId);
		await updateBooking(ctx, booking, { ...offCard, ...credited }, "edit");
	}
	if (cardStays) {
		const card = await getCard(ctx, guestId);
		await saveCard(ctx, card, { phones: card.phones.filter((other) => other !== phone) });
		return;
	}
	await ctx.db.deleteFrom("guests").where("id", "=", guestId).execute();
	ctx.log({ action: "delete", entity: "guest", id: guestId });
}

/** Call it inside `write`, once the partner has its numbers. Each of `added` that is on a card needs an answer. */
export async function settleNumbers(ctx, partnerId, { added, answers }) {
	const clashes = (await listClashes(ctx)).filter((clash) => clash.partnerId === partnerId);
	const answerTo = ({ phone }) => answers.find((answer) => answer.phone === phone);
	const unanswered = clashes.filter((clash) => added.includes(clash.phone) && !answerTo(clash));
	if (unanswered.length > 0) {
		const [{ phone, guestName }] = unanswered;
		const card = guestName ? `${guestName}'s card` : "a guest card";
		throw duplicate(
			"phones",
			`${formatPhone(phone)} is on ${card}. Move it to the partner, or leave it out.`,
			{
				clashes: unanswered.map((clash) => present(ctx, CLASH, clash)),
			},
		);
	}
	for (const clash of clashes.filter(answerTo)) await takeOver(ctx, clash, answerTo(clash));
}
