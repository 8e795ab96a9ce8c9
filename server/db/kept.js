import { LruMap } from "toad-cache";
import { adapterOf } from "./connect.js";

/** A function from a database to its own bounded cache. Whoever reads an entry checks that it is current. */
export function keptPerDatabase(most) {
	const caches = new WeakMap();
	return (db) => {
		const adapter = adapterOf(db);
		if (!caches.has(adapter)) caches.set(adapter, new LruMap(most));
		return caches.get(adapter);
	};
}
