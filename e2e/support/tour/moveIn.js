import { back, button, openFromMenu, text } from "../actions.js";
import { chooseFile } from "../chooseFile.js";

const BOOKINGS = [
	"Datum;Uhrzeit;Personen;Gast;Telefon;Tisch;Bemerkung;Kellner",
	"20.05.2027;19:00;2;Zoë Müller;030 23125901;;By the window;Kim",
	"20.05.2027;19:30;4;Šárka Example;030 23125902;;;Kim",
	"20.05.2027;20:00;2;Ben Sample;4.93023E+11;;;",
	"21.05.2027;20:00;2;Cem Test;;99;;",
];

export async function moveIn(page, look) {
	await openFromMenu(page, "Settings");
	await text(page, /^Import$/).click();
	await look("import", button(page, "Choose a file of bookings"));
	await chooseFile(page, button(page, "Choose a file of bookings"), BOOKINGS.join("\n"));
	await look("import-preview", button(page, "Import 2 bookings"));
	await button(page, "Change").click();
	await look("import-columns", button(page, /^Datum:/));
	await button(page, "Import 2 bookings").click();
	await look("import-done", text(page, /^Imported/));
	for (let screens = 0; screens < 3; screens++) await back(page);
}
