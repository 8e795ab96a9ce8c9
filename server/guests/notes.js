import { v7 as newId } from "uuid";
import { write } from "../activity/write.js";
import { duplicate, invalid } from "../base/refusals.js";
import { instant, record, text } from "../base/shapes.js";
import { getOwn } from "../db/ownership.js";
import { all, first, insert } from "../db/rows.js";

export const NOTE = record({
	id: text,
	guestId: text,
	kind: text,
	text,
	staffId: text,
	createdAt: instant,
	reservationId: text,
});

const written = (note) => ({ ...note, reservationId: null });

/** Newest first. A booking's wishes are read from the booking, so they follow it to another card. */
export async function listNotes(ctx, guestId) {
	await getOwn(ctx, "guests", guestId);
	const notes = await all(ctx.db.selectFrom("guestNotes").selectAll().where("guestId", "=", guestId));
	const wished = await all(
		ctx.db
			.selectFrom("reservations")
			.select(["id", "guestId", "wishes as text", "createdBy as staffId", "createdAt", "id as reservationId"])
			.where("guestId", "=", guestId)
			.where("wishes", "is not", null)
			.where("heldFromCard", "=", 0),
	);
	return [...notes.map(written), ...wished.map((wish) => ({ ...wish, kind: "wish" }))].sort(
		(a, b) => b.createdAt - a.createdAt || (a.id < b.id ? 1 : -1),
	);
}

export const addNote = (ctx, guestId, { id = newId(), kind, text }) =>
	write(ctx, async (ctx) => {
		await getOwn(ctx, "guests", guestId);
		const saved = await first(ctx.db.selectFrom("guestNotes").selectAll().where("id", "=", id));
		if (saved?.guestId === guestId && saved.kind === kind && saved.text === text) {
			return { note: written(saved), isNew: false };
		}
		if (saved?.guestId === guestId) {
			throw duplicate("text", "This note was saved already, with other words. Add the rest as a new note.");
		}
		if (saved) throw invalid("id", "This id cannot be used. Make a new one.");

		const note = { id, guestId, kind, text, staffId: ctx.staff.id, createdAt: ctx.now };
		await insert(ctx.db, "guestNotes", note);
		ctx.log({ action: "note", entity: "guest", id: guestId });
		return { note: written(note), isNew: true };
	});
