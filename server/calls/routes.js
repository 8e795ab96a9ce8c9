import { asPeriod, dateField, idField } from "@reservation-book/rules";
import { z } from "zod";
import { flag, number, pagedList, record, text } from "../base/shapes.js";
import { cursorParam } from "../http/queries.js";
import { ARCHIVED_CALL, listCalls } from "./archive.js";
import { connectLine, disconnectLine, receiveCallEvent, takeCall } from "./events.js";
import { callEventSchema } from "./eventSchema.js";
import { getCall, INCOMING_CALL, incomingCalls } from "./incoming.js";

export default [
	{
		route: "PUT /telephony/line",
		summary: "Make a new line secret, shown once",
		access: "manager",
		reply: record({ secret: text }),
		run: connectLine,
	},
	{ route: "DELETE /telephony/line", summary: "Disconnect the line", access: "manager", run: disconnectLine },
	{
		route: "POST /telephony/events",
		summary: "Report a call, with the line's secret as the bearer token or the Basic password",
		access: "line",
		body: callEventSchema,
		run: (ctx, { body }) => receiveCallEvent(ctx, body),
	},
	{
		route: "GET /calls/incoming",
		summary: "The calls to show right now",
		access: "staff",
		reply: pagedList(INCOMING_CALL).extend({ lineConfigured: flag }),
		run: incomingCalls,
	},
	{
		route: "POST /calls/:id/take",
		summary: "Record who handled a call",
		access: "staff",
		reply: INCOMING_CALL,
		async run(ctx, { id }) {
			await takeCall(ctx, id);
			return getCall(ctx, id);
		},
	},
	{
		route: "GET /calls",
		summary: "The call archive, newest first",
		access: "manager",
		polled: true,
		query: asPeriod(
			z.object({ from: dateField, to: dateField, guestId: idField, cursor: cursorParam }).partial(),
		),
		reply: pagedList(ARCHIVED_CALL).extend({ missedCount: number }),
		run: (ctx, { query }) => listCalls(ctx, query),
	},
];
