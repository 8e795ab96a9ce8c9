// A Friday with lunch and dinner in three halls, as it stands at 19:20. Everyone is made up.
import { v7 as newId } from "uuid";
import { everyDay, ok } from "../../server/test/support/client.js";
import { friday } from "./fixtures.js";

export const LUNCH_AND_DINNER = { hours: everyDay(["12:00", "15:00", "18:00", "02:00"]) };

const HALLS = ["Main hall", "Terrace", "Cellar"];
const NAMES = ["Anna Beispiel", "Maximiliane Mustermann-Beispielhausen", "Ben Sample", "Irina Örnek"];
const WISHES = "A quiet corner away from the door, a high chair, and a candle in the dessert";
const TIMES = ["19:00", "19:30", "20:00", "19:45", "20:30"];

/** Grows the house to `count` tables, each with a lunch and a dinner. Every third dinner is a partner's. */
export async function fillDay({ manager, hallId, tables, book, addPartner }, count) {
	const halls = HALLS.map((name, at) => ({ id: at === 0 ? hallId : newId(), name }));
	await ok(manager.put("/halls", { items: halls }));
	const items = Array.from({ length: count }, (_, at) => ({
		id: tables[`T${at + 1}`] ?? newId(),
		hallId: halls[Math.min(2, Math.floor(at / 5))].id,
		label: `T${at + 1}`,
		minSeats: 2,
		maxSeats: 4,
		x: 30 + (at % 8) * 120,
		y: 30 + Math.floor(at / 8) * 120,
	}));
	await ok(manager.put("/tables", { items }));
	const partner = await addPartner({ name: "Grand Hotel Example" });
	for (const [at, { id, label }] of items.entries()) {
		tables[label] = id;
		const party = { table: label, phone: null, guestName: NAMES[at % NAMES.length] };
		await book({ ...party, startAt: friday("12:30") });
		await book({
			...party,
			partySize: 3,
			wishes: WISHES,
			startAt: friday(TIMES[at % TIMES.length]),
			...(at % 3 === 0 && { source: "partner", partnerId: partner.id }),
		});
	}
}
