import { ok } from "../server/test/support/client.js";
import { button, checkbox, close, dialog, field, radio, text } from "./support/actions.js";
import { expect, friday, test } from "./support/fixtures.js";

const blocksOf = async ({ manager }) => (await ok(manager.get("/blocks"))).items;
const iso = (time) => new Date(time).toISOString();

test("rain: a hall is blocked, its booking is opened from the list, and the block is lifted", async ({
	page,
	house,
}) => {
	await house.book();
	await house.open({ path: "floor" });
	await button(page, "Blocked tables").click();
	await checkbox(page, /^All of /).click();
	await field(page, "Reason (optional)").fill("Rain");
	await button(page, "Block").click();
	await expect(text(page, "1 booking is affected")).toBeVisible();
	await expect(text(page, "Guest card not loaded")).toBeHidden();
	const [block] = await blocksOf(house);
	expect(block).toMatchObject({ startAt: iso(friday("17:00")), reason: "Rain" });
	expect(block.tableIds).toHaveLength(2);

	await button(dialog(page), /Ada Example/).click();
	await expect(button(dialog(page), "Seat")).toBeVisible();
	await close(page);
	await button(page, "Done").click();
	expect(await house.day()).toMatchObject([{ status: "confirmed" }]);

	await button(page, "Blocked tables").click();
	await button(dialog(page), /Rain/).click();
	await button(page, "Lift block").click();
	await expect(text(page, "Lift this block?")).toBeVisible();
	await button(page, "Lift block").click();
	await expect(text(page, "No table is blocked.")).toBeVisible();
	expect(await blocksOf(house)).toEqual([]);
});

test("mistakes are named, and a retry after a lost reply makes one block", async ({ page, house }) => {
	await house.open({ path: "floor" });
	await button(page, "Blocked tables").click();
	await button(page, "Block").click();
	await expect(text(page, "Choose a table.")).toBeVisible();
	await checkbox(page, "T2").click();
	await radio(page, "1 h").click();
	await expect(field(page, "Until time")).toHaveValue("18:00");
	await field(page, "Until time").fill("1600");
	await button(page, "Block").click();
	await expect(text(page, "The block must end after it starts.")).toBeVisible();

	await field(page, "Until time").fill("2400");
	await page.route("**/blocks", async (route) => {
		if (route.request().method() !== "POST") return route.fallback();
		await ok(house.manager.post("/blocks", route.request().postDataJSON()));
		await route.abort();
		await page.unroute("**/blocks");
	});
	await button(page, "Block").click();
	await expect(text(page, /The server did not answer/)).toBeVisible();
	await button(page, "Block").click();
	await expect(text(page, "Tables blocked")).toBeVisible();
	expect(await blocksOf(house)).toMatchObject([
		{ tableIds: [house.tables.T2], endAt: iso("2027-04-03T00:00:00+02:00") },
	]);
});
