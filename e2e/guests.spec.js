import { parse } from "csv-parse/sync";
import { clientOf, ok } from "../server/test/support/client.js";
import { button, checkbox, dialog, field, heading, radio, tab, text, toggle } from "./support/actions.js";
import { ADA, downloaded, expect, friday, test } from "./support/fixtures.js";

test("a new phone makes a card with no visits, and seating makes it one", async ({ page, house }) => {
	await house.open({ preferences: { bookView: "list" } });
	await button(page, "Add a booking").click();
	await field(page, "Phone").fill("0049 (30) 231-250-01");
	await field(page, "Guest name").fill("Zoë Example");
	await button(page, /^Save/).click();
	await tab(page, "Guests").click();
	await expect(button(page, /Zoë Example \+49 30 23125001 · 0 visits/)).toBeVisible();

	await tab(page, "Day Book").click();
	await button(page, "Seat Zoë Example").click();
	await expect(button(page, "Finish Zoë Example")).toBeVisible();
	await tab(page, "Guests").click();
	await field(page, "Name or phone").fill("zoe");
	await expect(button(page, /Zoë Example.* 1 visit /)).toBeVisible();
});

test("a blacklisted guest shows the banner, and is refused online", async ({ page, server, house }) => {
	const { guestId } = await house.book();
	await ok(house.manager.patch("/venue", { onlineEnabled: true }));
	await house.open({ path: `guests/${guestId}` });
	await button(page, "Edit").click();
	await radio(page, "Blacklist").click();
	await field(page, "Reason").fill("Left without paying");
	await button(page, "Save").click();
	await expect(page.getByRole("dialog")).toHaveCount(0);

	await button(page, "Book").click();
	await expect(text(page, "This guest is blacklisted")).toBeVisible();
	await expect(text(page, "Left without paying")).toBeVisible();

	const request = { venue: house.venue.slug, ...ADA, partySize: 2, startAt: friday("20:00") };
	expect((await clientOf(server.send).post("/public/bookings", request)).body.code).toBe("no_tables");
});

test("a card is tagged, noted, filtered and exported for a campaign", async ({ page, server, house }) => {
	await house.book();
	await house.book({ guestName: "Ben Sample", phone: "030 23125002", table: "T2" });
	await house.open({ path: "settings/tags" });
	await button(page, "New tag").click();
	await field(page, "Name").fill("Regular");
	await button(page, "Save").click();
	await expect(button(page, "Regular")).toBeVisible();

	await page.goto(`${server.address}/app/guests`);
	await button(page, /Ada Example/).click();
	await button(page, "Edit").click();
	await button(page, "Add a phone").click();
	await field(page, "Phone 2").fill("030 23125002");
	await page.getByLabel("Birthday").fill("1990-02-28");
	await checkbox(page, "Regular").click();
	await toggle(page, "Agrees to advertising").click();
	await button(page, "Save").click();
	await expect(text(page, /is already on Ben Sample's card/)).toBeVisible();
	await field(page, "Phone 2").fill("030 23125003");
	await button(page, "Save").click();
	await expect(text(page, "28 Feb 1990")).toBeVisible();

	await button(page, "Add a note").click();
	await field(page, "Note").fill("No coriander");
	await button(page, "Save").click();
	await expect(text(page, /Preference · 2 Apr 2027/)).toBeVisible();

	await button(page, "Back").click();
	await button(page, "Export").click();
	await expect(heading(page, "The file holds 1 of 2")).toBeVisible();
	await expect(text(page, "1 has not agreed to advertising.")).toBeVisible();
	const { bytes } = await downloaded(page, button(page, "Export CSV"));
	expect(parse(bytes, { bom: true, columns: true })).toMatchObject([
		{ name: "Ada Example", tags: "Regular" },
	]);
	await button(page, "Close").click();
	await checkbox(page, "Regular").click();
	await expect(button(page, /Ben Sample/)).toHaveCount(0);
	await expect(button(page, /Ada Example/)).toBeVisible();
});

test("deleting a guest names what is still booked, and leaves the booking", async ({ page, house }) => {
	const { guestId } = await house.book({ startAt: friday("17:30") });
	await house.open({ path: `guests/${guestId}` });
	await button(page, "Delete guest").click();
	await expect(dialog(page)).toContainText("2 Apr 2027, 17:30");
	await button(page, "Delete").click();
	await expect(button(page, /^Deleted guest · T1 · 17:30/)).toBeVisible();
	expect(await house.guests()).toEqual([]);
});

test("markup in a name stays text", async ({ page, house }) => {
	const guestName = '<img src=x> {{name}} $t(app.name) & "co"';
	await house.book({ guestName, startAt: friday("17:30") });
	await house.open();
	await button(page, /^<img/).click();
	await button(page, "Cancel booking").click();
	await expect(heading(page, `Cancel the booking for ${guestName}?`)).toBeVisible();
});
