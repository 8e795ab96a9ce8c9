import { adapterOf } from "./connect.js";

class Slot {
	constructor(name) {
		this.name = name;
	}
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * Builds and compiles a query once, since doing so costs more than SQLite takes to run it.
 * `build(db, slots)` writes `slots.name` where the value of that name goes.
 */
export function prepared(build) {
	const compiledFor = new WeakMap();
	return async (db, values) => {
		const adapter = adapterOf(db);
		if (!compiledFor.has(adapter)) compiledFor.set(adapter, build(db, slots).compile());
		const compiled = compiledFor.get(adapter);
		const parameters = compiled.parameters.map((value) =>
			value instanceof Slot ? values[value.name] : value,
		);
		return (await db.getExecutor().executeQuery({ ...compiled, parameters })).rows;
	};
}
