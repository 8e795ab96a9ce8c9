import { button, dialog, openFromMenu, radio, text } from "../actions.js";

/** Gives a partner a guest's number as the first release could, and an online request that came with it. */
async function shareNumber(db) {
	const first = (query) => query.selectAll().executeTakeFirstOrThrow();
	const { id: partnerId } = await first(db.selectFrom("partners").where("name", "=", "Hotel Example"));
	const { id, venueId, phone } = await first(
		db.selectFrom("reservations").where("source", "=", "online").where("status", "=", "pending"),
	);
	await db.insertInto("partnerPhones").values({ venueId, partnerId, phone, position: 9 }).execute();
	await db.updateTable("reservations").set({ contactPhone: phone }).where("id", "=", id).execute();
}

export async function numbers(page, look, { address, db }) {
	await shareNumber(db);
	await page.goto(`${address}/app/settings/partners`);
	const marked = button(page, /Number also on a guest card/);
	await look("shared-number-list", marked);
	await marked.click();
	await look("shared-number", button(page, "The partner's"));
	await button(page, "The partner's").click();
	await look("shared-number-question", button(page, "Move it without crediting"));

	await page.goto(`${address}/app/`);
	await openFromMenu(page, "Reports");
	await radio(page, "This month").click();
	await look("uncredited", text(page, /not credited/));
	await button(page, /Hotel Example · /).click();
	await button(dialog(page), "Confirm").click();
	await look("credit-question", button(page, "Confirm and credit"));
}
