// Backups on disk. A file has its final name only once it is whole and checked.
import fs from "node:fs";
import path from "node:path";

const BACKUP_NAME =
	/^reservation-book-([\d-]{10}T\d\d)-(\d\d)-(\d\d)-(\d{3})Z(?:-(daily|before-.+))?\.(?:sqlite|dump)$/;

export const stampOf = (instant) => new Date(instant).toISOString().replace(/[:.]/g, "-");

/** `occasion` marks the server's own backups, the only ones that it ever deletes. */
export const backupName = (at, occasion, extension) =>
	`reservation-book-${stampOf(at)}${occasion ? `-${occasion}` : ""}.${extension}`;

function namesIn(folder) {
	try {
		return fs.readdirSync(folder).sort().reverse();
	} catch (error) {
		if (["ENOENT", "ENOTDIR", "EACCES"].includes(error.code)) return [];
		throw error;
	}
}

/** Newest first. With `ending`, the files named like a backup plus that ending. */
export const backupsIn = (folder, ending = "") =>
	namesIn(folder).flatMap((name) => {
		const parts = name.endsWith(ending) && BACKUP_NAME.exec(name.slice(0, name.length - ending.length));
		if (!parts) return [];
		const [, hour, minute, second, millisecond, occasion] = parts;
		const at = Date.parse(`${hour}:${minute}:${second}.${millisecond}Z`);
		return { file: path.join(folder, name), at, occasion };
	});

function sync(file, flags) {
	const descriptor = fs.openSync(file, flags);
	try {
		fs.fsyncSync(descriptor);
	} finally {
		fs.closeSync(descriptor);
	}
}

/** A new name survives a power cut only once its folder is synced. Windows has no such call. */
export const syncFolder = (folder) => process.platform !== "win32" && sync(folder, "r");

export const PARTIAL = ".partial";

/** Has `fill(partial)` write a private file, which becomes `target` only if that succeeds. */
export async function writeWhole(target, fill, beforeRename) {
	const partial = target + PARTIAL;
	fs.writeFileSync(partial, "", { mode: 0o600 });
	try {
		const result = await fill(partial);
		sync(partial, "r+");
		beforeRename?.();
		fs.renameSync(partial, target);
		syncFolder(path.dirname(target));
		return result;
	} finally {
		fs.rmSync(partial, { force: true });
	}
}
