// A partner's own list of the bookings that it sent.
import { foldText } from "@reservation-book/rules";

const titles = (list) => list.split(/,\s*/);

export const THEIR_LIST = {
	fields: {
		reference: {
			type: "code",
			names: [
				...titles(`partnerRef, reference, ref, voucher, booking reference, confirmation, Referenz, Gutschein,
					Buchungsnummer, Beleg, référence, bon, referencia, localizador, bono, riferimento, referentie,
					ваучер, номер брони`),
				/voucher|referen[czt]|gutschein|^(our|your|booking)?ref(no|nr|number|code)?$/,
				/^(booking|buchungs?|reservation|reservierungs|reserva|res|conf|confirmation|order)(no|nr|num|number|nummer|id|code)$/,
				/^(no|n|numero|codigo|codice)(de|di)?(reserva|reservation|prenotazione)$|^(code|codice|codigo)$/,
			],
		},
		date: {
			type: "date",
			names: [
				...titles(`service date, visit date, date of visit, dining date, dinner date, reservation date, date,
					Datum, fecha, data, дата, tarih, date and time, date time, arrival date, arrival, day, Tag, Termin,
					jour, día, giorno, when, booking date`),
				/^(?!.*(creat|book|buchung|invoice|rechnung|birth|geburt|update|paid|check)).*(date|datum|fecha)/,
			],
		},
		name: {
			type: "text",
			names: [
				...titles(`guest name, guest, full name, name, customer, client, lead guest, Gast, Kunde, nom, nombre,
					cliente, huésped, nome, ospite, nominativo, naam, гость, имя, ФИО, last name, surname, family name,
					Nachname, nom de famille, apellido, apellidos, cognome, achternaam, фамилия`),
				/(guest|customer|client|gast|kunden|passenger|pax).*name|^(name|nom|nombre|nome).*(guest|gast|client)/,
			],
		},
		// The other half of a name that is split over two columns.
		otherName: {
			type: "text",
			names: titles(`last name, surname, family name, Nachname, nom de famille, apellido, apellidos, cognome,
				achternaam, фамилия, first name, given name, Vorname, prénom, voornaam`),
		},
		people: {
			type: "count",
			names: [
				...titles(`covers, people, pax, party size, guests, persons, party, Personen, Pers, Gäste, Gedecke,
					Anzahl, couverts, personnes, personas, comensales, coperti, persone, pessoas, гостей, человек,
					head count, size, qty`),
				/^(no|nr|nb|num|number|nombre|numero|total|anzahl)(of|de|di|der)?(guests|people|pax|covers|pers|gaste|couverts)/,
				/^(guest|personen|gaste|pax)(count|zahl|anzahl)$/,
			],
		},
		status: { type: "text", names: titles("outcome, status, statut, estado, stato, статус") },
	},
	needs: [["reference"], ["date", "name"]],
	lacking: "No column of references was found, nor one of dates and one of names. Say which column is which.",
};

export const TOTAL = /^((grand |sub ?)?total(s|e|es)?|sum|summe|gesamt(summe)?|totaal|итого|всего):?$/i;
const ABSENT = /no.?show|cancel|storn|annul|anul|abgesagt|nicht (erschienen|gekommen)|отмен|неявк/;

/** Whether they too say that the party did not come. */
export const isMarkedAbsent = ({ status }) => ABSENT.test(foldText(status ?? ""));

// A sum, a footnote, or the row of our own export that another row stands for.
function isAside({ reference, date, name, otherName, status }) {
	const labels = [reference, name, otherName].filter(Boolean);
	return status === "replaced" || (!date && (labels.length === 0 || labels.some((text) => TOTAL.test(text))));
}

export function* theirBookings(rows) {
	for (const { row, values, problems } of rows) {
		if (isAside(values)) continue;
		const { name, otherName, ...rest } = values;
		yield { row, ...rest, name: [otherName, name].filter(Boolean).join(" ") || null, problems };
	}
}
