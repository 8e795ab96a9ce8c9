import { back, button, close, dialog, openFromMenu, text } from "../actions.js";

export async function monthEnd(page, look) {
	await openFromMenu(page, "Reports");
	await button(page, /^Close .* for all$/).click();
	await look("close-for-all", text(dialog(page), /2 bills are missing/));
	await close(page);
	await button(page, /^Pretend Portal/).click();
	await button(page, "Fill in the bills").click();
	await look("bills", button(page, "Back to the whole report"));
	await button(page, "Back to the whole report").click();
	await button(page, /Statement 1 Paid/).click();
	await look("statement", button(page, "Share statement 1"));
	await button(page, /^Paid \d/).click();
	await look("statement-paid", button(page, "Not paid"));
	await close(page);
	await back(page);
	await back(page);
}
