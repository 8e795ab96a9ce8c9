import { Migrator } from "kysely";
import { adapterOf, connect, isSqlite } from "./connect.js";
import * as firstRelease from "./migrations/001-first-release.js";
import * as signInCodes from "./migrations/002-sign-in-codes.js";
import * as partnerMoney from "./migrations/003-partner-money.js";
import * as statements from "./migrations/004-statements.js";
import * as hours from "./migrations/005-hours.js";
import * as blocks from "./migrations/006-blocks.js";
import * as realSeating from "./migrations/007-real-seating.js";
import * as guestDetails from "./migrations/008-guest-details.js";
import * as guestFacts from "./migrations/009-guest-facts.js";
import * as searchKeys from "./migrations/010-search-keys.js";
import * as deletion from "./migrations/011-deletion.js";
import * as privatePages from "./migrations/012-private-pages.js";
import * as onlineRules from "./migrations/013-online-rules.js";
import * as activityNames from "./migrations/014-activity-names.js";
import * as inbox from "./migrations/015-inbox.js";

export const MIGRATIONS = {
	"001-first-release": firstRelease,
	"002-sign-in-codes": signInCodes,
	"003-partner-money": partnerMoney,
	"004-statements": statements,
	"005-hours": hours,
	"006-blocks": blocks,
	"007-real-seating": realSeating,
	"008-guest-details": guestDetails,
	"009-guest-facts": guestFacts,
	"010-search-keys": searchKeys,
	"011-deletion": deletion,
	"012-private-pages": privatePages,
	"013-online-rules": onlineRules,
	"014-activity-names": activityNames,
	"015-inbox": inbox,
};

export async function migrate(db, migrations = MIGRATIONS) {
	// A request's time limits would cut a long migration short.
	const unhurried = isSqlite(db) ? db : await connect({ url: adapterOf(db).url, purpose: "migration" });
	const migrator = new Migrator({ db: unhurried, provider: { getMigrations: async () => migrations } });
	const { error } = await migrator.migrateToLatest();
	if (unhurried !== db) await unhurried.destroy();
	if (!error) return;
	if (/previously executed migration .* is missing/.test(error.message)) {
		throw new Error("This database was made by a newer Reservation Book. Upgrade the program to open it.");
	}
	throw error;
}
