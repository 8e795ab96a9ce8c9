import { back, button, close, field, heading, openFromMenu } from "../actions.js";

export async function hallEditor(page, look) {
	await openFromMenu(page, "Hall Editor");
	await look("hall-editor", button(page, /^T1 · /));
	await button(page, /^T4 · /).click();
	await look("table", heading(page, "Table T4"));
	await close(page);
	await button(page, "Add tables").click();
	await look("add-tables", field(page, "How many tables"));
	await close(page);
	await back(page);
}
