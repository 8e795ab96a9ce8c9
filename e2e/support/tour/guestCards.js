import { back, button, close, field, heading, text } from "../actions.js";

/** Starts and ends on the list of guests. */
export async function guestCards(page, look) {
	await button(page, "Add a guest").click();
	await look("guest-add", heading(page, "Add a guest"));
	await close(page);
	await button(page, /Anna Muster/).click();
	await button(page, "Edit").click();
	const own = await field(page, "Phone 1").inputValue();
	await field(page, "Phone 1").fill("+493023125201");
	await button(page, "Save").click();
	await look("guest-phone-taken", button(page, "Merge cards…"));
	await button(page, "Merge cards…").click();
	await look("guest-merge", text(page, "Not kept from the other card"));
	await close(page);
	await field(page, "Phone 1").fill(own);
	await close(page);
	await back(page);
}
