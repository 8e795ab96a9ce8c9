import { ok } from "../server/test/support/client.js";
import { button, dialog, field, openFromMenu, radio, tab, text } from "./support/actions.js";
import { ADA, expect, friday, test } from "./support/fixtures.js";

const DESK = "+494066969001";
const save = (page) => button(page, /^Save/).click();

async function askOnline({ manager, venue }, guestName, startAt) {
	await ok(manager.patch("/venue", { onlineEnabled: true }));
	await ok(
		manager.post("/public/bookings", { venue: venue.slug, guestName, phone: DESK, partySize: 2, startAt }),
	);
}

test("a partner that was tapped stays whatever number follows, and a waiting party has a reference", async ({
	page,
	house,
}) => {
	const hotel = await house.addPartner({ name: "Hotel Astoria", phones: [DESK] });
	await house.addPartner({ name: "Tours", phones: ["040 66969002"] });
	await house.open();
	await tab(page, /Waiting/).click();
	await button(page, /^Add/).click();
	const phone = field(dialog(page), /^Phone/);
	await phone.fill(DESK);
	await expect(radio(page, "Hotel Astoria")).toBeChecked();
	await phone.fill(ADA.phone);
	await expect(radio(page, "Walk-in")).toBeChecked();

	await phone.fill(DESK);
	await radio(page, "Hotel Astoria").click();
	await phone.fill("040 66969002");
	await phone.fill(ADA.phone);
	await field(dialog(page), /name/i).fill("Ada");
	await field(dialog(page), /reference/i).fill("00123");
	await button(dialog(page), "Add").click();
	await expect(text(page, "Hotel Astoria · 00123")).toBeVisible();
	expect((await ok(house.manager.get("/waitlist"))).items).toMatchObject([
		{ partnerId: hotel.id, partnerRef: "00123", phone: "+493023125001" },
	]);
});

test("giving a partner a card's number asks first, and going back loses nothing", async ({ page, house }) => {
	await house.book({ phone: DESK });
	await house.book({ phone: DESK, guestName: "Ben", table: "T2" });
	await house.open({ path: "settings/partners" });
	await button(page, "New partner").click();
	await field(page, "Name").fill("Hotel Astoria");
	await field(page, "Phone 1").fill("040 66969001");
	await save(page);
	await button(page, "Go back").click();
	await expect(text(page, /is on Ada Example's card/)).toBeVisible();
	await save(page);
	await button(page, "Move it and credit 2 bookings").click();
	await expect(button(page, /Hotel Astoria/)).toBeVisible();
	const moved = { source: "partner", guestId: null };
	expect(await house.day()).toMatchObject([moved, moved]);
	expect(await house.guests()).toEqual([]);
});

for (const owner of ["partner", "guest"]) {
	test(`a number stored on both is settled for the ${owner}, and the card keeps its note`, async ({
		page,
		house,
		server,
	}) => {
		const { guestId, venueId } = await house.book({ phone: DESK });
		await ok(house.manager.post(`/guests/${guestId}/notes`, { kind: "other", text: "No nuts" }));
		const { id: partnerId } = await house.addPartner({ name: "Hotel Astoria" });
		await server.db
			.insertInto("partnerPhones")
			.values({ venueId, partnerId, phone: DESK, position: 0 })
			.execute();
		await house.open({ path: "settings/partners" });
		await button(page, /Number also on a guest card/).click();
		await button(page, `The ${owner}'s`).click();
		await button(page, owner === "partner" ? "Move it without crediting" : "Take it off").click();
		await expect(text(page, /is on a guest card/)).toBeHidden();
		await expect.poll(house.guests).toMatchObject([{ phones: owner === "guest" ? [DESK] : [] }]);

		await page.goto(`${server.address}/app/`);
		await tab(page, "Guests").click();
		await button(page, /Ada Example/).click();
		await expect(text(page, "No nuts")).toBeVisible();
	});
}

test("Confirm offers to credit a concierge's request, and Reports lists one that was not", async ({
	page,
	house,
	server,
}) => {
	const { id: partnerId } = await house.addPartner({ name: "Hotel Astoria", phones: [DESK] });
	await askOnline(house, "Ada", friday("19:00"));
	await askOnline(house, "Ben", friday("20:00"));
	await house.open();
	await button(page, /Ada/).click();
	await button(dialog(page), "Confirm").click();
	await button(page, "Confirm and credit").click();
	await expect.poll(house.day).toMatchObject([{ status: "confirmed", partnerId }, { source: "online" }]);

	await page.goto(`${server.address}/app/`);
	await openFromMenu(page, "Reports");
	await radio(page, "This month").click();
	await button(page, "Credit Ben to Hotel Astoria").click();
	await expect(text(page, /not credited/)).toBeHidden();
	expect(await house.day()).toMatchObject([{ partnerId }, { partnerId }]);
});
