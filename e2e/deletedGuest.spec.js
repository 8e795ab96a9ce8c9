// A guest whom a colleague deletes leaves this device too.
import { ok } from "../server/test/support/client.js";
import { button, field, radio, tab, text } from "./support/actions.js";
import { expect, friday, test } from "./support/fixtures.js";

const stored = (page) => page.evaluate(() => Object.values(localStorage).join());
const isApi = (url) => !url.pathname.startsWith("/app");
const forgotten = (page) =>
	expect.poll(() => page.evaluate(() => localStorage.guestDeletions), { timeout: 20_000 }).toBeTruthy();

test("earlier days, searches and the offline copy lose the guest, and keep the book", async ({
	page,
	house,
}) => {
	await house.book({ startAt: "2027-04-01T19:00:00+02:00" });
	await house.book({ startAt: "2027-04-07T19:00:00+02:00" });
	const { guestId } = await house.book({ startAt: friday("17:30") });
	await house.book({ guestName: "Ben Sample", phone: "030 23125002", table: "T2", startAt: friday("17:30") });
	await house.open();
	await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain("2027-04-09");
	await radio(page, /^Thursday 1 April/).click();
	await expect(button(page, /^Ada Example · T1 · 19:00/)).toBeVisible();
	await radio(page, /^Friday 2 April/).click();
	await tab(page, "Guests").click();
	await field(page, "Name or phone").fill("ada");
	await expect(button(page, /Ben Sample/)).toHaveCount(0);
	await expect(button(page, /Ada Example/)).toBeVisible();
	await field(page, "Name or phone").fill("ben");
	await expect(button(page, /Ada Example/)).toHaveCount(0);

	await ok(house.manager.delete(`/guests/${guestId}`));
	await forgotten(page);
	await page.route(isApi, (route) => route.abort());
	expect(await stored(page)).not.toMatch(/Ada Example|23125001/);
	await field(page, "Name or phone").fill("ada");
	await expect(button(page, /Ben Sample/)).toHaveCount(0);
	await expect(text(page, /Ada Example/)).toHaveCount(0);
	await tab(page, "Day Book").click();
	await expect(button(page, /^Ben Sample · T2/)).toBeVisible();
	await expect(button(page, /^Deleted guest · T1/)).toBeVisible();
	await radio(page, /^Thursday 1 April/).click();
	await expect(button(page, /^Ben Sample · T2/)).toHaveCount(0);
	await expect(text(page, /Ada Example/)).toHaveCount(0);
});

test("the guest's card, left open, empties", async ({ page, house }) => {
	const { guestId } = await house.book({ startAt: friday("17:30") });
	await house.open({ path: `guests/${guestId}` });
	await expect(text(page, "Ada Example")).toBeVisible();
	await ok(house.manager.delete(`/guests/${guestId}`));
	await forgotten(page);
	await expect(text(page, /Ada Example/)).toHaveCount(0);
});
