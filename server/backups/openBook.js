import { Migrator } from "kysely";
import { connect } from "../db/connect.js";
import { HOW_TO_RESTORE } from "../db/failures.js";
import { migrate, MIGRATIONS } from "../db/migrate.js";
import { IN_MEMORY } from "../db/sqlite.js";
import { createBackups } from "./automatic.js";
import { backupsIn } from "./folder.js";

function newBookNotice({ database, backups }) {
	const [last] = backupsIn(backups.folder);
	return [
		`Created a new, empty book in ${database.file ?? "the PostgreSQL database"}.`,
		`If you expected your bookings, stop the server and check ${database.file ? "DATA_DIR and its disk" : "DATABASE_URL"}.`,
		last && `An earlier book left the backup ${last.file}. ${HOW_TO_RESTORE}`,
	]
		.filter(Boolean)
		.join("\n");
}

/** Connects and migrates: after a backup if there is data, and with a notice if there is none. */
export async function openBook(settings, { migrations = MIGRATIONS, output = console } = {}) {
	const db = await connect(settings.database);
	try {
		const known = await new Migrator({
			db,
			provider: { getMigrations: async () => migrations },
		}).getMigrations();
		const pending = known.filter(({ executedAt }) => !executedAt);
		const isNew = pending.length === known.length;
		if (pending.length > 0 && !isNew)
			await createBackups({ db, settings, output }).beforeMigration(pending[0].name);
		await migrate(db, migrations);
		if (isNew && settings.database.file !== IN_MEMORY) output.log(newBookNotice(settings));
		return db;
	} catch (error) {
		await db.destroy();
		throw error;
	}
}
