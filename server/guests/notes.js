import { v7 as newId } from "uuid";
import { differences, isEmpty } from "../activity/changes.js";
import { write } from "../activity/write.js";
import { duplicate, found, invalid } from "../base/refusals.js";
import { instant, record, text } from "../base/shapes.js";
import { getOwn } from "../db/ownership.js";
import { all, first, insert, inVenue, update } from "../db/rows.js";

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

// A note belongs to a venue through its card.
async function getNote(ctx, id) {
	const notes = inVenue(ctx, "guests").innerJoin("guestNotes", "guestNotes.guestId", "guests.id");
	return found(await first(notes.selectAll("guestNotes").where("guestNotes.id", "=", id)), "note");
}

const logged = ({ kind, text }) => ({ noteKind: kind, note: text });

export const correctNote = (ctx, id, wanted) =>
	write(ctx, async (ctx) => {
		const note = await getNote(ctx, id);
		const changes = differences(note, wanted);
		if (isEmpty(changes)) return written(note);
		await update(ctx.db, "guestNotes", id, changes);
		const [before, after] = [note, changes].map(logged);
		ctx.log({ action: "correctNote", entity: "guest", id: note.guestId, before, after });
		return written({ ...note, ...changes });
	});

export const removeNote = (ctx, id) =>
	write(ctx, async (ctx) => {
		const note = await getNote(ctx, id);
		await ctx.db.deleteFrom("guestNotes").where("id", "=", id).execute();
		const [before, after] = [note, { kind: null, text: null }].map(logged);
		ctx.log({ action: "removeNote", entity: "guest", id: note.guestId, before, after });
	});
