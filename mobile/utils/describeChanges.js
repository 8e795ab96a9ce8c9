// Turns the activity log's rows into sentences.
import { formatMoney, formatPhone } from "@reservation-book/rules";
import { t } from "../src/config/i18n";
import { nameBlocked } from "./blocks";
import { formatDate, formatMoment } from "./format";

const WORDED = {
	status: "status",
	source: "source",
	role: "role",
	shape: "shape",
	type: "reportType",
	listStatus: "list",
	noteKind: "noteKind",
};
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
	"otherId",
	"consentBy",
];
// Nothing else names these once they are gone.
const SAID_WHEN_REMOVED = ["terms", "block"];
const TOO_LONG_TO_SAY = ["hours", "specialDays"];
const PHONES = ["phone", "phones"];
const DATES = ["from", "to", "sentOn", "paidOn"];
const IN_STATEMENT_NAME = ["partnerId", "number"];
const GROUPED = { x: "position", y: "position", w: "size", h: "size", consentAt: "adConsent" };

function valueText(field, value, currency, { venue, halls, tableLabels, partnerName }) {
	if (field === "replacedBy") return value ? t("change.yes") : t("change.no");
	if (value === undefined) return t("change.erased");
	if (value === null || value.length === 0) return t("change.none");
	if (PHONES.includes(field))
		return [value]
			.flat()
			.map((phone) => formatPhone(phone))
			.join(", ");
	if (typeof value === "boolean") return value ? t("change.yes") : t("change.no");
	if (currency) return formatMoney(value, currency);
	if (field === "percent") return `${value}%`;
	if (field in WORDED) return t(`${WORDED[field]}.${value}`);
	if (field.endsWith("At")) return formatMoment(value, venue);
	if (DATES.includes(field)) return formatDate(value);
	if (field === "tableIds") return tableLabels(value);
	if (field === "partnerId") return partnerName(value);
	if (field === "hallId") return halls.find(({ id }) => id === value)?.name ?? t("table.removed");
	return String(value);
}

/** A line for each changed field. One with no values, such as a deleted guest's, reads "changed". */
export function describeChanges({ action, entity, changes }, venueData) {
	if (entity === "call" || (action === "delete" && !SAID_WHEN_REMOVED.includes(entity))) return [];
	const isRemoval = ["delete", "removeNote"].includes(action);
	const isOneValue = isRemoval || ["create", "export"].includes(action);
	const lines = Object.entries(changes).flatMap(([field, change]) => {
		const hasValues = "to" in change && !TOO_LONG_TO_SAY.includes(field);
		const value = isRemoval ? change.from : change.to;
		if (UNSAID.includes(field) || (isOneValue && !hasValues)) return [];
		if (entity === "statement" && IN_STATEMENT_NAME.includes(field)) return [];
		if (isOneValue && entity === "terms" && !value) return [];
		if (entity === "block" && field === "tableIds") return nameBlocked(value, venueData);
		const name = t(`field.${GROUPED[field] ?? field}`);
		if (!hasValues) return t("change.unsaid", { name });
		const text = (shown) => valueText(field, shown, change.currency, venueData);
		// Corrected terms are named by their date.
		if (isOneValue || (field === "from" && change.from === null)) return `${name}: ${text(value)}`;
		return `${name}: ${text(change.from)} → ${text(value)}`;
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
	if (entity === "block") return t(`activity.did.${action === "create" ? "block" : "lift"}`, { who });
	if (entity === "statement" && action === "create") return t("activity.did.close", { who, what });
	if (entity === "statement" && action === "delete") return t("activity.did.withdraw", { who, what });
	return t(`activity.did.${verb}`, { who, what });
}
