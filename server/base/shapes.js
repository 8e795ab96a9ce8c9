// A reply gives the fields that its shape names and no others, so a new column is private until it is named.
// A shape has a JSON `schema`, and `reader(forManager)` gives the function that makes a reply of a value.
import { isManager, toIso } from "@reservation-book/rules";

const plain = (schema) => ({ schema, reader: () => null });

export const text = plain({ type: "string" });
export const number = plain({ type: "number" });
export const flag = plain({ type: "boolean" });
export const instant = { schema: { type: "string", format: "date-time" }, reader: () => toIso };

/** An object whose keys are data, passed as it is. */
export const documentOf = (description) => plain({ type: "object", additionalProperties: true, description });

/** A field that some replies leave out. */
export const optional = (shape) => ({ ...shape, isOptional: true });

/** A field that is worked out from the rest of its record. */
export const derived = (shape, derive) => ({ ...shape, derive });

export const listOf = (item) => ({
	schema: { type: "array", items: item.schema },
	reader(forManager) {
		const read = item.reader(forManager);
		return read && ((items) => items.map(read));
	},
});

export const texts = listOf(text);

function missing(name) {
	throw new Error(`A reply lacks its field ${name}`);
}

// Written out as one object literal, since a loop over the names would slow a day's list.
function compile(fields, forManager) {
	const readers = Object.values(fields).map((shape) => shape.derive ?? shape.reader(forManager));
	const lines = Object.entries(fields).map(([name, { isOptional, derive }], at) => {
		if (derive) return `${name}: readers[${at}](record)`;
		const absent = isOptional ? "undefined" : `missing("${name}")`;
		const present = readers[at] ? `value === null ? null : readers[${at}](value)` : "value";
		return `${name}: (value = record.${name}) === undefined ? ${absent} : ${present}`;
	});
	return new Function("readers", "missing", `return (record) => { let value; return { ${lines} }; }`)(
		readers,
		missing,
	);
}

/** `managerFields` are given only to managers and owners. Any field may be null. */
export function record(fields, managerFields = {}) {
	const everyField = { ...fields, ...managerFields };
	const describe = ([name, { schema }]) => [
		name,
		{ ...schema, nullable: true, ...(name in managerFields && { "x-access": "manager" }) },
	];
	const readers = [];
	return {
		schema: {
			type: "object",
			properties: Object.fromEntries(Object.entries(everyField).map(describe)),
			additionalProperties: false,
		},
		reader: (forManager) =>
			(readers[Number(forManager)] ??= compile(forManager ? everyField : fields, forManager)),
		extend: (more, moreForManagers) =>
			record({ ...fields, ...more }, { ...managerFields, ...moreForManagers }),
	};
}

export const pagedList = (item) => record({ items: listOf(item), next: text });

/** `value` as the caller may see it. */
export const present = ({ staff }, shape, value) => shape.reader(isManager(staff?.role))(value);
