import { sql } from "kysely";
import { invalid } from "../base/refusals.js";
import { all } from "./rows.js";

const NUMBER_COLUMNS = ["place", "seq", "startAt", "startedAt"];

const fits = (column, value) =>
	NUMBER_COLUMNS.includes(column)
		? Number.isSafeInteger(value)
		: typeof value === "string" && !value.includes("\0");

function readCursor(cursor, columns) {
	const refusal = () =>
		invalid("cursor", "This cursor did not come from this list. Start from its first page.");
	let values;
	try {
		values = JSON.parse(Buffer.from(cursor, "base64url").toString());
	} catch {
		throw refusal();
	}
	if (!Array.isArray(values) || !columns.every((column, at) => fits(column, values[at]))) throw refusal();
	return values.slice(0, columns.length);
}

/** One page in the order of `by`, a list of selected columns that together are unique. */
export async function pageOf(query, { by, direction = "asc", size, cursor }) {
	let page = by.reduce((ordered, column) => ordered.orderBy(column, direction), query).limit(size + 1);
	if (cursor) {
		const beyond = sql.raw(direction === "asc" ? ">" : "<");
		const columns = sql.join(by.map((column) => sql.ref(column)));
		page = page.where(sql`(${columns}) ${beyond} (${sql.join(readCursor(cursor, by))})`);
	}
	return asPage(await all(page), { by, size });
}

/** `rows` holds one more than `size` when there is a next page. */
export function asPage(rows, { by, size }) {
	if (rows.length <= size) return { items: rows, next: null };
	const items = rows.slice(0, size);
	const position = by.map((column) => items.at(-1)[column]);
	return { items, next: Buffer.from(JSON.stringify(position)).toString("base64url") };
}

export const wholeList = (items) => ({ items, next: null });
