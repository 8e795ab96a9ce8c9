// How controls and dialogs take the keyboard, and how dialogs stack, and come and go with screens.
import { button, dialog, field, heading, tab } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const LIST = { preferences: { bookView: "list" } };
const dialogs = (page) => page.getByRole("dialog");
const holdsFocus = (page) => expect(dialog(page).locator(":focus")).toHaveCount(1);

test("the topmost dialog holds the focus, and Escape closes one at a time", async ({ page, house }) => {
	await house.book();
	await house.open(LIST);
	const row = button(page, /^19:00 · Ada Example/);
	await row.click();
	await button(page, "Cancel booking").click();
	await expect(dialogs(page)).toHaveCount(2);
	await holdsFocus(page);
	for (let presses = 0; presses < 6; presses++) {
		await page.keyboard.press("Tab");
		await holdsFocus(page);
	}

	await page.keyboard.press("Escape");
	await expect(dialogs(page)).toHaveCount(1);
	await holdsFocus(page);
	await page.keyboard.press("Escape");
	await expect(dialogs(page)).toHaveCount(0);
	await expect(row).toBeFocused();
	expect(await house.day()).toMatchObject([{ status: "confirmed" }]);
});

test("typing into the middle of a dialog's search keeps the caret", async ({ page, house }) => {
	await house.open();
	await button(page, "Find a booking").click();
	const search = field(page, "Name, phone or reference");
	await expect(search).toBeFocused();
	await page.keyboard.type("Exle");
	await page.keyboard.press("ArrowLeft");
	await page.keyboard.press("ArrowLeft");
	await page.keyboard.type("amp");
	await expect(search).toHaveValue("Example");
});

test("the browser's Back closes the booking with the screen under it", async ({ page, house }) => {
	await house.book();
	await house.open(LIST);
	await tab(page, "Guests").click();
	await button(page, /Ada Example/).click();
	await button(page, /19:00/).click();
	await expect(dialogs(page)).toHaveCount(1);
	await page.goBack();
	await expect(dialogs(page)).toHaveCount(0);
});

test("a past booking made again opens for its outcome, and stays open", async ({ page, house }) => {
	const { id } = await house.book({ startAt: "2027-04-01T19:00:00+02:00" });
	await house.move({ id }, "cancelled");
	await house.open({ ...LIST, path: `booking?againId=${id}` });
	await button(page, /^Save · /).click();
	await expect(heading(dialog(page), "Ada Example")).toBeVisible();
	await button(dialog(page), "Came").click();
	await expect.poll(house.guests).toMatchObject([{ visits: 1 }]);
});

test("a control takes Space and Enter, and dims while it is pressed", async ({ page, house }) => {
	await house.open();
	await tab(page, "Menu").press("Enter");
	const darkTheme = page.getByRole("switch", { name: "Dark theme" });
	await darkTheme.press("Space");
	await expect(darkTheme).not.toBeChecked();
	await darkTheme.hover();
	await page.mouse.down();
	await expect(darkTheme).toHaveCSS("opacity", "0.65");
	await page.mouse.up();
	await expect(darkTheme).toBeChecked();
	await expect(darkTheme).toHaveCSS("opacity", "1");
});
