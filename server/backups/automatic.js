// The backups that the server takes unasked.
import { once } from "node:events";
import fs from "node:fs";
import { Worker } from "node:worker_threads";
import { DAY, HOUR, MINUTE } from "@reservation-book/rules";
import { adapterOf } from "../db/connect.js";
import { backupsIn, PARTIAL } from "./folder.js";

const KEPT = 14;
const DAILY = "daily";
const OVERDUE_MS = DAY + 2 * HOUR;
const RETRY_MS = 15 * MINUTE;

function prune(folder, newest) {
	const older = backupsIn(folder).filter(({ file, occasion }) => occasion && file !== newest.file);
	// A server that keeps failing at one migration must not push out every daily backup.
	const repeats = older.filter(({ occasion }) => occasion !== DAILY && occasion === newest.occasion);
	const surplus = older.filter((backup) => !repeats.includes(backup)).slice(KEPT - 1);
	// A process that started together with this one keeps its own.
	const staleRepeats = repeats.filter(({ at }) => at < newest.at - MINUTE);
	const abandoned = backupsIn(folder, PARTIAL).filter(({ at }) => at < newest.at - HOUR);
	for (const { file } of [...staleRepeats, ...surplus, ...abandoned]) fs.rmSync(file, { force: true });
}

export function createBackups({ db, settings, clock = Date.now, output = console }) {
	const { folder, isAutomatic } = settings.backups;
	let failedAt = null;
	let running = null;
	let timer;

	// One that is dated in the future, by a clock that was wrong, says nothing about today.
	const madeSoFar = () => (folder ? backupsIn(folder).filter(({ at }) => at <= clock()) : []);
	const isWithin = (span, instant) => instant <= clock() && clock() - instant < span;
	const hasVenue = () => db.selectFrom("venues").select("id").limit(1).executeTakeFirst();

	async function take(occasion) {
		const workerData = { location: settings.database, folder, at: clock(), occasion };
		const worker = new Worker(new URL("worker.js", import.meta.url), { workerData });
		const [{ file, summary, failure }] = await once(worker, "message");
		if (failure) {
			const error = Object.assign(new Error(failure.message), failure);
			if (failure.isOfSource) adapterOf(db).health.noteFailure(error);
			throw error;
		}
		output.log(summary);
		prune(folder, { file, at: workerData.at, occasion });
	}

	async function takeDailyIfDue() {
		if (!isAutomatic || (failedAt && isWithin(RETRY_MS, failedAt))) return;
		try {
			const isDone = madeSoFar().some(({ at, occasion }) => occasion && isWithin(DAY, at));
			if (!isDone && (await hasVenue())) await take(DAILY);
			failedAt = null;
		} catch (error) {
			failedAt = clock();
			output.error(`The daily backup into ${folder} failed: ${error.message}`);
		}
	}

	const runDue = () => (running ??= takeDailyIfDue().finally(() => (running = null)));

	return {
		runDue,

		async beforeMigration(name) {
			if (!isAutomatic || !(await hasVenue())) return;
			await take(`before-${name}`).catch((error) => {
				throw new Error(
					`The database was not upgraded, because its backup into ${folder} failed: ${error.message}`,
				);
			});
		},

		start() {
			timer = setInterval(runDue, MINUTE).unref();
			runDue();
		},

		async stop() {
			clearInterval(timer);
			await running;
		},

		status() {
			const [last] = madeSoFar();
			return {
				isAutomatic,
				keptDays: isAutomatic ? KEPT : null,
				lastAt: last?.at ?? null,
				isOverdue: last ? !isWithin(OVERDUE_MS, last.at) : failedAt !== null,
			};
		},
	};
}
