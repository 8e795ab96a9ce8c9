import { backUp } from "../server/backups/commands.js";
import { button, dialog, text } from "./support/actions.js";
import { expect, friday, test } from "./support/fixtures.js";

const SIZES = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

for (const [device, viewport] of Object.entries(SIZES)) {
	test(`Settings on a ${device} dates the last backup, and warns when one is overdue`, async ({
		page,
		house,
		server,
	}) => {
		await page.setViewportSize(viewport);
		await house.open({ path: "settings" });
		await expect(text(page, "No backup has been made yet.")).toBeVisible();

		await backUp(server.settings.database, server.settings.backups.folder, {
			at: Date.parse(friday("04:30")),
		});
		await page.reload();
		await expect(text(page, "The last good backup was made on 2 Apr 2027, 04:30.")).toBeVisible();
		await expect(page.getByText("A backup is overdue")).toHaveCount(0);

		server.setTime("2027-04-03T12:00:00+02:00");
		await page.reload();
		await expect(text(page, "A backup is overdue")).toBeVisible();
		await page.screenshot({ path: test.info().outputPath("overdue.png") });
	});
}

test("deleting a guest says how long backups keep them", async ({ page, house }) => {
	await house.open({ path: `guests/${(await house.book()).guestId}` });
	await button(page, "Delete guest").click();
	await expect(dialog(page)).toContainText("daily backups keep this guest for 14 more days");
});
