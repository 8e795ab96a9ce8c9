// What the door should know about a party at a glance, the most needed first.
import { hasArrived, hasBirthdayNear } from "@reservation-book/rules";
import { t } from "../src/config/i18n";
import { formatDay, joinFacts } from "./format";

// Any leap year, so that 29 February can be named.
const formatBirthday = (birthday) => formatDay(`2000-${birthday.slice(-5)}`, "d LLL");

/** A copy kept by an earlier release has no facts. A party with no card has null. */
export const lacksFacts = ({ guest, phone }) => guest === undefined && Boolean(phone);

function warningsOf({ listStatus, allergies }) {
	return [
		listStatus === "black" && { kind: "black", icon: "ban", tone: "error", label: t("list.black") },
		allergies.length > 0 && {
			kind: "allergy",
			icon: "warning",
			tone: "error",
			label: t("marks.allergy", { allergies: allergies.join("; ") }),
		},
	];
}

// A party that has arrived is among its guest's visits already.
function visitsOf({ visits }, party) {
	if (visits <= (hasArrived(party) ? 1 : 0))
		return { kind: "visits", icon: "sparkles", tone: "info", label: t("marks.firstVisit") };
	return {
		kind: "visits",
		icon: "repeat",
		short: t("marks.visitsShort", { visits }),
		label: t("guest.visitCount", { count: visits }),
	};
}

function detailsOf(guest, party, { today, tagsOf }) {
	const { listStatus, birthday, tagIds } = guest;
	return [
		listStatus === "white" && { kind: "white", icon: "star", tone: "success", label: t("list.white") },
		birthday &&
			hasBirthdayNear(birthday, party.serviceDate ?? today) && {
				kind: "birthday",
				icon: "gift-outline",
				tone: "accent",
				label: t("marks.birthday", { day: formatBirthday(birthday) }),
			},
		visitsOf(guest, party),
		...tagsOf(tagIds).map(({ id, name, color }) => ({ kind: id, icon: "pricetag", color, label: name })),
	];
}

/**
 * The `warnings`, which are never left out, and the `details` of a booking, a waiting party or a call.
 * A mark has a `label`, an `icon` or a `short` text for tight places, and a theme's `tone` or a `color`.
 * `today` is needed for a party with no day of its own.
 */
export function marksOf(party, { today, tagsOf }) {
	const { guest, wishes } = party;
	const unknown = lacksFacts(party) && {
		kind: "unknown",
		icon: "cloud-offline",
		tone: "accent",
		label: t("marks.notLoaded"),
	};
	return {
		warnings: (guest ? warningsOf(guest) : [unknown]).filter(Boolean),
		details: [
			...(guest ? detailsOf(guest, party, { today, tagsOf }) : []),
			wishes && { kind: "wishes", icon: "chatbox", label: wishes },
		].filter(Boolean),
	};
}

export const sayMarks = ({ warnings, details }) =>
	joinFacts(
		...[...warnings, ...details].map(({ kind, label }) => (kind === "wishes" ? t("marks.wishes") : label)),
	);
