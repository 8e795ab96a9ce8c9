import { back, button, openFromMenu, radio, tab, text } from "../actions.js";

export async function reports(page, look) {
	await openFromMenu(page, "Reports");
	await look("reports", button(page, /Hotel Example/));
	await button(page, /Hotel Example/).click();
	await look("partner-report", text(page, / came \+ /));
	await back(page);
	await tab(page, "Venue detail").click();
	await radio(page, "Custom").click();
	await look("venue-report", button(page, "Export PDF"));
	await button(page, "CSV separator").click();
	await look("csv-separator", radio(page, "Comma"));
	await radio(page, "Comma").click();
	await back(page);
}
