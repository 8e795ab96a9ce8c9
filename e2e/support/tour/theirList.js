import { back, button, close, dialog, openFromMenu, radio } from "../actions.js";
import { chooseFile } from "../chooseFile.js";

export async function theirList(page, look) {
	await openFromMenu(page, "Reports");
	const [preview] = await Promise.all([
		page.waitForResponse((reply) => /type=partner&/.test(reply.url()) && reply.ok()),
		button(page, /Hotel Example/).click(),
	]);
	const lines = (await preview.json()).rows.map(({ partnerRef, date, guestName, partySize }, at) =>
		[partnerRef, date, guestName, at === 1 ? "2-3" : partySize + Number(at === 0)].join(";"),
	);
	await chooseFile(page, button(page, "Check their list"), ["Voucher;Date;Guest;Pax", ...lines].join("\n"));
	await look("their-list", radio(page, /^Different/));
	await button(dialog(page), "Change").click();
	await look("their-list-columns", button(page, /^Voucher:/));
	await close(page);
	await back(page);
	await back(page);
}
