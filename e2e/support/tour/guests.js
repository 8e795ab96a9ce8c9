import { back, button, checkbox, close, heading, tab, text } from "../actions.js";

export async function guests(page, look) {
	await tab(page, "Guests").click();
	await look("guests", button(page, /Anna Muster/));
	await checkbox(page, "Stopped coming").click();
	await look("guests-stopped-coming", button(page, /Last visit/));
	await checkbox(page, "Stopped coming").click();
	await button(page, "Export").click();
	await look("campaign", text(page, /The file holds/));
	await close(page);
	await button(page, /Anna Muster/).click();
	await look("guest-card", text(page, "Sparkling water"));
	await button(page, /^Correct the note/).click();
	await look("guest-note", heading(page, "Correct the note"));
	await close(page);
	await button(page, "Edit").click();
	await look("guest-edit", heading(page, "Edit guest"));
	await close(page);
	await back(page);
}
