import { GUESTS } from "../../../server/demo/madeUp.js";
import { button, close, field, radio, tab, text } from "../actions.js";

export async function floorPlan(page, look) {
	await tab(page, "Floor Plan").click();
	await look("floor-plan", button(page, /^T1 · /));
	await radio(page, "Terrace").click();
	await button(page, /^T\d+ · Free/).click();
	await field(page, "Phone (optional)").fill(GUESTS[1].phone);
	await look("walk-in", text(page, "This guest is blacklisted"));
	await button(page, "Seat 2 guests").click();
	await look("seat-blacklisted", button(page, "Seat anyway"));
	await button(page, "Go back").click();
	await field(page, "Phone (optional)").fill("");
	await close(page);
}
