// Turns the activity log's rows into sentences.
import { t } from "../src/config/i18n";
import { formatDate, formatMoment } from "./format";

const WORDED = { status: "status", source: "source", role: "role", shape: "shape", type: "reportType" };
// These say nothing to a reader, or repeat another field.
const UNSAID = [
	"id",
	"reservationId",
	"accountId",
	"invitedBy",
	"expiresAt",
	"serviceDate",
	"addedAt",
	"sortOrder",
	"state",
];
const GROUPED = { x: "position", y: "position", w: "size", h: "size" };

function valueText(field, value, { venue, halls, tableLabels, partnerName }) {
	if (value === null) return t("change.none");
	if (typeof value === "boolean") return value ? t("change.yes") : t("change.no");
	if (field in WORDED) return t(`${WORDED[field]}.${value}`);
	if (field.endsWith("At")) return formatMoment(value, venue);
	if (field === "from" || field === "to") return formatDate(value);
	if (field === "tableIds") return tableLabels(value);
	if (field === "partnerId") return partnerName(value);
	if (field === "hallId") return halls.find(({ id }) => id === value)?.name ?? t("table.removed");
	return String(value);
}

/** A line for each changed field. Personal fields are logged by name only, and read "changed". */
export function describeChanges({ action, entity, changes }, venueData) {
	if (action === "delete" || entity === "call") return [];
	const isFirstValue = ["create", "export"].includes(action);
	const lines = Object.entries(changes).flatMap(([field, change]) => {
		const hasValues = "to" in change && field !== "hours";
		if (UNSAID.includes(field) || (isFirstValue && !hasValues)) return [];
		const name = t(`field.${GROUPED[field] ?? field}`);
		if (!hasValues) return t("change.unsaid", { name });
		const [from, to] = [change.from, change.to].map((value) => valueText(field, value, venueData));
		return isFirstValue ? `${name}: ${to}` : `${name}: ${from} → ${to}`;
	});
	return [...new Set(lines)];
}

export function describeAction({ action, entity, staffId, subject, changes }, staffName) {
	const outsider = entity === "call" ? t("activity.line") : t("activity.online");
	const who = staffId ? (staffName(staffId) ?? t("activity.someone")) : outsider;
	const name = subject ?? changes.name?.from ?? changes.name?.to;
	const what = name
		? t(`entity.${entity}_named`, { name, defaultValue: t(`entity.${entity}`) })
		: t(`entity.${entity}`);
	const verb =
		action === "status" && entity === "reservation"
			? changes.status.to
			: action === "status"
				? changes.state.to
				: action;
	return t(`activity.did.${verb}`, { who, what });
}
