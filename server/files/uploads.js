// What the routes that take a file share. Their declarations say `upload: true`.
import { choiceField, LIMITS } from "@reservation-book/rules";
import { z } from "zod";
import { listOf, number, record, text, texts } from "../base/shapes.js";
import { sendError } from "../http/errors.js";
import { allowSlowUpload } from "../http/slowSenders.js";
import { tooLarge } from "./refusals.js";

export const UPLOAD_TYPE = "application/octet-stream";

/** Lets the routes of one Fastify scope take a file's bytes. */
export function acceptUploads(scope) {
	// curl and browsers label a file in their own ways, and its bytes say what it is.
	scope.removeAllContentTypeParsers();
	scope.addContentTypeParser("*", { parseAs: "buffer" }, (request, bytes, done) => done(null, bytes));
	scope.addHook("onRoute", (route) => void (route.bodyLimit = LIMITS.fileBytes));
	scope.addHook("preParsing", allowSlowUpload);
	scope.setErrorHandler((error, request, reply) => {
		if (error.statusCode !== 413) return sendError(error, request, reply);
		// Closed while it is still sending, a client sees a broken pipe and never the limit.
		reply.removeHeader("connection");
		return sendError(tooLarge(), request, reply);
	});
}

/** The query's fields that say how to read a file. */
export function readingParams({ fields }) {
	const names = Object.keys(fields);
	const pair = `(${names.join("|")}):\\d{0,3}`;
	const message = `Give columns as field:number, counted from 0, with commas between. The fields are ${names.join(", ")}.`;
	const asPair = ([field, column]) => [field, column ? Number(column) : null];
	return {
		dateOrder: choiceField(["dmy", "mdy"]).optional(),
		sheet: z.string("Give one sheet's name.").optional(),
		columns: z
			.string(message)
			.regex(new RegExp(`^${pair}(,${pair})*$`), message)
			.transform((list) => list.split(",").map((item) => asPair(item.split(":"))))
			.optional(),
	};
}

/** How a file was understood. */
export const READING = record({
	sheet: text,
	sheets: texts,
	headerRow: number,
	columns: listOf(record({ title: text, field: text, examples: texts })),
	dateOrder: text,
	rowCount: number,
});
