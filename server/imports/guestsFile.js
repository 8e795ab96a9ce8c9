// The columns of a guest list. Google's and Outlook's contact exports and our own campaign list are among them.
const titles = (list) => list.split(/,\s*/);
const text = (list, ...patterns) => ({ type: "text", names: [...titles(list), ...patterns] });
const several = (field) => ({ ...field, many: true });

export const GUESTS_FILE = {
	fields: {
		name: text(
			`name, full name, guest name, guest, customer name, customer, client name, client, contact name, Gast,
			Gastname, Kunde, nom complet, nom, nombre completo, nombre, cliente, nome, nominativo, naam, ФИО, гость, имя`,
		),
		firstName: text(
			"first name, given name, forename, first, Vorname, prénom, voornaam",
			/^(guest|customer)firstname$/,
		),
		middleName: text("middle name, additional name, weitere Vornamen, tussenvoegsel, отчество"),
		lastName: text(
			`last name, surname, family name, last, Nachname, Familienname, nom de famille, apellidos, apellido,
			cognome, sobrenome, achternaam, фамилия`,
			/^(guest|customer)lastname$/,
		),
		phones: {
			type: "code",
			many: true,
			names: [
				...titles("phone, phones, otherPhones, contact number, contact no, WhatsApp, Rufnummer"),
				/phone|telefon|telefoon|телефон|^(tel|mob|mobil|mobile|cell|handy|portable|movil|cellulare|gsm)(no|nr|number|nummer)?\d*$/,
			],
			// A couple may share a landline, so a mobile says best who a row is.
			first: /mobil|cell|handy|portable|móvil/i,
			never:
				/fax|phonetic|label|type|assist|company|firma|ttytdd|country|vorwahl|prefix|extension|optin|consent/,
		},
		email: several({
			...text("e-mail, mail, courriel, correo, correo electrónico, почта", /email/),
			never: /label|type?$|display|angezeigt|optin|optout|consent|market|subscri|newsletter|status|verified/,
		}),
		birthday: {
			type: "birthday",
			names:
				titles(`birthday, date of birth, birth date, DOB, born, Geburtstag, Geburtsdatum, date de naissance,
				anniversaire, fecha de nacimiento, cumpleaños, data di nascita, geboortedatum, день рождения, дата рождения`),
		},
		tags: several(
			text(`tags, tag, guest tags, labels, group membership, groups, categories, category, Kategorien, Kategorie,
				Gruppen, Schlagwörter, catégories, étiquettes, etiquetas, теги, метки`),
		),
		notes: several(
			text(`notes, note, guest notes, comments, comment, remarks, preferences, Notizen, Notiz, Bemerkung,
				Bemerkungen, Kommentar, remarques, notas, notities, заметки, комментарий`),
		),
		allergies: several(text("allergies, intolerances, Unverträglichkeiten", /all?erg|аллерг/)),
		listStatus: text("list status, list, blacklist/whitelist, Liste, Listenstatus, status"),
		listReason: text("list reason, blacklist reason, ban reason, Sperrgrund"),
		blacklisted: text("blacklisted, blacklist, banned, blocked, gesperrt, Sperrliste"),
		consent: {
			...text(
				"consent, adConsent, marketing, newsletter, advertising, Werbung, Einwilligung, согласие",
				/optin$|^optedin|^(accepts|allows?)(email|sms)?marketing|(marketing|advertising|newsletter|ads)consent|werbeeinwilligung/,
			),
			// A yes under these means the opposite, or is about something else.
			never:
				/optout|optedout|unsubscri|^(no|not|donot|keine?)[a-z]|widerspruch|abgemeldet|gdpr|dsgvo|date|datum/,
		},
		visits: {
			type: "count",
			names:
				titles(`visits, visit count, total visits, number of visits, no of visits, # visits, earlier visits,
				Besuche, Anzahl Besuche, visites, visitas, visite, bezoeken, визиты, посещения`),
		},
		lastVisit: {
			type: "date",
			names: titles(`last visit, lastVisitOn, last visit date, date of last visit, last visited, last seen,
				letzter Besuch, dernière visite, última visita, ultima visita, laatste bezoek, последний визит`),
		},
	},
	needs: [["phones"]],
	lacking: "No column of phone numbers was found. Say which column holds them.",
};
