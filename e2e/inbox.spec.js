import { ok } from "../server/test/support/client.js";
import { button, checkbox, close, dialog, text } from "./support/actions.js";
import { ADA, expect, freezeReads, friday, test } from "./support/fixtures.js";

const BEN = { guestName: "Ben Example", phone: "030 23125002" };

async function goOnline(server, { manager }) {
	const { slug } = await ok(manager.patch("/venue", { onlineEnabled: true }));
	const usual = { venue: slug, ...ADA, partySize: 2, startAt: friday("19:00") };
	return (fields) => ok(manager.post("/public/bookings", { ...usual, ...fields }));
}

const bell = (page) => button(page, /^New online bookings/);

test("an opened request stays in the inbox, and declining spares one that a colleague confirmed", async ({
	page,
	server,
	house,
}) => {
	const ask = await goOnline(server, house);
	await ask();
	await ask({ partySize: 3 });
	await ask({ ...BEN, startAt: "2027-04-10T19:00:00+02:00" });
	await house.open();
	await button(page, "New online bookings: 3").click();
	await expect(dialog(page).getByText("Possible duplicate")).toHaveCount(2);
	await button(dialog(page), /Ben Example/).click();
	await expect(button(page, "Confirm")).toBeVisible();
	await close(page);
	await expect(dialog(page).getByText("Not seen yet")).toHaveCount(2);
	await expect(button(dialog(page), /Ben Example.*Pending/)).toBeVisible();

	await button(page, "Decline several").click();
	await button(page, "Choose all").click();
	await expect(checkbox(page, /Ben Example/)).toBeChecked();
	await button(page, "Decline 3").click();
	await house.move((await house.day("2027-04-10"))[0], "confirmed");
	await button(page, "Decline").click();
	await expect(text(page, "2 requests declined")).toBeVisible();
	await expect(text(page, /not declined: Ben Example/)).toBeVisible();
	await expect(text(page, "Nothing waiting")).toBeVisible();
	expect(await house.day()).toMatchObject([{ status: "cancelled" }, { status: "cancelled" }]);
	expect(await house.day("2027-04-10")).toMatchObject([{ status: "confirmed" }]);
});

test("a guest's change must be read before it is confirmed, and a cancellation rings the bell", async ({
	page,
	secondPage: guest,
	server,
	house,
}) => {
	const ask = await goOnline(server, house);
	const { manageUrl } = await ask();
	const ownPage = server.address + new URL(manageUrl, server.address).pathname;
	await house.open();
	await bell(page).click();
	await button(dialog(page), /Ada Example/).click();
	await expect.poll(async () => (await house.day())[0].seenAt).not.toBeNull();

	await freezeReads(page);
	await ask({ note: "Severe nut allergy" });
	await button(page, "Confirm").click();
	await expect(text(page, /Someone else has changed/)).toBeVisible();
	await page.unrouteAll();
	await expect(dialog(page)).toContainText(/Changed by the guest.*Wishes changed.*Severe nut allergy/);
	await expect(button(page, "Confirm")).toBeHidden();
	expect(await house.day()).toMatchObject([{ status: "pending", seenAt: null }]);
	await button(page, "I have read the change").click();
	await button(page, "Confirm").click();
	await expect(button(page, "New online bookings: 0")).toBeVisible();

	await guest.goto(ownPage);
	await text(guest, /^Cancel/).click();
	await button(guest, /cancel/i).click();
	await button(page, "New online bookings: 1").click();
	await button(dialog(page), /Ada Example.*Cancelled by the guest/).click();
	await expect(text(dialog(page), "Cancelled by the guest")).toBeVisible();
	await close(page);
	await expect(button(page, "New online bookings: 0")).toBeVisible();
});
