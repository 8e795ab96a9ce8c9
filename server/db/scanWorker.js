// Reads every page of a SQLite file, off the main thread and past the server's cache.
import { parentPort, workerData } from "node:worker_threads";
import Database from "better-sqlite3";
import { assertIntact } from "./failures.js";

const startedAt = performance.now();
let database, failure;
try {
	database = new Database(workerData, { readonly: true });
	assertIntact(database.pragma("quick_check(1)", { simple: true }));
} catch ({ code, message }) {
	failure = { code, message };
}
database?.close();
parentPort.postMessage({ failure, tookMs: performance.now() - startedAt });
