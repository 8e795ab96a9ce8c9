// How much of the evening the hostess sees, and what it tells her.
import AxeBuilder from "@axe-core/playwright";
import { ok } from "../server/test/support/client.js";
import { button, field, tab, text } from "./support/actions.js";
import { fillDay, LUNCH_AND_DINNER } from "./support/busyDay.js";
import { SIZES } from "./support/chromium.js";
import { expect, friday, test } from "./support/fixtures.js";

const LEAST = { phone: { tables: 9, hours: 3, rows: 6 }, tablet: { tables: 13, hours: 6, rows: 10 } };
const LIST = { preferences: { bookView: "list" } };

const boxesOf = (locator) =>
	locator.evaluateAll((all) =>
		all.filter(({ isConnected }) => isConnected).map((element) => element.getBoundingClientRect().toJSON()),
	);

async function countInside(items, frame) {
	const [{ top, bottom }] = await boxesOf(frame);
	return (await boxesOf(items)).filter((box) => box.top >= top && box.bottom <= bottom).length;
}

async function expectLargeTargets(page) {
	const boxes = await boxesOf(page.locator("[role=button], [role=radio], [role=tab], [data-testid^=cells-]"));
	expect(boxes.length).toBeGreaterThan(20);
	expect(boxes.filter(({ width, height }) => width < 44 || height < 44)).toEqual([]);
}

const widthOf = async (locator) => (await locator.boundingBox()).width;
const arriving = (page, name) => page.getByRole("img", { name, exact: true });
const rowsOf = (page) => page.getByTestId("arrival");

test.use({ venue: LUNCH_AND_DINNER, startTime: friday("19:20") });

for (const [size, viewport] of Object.entries(SIZES)) {
	for (const count of [26, 60]) {
		test(`${count} tables on a ${size}: enough is in view, and nothing is small or covered`, async ({
			page,
			house,
		}, info) => {
			await fillDay(house, count);
			await page.setViewportSize(viewport);
			await house.open();
			await expect(button(page, /^Anna Beispiel · T1 · 19:00/)).toBeInViewport();
			await page.screenshot({ path: info.outputPath("timeline.png") });
			const grid = page.getByTestId("tables");
			expect(await countInside(page.getByTestId("table-name"), grid)).toBeGreaterThanOrEqual(
				LEAST[size].tables,
			);
			const hourWidth = 2 * (await widthOf(page.getByRole("img", { name: /arriving from 19:00/ })));
			expect((await widthOf(page.getByTestId("hours"))) / hourWidth).toBeGreaterThanOrEqual(
				LEAST[size].hours,
			);
			await expectLargeTargets(page);

			await expect(page.getByTestId("top-hall")).toHaveText("Main hall");
			await expect(text(grid, "Terrace")).toBeInViewport();
			await grid.evaluate((element) => (element.scrollTop = element.scrollHeight));
			await expect(page.getByTestId("top-hall")).toHaveText("Cellar");
			await expect(button(page, new RegExp(` · T${count} · (19|20)`))).toBeInViewport();

			await tab(page, "List").click();
			await expect(rowsOf(page).first()).toContainText(/19:00.*20 min late.*A quiet corner/);
			await page.screenshot({ path: info.outputPath("list.png") });
			const list = page.getByTestId("arrivals");
			expect(await countInside(rowsOf(page), list)).toBeGreaterThanOrEqual(LEAST[size].rows);
			await expectLargeTargets(page);
			// The list ends above the button, so no scrolling can bring a row under it.
			const [[{ bottom }], [{ top }]] = [await boxesOf(list), await boxesOf(button(page, "Add a booking"))];
			expect(top).toBeGreaterThanOrEqual(bottom);
		});
	}
}

test("covers are counted by half hour and by period, by head count where there is one", async ({
	page,
	house,
}) => {
	await house.book({ startAt: friday("12:30"), partySize: 3 });
	const seated = await house.book({ startAt: friday("19:15"), partySize: 4 });
	await house.move(seated, "seated");
	await ok(house.manager.patch(`/reservations/${seated.id}`, { arrivedSize: 3 }));
	await house.book({ table: "T2", startAt: friday("19:00") });
	await house.move(await house.book({ table: "T2", startAt: friday("21:30") }), "cancelled");
	await house.book({ startAt: friday("22:00") });
	await house.open();
	await expect(arriving(page, "5 guests arriving from 19:00")).toBeInViewport();
	await expect(page.getByRole("img", { name: /arriving/ })).toHaveCount(3);
	await expect(page.getByTestId("period-total")).toHaveText(["12:00–15:003 guests", "18:00–02:007 guests"]);
});

test("the break and a block are drawn where they are, and a blocked cell can still be booked", async ({
	page,
	house,
}) => {
	const block = {
		tableIds: [house.tables.T2],
		startAt: friday("19:00"),
		endAt: friday("21:00"),
		reason: "Rain",
	};
	await ok(house.manager.post("/blocks", block));
	await page.setViewportSize(SIZES.tablet);
	await house.open();
	await expect(page.getByTestId("blocked-T2")).toContainText("Blocked · Rain");
	await expect(page.getByTestId("blocked-T1")).toHaveCount(0);
	const placeOf = (id) =>
		page.getByTestId(id).evaluate((it) => [it.offsetLeft / 144 + 12, it.offsetWidth / 144]);
	expect(await placeOf("closed-time")).toEqual([15, 3]);
	expect(await placeOf("blocked-T2")).toEqual([19, 2]);
	await page.getByTestId("cells-T2").click({ position: { x: 8 * 144 + 10, y: 20 } });
	await button(page, "Use it anyway").click();
	await expect(field(page, "Start time")).toHaveValue("20:00");
});

test("a late party says so, and one that stays on grows and names who is next", async ({
	page,
	server,
	house,
}) => {
	await house.move(
		await house.book({ guestName: "Slow Eater", phone: null, startAt: friday("19:15") }),
		"seated",
	);
	await house.book({ startAt: friday("22:00") });
	await house.book({ table: "T2", guestName: "Tardy", phone: null, startAt: friday("21:15") });
	await house.open();
	const slow = button(page, /^Slow Eater/);
	const booked = await widthOf(slow);
	server.setTime(friday("21:45"));
	await expect(slow).toHaveAccessibleName(/30 min over · next Ada Example, 22:00$/);
	expect((await widthOf(slow)) / booked).toBeCloseTo(2.5 / 2, 1);
	await expect(button(page, /^Tardy/)).toContainText("30 min late");
	server.setTime(friday("23:30"));
	await expect(slow).toHaveAccessibleName(/2 h 15 min over/);
	await expect(page.getByTestId("now-line")).toBeInViewport();
});

test("a party still seated when the day turns stays in view, and counts for its own day", async ({
	page,
	server,
	house,
}) => {
	const late = await house.book({ startAt: "2027-04-03T00:30:00+02:00" });
	server.setTime("2027-04-03T00:30:00+02:00");
	await house.move(late, "seated");
	server.setTime("2027-04-03T02:45:00+02:00");
	await house.open();
	await expect(button(page, /^Ada Example · T1 · 00:30.*15 min over/)).toBeInViewport();
	await expect(page.getByRole("img", { name: /arriving/ })).toHaveCount(0);
	await expect(text(page, "0 bookings · 0 guests")).toBeVisible();
	await tab(page, "List").click();
	await expect(rowsOf(page)).toContainText(["Fri · 2 guests"]);
	await button(page, "Finish Ada Example").click();
	await expect(text(page, "No bookings yet")).toBeVisible();
});

test("those still to come are first, and a row just seated waits before it moves", async ({
	page,
	server,
	house,
}) => {
	const book = (guestName, table, time) =>
		house.book({ guestName, phone: null, table, startAt: friday(time) });
	await book("Forgotten", "T1", "12:00");
	await house.move(await book("Gone", "T2", "13:00"), "cancelled");
	await house.move(await book("Eating", "T1", "19:15"), "seated");
	await book("Due", "T2", "19:30");
	await book("Later", "T2", "22:00");
	await house.open(LIST);
	await expect(rowsOf(page)).toContainText(["Due", "Later", "Eating", "Forgotten", "Gone"]);
	await button(page, "Seat Due").click();
	await expect(rowsOf(page).first()).toContainText(/Due.*Seated/);
	server.setTime(friday("19:24"));
	await expect(rowsOf(page)).toContainText(["Later", "Eating", "Due", "Forgotten", "Gone"]);
});

test("a late party and a block have no serious access fault in the light look", async ({
	page,
	server,
	house,
}, info) => {
	server.setTime(friday("16:00"));
	await house.move(
		await house.book({ guestName: "Slow Eater", phone: null, startAt: friday("16:00") }),
		"seated",
	);
	await house.book({ startAt: friday("18:15") });
	await ok(
		house.manager.post("/blocks", {
			tableIds: [house.tables.T2],
			startAt: friday("19:00"),
			endAt: friday("21:00"),
		}),
	);
	server.setTime(friday("18:40"));
	await page.setViewportSize(SIZES.tablet);
	await house.open({ preferences: { theme: "light" } });
	await expect(button(page, /^Ada Example.*25 min late/)).toBeInViewport();
	await page.screenshot({ path: info.outputPath("light.png") });
	const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
	expect(violations.filter(({ impact }) => ["serious", "critical"].includes(impact))).toEqual([]);
});
