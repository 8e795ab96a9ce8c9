import { ok } from "../server/test/support/client.js";
import { button, dialog, text } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("the log shows an overwritten allergy, opens its booking, and forgets a deleted guest", async ({
	page,
	house,
}) => {
	const booking = await house.book({ wishes: "Severe nut allergy" });
	await ok(house.manager.patch(`/reservations/${booking.id}`, { wishes: "Window seat" }));
	await ok(house.manager.patch(`/reservations/${booking.id}`, { guestName: "Ada Lovelace" }));
	await ok(house.manager.patch(`/guests/${booking.guestId}`, { listStatus: "white" }));
	await house.open({ path: "settings/activity" });
	await expect(text(page, "List: Neither → Whitelist")).toBeVisible();
	await expect(text(page, "Guest name: Ada Example → Ada Lovelace")).toBeVisible();

	const row = button(page, /Wishes: Severe nut allergy → Window seat/);
	await expect(row).toContainText("Test Manager changed the booking for Ada Example");
	await expect(row).toContainText("Booking of Fri 2 Apr 2027, 19:00");
	await row.click();
	await expect(dialog(page, "Ada Lovelace")).toBeVisible();

	await ok(house.manager.delete(`/guests/${booking.guestId}`));
	await expect(page.getByText(/Ada|allergy|Window seat/)).toHaveCount(0, { timeout: 30_000 });
	await expect(page.getByText("Wishes changed")).toHaveCount(1);
});
