import { ok } from "../server/test/support/client.js";
import { button, checkbox, dialog, field, heading, radio, text } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const TWIN = { name: "A. Example", phone: "030 23125002" };

async function offerMerge(page) {
	await button(page, "Add a phone").click();
	await field(page, "Phone 2").fill(TWIN.phone);
	await button(page, "Save").click();
	await button(page, "Merge cards…").click();
	await expect(heading(page, "Merge the two cards?")).toBeVisible();
}

test("a phone on another card leads to a preview and one card", async ({ page, house }) => {
	const { guestId } = await house.book();
	await ok(
		house.manager.post("/guests", {
			...TWIN,
			listStatus: "black",
			listReason: "Did not pay",
			adConsent: true,
		}),
	);
	await house.open({ path: `guests/${guestId}` });
	await button(page, "Edit").click();
	await offerMerge(page);
	await expect(dialog(page).last()).toContainText("Did not pay");
	await expect(text(page, "Not kept from the other card")).toBeVisible();
	expect(await house.guests()).toHaveLength(2);
	await button(page, "Merge").click();
	await expect(page.getByRole("dialog")).toHaveCount(0);
	await expect(text(page, /Agrees to advertising · noted by staff on 2 Apr 2027/)).toBeVisible();
	expect(await house.guests()).toMatchObject([
		{ listStatus: "black", phones: ["+493023125001", "+493023125002"] },
	]);
});

test("what else was typed outlives a merge, and a lost answer can be retried", async ({ page, house }) => {
	const { guestId } = await house.book();
	await ok(house.manager.post("/guests", { name: TWIN.name, phones: [TWIN.phone, "030 23125003"] }));
	await house.open({ path: `guests/${guestId}` });
	await button(page, "Edit").click();
	await field(page, "Birthday").fill("14.3.");
	await offerMerge(page);
	async function loseAnswer(route) {
		await ok(house.manager.post(`/guests/${guestId}/merge`, route.request().postDataJSON()));
		await route.fulfill({ status: 500, json: { message: "Lost" } });
	}
	await page.route("**/merge", loseAnswer, { times: 1 });
	await button(page, "Merge").click();
	await expect(text(page, "Lost")).toBeVisible();
	await button(page, "Merge").click();
	await expect(field(page, "Phone 3")).toHaveValue("+49 30 23125003");
	await button(page, "Save").click();
	await expect(text(page, "14 Mar")).toBeVisible();
	expect(await house.guests()).toMatchObject([
		{ birthday: "--03-14", phones: ["+493023125001", "+493023125002", "+493023125003"] },
	]);
});

test("a save keeps a colleague's tag, and a switch of list clears the reason", async ({ page, house }) => {
	const url = `/guests/${(await house.book()).guestId}`;
	const tags = [];
	for (const name of ["Regular", "Wine", "Gone"])
		tags.push((await ok(house.manager.post("/tags", { name, color: "#F59E0B" }))).id);
	await ok(house.manager.patch(url, { listStatus: "white", listReason: "Friend" }));
	await house.open({ path: url.slice(1) });
	await button(page, "Edit").click();
	await checkbox(page, "Regular").click();
	await checkbox(page, "Gone").click();
	await radio(page, "Blacklist").click();
	await expect(field(page, "Reason")).toHaveValue("");
	await ok(house.manager.patch(url, { tagIds: [tags[1]] }));
	await ok(house.manager.delete(`/tags/${tags[2]}`));
	await button(page, "Save").click();
	await expect(page.getByRole("dialog")).toHaveCount(0);
	expect(await house.guests()).toMatchObject([
		{ tagIds: tags.slice(0, 2), listStatus: "black", listReason: null },
	]);
});

test("a guest is added without a booking, and a known phone leads to its card", async ({ page, house }) => {
	await house.book();
	await house.open({ path: "guests" });
	await button(page, "Add a guest").click();
	await field(page, "Name").fill("Ben Sample");
	await field(page, "Phone 1").fill("030 23125001");
	await button(page, "Save").click();
	await button(page, "Open that card").click();
	await expect(heading(page, "Ada Example")).toBeVisible();
	await button(page, "Back").click();
	await field(page, "Phone 1").fill("030 23125002");
	await field(page, "E-mail address").fill("ben@example.com");
	await button(page, "Save").click();
	await expect(heading(page, "Ben Sample")).toBeVisible();
	await expect(text(page, "ben@example.com")).toBeVisible();
});
