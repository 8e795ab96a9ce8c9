import assert from "node:assert/strict";

/** Checks a refusal's status and code, and the field that it blames. Returns its body. */
export async function refused(pending, status, code, field) {
	const reply = await pending;
	const said = JSON.stringify(reply.body);
	assert.deepEqual([reply.status, reply.body.code], [status, code], `Got ${reply.status} ${said}`);
	assert.ok(reply.body.message, `No message in ${said}`);
	if (field) assert.ok(reply.body.fields?.[field], `${field} is not blamed in ${said}`);
	return reply.body;
}

export const invalid = (pending, field) => refused(pending, 422, "invalid", field);

export const conflict = (pending, code) => refused(pending, 409, code);

export const forbidden = (pending) => refused(pending, 403, "forbidden");

/** Compares only the fields of `expected`. */
export function assertHas(record, expected, message) {
	const found = Object.fromEntries(Object.keys(expected).map((field) => [field, record[field]]));
	assert.deepEqual(found, expected, message);
}

export const pluck = (records, field) => records.map((record) => record[field]);

/** How many of the replies have each status. */
export function countStatuses(replies) {
	const counts = {};
	for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
	return counts;
}
