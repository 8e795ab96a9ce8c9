import { button, radio, text } from "./support/actions.js";
import { expect, friday, test } from "./support/fixtures.js";

const figure = (page, name) => page.getByRole("group", { name, exact: true });

test("statistics show a dash for no data, and refresh by themselves", async ({ page, house }) => {
	await house.open({ path: "statistics" });
	await expect(figure(page, "No-show rate: –")).toBeVisible();

	await house.move(await house.book({ partySize: 3, startAt: friday("12:00") }), "seated", "finished");
	await house.move(await house.book({ startAt: friday("14:00") }), "noshow");
	await expect(figure(page, "Covers: 3")).toBeVisible({ timeout: 30_000 });
	for (const name of ["Bookings: 2", "No-show rate: 50.0%", "Average party: 3.0", "Table turnover: 0.50"]) {
		await expect(figure(page, name)).toBeVisible();
	}
	await expect(text(page, "Test Manager")).toBeVisible();

	await radio(page, "Last month").click();
	await expect(figure(page, "Bookings: 0")).toBeVisible();
});

test("a month says what lies ahead, with a bar for each day and the change from last month", async ({
	page,
	house,
}) => {
	await house.move(await house.book({ partySize: 3, startAt: friday("12:00") }), "seated", "finished");
	await house.book({ startAt: "2027-04-01T19:00:00+02:00" });
	for (const date of ["2027-03-02", "2027-03-20", "2027-04-20"]) {
		await house.book({ startAt: `${date}T17:00:00Z` });
	}
	await house.open({ path: "statistics" });
	await radio(page, "This month").click();

	await expect(figure(page, "Bookings: 3. 1 of them after today")).toBeVisible();
	await expect(figure(page, "Covers: 3. Guests who came so far")).toBeVisible();
	await expect(text(page, /^1 Apr 2027 – 2 Apr 2027 against 1 Mar 2027 – 2 Mar 2027/)).toBeVisible();
	for (const words of ["2, was 1", "+1 (+100%)", "0.25, was 0.00", "+0.25"]) {
		await expect(text(page, words)).toBeVisible();
	}

	await button(page, "April 2027 · 3 bookings · Show days").click();
	await expect(text(page, "Tue 20 Apr")).toBeVisible();
	await expect(text(page, "1 booking · After today")).toBeVisible();
});
