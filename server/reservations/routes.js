import {
	asPeriod,
	bookingCreateSchema,
	bookingEditSchema,
	choiceField,
	dateField,
	durationField,
	idField,
	optionalLineField,
	partySizeField,
	reopenSchema,
	SOURCES,
	statusChangeSchema,
	STATUSES,
	toIso,
	typedNumber,
} from "@reservation-book/rules";
import { z } from "zod";
import { wholeList } from "../db/paging.js";
import { cursorParam, flagParam } from "../http/queries.js";
import { created } from "../http/router.js";
import { openSlots } from "./availability.js";
import { createBooking } from "./create.js";
import { editBooking } from "./edit.js";
import { bookingsAround } from "./holds.js";
import { countByDay, getBooking, listBookings } from "./lists.js";
import { presentBooking } from "./present.js";
import { changeStatus, markSeen, reopenBooking } from "./status.js";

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

export default [
	{
		route: "GET /reservations",
		summary: "Bookings of a period, of a guest, matching a search, or not yet seen",
		access: "staff",
		polled: true,
		query: asPeriod(listFilters.partial()),
		run: (ctx, { query }) => listBookings(ctx, query),
	},
	{
		route: "GET /reservations/counts",
		summary: "Bookings per day, without cancelled ones and no-shows",
		access: "staff",
		polled: true,
		query: asPeriod(z.object({ from: dateField, to: dateField }), 1),
		run: async (ctx, { query }) => wholeList(await countByDay(ctx, query)),
	},
	{
		route: "GET /reservations/around",
		summary: "The active bookings that could stand in the way on a date",
		access: "staff",
		polled: true,
		query: z.object({ date: dateField }),
		run: async (ctx, { query }) => wholeList((await bookingsAround(ctx, query.date)).map(presentBooking)),
	},
	{
		route: "GET /reservations/:id",
		summary: "One booking; for a manager, with its history",
		access: "staff",
		run: (ctx, { id }) => getBooking(ctx, id),
	},
	{
		route: "POST /reservations",
		summary: "Take a booking, or seat a party now",
		access: "staff",
		body: bookingCreateSchema,
		async run(ctx, { body }) {
			const { booking, isNew } = await createBooking(ctx, body);
			return created(booking, isNew);
		},
	},
	{
		route: "PATCH /reservations/:id",
		summary: "Edit or move a booking, or correct its attribution",
		access: "staff",
		body: bookingEditSchema,
		run: (ctx, { id, body }) => editBooking(ctx, id, body),
	},
	{
		route: "POST /reservations/:id/status",
		summary: "Confirm, seat, finish, cancel or record a no-show",
		access: "staff",
		body: statusChangeSchema,
		run: (ctx, { id, body }) => changeStatus(ctx, id, body),
	},
	{
		route: "POST /reservations/:id/reopen",
		summary: "Reopen a finished, cancelled or no-show booking",
		access: "manager",
		body: reopenSchema,
		run: (ctx, { id, body }) => reopenBooking(ctx, id, body),
	},
	{
		route: "POST /reservations/:id/seen",
		summary: "Note that staff have opened a booking",
		access: "staff",
		run: (ctx, { id }) => markSeen(ctx, id),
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
		async run(ctx, { query }) {
			const slots = await openSlots(ctx, query);
			return wholeList(slots.map(({ startAt, tableIds }) => ({ startAt: toIso(startAt), tableIds })));
		},
	},
];
