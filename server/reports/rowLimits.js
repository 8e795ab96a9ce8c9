// The formats that are built whole in memory hold a limited number of rows.
import { LIMITS, withThousands } from "@reservation-book/rules";
import { sql } from "kysely";
import { invalid } from "../base/refusals.js";
import { first } from "../db/rows.js";

const LIMITED = {
	pdf: { name: "A PDF", most: LIMITS.pdfRows },
	xlsx: { name: "An Excel file", most: LIMITS.excelRows },
};

function refuse(format, has, narrower) {
	const { name, most } = LIMITED[format];
	throw invalid(
		"format",
		`${name} holds at most ${withThousands(most)} rows, and ${has}. Use CSV${narrower}.`,
	);
}

export function assertRowsFit(format, count) {
	if (count > LIMITED[format].most) refuse(format, "this one has more", "");
}

const ADVICE = { period: " or a shorter period", list: " or a narrower filter" };

/** Refuses before any row is read. `subject` is "period" or "list". */
export async function assertQueryFits(format, query, subject) {
	if (!LIMITED[format]) return;
	const { count } = await first(query.select(sql`count(*)`.as("count")));
	if (count > LIMITED[format].most)
		refuse(format, `this ${subject} has ${withThousands(count)}`, ADVICE[subject]);
}
