import fs from "node:fs";
import { button, dialog, openFromMenu, radio, tab, text } from "./support/actions.js";
import { chooseFile } from "./support/chooseFile.js";
import { expect, test } from "./support/fixtures.js";

const figure = (page, name) => page.getByRole("group", { name });

async function openImport(page, house) {
	await house.open();
	await openFromMenu(page, "Settings");
	await text(page, /^Import$/).click();
}

async function useColumn(page, title, field) {
	await button(page, `${title}: Not used`).click();
	await button(dialog(page), field).click();
}

test("guests come in from the empty Guests screen, with a column and the date order set by hand", async ({
	page,
	house,
}) => {
	await house.open();
	await tab(page, "Guests").click();
	await button(page, "Import guests").click();
	const file = "Name,Phone,Weekend,Birthday\nZoë Müller,030 23125901,030 23125902,03/04/1990";
	await chooseFile(page, button(page, "Choose a file of guests"), file);
	await radio(page, "3 April").click();
	await button(page, "Change").click();
	await useColumn(page, "Weekend", "Phone");
	await expect(text(page, "+49 30 23125901 · +49 30 23125902 · Birthday: 3 Apr 1990")).toBeVisible();
	await button(page, "Import 1 guest").click();
	await expect(figure(page, "Added: 1")).toBeVisible();
	await button(page, "Back").click();
	await button(page, "Back").click();
	await expect(button(page, /Zoë Müller/)).toBeVisible();
});

test("rejected bookings are saved as a file, which is mended and imported", async ({ page, house }) => {
	await openImport(page, house);
	const file =
		'Date,Time,Pax,Name,Phone,Table\n2027-05-20,19:00,2,Ada,,\n2027-05-21,19:00,2,"=Zoë, ""Z""",+493023125901,X9';
	await chooseFile(page, button(page, "Choose a file of bookings"), file);
	await expect(text(page, /There is no table "X9"/)).toBeVisible();
	await button(page, "Import 1 booking").click();
	await expect(figure(page, "Added: 1")).toBeVisible();
	const [download] = await Promise.all([
		page.waitForEvent("download"),
		button(page, "Save the rejected rows").click(),
	]);
	const mended = fs.readFileSync(await download.path(), "utf8").replace(/X9(?=\r\n)/, "");

	await chooseFile(page, button(page, "Choose another file"), mended);
	await expect(text(page, /^=Zoë, "Z"$/)).toBeVisible();
	await button(page, "Import 1 booking").click();
	await expect(figure(page, "Rejected: 0")).toBeVisible();
	await expect(figure(page, "Added: 1")).toBeVisible();
	await chooseFile(page, button(page, "Choose another file"), mended);
	await expect(button(page, "Nothing new to import")).toBeDisabled();
});

test("an import shows its progress, and one whose answer is lost is safe to run again", async ({
	page,
	house,
}) => {
	await openImport(page, house);
	await chooseFile(
		page,
		button(page, "Choose a file of bookings"),
		"Date,Time,Pax,Name\n2027-05-20,19:00,2,Ada",
	);
	await expect(button(page, "Import 1 booking")).toBeVisible();
	await page.route("**/imports/progress", (route) => route.fulfill({ json: { done: 1, total: 4 } }));
	const sent = new Promise((resolve) => page.route("**/imports/reservations", resolve, { times: 1 }));
	await button(page, "Import 1 booking").click();
	await expect(page.getByRole("progressbar", { name: "Importing" })).toHaveAttribute("aria-valuenow", "25");
	const held = await sent;
	await house.manager.post("/imports/reservations", held.request().postDataBuffer());
	await held.abort();
	await expect(text(page, "The import may not have finished")).toBeVisible();
	await button(page, "Import 1 booking").click();
	await expect(figure(page, "Already here: 1")).toBeVisible();
});
