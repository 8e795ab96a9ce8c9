import { radio, text } from "./support/actions.js";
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
