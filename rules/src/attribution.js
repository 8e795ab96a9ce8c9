// Attribution says who sent a booking and how many came. Partners are paid by it.
import { bookingFieldsWhere } from "./bookingFields.js";
import { isManager } from "./rights.js";

export const SOURCES = ["phone", "walkin", "online", "partner"];
export const ATTRIBUTION_FIELDS = bookingFieldsWhere(({ corrected }) => corrected);

/** A partner is named exactly when the source is partner. The broken rule as { field, message }, or null. */
export function partnerProblem({ source, partnerId, partnerRef }) {
	if (source === "partner") return partnerId ? null : { field: "partnerId", message: "Choose the partner." };
	if (partnerId)
		return { field: "partnerId", message: "Only a booking whose source is partner has a partner." };
	if (!partnerRef) return null;
	return { field: "partnerRef", message: "Only a booking whose source is partner has a reference." };
}

/** For a form, which remembers its partner while another source is tried. */
export const withPartnerRule = (schema) =>
	schema.check(({ value, issues }) => {
		const problem = value.source === "partner" && partnerProblem(value);
		if (problem)
			issues.push({
				code: "custom",
				path: [problem.field],
				message: problem.message,
				input: value,
				continue: true,
			});
	});

/** Once a day is over, a hostess only settles its bookings and looks after parties that are still seated. */
export const isDayClosedTo = ({ serviceDate }, { role, today }) => !isManager(role) && serviceDate < today;

/** What looking after a seated party can change. Nobody is paid by these. */
export const SEATED_PARTY_FIELDS = ["tableIds", "endAt", "note", "wishes"];
