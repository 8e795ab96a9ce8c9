import { asPeriod, dateField } from "@reservation-book/rules";
import { z } from "zod";
import { listOf, number, record, text, texts } from "../base/shapes.js";
import { READING, readingParams } from "../files/uploads.js";
import { matchList } from "./match.js";
import { THEIR_LIST } from "./theirList.js";

const THEIRS = record({
	row: number,
	reference: text,
	date: text,
	name: text,
	people: number,
	status: text,
	problems: listOf(record({ field: text, message: text })),
});

const OURS = record({
	id: text,
	partnerRef: text,
	date: text,
	time: text,
	guestName: text,
	people: number,
	outcome: text,
	source: text,
	partner: text,
});

const PAIRS = listOf(record({ theirs: THEIRS, ours: OURS, by: text, differences: texts }));

export default [
	{
		route: "POST /partners/:id/match",
		summary: "Check the partner's own CSV or Excel file against the book. Changes nothing",
		access: "manager",
		upload: true,
		query: asPeriod(z.object({ from: dateField, to: dateField, ...readingParams(THEIR_LIST) })),
		reply: record({
			matched: PAIRS,
			differing: PAIRS,
			onlyOurs: listOf(OURS),
			onlyTheirs: listOf(THEIRS.extend({ repeats: number })),
			reading: READING,
		}),
		run: (ctx, { id, query, body }) => matchList(ctx, id, query, body),
	},
];
