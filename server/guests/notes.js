import { toIso } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { getOwn } from "../db/ownership.js";
import { all, first, insert } from "../db/rows.js";
import { write } from "../db/write.js";
import { duplicate, invalid } from "../http/refusals.js";

const present = (note) => ({ reservationId: null, ...note, createdAt: toIso(note.createdAt) });

/** Newest first. A booking's wishes are read from the booking, so they follow it to another card. */
export async function listNotes(ctx, guestId) {
	await getOwn(ctx, "guests", guestId);
	const written = await all(ctx.db.selectFrom("guestNotes").selectAll().where("guestId", "=", guestId));
	const wished = await all(
		ctx.db
			.selectFrom("reservations")
			.select(["id", "guestId", "wishes as text", "createdBy as staffId", "createdAt", "id as reservationId"])
			.where("guestId", "=", guestId)
			.where("wishes", "is not", null)
			.where("heldFromCard", "=", 0),
	);
	return [...written, ...wished.map((wish) => ({ ...wish, kind: "wish" }))]
		.sort((a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1))
		.map(present);
}

export const addNote = (ctx, guestId, { id = newId(), kind, text }) =>
	write(ctx, async (ctx) => {
		await getOwn(ctx, "guests", guestId);
		const saved = await first(ctx.db.selectFrom("guestNotes").selectAll().where("id", "=", id));
		if (saved?.guestId === guestId && saved.kind === kind && saved.text === text) {
			return { note: present(saved), isNew: false };
		}
		if (saved?.guestId === guestId) {
			throw duplicate("text", "This note was saved already, with other words. Add the rest as a new note.");
		}
		if (saved) throw invalid("id", "This id cannot be used. Make a new one.");

		const note = { id, guestId, kind, text, staffId: ctx.staff.id, createdAt: ctx.now };
		await insert(ctx.db, "guestNotes", note);
		ctx.log({ action: "note", entity: "guest", id: guestId });
		return { note: present(note), isNew: true };
	});
