import { button, dialog, field, heading, text, toggle } from "./support/actions.js";
import { ADA, expect, test } from "./support/fixtures.js";

test("a guest with scripts off books by keyboard, and staff see and confirm it", async ({
	page,
	browser,
	server,
	house,
}) => {
	await house.open({ path: "settings/online" });
	await toggle(page, "Take online bookings").click();
	await button(page, "Save").click();
	await expect(text(page, /^Saved$/)).toBeVisible();
	const link = await text(page, /^http.*\/book\//).innerText();

	const outside = await browser.newContext({ javaScriptEnabled: false });
	const guest = await outside.newPage();
	await guest.goto(link);
	await expect(guest.getByRole("checkbox")).not.toBeChecked();
	await guest.getByLabel("Name").fill(ADA.guestName);
	await guest.getByLabel("Date").fill("2027-04-10");
	await button(guest, "Show free times").press("Enter");
	await expect(text(guest, /Saturday 10 April/)).toBeVisible();
	await guest.getByRole("radio", { name: "19:00" }).press("Space");
	await guest.getByLabel("Wishes").fill("High chair");
	await field(guest, "Phone").fill("12");
	await field(guest, "Phone").press("Enter");
	await expect(guest.getByRole("alert")).toContainText("too short");
	await expect(guest.getByLabel("Wishes")).toHaveValue("High chair");
	await field(guest, "Phone").fill(ADA.phone);
	await field(guest, "Phone").press("Enter");
	await expect(heading(guest, "Request received")).toBeVisible();
	await outside.close();

	await page.goto(`${server.address}/app/`);
	await button(page, "New online bookings: 1").click();
	await button(page, /19:00 · Ada Example Sat 10 Apr.*Pending/).click();
	await expect(dialog(page)).toContainText("High chair");
	await button(page, "Confirm").click();
	await expect(button(page, "New online bookings: 0")).toBeVisible();
	expect(await house.day("2027-04-10")).toMatchObject([{ source: "online", status: "confirmed" }]);
});
