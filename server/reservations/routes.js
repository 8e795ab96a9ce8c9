import {
	advanceSchema,
	asPeriod,
	bookingCreateSchema,
	bookingEditSchema,
	choiceField,
	dateField,
	declineSchema,
	durationField,
	idField,
	optionalLineField,
	partySizeField,
	reopenSchema,
	seenSchema,
	settleSchema,
	SOURCES,
	statusChangeSchema,
	STATUSES,
	swapSchema,
	typedNumber,
	unseatSchema,
} from "@reservation-book/rules";
import { z } from "zod";
import { instant, listOf, number, pagedList, record, text, texts } from "../base/shapes.js";
import { withGuest, withGuests } from "../cards/facts.js";
import { wholeList } from "../db/paging.js";
import { cursorParam, flagParam } from "../http/queries.js";
import { created } from "../http/router.js";
import { bookingsAround } from "./active.js";
import { openSlots } from "./availability.js";
import { createBooking } from "./create.js";
import { editBooking } from "./edit.js";
import { declineRequests, listInbox } from "./inbox.js";
import { countByDay, getBooking, listBookings } from "./lists.js";
import { BOOKING_WITH_GUEST, BOOKING_WITH_HISTORY, BOOKING_WITH_NOTES, SAVED_BOOKING } from "./replies.js";
import { unseatBooking } from "./seat.js";
import { advanceBooking, changeStatus, markSeen, reopenBooking, settleBooking } from "./status.js";
import { swapTables } from "./swap.js";

const listFilters = z.object({
	from: dateField,
	to: dateField,
	source: choiceField(SOURCES),
	status: choiceField(STATUSES),
	partnerId: idField,
	partnerRef: optionalLineField,
	guestId: idField,
	q: optionalLineField,
	unseen: flagParam,
	cursor: cursorParam,
});

const showingGuest = (run) => async (ctx, input) => withGuest(ctx, await run(ctx, input));

export default [
	{
		route: "GET /reservations",
		summary: "Bookings of a period, of a guest, matching a search, or not yet seen",
		access: "staff",
		polled: true,
		query: asPeriod(listFilters.partial()),
		reply: pagedList(BOOKING_WITH_GUEST),
		run: (ctx, { query }) => listBookings(ctx, query),
	},
	{
		route: "GET /reservations/counts",
		summary: "Bookings per day, without cancelled ones and no-shows",
		access: "staff",
		polled: true,
		query: asPeriod(z.object({ from: dateField, to: dateField }), 1),
		reply: pagedList(record({ date: text, bookings: number })),
		run: async (ctx, { query }) => wholeList(await countByDay(ctx, query)),
	},
	{
		route: "GET /reservations/around",
		summary: "The active bookings that could stand in the way on a date",
		access: "staff",
		polled: true,
		query: z.object({ date: dateField }),
		reply: pagedList(BOOKING_WITH_GUEST),
		run: async (ctx, { query }) => wholeList(await withGuests(ctx, await bookingsAround(ctx, query.date))),
	},
	{
		route: "GET /reservations/inbox",
		summary: "Online requests that are pending or not yet seen, on any date",
		access: "staff",
		polled: true,
		reply: pagedList(BOOKING_WITH_NOTES),
		run: async (ctx) => wholeList(await withGuests(ctx, await listInbox(ctx))),
	},
	{
		route: "POST /reservations/decline",
		summary: "Cancel several online requests, passing over any that is no longer pending as it was",
		access: "staff",
		body: declineSchema,
		reply: record({ declined: listOf(BOOKING_WITH_GUEST), skipped: listOf(BOOKING_WITH_GUEST) }),
		async run(ctx, { body }) {
			const { declined, skipped } = await declineRequests(ctx, body.requests);
			return { declined: await withGuests(ctx, declined), skipped: await withGuests(ctx, skipped) };
		},
	},
	{
		route: "GET /reservations/:id",
		summary: "One booking; for a manager, with its history",
		access: "staff",
		reply: BOOKING_WITH_HISTORY,
		run: showingGuest((ctx, { id }) => getBooking(ctx, id)),
	},
	{
		route: "POST /reservations",
		summary: "Take a booking, or seat a party now",
		access: "staff",
		body: bookingCreateSchema,
		reply: SAVED_BOOKING,
		async run(ctx, { body }) {
			const { booking, isNew } = await createBooking(ctx, body);
			return created(await withGuest(ctx, booking), isNew);
		},
	},
	{
		route: "PATCH /reservations/:id",
		summary: "Edit or move a booking, or correct its attribution",
		access: "staff",
		body: bookingEditSchema,
		reply: SAVED_BOOKING,
		run: showingGuest((ctx, { id, body }) => editBooking(ctx, id, body)),
	},
	{
		route: "POST /reservations/:id/status",
		summary: "Confirm, seat, finish, cancel or record a no-show",
		access: "staff",
		body: statusChangeSchema,
		reply: BOOKING_WITH_GUEST,
		run: showingGuest((ctx, { id, body }) => changeStatus(ctx, id, body)),
	},
	{
		route: "POST /reservations/:id/advance",
		summary: "Take a booking to a status through each step on the way, all or none",
		access: "staff",
		body: advanceSchema,
		reply: BOOKING_WITH_GUEST,
		run: showingGuest((ctx, { id, body }) => advanceBooking(ctx, id, body)),
	},
	{
		route: "POST /reservations/:id/unseat",
		summary: "Undo Seat within ten minutes, back to the booked time",
		access: "staff",
		body: unseatSchema,
		reply: BOOKING_WITH_GUEST,
		run: showingGuest((ctx, { id, body }) => unseatBooking(ctx, id, body?.tableIds)),
	},
	{
		route: "POST /reservations/:id/swap",
		summary: "Exchange two bookings' tables, both or neither",
		access: "staff",
		body: swapSchema,
		reply: SAVED_BOOKING.extend({ swappedWith: SAVED_BOOKING }),
		async run(ctx, { id, body }) {
			const swapped = await swapTables(ctx, id, body);
			const [booking, swappedWith] = await withGuests(ctx, [swapped, swapped.swappedWith]);
			return { ...booking, swappedWith };
		},
	},
	{
		route: "POST /reservations/:id/settle",
		summary: "Record that an unclosed booking came, was a no-show or was cancelled",
		access: "staff",
		body: settleSchema,
		reply: BOOKING_WITH_GUEST,
		run: showingGuest((ctx, { id, body }) => settleBooking(ctx, id, body)),
	},
	{
		route: "POST /reservations/:id/reopen",
		summary: "Reopen a finished, cancelled or no-show booking",
		access: "manager",
		body: reopenSchema,
		reply: BOOKING_WITH_GUEST,
		run: showingGuest((ctx, { id, body }) => reopenBooking(ctx, id, body)),
	},
	{
		route: "POST /reservations/:id/seen",
		summary: "Note that staff have opened a booking",
		access: "staff",
		body: seenSchema,
		reply: BOOKING_WITH_GUEST,
		run: showingGuest((ctx, { id, body }) => markSeen(ctx, id, body?.version)),
	},
	{
		route: "GET /availability",
		summary: "Each slot that has room, with its best tables",
		access: "staff",
		query: z.object({
			date: dateField,
			partySize: typedNumber(partySizeField),
			durationMin: typedNumber(durationField).optional(),
		}),
		reply: pagedList(record({ startAt: instant, tableIds: texts })),
		run: async (ctx, { query }) => wholeList(await openSlots(ctx, query)),
	},
];
