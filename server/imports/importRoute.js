import { choiceField } from "@reservation-book/rules";
import { z } from "zod";
import { documentOf, listOf, number, record, text, texts } from "../base/shapes.js";
import { READING, readingParams } from "../files/uploads.js";

const IMPORTED = record({
	added: number,
	updated: number,
	unchanged: number,
	rejected: listOf(record({ row: number, message: text, cells: texts })),
	samples: listOf(record({ row: number, values: documentOf("Each field as it was read") })),
	reading: READING,
});

// `?dryRun` with no value must not import for real.
const dryRun = choiceField(["true", "1", "", "false", "0"])
	.transform((word) => !["false", "0"].includes(word))
	.optional();

/** The part of a route's declaration that every import has. */
export const importRoute = (layout) => ({
	access: "manager",
	upload: true,
	query: z.object({ dryRun, ...readingParams(layout) }),
	reply: IMPORTED,
});
