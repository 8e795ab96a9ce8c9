import { v7 as newId } from "uuid";
import { ok } from "../../../server/test/support/client.js";
import { button, checkbox, close, dialog, field, heading, text } from "../actions.js";

// On tables of their own, so that the clashes do not depend on the made-up evening.
async function bookClashes(manager) {
	const [hallId, first, second] = [newId(), newId(), newId()];
	await ok(manager.put("/halls", { items: [{ id: hallId, name: "Annex" }] }));
	const table = (id, label, x) => ({ id, hallId, label, x, y: 30, minSeats: 1, maxSeats: 2 });
	await ok(manager.put("/tables", { items: [table(first, "A1", 30), table(second, "A2", 200)] }));
	const book = (guestName, tableId, time) =>
		ok(
			manager.post("/reservations", {
				guestName,
				partySize: 2,
				source: "phone",
				tableIds: [tableId],
				startAt: `2027-04-02T${time}:00+02:00`,
				endAt: new Date(Date.parse(`2027-04-02T${time}:00+02:00`) + 3_600_000).toISOString(),
			}),
		);
	await book("Ursula Early", first, "22:00");
	await book("Victor Next", first, "23:00");
	await book("Wilma Due", first, "19:45");
	await book("Xavier Beside", second, "22:00");
	return () => book("Yara Instead", first, "22:00");
}

export async function clashes(page, look, server, manager) {
	const giveTableAway = await bookClashes(manager);
	async function openUrsula() {
		await button(page, "Find a booking").click();
		await field(page, "Name, phone or reference").fill("ursula early");
		await button(dialog(page), /Ursula Early/).click();
	}
	await page.goto(`${server.address}/app/`);
	await openUrsula();
	await button(page, "Late by 15 minutes").click();
	await look("late-clash", button(page, "Keep A1, until 23:00"));
	await close(page);
	await button(page, "Move table").click();
	await button(page, /^All \d+ tables/).click();
	await checkbox(page, /^A2/).click();
	await look("swap", button(page, "Swap with Xavier Beside"));
	await close(page);

	await button(dialog(page), "Seat").click();
	await button(page, "Pick another table").click();
	await look("seat-elsewhere", heading(page, "Seat Ursula Early"));
	await close(page);
	await button(dialog(page), "Seat").click();
	await button(page, "Seat until 19:45").click();
	await look("seated-notice", button(page, "Undo"));
	await giveTableAway();
	await openUrsula();
	await button(page, "Undo Seat").click();
	await look("undo-elsewhere", text(page, /^Their table has been given away/));
}
