import { REGULAR_PHONE } from "../../../server/demo/madeUp.js";
import { back, button, close, dialog, field, heading, radio, tab, text } from "../actions.js";

export async function dayBook(page, look) {
	await look("day-book", button(page, / · Seated/));
	await button(page, /choose a day/).click();
	await look("calendar", heading(page, "Choose a day"));
	await close(page);
	await button(page, /New online bookings/).click();
	await look("inbox", text(dialog(page), "Pending"));
	await button(page, "Decline several").click();
	await button(page, "Choose all").click();
	await look("inbox-decline", button(page, "Choose none"));
	await close(page);
	await button(page, "Find a booking").click();
	await field(page, "Name, phone or reference").fill("muster");
	await look("search", button(dialog(page), /Muster/));
	await field(page, "Name, phone or reference").fill("V-1004");
	await button(dialog(page), /V-1004.*Finished/).click();
	for (const step of ["Head count", "Bill"]) {
		await button(page, step).click();
		await look(step.toLowerCase().replace(" ", "-"), heading(page, step));
		await close(page);
	}
	await close(page);

	await tab(page, "List").click();
	await radio(page, "Partner").click();
	await look("arrivals", button(page, /^Seat /));
	await button(page, /Confirmed/).click();
	await look("detail", text(dialog(page), /visit/));
	for (const step of ["Move table", "Correct source", "History"]) {
		await button(page, step).click();
		await look(step.toLowerCase().replace(" ", "-"), heading(page, step));
		await close(page);
	}
	await close(page);

	await button(page, "Add a booking").click();
	await field(page, "Phone").fill(REGULAR_PHONE);
	await radio(page, "Partner").click();
	await radio(page, "Hotel Example").click();
	await look("form", text(page, "Whitelist"));
	await field(page, "Note for staff").scrollIntoViewIfNeeded();
	await look("form-end", field(page, "Note for staff"));
	await back(page);
	await look("question", button(page, "Discard"));
	await button(page, "Discard").click();
}
