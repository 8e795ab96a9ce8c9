// A card's `factsVersion` moves on whenever what its bookings say about the guest may have changed.
// Triggers see to it, so that no way of writing can leave a day's list with an old allergy.
import { sql } from "kysely";
import { isSqlite } from "../connect.js";

const always = () => "true";
const isVisit = (row) => `${row}.status in ('seated', 'finished')`;
const isAllergy = (row) => `${row}.kind = 'allergy'`;

const SOURCES = [
	{ table: "guestTags", columns: `"guestId", "tagId"`, matters: always },
	{ table: "guestNotes", columns: `"guestId", kind, text`, matters: isAllergy },
	{ table: "reservations", columns: `"guestId", status, "arrivedSize", "replacedBy"`, matters: isVisit },
];

const ROWS_OF = { insert: ["new"], update: ["old", "new"], delete: ["old"] };

const TRIGGERS = [
	{
		name: "facts_guests_update",
		event: "update on guests",
		condition: `old."factsVersion" = new."factsVersion"`,
		cards: "new.id",
	},
	...SOURCES.flatMap(({ table, columns, matters }) =>
		Object.entries(ROWS_OF).map(([verb, rows]) => ({
			name: `facts_${table.toLowerCase()}_${verb}`,
			event: `${verb === "update" ? `update of ${columns}` : verb} on "${table}"`,
			condition: rows.map(matters).join(" or "),
			cards: rows.map((row) => `${row}."guestId"`).join(", "),
		})),
	),
];

const moveOn = (cards) => `update guests set "factsVersion" = "factsVersion" + 1 where id in (${cards})`;

const onSqlite = ({ name, event, condition, cards }) => [
	`create trigger ${name} after ${event} when ${condition} begin ${moveOn(cards)}; end`,
];

const onPostgres = ({ name, event, condition, cards }) => [
	`create function ${name}() returns trigger language plpgsql as $$ begin ${moveOn(cards)}; return null; end $$`,
	`create trigger ${name} after ${event} for each row when (${condition}) execute function ${name}()`,
];

export async function up(db) {
	const statements = [
		`alter table guests add column "factsVersion" integer not null default 0`,
		...TRIGGERS.flatMap(isSqlite(db) ? onSqlite : onPostgres),
	];
	for (const statement of statements) await sql.raw(statement).execute(db);
}
