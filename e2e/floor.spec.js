import { ok } from "../server/test/support/client.js";
import { button, dialog, field, heading, radio, text } from "./support/actions.js";
import { expect, friday, test } from "./support/fixtures.js";

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };

const placesIn = async ({ manager }) => (await ok(manager.get("/tables"))).items;

async function framesOfTables(page) {
	await expect(button(page, /^T1 · /)).toBeVisible();
	const tables = await page.getByTestId("plan").getByRole("button").all();
	return Promise.all(tables.map((table) => table.boundingBox()));
}

function expectTappable(frames) {
	const covers = (a, b) =>
		a !== b &&
		a.x + 0.5 < b.x + b.width &&
		b.x + 0.5 < a.x + a.width &&
		a.y + 0.5 < b.y + b.height &&
		b.y + 0.5 < a.y + a.height;
	expect(frames.filter(({ width, height }) => Math.min(width, height) < 43.9)).toEqual([]);
	expect(frames.filter((a) => frames.some((b) => covers(a, b)))).toEqual([]);
}

test("a hall of 30 fits a phone's width, and every table can be tapped", async ({ page, house }) => {
	await page.setViewportSize(PHONE);
	await house.open({ path: "halls" });
	await button(page, "Add tables").click();
	await field(page, "How many tables").fill("28");
	await radio(page, "Rectangle").click();
	await button(page, "Add").click();
	await expect(button(page, /^T30 · /)).toBeVisible();
	await house.open({ path: "floor" });
	const frames = await framesOfTables(page);
	expect(frames).toHaveLength(30);
	expectTappable(frames);
	expect(frames.filter(({ x, width }) => x < 12 || x + width > PHONE.width - 12)).toEqual([]);
});

test("tables say who is late, over time or next, beside the arrivals", async ({ page, server, house }) => {
	const early = await house.book({ startAt: friday("17:00"), endAt: friday("17:30"), partySize: 3 });
	await house.move(early, "confirmed", "seated");
	await house.book({ guestName: "Ben Sample", phone: null, startAt: friday("18:00") });
	await house.book({ table: "T2", guestName: "Cleo Late", phone: null, startAt: friday("17:15") });
	await page.setViewportSize(TABLET);
	server.setTime(friday("17:45"));
	await house.open({ path: "floor" });
	await expect(
		button(page, "T1 · Seated · Over time · Next: Ben Sample · due 18:00 · 3 guests · First visit"),
	).toBeVisible();
	await expect(button(page, "T2 · Late · 17:15 · Cleo Late · 2 guests")).toBeVisible();
	await expect(text(page.getByTestId("next-arrivals"), "Ben Sample")).toBeVisible();
});

test("a blocked table says so, and takes a walk-in only on purpose", async ({ page, house }) => {
	const block = (table, from, reason) =>
		ok(
			house.manager.post("/blocks", {
				tableIds: [house.tables[table]],
				startAt: friday(from),
				endAt: friday("23:00"),
				reason,
			}),
		);
	await block("T1", "16:00", "Rain");
	await block("T2", "21:00");
	await house.open({ path: "floor" });
	await expect(button(page, "T2 · Free · 2–4 seats · until 21:00")).toBeVisible();
	await button(page, "T1 · Blocked · Rain").click();
	await button(page, "Use it anyway").click();
	await expect(heading(page, "Walk-in at T1")).toBeVisible();
});

test("a table dropped on another goes back", async ({ page, house }) => {
	await house.open({ path: "halls" });
	const [first, second] = await framesOfTables(page);
	await page.mouse.move(first.x + 20, first.y + 20);
	await page.mouse.down();
	await page.mouse.move(second.x + 20, second.y + 20, { steps: 8 });
	await page.mouse.up();
	await expect(text(page, "T1 would cover T2")).toBeVisible();
	await expect.poll(() => framesOfTables(page)).toEqual([first, second]);
});

test("a speck is refused, the chosen shape keeps its size, and a grown table steps aside", async ({
	page,
	house,
}) => {
	await house.open({ path: "halls" });
	await button(page, /^T1 · /).click();
	await field(page, "Width").fill("5");
	await button(page, "Save").click();
	await expect(text(page, "A table's side is at least 60.")).toBeVisible();
	await field(page, "Width").fill("180");
	await radio(page, "Square").click();
	await button(page, "Save").click();
	await expect(text(page, "T1 moved to the nearest free place")).toBeVisible();
	expect(await placesIn(house)).toMatchObject([{ w: 180 }, { x: 150, y: 30 }]);
	expectTappable(await framesOfTables(page));
});

test("a hall's name cannot be used twice, and the bookings that keep it can be opened", async ({
	page,
	house,
}) => {
	await house.book();
	await house.open({ path: "halls" });
	await button(page, "Add a hall").click();
	await field(page, "Hall name").fill("main hall");
	await button(page, "Save").click();
	await expect(text(page, "There is already a hall named Main hall.")).toBeVisible();
	await field(page, "Hall name").fill("");
	await button(dialog(page), "Close").click();

	await button(page, "Rename or delete the hall").click();
	await button(page, "Delete").click();
	await expect(heading(page, "Delete Main hall?")).toBeVisible();
	await button(dialog(page), "Delete").click();
	await expect(heading(page, "The hall was not deleted")).toBeVisible();
	await button(dialog(page), /Ada Example/).click();
	await expect(heading(page, "Ada Example")).toBeVisible();
});
