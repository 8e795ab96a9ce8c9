import { hire, ok, openVenue, signIn } from "../server/test/support/client.js";
import {
	button,
	close,
	dialog,
	field,
	heading,
	openApp,
	radio,
	tab,
	text,
	toggle,
} from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const EMAIL = "door@example.com";
const inviteTo = ({ manager }) =>
	ok(manager.post("/invites", { email: EMAIL, name: "Door Person", role: "hostess" }));
const storedOn = (page) => () => page.evaluate(() => JSON.stringify(localStorage));
const openByMistake = (server) =>
	openVenue(server, { email: EMAIL, venue: { name: "Oops" }, tables: { Stray: {} } });

test("someone who made a venue by mistake joins after a question, and her devices forget it", async ({
	page,
	secondPage,
	server,
	house,
}) => {
	await house.book();
	const { manager: founder, venue } = await openByMistake(server);
	await inviteTo(house);
	for (const device of [page, secondPage]) {
		await openApp(device, server, founder);
		await expect.poll(storedOn(device)).toContain("Stray");
	}
	await button(page, "Test Kitchen has invited you").click();
	await button(page, "Join Test Kitchen").click();
	await expect(heading(page, "Delete Oops and join Test Kitchen?")).toBeVisible();
	await close(page);
	expect((await ok(founder.get("/me"))).venue.name).toBe("Oops");

	await button(page, "Join Test Kitchen").click();
	await button(page, "Delete and join").click();
	await expect(text(page, "Door Person")).toBeVisible();
	await tab(page, "Day Book").click();
	for (const device of [page, secondPage]) {
		await expect(text(device, /Ada Example/)).toBeVisible({ timeout: 15_000 });
		await expect.poll(storedOn(device)).toContain("Test Kitchen");
		await expect.poll(storedOn(device)).not.toMatch(new RegExp(`Stray|Oops|${venue.id}`));
	}
});

test("in a venue with guests, the Menu says why an invite cannot be accepted", async ({
	page,
	server,
	house,
}) => {
	const { manager: founder } = await openByMistake(server);
	await ok(founder.post("/guests", { name: "Ada Example", phones: ["030 23125001"] }));
	await inviteTo(house);
	await openApp(page, server, founder, { path: "menu" });
	await expect(text(page, /You work at Oops, which has guests/)).toBeVisible();
	await expect(button(page, "Join Test Kitchen")).toHaveCount(0);
});

test("with an invite waiting, the form for a new venue has to be asked for", async ({
	page,
	server,
	house,
}) => {
	await inviteTo(house);
	await openApp(page, server, await signIn(server, EMAIL));
	await expect(button(page, "Join Test Kitchen")).toBeVisible();
	await expect(button(page, "Create the venue")).toHaveCount(0);
	await button(page, "Set up a new venue instead").click();
	await expect(field(page, "Venue name")).toBeVisible();
});

test.describe("a manager's own rights", () => {
	test.beforeEach(async ({ page, server, house }) => {
		await hire(server, house.manager, { email: "owner@example.com", role: "owner" });
		await house.open({ path: "settings/staff" });
		await button(page, /Test Manager/).click();
	});

	test("demoting yourself asks first, and Settings leaves the Menu", async ({ page, house }) => {
		await radio(page, "Hostess").click();
		await button(dialog(page), "Save").click();
		await expect(heading(page, "Give up your manager's rights?")).toBeVisible();
		await close(page);
		await expect(radio(page, "Hostess")).toBeChecked();
		expect((await ok(house.manager.get("/me"))).staff.role).toBe("manager");

		await button(dialog(page), "Save").click();
		await button(page, "Become a hostess").click();
		await tab(page, "Menu").click();
		await expect(button(page, "Sign out")).toBeVisible();
		await expect(button(page, "Settings")).toHaveCount(0);
	});

	test("deactivating yourself asks first", async ({ page }) => {
		await toggle(page, "Active").click();
		await button(dialog(page), "Save").click();
		await button(page, "Deactivate me").click();
		await expect(field(page, "E-mail address")).toBeVisible();
	});
});
