import { ok } from "../server/test/support/client.js";
import { back, button, dialog, field, radio, text } from "./support/actions.js";
import { ADA, expect, test } from "./support/fixtures.js";

const ALLERGY = "SEVERE peanut allergy, carries an adrenaline pen in the left pocket of her coat";
const NOT_LOADED = "Guest card not loaded";
const inList = { preferences: { bookView: "list" } };

async function noteAda(house) {
	const { guestId } = await house.book();
	const add = (kind, text) => ok(house.manager.post(`/guests/${guestId}/notes`, { kind, text }));
	await add("allergy", ALLERGY);
	for (const text of ["By the window", "Still water", "No candles"]) await add("preference", text);
	return guestId;
}

const failCards = (page) =>
	page.route(/\/guests[/?]/, (route) => route.fulfill({ status: 500, json: { message: "Broken" } }));

test("the form shows an old allergy in full, and leads to the other notes and back", async ({
	page,
	house,
}) => {
	await noteAda(house);
	await house.open(inList);
	await button(page, "Add a booking").click();
	await field(page, "Phone").fill(ADA.phone);
	await expect(page.getByRole("alert").filter({ hasText: ALLERGY })).toBeVisible();
	await button(page, "1 more note").click();
	await expect(text(page, "By the window")).toBeVisible();
	await back(page);
	await expect(field(page, "Phone")).toHaveValue(ADA.phone);
});

test("offline, the detail shows the allergies that came with the latest list", async ({
	page,
	context,
	house,
}) => {
	const guestId = await noteAda(house);
	await house.open(inList);
	await button(page, /^(?!Seat).*Ada Example/).click();
	await expect(button(page, "1 more note")).toBeVisible();
	await button(page, "Close").click();
	await ok(house.manager.post(`/guests/${guestId}/notes`, { kind: "allergy", text: "Celery" }));
	await expect(text(page, /Celery/)).toBeVisible({ timeout: 15_000 });

	await context.setOffline(true);
	await button(page, /^(?!Seat).*Ada Example/).click();
	await expect(dialog(page).getByRole("alert").first()).toContainText(`${ALLERGY}\nCelery`);
	await expect(text(page, /This is what was last known/)).toBeVisible();
});

test("a lookup that is slow or fails never looks like a clean guest", async ({ page, house }) => {
	await noteAda(house);
	await house.open(inList);
	await button(page, "Add a booking").click();
	await page.route(/\/guests\?/, () => {});
	await field(page, "Phone").fill("030 23125008");
	await expect(text(page, /Checking for allergies/)).toBeVisible();

	await failCards(page);
	await field(page, "Phone").fill(ADA.phone);
	await expect(page.getByRole("alert").filter({ hasText: ALLERGY })).toBeVisible();
	await field(page, "Phone").fill("030 23125009");
	await expect(text(page, NOT_LOADED)).toBeVisible();
	await page.unrouteAll();
	await button(page, "Check again").click();
	await expect(text(page, NOT_LOADED)).toBeHidden();
});

test("a note is corrected into an allergy, and another is removed", async ({ page, house }) => {
	await house.open({ path: `guests/${await noteAda(house)}` });
	await button(page, "Correct the note: No candles").click();
	await radio(page, "Allergy").click();
	await field(page, "Note").fill("Beeswax");
	await button(page, "Save").click();
	await expect(button(page, "Correct the note: Beeswax")).toBeVisible();

	await button(page, `Correct the note: ${ALLERGY}`).click();
	await button(page, "Remove").click();
	await expect(text(page, "Remove this note?")).toBeVisible();
	await button(dialog(page), "Remove").click();
	await expect(text(page, ALLERGY)).toBeHidden();
	expect((await house.day())[0].guest.allergies).toEqual(["Beeswax"]);
});
