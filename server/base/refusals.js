import { isManager, readPhone } from "@reservation-book/rules";

/** An answer of no, with a message that a hostess can act on. `details` go into the reply. */
export class Refusal extends Error {
	constructor(status, code, message, details = {}) {
		super(message);
		Object.assign(this, { status, code, details });
	}
}

export const invalid = (field, message) =>
	new Refusal(422, "invalid", message, { fields: { [field]: message } });

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const duplicate = (field, message, details) =>
	conflict("duplicate", message, { fields: { [field]: message }, ...details });

export const forbidden = (message) => new Refusal(403, "forbidden", message);

export function requireManager({ staff }, what = "do this") {
	if (!isManager(staff.role)) throw forbidden(`Only a manager can ${what}.`);
}

export const notFound = (what) => new Refusal(404, "not_found", `This ${what} does not exist.`);

export function found(record, what) {
	if (!record) throw notFound(what);
	return record;
}

/** Turns a rule's { field, message } into a refusal. */
export function refuseIf(problem) {
	if (problem) throw invalid(problem.field, problem.message);
}

/** E.164, or the same null or undefined that was given. */
export function phoneOrRefuse(typed, venue, field = "phone") {
	if (!typed) return typed;
	const { phone, problem } = readPhone(typed, venue.country);
	if (problem) throw invalid(field, problem);
	return phone;
}

export const phonesOrRefuse = (typed, venue) => [
	...new Set(typed.filter(Boolean).map((phone) => phoneOrRefuse(phone, venue, "phones"))),
];
