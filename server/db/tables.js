// What the code needs to know about each table.
//   noun     how a message names a record that a caller's id stands for
//   entity   its name in the activity log
//   flags    columns stored as 0 or 1
//   json     columns stored as JSON text
import { bookingFieldsWhere } from "@reservation-book/rules";

export const TABLES = {
	activity: { json: ["changes"] },
	blocks: { noun: "block", entity: "block", json: ["tableIds"] },
	calls: { noun: "call", entity: "call", flags: ["guestDeleted"] },
	guests: { noun: "guest", entity: "guest", flags: ["adConsent"] },
	halls: { noun: "hall", entity: "hall", flags: ["active"] },
	invites: { noun: "invite", entity: "invite" },
	partnerFiles: { json: ["snapshot"] },
	partnerTerms: { noun: "set of terms", entity: "terms" },
	partners: { noun: "partner", entity: "partner", flags: ["archived"] },
	reservations: {
		noun: "booking",
		entity: "reservation",
		flags: bookingFieldsWhere(({ type }) => type === "flag"),
		json: bookingFieldsWhere(({ type }) => ["ids", "json"].includes(type)),
	},
	staff: { noun: "staff member", entity: "staff", flags: ["active"] },
	statements: { noun: "statement", entity: "statement", flags: ["withdrawn"], json: ["totals", "settled"] },
	tables: { noun: "table", entity: "table", flags: ["active", "combinable", "online"] },
	tags: { noun: "tag", entity: "tag" },
	venues: { entity: "venue", flags: ["onlineEnabled"], json: ["hours", "specialDays"] },
	waitEntries: { noun: "waiting list entry", entity: "waitEntry" },
};
