import { back, button, openFromMenu, radio, tab, text } from "../actions.js";

export async function office(page, look) {
	await tab(page, "Menu").click();
	await look("menu", button(page, "Reports"));
	for (const [name, entry, ready] of [
		["calls", "Calls", text(page, /Missed/)],
		["statistics", "Statistics", text(page, "By source")],
	]) {
		await openFromMenu(page, entry);
		await look(name, ready);
		await back(page);
	}
	await openFromMenu(page, "Statistics");
	await radio(page, "This month").click();
	await look("statistics-month", text(page, "Show days"));
	await back(page);
}
