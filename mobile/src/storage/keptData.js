// Keeps chosen queries on the device, for when the server cannot be reached.
// Each is its own entry, since Android cannot read back an entry over 2 MB.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { DAY } from "@reservation-book/rules";
import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/react-query-persist-client";
import { afterDrawing, queryClient } from "../config/queryClient";
import { addMissingLists, upgradeKept } from "./upgradeKept";

const REWRITE_UNCHANGED_MS = 30_000;
const PREFIX = "kept";

const keptKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));

const persister = createQueryPersister({
	prefix: PREFIX,
	maxAge: 9 * DAY,
	deserialize: (text) => upgradeKept(JSON.parse(text)),
	storage: {
		getItem: (key) => AsyncStorage.getItem(key),
		setItem: (key, value) => AsyncStorage.setItem(key, value),
		removeItem: (key) => AsyncStorage.removeItem(key),
		entries: async () => AsyncStorage.multiGet(await keptKeys()),
	},
});

const lastKept = new WeakMap();

function keep(query) {
	// A sign-out may have wiped it meanwhile.
	if (queryClient.getQueryCache().get(query.queryHash) !== query) return;
	const { data, dataUpdatedAt } = query.state;
	const last = lastKept.get(query);
	if (last?.data === data && dataUpdatedAt - last.dataUpdatedAt < REWRITE_UNCHANGED_MS) return;
	lastKept.set(query, { data, dataUpdatedAt });
	// A full device loses only its offline copy.
	persister.persistQuery(query).catch(() => {});
}

queryClient.getQueryCache().subscribe(({ type, action, query }) => {
	if (type !== "updated" || action.type !== "success" || !query.meta?.isKept) return;
	// Someone is waiting to see what they have just saved, and a busy day takes a while to write.
	if (action.manual) afterDrawing(() => keep(query));
	else keep(query);
});

export async function restoreKeptData() {
	await persister.restoreQueries(queryClient);
	addMissingLists(queryClient);
}

/** Drops the kept days before this one, and their guests' names with them. */
export async function forgetDaysBefore(date) {
	const isOld = (key) => /\d{4}-\d\d-\d\d/.exec(key)?.[0] < date;
	const old = (await keptKeys()).filter(isOld);
	if (old.length > 0) await AsyncStorage.multiRemove(old);
}

/** `spared` is a query that stays in memory. */
export function wipeKeptData(spared) {
	if (spared) queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== spared.queryKey[0] });
	else queryClient.clear();
	return persister.removeQueries();
}
