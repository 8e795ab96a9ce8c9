// Knows whether the file can take a booking, which a read from the cache does not show.
import { once } from "node:events";
import fs from "node:fs";
import { setTimeout as pause } from "node:timers/promises";
import { Worker } from "node:worker_threads";
import { DISK_IS_FULL, isDamage, isWriteFailure, StorageUnavailable } from "./failures.js";

const ROOM_NEEDED_BYTES = 1024 * 1024;
const SCAN_WAIT_MS = 2000;
// A scan reads the whole file, so it rests this many times as long as it took.
const SCAN_REST = 50;

const TRIAL_WRITE = `create table trial_write as select zeroblob(${ROOM_NEEDED_BYTES}); drop table trial_write`;

export function watchHealth(database, file) {
	let damage = null;
	let hasWriteFailed = false;
	let scan = null;
	let lastScan = { changedAt: null, restsUntil: 0 };

	function noteFailure(error) {
		if (isDamage(error)) damage = error;
		if (isWriteFailure(error)) hasWriteFailed = true;
	}

	async function scanFile(changedAt) {
		const worker = new Worker(new URL("scanWorker.js", import.meta.url), { workerData: file });
		const [{ failure, tookMs }] = await once(worker, "message");
		lastScan = { changedAt, restsUntil: performance.now() + tookMs * SCAN_REST };
		if (failure) noteFailure(Object.assign(new Error(failure.message), failure));
	}

	async function assertUndamaged() {
		const changedAt = fs.statSync(file).ctimeMs;
		if (!damage && changedAt !== lastScan.changedAt && performance.now() >= lastScan.restsUntil) {
			scan ??= scanFile(changedAt).finally(() => (scan = null));
			await Promise.race([scan, pause(SCAN_WAIT_MS, null, { ref: false })]);
		}
		if (damage) throw damage;
	}

	function assertWritable() {
		const { bavail, bsize } = fs.statfsSync(file);
		if (bavail * bsize < ROOM_NEEDED_BYTES) throw new StorageUnavailable(DISK_IS_FULL);
		if (!hasWriteFailed) return;
		database.transaction(() => database.exec(TRIAL_WRITE)).immediate();
		hasWriteFailed = false;
	}

	return { noteFailure, assertUndamaged, assertWritable };
}
