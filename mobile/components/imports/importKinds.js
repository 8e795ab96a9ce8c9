// What each import reads from a file, and how one of its rows is put into words.
import { formatPhone } from "@reservation-book/rules";
import { t } from "../../src/config/i18n";
import { formatDate, formatDay, formatPeople } from "../../utils/format";

const SEVERAL_COLUMNS = ["phones", "email", "tags", "notes", "allergies", "wishes"];

// prettier-ignore
export const IMPORT_FIELDS = {
	guests: [
		"name", "firstName", "middleName", "lastName", "phones", "email", "birthday", "tags", "notes", "allergies",
		"listStatus", "listReason", "blacklisted", "consent", "visits", "lastVisit",
	],
	reservations: [
		"date", "time", "partySize", "name", "firstName", "lastName", "phone", "tables", "partner", "reference",
		"wishes", "until", "minutes", "status", "source", "calendarDate", "id",
	],
};

export const fieldsOf = (kind) =>
	IMPORT_FIELDS[kind].map((value) => ({
		value,
		label: t(`imports.fields.${value}`),
		many: SEVERAL_COLUMNS.includes(value),
	}));

const named = (field, value) => value && `${t(`imports.fields.${field}`)}: ${value}`;

const formatBirthday = (date) =>
	date.startsWith("--") ? formatDay(`2000${date.slice(1)}`, "d LLL") : formatDate(date);

export const FACTS_OF = {
	guests: ({ phones, email, birthday, tags, allergies, notes, listStatus, consent, visits, lastVisit }) => [
		...phones.map(formatPhone),
		email,
		named("birthday", birthday && formatBirthday(birthday)),
		named("allergies", allergies.join(", ")),
		named("tags", tags.join(", ")),
		listStatus && listStatus !== "none" && t(`list.${listStatus}`),
		consent && t("imports.consents"),
		named("visits", visits),
		named("lastVisit", lastVisit && formatDate(lastVisit)),
		...notes,
	],
	reservations: ({ date, time, partySize, phone, tables, partner, reference, wishes }) => [
		date && formatDate(date),
		time,
		partySize && formatPeople(partySize),
		phone && formatPhone(phone),
		named("tables", tables),
		partner,
		reference,
		...wishes,
	],
};
