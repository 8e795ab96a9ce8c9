import { button, close, dialog, field, tab, text } from "../actions.js";

export async function waitingList(page, look) {
	await tab(page, "Waiting List").click();
	await look("waiting-list", text(page, /Waited/));
	await button(page, /^Seat /).click();
	await look("waiting-seat", text(dialog(page), /^Free /));
	await close(page);
	await button(page, "Add to the waiting list").click();
	await look("waiting-add", field(page, "Guest name"));
	await close(page);
}
