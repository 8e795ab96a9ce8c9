import { v7 as newId } from "uuid";
import { everyDay, ok } from "../server/test/support/client.js";
import { button, checkbox, dialog, field, radio, tab, text } from "./support/actions.js";
import { expect, friday, test } from "./support/fixtures.js";

const save = (page) => button(page, /^Save/).click();

async function startBooking(page, house) {
	await house.open();
	await button(page, "Add a booking").click();
	await field(page, "Guest name").fill("Ben Sample");
}

async function edit(page, house) {
	await house.open();
	await tab(page, "List").click();
	await text(page, "Ada Example").click();
	await button(dialog(page), /^Edit/).click();
}

test.describe("with lunch and dinner", () => {
	const hours = {
		...everyDay(["12:00", "15:00", "18:00", "23:00"]),
		fri: ["12:00", "15:00", "18:00", "02:00"],
	};
	test.use({ venue: { hours, slotStepMin: 15 }, startTime: friday("12:10") });

	test("a party of 28 gets neighbours at dinner, with no sideways scroll", async ({ page, house }, info) => {
		const items = Array.from({ length: 24 }, (_, at) => ({
			id: newId(),
			hallId: house.hallId,
			label: `T${at + 3}`,
			maxSeats: 4,
			combinable: true,
			x: 30 + (at % 6) * 120,
			y: 150 + Math.floor(at / 6) * 120,
		}));
		await ok(house.manager.put("/tables", { items }));
		await startBooking(page, house);
		await radio(page, "A larger party").click();
		await field(page, /^How many/).focus();
		await page.keyboard.type("28");
		await radio(page, "A larger party").click();
		await expect(field(page, /^How many/)).toHaveValue("28");

		await expect(text(page, "Open 12:00–15:00, 18:00–02:00")).toBeVisible();
		await expect(radio(page, /^16:00/)).toHaveCount(0);
		await radio(page, "Evening").click();
		await radio(page, "21:30").click();
		await page.screenshot({ path: info.outputPath("dinner.png") });
		await save(page);
		await expect.poll(async () => (await house.day())[0]?.tableIds.length).toBe(7);
	});

	test("the small hours are the chosen night's, and the button names the real day", async ({
		page,
		house,
	}) => {
		await startBooking(page, house);
		await field(page, "Start time").fill("2400");
		await expect(button(page, "Save · Sat 3 Apr, 00:00 (Fri night) · T1")).toBeVisible();
		await field(page, "Start time").fill("0200");
		await button(page, "Save · Sat 3 Apr, 02:00 (Fri night) · T1").click();
		await expect.poll(() => house.day("2027-04-03")).toMatchObject([{ startAt: "2027-04-03T00:00:00.000Z" }]);
	});

	test("Friday's 00:30 moves to Saturday night", async ({ page, house }) => {
		const { id } = await house.book({ startAt: "2027-04-03T00:30:00+02:00" });
		await edit(page, house);
		await button(page, "Next day").click();
		await button(page, "Save · Sun 4 Apr, 00:30 (Sat night) · T1").click();
		const startOf = async () => (await ok(house.manager.get(`/reservations/${id}`))).startAt;
		await expect.poll(startOf).toBe("2027-04-03T22:30:00.000Z");
	});
});

test("an edit that changes nothing does not say that it was saved", async ({ page, house }) => {
	await house.book();
	await edit(page, house);
	await save(page);
	await expect(text(page, "Nothing changed")).toBeVisible();
});

test("a holiday is named, and can still be booked with a warning", async ({ page, house }) => {
	const holiday = { from: "2027-04-03", to: "2027-04-03", hours: null, reason: "Spring break" };
	await ok(house.manager.post("/special-days", holiday));
	await startBooking(page, house);
	await button(page, "Next day").click();
	await expect(text(page, /closed on this day.*Spring break/)).toBeVisible();
	await expect(text(page, /outside opening hours/)).toBeVisible();
});

test("a blocked table is chosen only by hand, with a warning", async ({ page, house }, info) => {
	const block = {
		tableIds: [house.tables.T1],
		startAt: friday("16:00"),
		endAt: friday("23:00"),
		reason: "Rain",
	};
	await ok(house.manager.post("/blocks", block));
	await startBooking(page, house);
	await expect(checkbox(page, /^T2/)).toBeChecked();
	await checkbox(page, "T1 · Blocked").click();
	await text(page, "Out of use at this time: T1 · Rain.").scrollIntoViewIfNeeded();
	await page.screenshot({ path: info.outputPath("blocked.png") });
	await save(page);
	await expect.poll(house.day).toMatchObject([{ tableIds: [house.tables.T1] }]);
});

test("the form says when its table changes by itself", async ({ page, house }) => {
	await startBooking(page, house);
	await radio(page, "19:00").click();
	await expect(checkbox(page, /^T1/)).toBeChecked();
	await house.book();
	await expect(page.getByText("The table changed from T1 to T2.")).toHaveCount(2, { timeout: 15_000 });
});

test("a refusal clears once it is mended, here or by a colleague", async ({ page, house }) => {
	const booking = await house.book();
	await startBooking(page, house);
	await field(page, "Guest name").fill("");
	await save(page);
	await expect(text(page, /name or .*phone/)).toBeVisible();
	await field(page, /^Phone/).fill("030 23125002");
	await expect(page.getByText(/name or .*phone/).filter({ visible: true })).toHaveCount(0);

	const overlap = page.getByText(/^This overlaps/);
	await radio(page, "19:00").click();
	await checkbox(page, "T1 · Taken").click();
	await save(page);
	await expect(overlap).toHaveCount(2);
	await radio(page, "21:00").click();
	await expect(overlap).toHaveCount(0);

	await radio(page, "19:00").click();
	await save(page);
	await expect(overlap).toHaveCount(2);
	await house.move(booking, "cancelled");
	await expect(overlap).toHaveCount(0, { timeout: 15_000 });
});

test("digits typed the moment that a field gets the cursor are all kept", async ({ page, house }) => {
	await startBooking(page, house);
	const time = field(page, "Start time");
	await time.evaluate((input) => {
		input.focus();
		input.ownerDocument.execCommand("insertText", false, "2");
	});
	await page.keyboard.type("030", { delay: 20 });
	await expect(time).toHaveValue("2030");
	await field(page, "Minutes").click();
	await page.keyboard.type("90");
	await expect(field(page, "Minutes")).toHaveValue("90");
});
