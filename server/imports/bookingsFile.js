// A file of upcoming bookings: its columns, and what a row asks for.
import {
	addDays,
	bookingInputs,
	foldText,
	instantAt,
	instantOnServiceDate,
	MINUTE,
	NEEDS_NAME_OR_PHONE,
	periodsOn,
	readPhone,
	serviceDateOf,
} from "@reservation-book/rules";
import { z } from "zod";
import { invalid, phoneOrRefuse } from "../base/refusals.js";
import { TOTAL } from "../matching/theirList.js";

const titles = (list) => list.split(/,\s*/);
const text = (list) => ({ type: "text", names: titles(list) });

export const BOOKINGS_FILE = {
	fields: {
		date: {
			type: "date",
			names: [
				...titles(`service date, visit date, reservation date, date, Datum, fecha, data, дата, date and time,
					date time, arrival date, start date, day, Tag, Termin, jour, día, giorno, when, startAt, booking date`),
				/^(?!.*(creat|erstell|book|buchung|birth|geburt|update|last|calendar)).*(date|datum|fecha)/,
			],
		},
		time: {
			type: "time",
			within: "date",
			names:
				titles(`time, start time, visit time, reservation time, arrival time, Uhrzeit, Zeit, Beginn, heure,
				hora, ora, orario, tijd, время, start, from, von, arrival, booking time`),
		},
		partySize: {
			type: "count",
			names: [
				...titles(`party size, people, pax, guests, persons, covers, party, size, Personen, Pers, Gäste, Anzahl,
					couverts, personnes, personas, comensales, coperti, persone, pessoas, гостей`),
				/^(no|nr|nb|num|number|nombre|numero|anzahl)(of|de|di|der)?(guests|people|pax|covers|pers|gaste|couverts)/,
				/^(guest|personen|gaste|pax)(count|zahl|anzahl)$/,
			],
		},
		name: text(`guest name, full name, name, guest, customer name, customer, client, Gast, Kunde, nom, nombre,
			cliente, nome, naam, гость, имя, ФИО`),
		firstName: text("first name, given name, guest first name, Vorname, prénom, voornaam"),
		lastName: text(`last name, surname, family name, guest last name, Nachname, nom de famille, apellido,
			apellidos, cognome, achternaam, фамилия`),
		phone: {
			type: "code",
			names: [
				...titles("phone, mobile, telephone, tel, cell, Telefon, Handy, Mobil, portable, móvil, телефон"),
				/phone|telefo|mobil|handy|^tel(no|nr)$/,
			],
		},
		tables:
			text(`tables, table, table no, table number, table name, Tisch, Tische, Tisch Nr, Tischnummer, mesa,
			tavolo, tafel, стол`),
		partner: text("partner, partner name, agency, Agentur, partenaire, партнёр"),
		reference: {
			type: "code",
			names: titles(`partnerRef, partner reference, reference, ref, voucher, booking reference, Referenz,
				Gutschein, referencia, riferimento, ваучер`),
		},
		wishes: {
			...text(`wishes, requests, special requests, notes, note, comments, comment, remarks, Wünsche, Wunsch,
				Notiz, Notizen, Bemerkung, Bemerkungen, Kommentar, remarques, notas, пожелания`),
			many: true,
		},
		until: { type: "time", names: titles("end time, end, until, endAt, Ende, bis") },
		minutes: { type: "count", names: titles("durationMin, duration, minutes, Dauer, durée") },
		status: text("status, statut, estado, stato, статус"),
		source: text("source"),
		calendarDate: { type: "date", names: titles("calendar date, startAt") },
		id: text("id, booking id, reservation id"),
	},
	needs: ["name", "firstName", "lastName", "phone"].map((who) => ["date", "partySize", who]),
	lacking:
		"Bookings need columns for the date, the party size, and a name or phone. Say which column is which.",
};

const LABELS = { guestName: "Name", partySize: "Party size", partnerRef: "Reference", wishes: "Wishes" };
const typedFields = z.object(Object.fromEntries(Object.keys(LABELS).map((key) => [key, bookingInputs[key]])));

const CALLED_OFF = /no.?show|cancel|declin|storn|annul|anul|abgesagt|отмен|неявк/;

export const refusal = (message) => invalid("file", message);

const isOpenAt = (instant, venue) =>
	periodsOn(serviceDateOf(instant, venue), venue).some(
		({ startAt, endAt }) => startAt <= instant && instant < endAt,
	);

// Some systems list 00:30 under the evening before, as this one does, and others under its own date.
function startOf({ date, time, calendarDate }, venue, hasTimeColumn) {
	const [sameDay, thatNight] = [
		instantAt(date, time, venue.timezone),
		instantOnServiceDate(date, time, venue),
	];
	if (sameDay === thatNight || !hasTimeColumn || calendarDate === date) return sameDay;
	if (calendarDate === addDays(date, 1)) return thatNight;
	const open = [sameDay, thatNight].filter((instant) => instant !== null && isOpenAt(instant, venue));
	if (open.length === 1) return open[0];
	throw refusal(
		`${time} could be early on ${date} or in the night after it. Say which in a column titled "Calendar date".`,
	);
}

function endOf(startAt, { date, until, minutes }, venue) {
	if (!until) return startAt + (minutes ?? venue.defaultDurationMin) * MINUTE;
	const ends = [0, 1].map((days) => instantAt(addDays(date, days), until, venue.timezone));
	return ends.find((end) => end > startAt) ?? startAt;
}

const nameIn = ({ name, firstName, lastName }) => {
	// Beside a first name, "Name" is often the surname.
	const isWhole =
		name &&
		(!firstName ||
			lastName ||
			foldText(name)
				.split(/[\s,]+/)
				.includes(foldText(firstName)));
	if (isWhole && lastName && !firstName && !foldText(name).includes(foldText(lastName)))
		return `${name} ${lastName}`;
	return isWhole ? name : [firstName, lastName ?? name].filter(Boolean).join(" ") || null;
};

/** What a row asks for, or a refusal that names its first fault. */
export function readBooking(values, venue, hasTimeColumn) {
	if (CALLED_OFF.test(foldText(values.status ?? "")))
		throw refusal("This booking was cancelled or missed, so it is left out.");
	if (!values.date) throw refusal("The date is missing.");
	if (!values.time) throw refusal("The time is missing.");
	if (values.partySize === null) throw refusal("The party size is missing.");
	const { data, error } = typedFields.safeParse({
		guestName: nameIn(values),
		partySize: values.partySize,
		partnerRef: values.reference,
		wishes: values.wishes.join("\n") || null,
	});
	if (error) throw refusal(`${LABELS[error.issues[0].path[0]]}: ${error.issues[0].message}`);
	const phone = phoneOrRefuse(values.phone, venue);
	if (!data.guestName && !phone) throw refusal(NEEDS_NAME_OR_PHONE);
	const startAt = startOf(values, venue, hasTimeColumn);
	if (startAt === null) throw refusal(`The clocks skip ${values.time} that night.`);
	return {
		...data,
		phone,
		startAt,
		endAt: endOf(startAt, values, venue),
		serviceDate: serviceDateOf(startAt, venue),
	};
}

/** A sum or a footnote under the table. */
export const isNoBooking = ({ date, time, phone, ...values }) =>
	!date && !time && !phone && (!nameIn(values) || TOTAL.test(nameIn(values)));

export const sampleOf = (
	{ date, time, partySize, phone, tables, partner, reference, wishes, ...values },
	venue,
) => ({
	name: nameIn(values),
	phone: (phone && readPhone(phone, venue.country).phone) ?? null,
	...{ date, time, partySize, tables, partner, reference, wishes },
});

const keyOf = (name) => foldText(name).replace(/[\s._#-]/g, "");

// "Table 5", "T5" and "05" are all table 5.
const numberOf = (label) => keyOf(label).replace(/^(table|tisch|t)?0*(?=\d)/, "");

/** The tables that a cell names, such as "T1 + T2". */
export function tablesNamed(cell, tables) {
	const spelled = (name, spell) => tables.filter(({ label }) => spell(label) === spell(name));
	function tableNamed(name) {
		const ways = [String, keyOf, numberOf].map((spell) => spelled(name, spell));
		const [table, another] = ways.find((found) => found.length > 0) ?? [];
		if (another) throw refusal(`More than one table is called "${name}".`);
		if (!table) throw refusal(`There is no table "${name.slice(0, 60)}". Correct it, or leave it empty.`);
		return table;
	}
	const names = spelled(cell, keyOf).length > 0 ? [cell] : cell.split(/\s*[+,;/&]\s*/).filter(Boolean);
	return [...new Set(names.map(tableNamed))];
}

export function partnerNamed(name, partners) {
	const named = partners.filter((partner) => keyOf(partner.name) === keyOf(name));
	if (named.length === 0)
		throw refusal(`There is no partner "${name.slice(0, 60)}". Add it in Settings first.`);
	const current = named.filter(({ archived }) => !archived);
	if (current.length > 1) throw refusal(`More than one partner is called "${name}".`);
	return current[0] ?? named[0];
}
