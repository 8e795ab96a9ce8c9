import { button, field, heading, text } from "../actions.js";

export async function partnerLink(page, look, { address }) {
	await page.goto(`${address}/app/settings/partners`);
	await button(page, /Sample Tours/).click();
	await button(page, "Make a link").click();
	await button(page, "Turn off link").scrollIntoViewIfNeeded();
	await look("partner-link", page.getByRole("img", { name: "QR code of the link" }));
	const link = await text(page, /\/via\//).innerText();
	await page.goto(`${link}?date=2027-04-06`);
	await look("partner-booking-page", heading(page, "Made-Up Bistro"));
	await page.getByRole("radio").first().check();
	await field(page, "Guest’s name").fill("Ben Sample");
	await field(page, "Phone").fill("+49 30 23125902");
	await button(page, "Request the table").click();
	await look("partner-receipt", heading(page, "Request received"));
	await page.goto(`${link}0`);
	await look("dead-link", text(page, /no longer in use/));
}
