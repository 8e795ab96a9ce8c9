import { button, checkbox, close, dialog, field, tab, text } from "../actions.js";

export async function blocks(page, look) {
	await tab(page, "Floor Plan").click();
	await button(page, "Blocked tables").click();
	await button(page, "Block tables").click();
	await checkbox(page, /^All of Main/).click();
	await field(page, "Reason (optional)").fill("Burst pipe");
	await look("block-add", button(page, "Block"));
	await button(page, "Block").click();
	await look("block-affected", text(page, /bookings are affected/));
	await button(page, "Done").click();

	await button(page, "Blocked tables").click();
	await look("block-list", button(dialog(page), /Burst pipe/));
	await button(dialog(page), /Burst pipe/).click();
	await look("block", button(page, "Lift block"));
	await button(page, "Lift block").click();
	await text(page, "Lift this block?").waitFor();
	await button(page, "Lift block").click();
	await text(page, /Burst pipe/).waitFor({ state: "hidden" });
	await close(page);
}
