import {
	LIST_STATUSES,
	NOTE_KINDS,
	ROLES,
	SOURCES,
	STATUSES,
	TABLE_SHAPES,
	WEEKDAYS,
} from "@reservation-book/rules";
import { getI18n } from "react-i18next";
import { IMPORT_FIELDS } from "../components/imports/importKinds";
import { MENU } from "../constants/menu";
import { TAG_COLORS } from "../constants/tokens";
import { t } from "../src/config/i18n";
import { takeMissing } from "./support/missing";
import { foundInCode } from "./support/sources";

const PANES = ["venue", "tags", "staff", "online", "line", "activity", "partners", "import"];
const NAMED_ENTITIES = [
	"reservation",
	"waitEntry",
	"guest",
	"partner",
	"staff",
	"invite",
	"hall",
	"table",
	"tag",
];
const MOVES = STATUSES.filter((status) => status !== "pending");

/** The values that each computed key can take, with `*` for the computed part. */
const COMPUTED = {
	"choice.part.*": ["early", "day", "evening"],
	"activity.did.*": [
		"create",
		"edit",
		"delete",
		"reopen",
		"unseat",
		"seen",
		"note",
		"correctNote",
		"removeNote",
		"export",
		"take",
		...MOVES,
	],
	"booking.conflict.*": ["stale", "duplicate"],
	"booking.time.*": ["unreadable", "skipped"],
	"callState.*": ["ringing", "ended", "missed"],
	"color.*": Object.keys(TAG_COLORS),
	"direction.*": ["in", "out"],
	"entity.*": [...NAMED_ENTITIES, "venue", "report", "call", "line"],
	"entity.*_named": NAMED_ENTITIES,
	...Object.fromEntries(
		["name", "title", "hint", "choose", "run"].map((text) => [
			`imports.*.${text}`,
			Object.keys(IMPORT_FIELDS),
		]),
	),
	"imports.fields.*": Object.values(IMPORT_FIELDS).flat(),
	"list.*": LIST_STATUSES,
	"moves.*": MOVES,
	"noteKind.*": NOTE_KINDS,
	"outcome.*": ["bookings", "came", "noShows", "cancelled", "unresolved", "covers"],
	"period.*": ["today", "week", "thisMonth", "lastMonth", "custom", "from", "to"],
	"reopen.*": ["confirmed", "seated"],
	"report.*": ["added", "changed", "removed"],
	"reportType.*": ["partner", "partners", "venue"],
	"role.*": ROLES,
	"screens.*": MENU.map(({ screen }) => screen),
	"settings.*.hint": PANES,
	"settings.*.title": PANES,
	"shape.*": TABLE_SHAPES,
	"source.*": SOURCES,
	"statement.*.done": ["sentOn", "paidOn"],
	"statement.*.label": ["sentOn", "paidOn"],
	"statement.*.mark": ["sentOn", "paidOn"],
	"statement.*.undo": ["sentOn", "paidOn"],
	"statementState.*": ["open", "closed", "sent", "paid", "changed"],
	"status.*": STATUSES,
	"tableState.*": ["free", "soon", "seated", "late", "over", "blocked"],
	"tableStateShort.*": ["free", "soon", "seated", "late", "over", "blocked"],
	"warning.*": [
		"below_min_seats",
		"in_past",
		"off_step",
		"outside_hours",
		"blocked",
		"blacklisted",
		"duplicate_partner_ref",
	],
	"weekday.*": WEEKDAYS,
};

// The activity log's rows decide these, so only a test that shows such a row can check them.
const FROM_THE_LOG = ["field.*", "*.*"];

// A key that names a group of texts is no text.
const isText = (key) =>
	[key, `${key}_other`].some((form) => typeof getI18n().getResource("en", "translation", form) === "string");

test("every text that the code names exists", () => {
	const named = foundInCode(/\b(?:t|translate)\(\s*"([\w.]+)"/g);
	expect(named.length).toBeGreaterThan(200);
	expect(named.filter((key) => !isText(key))).toEqual([]);
});

test("every computed key in the code has its values listed here", () => {
	const patterns = foundInCode(/\b(?:t|translate)\(\s*`([^`]+)`/g).map((key) =>
		key.replace(/\$\{.*?\}/g, "*"),
	);
	expect(patterns.length).toBeGreaterThan(30);
	expect(patterns.filter((pattern) => !(pattern in COMPUTED) && !FROM_THE_LOG.includes(pattern))).toEqual([]);
});

test("every value of a computed key has a text", () => {
	const keys = Object.entries(COMPUTED).flatMap(([pattern, values]) =>
		values.map((value) => pattern.replace("*", value)),
	);
	expect(keys.filter((key) => !isText(key))).toEqual([]);
});

test("a missing text is reported, unless the caller gave one to use instead", () => {
	expect(t("status.nowhere")).toBe("status.nowhere");
	expect(t("status.elsewhere", { defaultValue: "Elsewhere" })).toBe("Elsewhere");
	expect(takeMissing()).toEqual(["Missing text: status.nowhere"]);
});
