// What a partner was told about each booking, as a list of values. It holds nothing personal.

// Only ever add at the end: the first release's rows stop after the status.
const FIELDS = [
	"id",
	"date",
	"time",
	"partySize",
	"covers",
	"status",
	"partnerRef",
	"outcome",
	"billAmount",
	"amount",
	"currency",
];
const [AMOUNT, CURRENCY] = [FIELDS.indexOf("amount"), FIELDS.indexOf("currency")];

export const snapshotRow = (row) => FIELDS.map((field) => row[field]);

export const lacksReference = (values) => values.length <= FIELDS.indexOf("partnerRef");

/** The report's row again, with null for what its release did not remember. */
export const rowAsSent = (values) =>
	Object.fromEntries(FIELDS.map((field, at) => [field, values[at] ?? null]));

// A partner's first terms turn every earlier amount from null to 0, which tells it nothing new.
function toldAt(values, at) {
	if (at === AMOUNT) return values[at] ?? 0;
	return at === CURRENCY && !values[AMOUNT] ? null : values[at];
}

const isUnchanged = (sent, current) => sent.every((_, at) => toldAt(sent, at) === toldAt(current, at));

export function compareSnapshots(sent, current) {
	const byId = (rows) => new Map(rows.map((row) => [row[0], row]));
	const [then, now] = [byId(sent), byId(current)];
	return {
		added: [...now.keys()].filter((id) => !then.has(id)),
		changed: [...now.keys()].filter((id) => then.has(id) && !isUnchanged(then.get(id), now.get(id))),
		removed: [...then.keys()].filter((id) => !now.has(id)),
	};
}
