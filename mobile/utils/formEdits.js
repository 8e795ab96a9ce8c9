// What someone has changed in a form, against the values that it was given.

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const isGroup = (value) => value?.constructor === Object;

/** Those of `values` whose field in `typed` differs from `given`. */
export const editedOf = (values, typed, given) =>
	Object.fromEntries(Object.entries(values).filter(([name]) => !isSame(typed[name], given[name])));

/** `latest`, with the edits on top. A group such as the week goes field by field, and a list is one value. */
export function withEditsKept(latest, typed, given) {
	if (![latest, typed, given].every(isGroup)) return isSame(typed, given) ? latest : typed;
	return Object.fromEntries(
		Object.keys(latest).map((name) => [name, withEditsKept(latest[name], typed[name], given[name])]),
	);
}

/** The record that a form was opened on, as the server now has it. A new or removed one stays as it is. */
export const latestOf = (opened, records) => records.find(({ id }) => id === opened.id) ?? opened;
