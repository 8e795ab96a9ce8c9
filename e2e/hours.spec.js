import { ok } from "../server/test/support/client.js";
import { button, checkbox, dialog, field, radio, text, toggle } from "./support/actions.js";
import { expect, friday, test } from "./support/fixtures.js";

const venueOf = async ({ manager }) => (await ok(manager.get("/me"))).venue;

test("a lunch break and a last seating are set, and a booking left outside opens", async ({
	page,
	house,
}) => {
	await house.book({ startAt: "2027-04-03T16:00:00+02:00" });
	await house.open({ path: "settings/venue" });
	await button(page, "Add a period: Every day").click();
	await toggle(page, "Set a last seating").click();
	await field(page, "Every day, period 2 opens").fill("14");
	await button(page, "Save").click();
	await expect(text(page, /opens before the one before it closes, at 15:00/)).toBeVisible();
	await field(page, "Every day, period 2 opens").fill("18");
	await field(page, "Every day, period 2 closes").fill("11");
	await expect(text(page, "Type 23:00, or 11:00 if you close the next day.")).toBeVisible();
	await field(page, "Every day, period 2 closes").fill("23");
	await button(page, "Save").click();

	await button(dialog(page), /Ada Example/).click();
	await expect(text(page, /23125001/)).toBeVisible();
	expect(await venueOf(house)).toMatchObject({
		hours: { sat: ["12:00", "15:00", "18:00", "23:00"] },
		lastSeatingMin: 60,
	});
});

test("Friday's own hours outlast the switch, and a period can be removed", async ({ page, house }) => {
	const { hours } = await venueOf(house);
	await ok(
		house.manager.patch("/venue", {
			hours: { ...hours, mon: null, fri: ["12:00", "15:00", "18:00", "02:00"] },
		}),
	);
	await house.open({ path: "settings/venue" });
	await toggle(page, "Same hours every day").click();
	await expect(text(page, /replaces the hours of Monday, Friday/)).toBeVisible();
	await toggle(page, "Same hours every day").click();
	await expect(field(page, "Friday, period 2 closes")).toHaveValue("02:00");
	await expect(checkbox(page, "Monday")).not.toBeChecked();
	await button(page, "Remove Friday, period 2").click();
	await button(page, "Save").click();
	await expect(text(page, /^Saved$/)).toBeVisible();
	expect((await venueOf(house)).hours).toMatchObject({ mon: null, fri: ["12:00", "15:00"] });
});

test("a holiday lists its bookings, shows in the calendar and is removed", async ({
	page,
	house,
	server,
}) => {
	await house.book({ startAt: "2027-04-03T19:00:00+02:00" });
	await house.open({ path: "settings/venue" });
	await button(page, "Add a special day").click();
	await page.getByLabel("First day").fill("2027-04-03");
	await page.getByLabel("Last day").fill("2027-04-01");
	await field(page, "Reason (optional)").fill("Wedding");
	await button(dialog(page), "Save").click();
	await expect(text(page, "The period ends before it starts.")).toBeVisible();
	await page.getByLabel("Last day").fill("2027-04-03");
	await button(dialog(page), "Save").click();
	await expect(button(dialog(page), /Ada Example/)).toBeVisible();

	await page.goto(`${server.address}/app/`);
	await button(page, /2 Apr/).first().click();
	await expect(radio(dialog(page), "Saturday 3 April, Closed, Wedding, 1 booking")).toBeVisible();

	await page.goto(`${server.address}/app/settings/venue`);
	await button(page, /Wedding/).click();
	await button(dialog(page), "Remove").click();
	await expect(text(page, /The usual hours apply again/)).toBeVisible();
	await button(dialog(page), "Remove").click();
	await expect(text(page, /Close for a holiday/)).toBeVisible();
});

test("a new time zone asks first, and 19:00 stays 19:00", async ({ page, house }) => {
	await house.book();
	await house.open({ path: "settings/venue" });
	await button(page, /^Time zone/).click();
	await field(page, "Search").fill("london");
	await button(page, "Europe/London").click();
	await button(page, "Save").click();
	await expect(text(page, "Change the time zone to Europe/London?")).toBeVisible();
	expect(Date.parse((await house.day())[0].startAt)).toBe(Date.parse(friday("19:00")));
	await button(page, "Change the zone").click();
	await expect(text(page, /^Saved$/)).toBeVisible();
	expect((await house.day())[0].startAt).toBe("2027-04-02T18:00:00.000Z");
});
