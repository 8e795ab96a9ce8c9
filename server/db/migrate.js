import { Migrator } from "kysely";
import * as firstRelease from "./migrations/001-first-release.js";
import * as signInCodes from "./migrations/002-sign-in-codes.js";

export const MIGRATIONS = {
	"001-first-release": firstRelease,
	"002-sign-in-codes": signInCodes,
};

export async function migrate(db, migrations = MIGRATIONS) {
	const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
	const { error } = await migrator.migrateToLatest();
	if (!error) return;
	if (/previously executed migration .* is missing/.test(error.message)) {
		throw new Error("This database was made by a newer Reservation Book. Upgrade the program to open it.");
	}
	throw error;
}
