import { button, close, field, heading, openFromMenu, text, toggle } from "../actions.js";

export async function settings(page, look, { address }) {
	await openFromMenu(page, "Settings");
	await look("settings", heading(page, "Settings"));
	const panes = {
		venue: field(page, "Venue name"),
		tags: text(page, "Regular"),
		staff: text(page, "Demo Hostess"),
		online: toggle(page, "Take online bookings"),
		line: text(page, "Sample request"),
		activity: text(page, /Demo Hostess added/),
		partners: text(page, "Sample Tours"),
	};
	for (const [pane, ready] of Object.entries(panes)) {
		await page.goto(`${address}/app/settings/${pane}`);
		await look(`settings-${pane}`, ready);
	}
	await button(page, /Hotel Example/).click();
	await look("partner", text(page, /covers/));
	await button(page, /^€2.50 a cover/).click();
	await look("partner-terms", field(page, "Per cover (EUR)"));
	await close(page);
	await button(page, "Edit").click();
	await look("partner-edit", field(page, "Commission note"));

	await page.goto(`${address}/app/settings/venue`);
	await button(page, "Add a special day").click();
	await toggle(page, "Closed all day").click();
	await look("special-day", field(page, "Special day opens"));
	await toggle(page, "Closed all day").click();
	await close(page);
}
