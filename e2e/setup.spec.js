import { hire, ok, signIn } from "../server/test/support/client.js";
import {
	button,
	checkbox,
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

test.use({ timezoneId: "Europe/Amsterdam" });

test("a new manager signs in, sets up the venue and adds tables", async ({ page, server }) => {
	await page.goto(server.address);
	await field(page, "E-mail address").fill(" Founder@Example.com ");
	await button(page, "Send me a code").click();
	await field(page, "Code").fill("12345");
	await button(page, "Sign in").click();
	await expect(text(page, "The code has 6 digits, and the long code 20.")).toBeVisible();
	await field(page, "Code").fill(server.codeFor("founder@example.com"));
	await button(page, "Sign in").click();

	await expect(heading(page, "Venue Setup")).toBeVisible();
	await expect(button(page, "Time zone: Europe/Amsterdam")).toBeVisible();
	await expect(button(page, "Country: Netherlands")).toBeVisible();
	await button(page, /^Country/).click();
	await field(page, "Search").fill("japan");
	await button(page, "Japan").click();
	await expect(button(page, "Currency: JPY")).toBeVisible();
	await button(page, /^Time zone/).click();
	await field(page, "Search").fill("berlin");
	await button(page, "Europe/Berlin").click();
	await expect(button(page, "Country: Germany")).toBeVisible();
	await expect(button(page, "Currency: EUR")).toBeVisible();

	await field(page, "Every day opens").fill("1800");
	await toggle(page, "Same hours every day").click();
	await checkbox(page, "Monday").click();
	await field(page, "Friday closes").fill("half two");
	await field(page, "Venue name").fill("Zur Probe");
	await button(page, "Create the venue").click();
	await expect(text(page, "Enter a time like 19:30.")).toBeVisible();
	await field(page, "Friday closes").fill("2:00");
	await button(page, "Create the venue").click();

	await expect(heading(page, "Hall Editor")).toBeVisible();
	await expect(heading(page, "No halls yet")).toBeVisible();
	await button(page, "Add a hall").click();
	await field(page, "Hall name").fill("Main hall");
	await button(page, "Save").click();
	await button(page, "Add tables").click();
	await field(page, "How many tables").fill("6");
	await button(page, "Add").click();
	await button(page, "T6 · 2–4 seats").click();
	await field(page, "Name").fill("Window");
	await radio(page, "Round").click();
	await button(page, "Save").click();
	await button(page, "Done").click();
	await expect(heading(page, "No bookings yet")).toBeVisible();

	const manager = await signIn(server, "founder@example.com");
	const { venue } = await ok(manager.get("/me"));
	expect(venue.hours).toMatchObject({ mon: null, tue: ["18:00", "23:00"], fri: ["18:00", "02:00"] });
	const { items } = await ok(manager.get("/tables"));
	expect(items.map(({ label }) => label)).toEqual(["T1", "T2", "T3", "T4", "T5", "Window"]);
	expect(new Set(items.map(({ x, y }) => `${x},${y}`)).size).toBe(6);
});

test("a dragged table snaps to the grid and is saved", async ({ page, house }) => {
	await house.open({ path: "halls" });
	const box = await button(page, /^T1 · /).boundingBox();
	const scale = box.width / 90;
	await page.mouse.move(box.x + 20, box.y + 20);
	await page.mouse.down();
	await page.mouse.move(box.x + 20 + 65 * scale, box.y + 20 + 145 * scale, { steps: 8 });
	await page.mouse.up();
	const placeOfT1 = async () => (await ok(house.manager.get("/tables"))).items[0];
	await expect.poll(placeOfT1).toMatchObject({ label: "T1", x: 90, y: 180 });
	await expect(page.getByRole("dialog")).toHaveCount(0);

	await button(page, /^T1 · /).click();
	await expect(heading(page, "Table T1")).toBeVisible();
});

test("a booked table cannot be removed, and the booking is named", async ({ page, house }) => {
	await house.book();
	await house.open({ path: "halls" });
	await button(page, /^T1 · /).click();
	await button(page, "Remove").click();
	await expect(heading(page, "Remove T1?")).toBeVisible();
	await button(dialog(page), "Remove").click();
	await expect(button(dialog(page), /Ada Example/)).toBeVisible();
});

test("an invited hostess joins, and her menu has no statistics or reports", async ({
	page,
	secondPage,
	server,
	house,
}) => {
	await house.open({ path: "settings/staff" });
	await button(page, "Invite someone").click();
	await field(page, "E-mail address").fill("door@example.com");
	await field(page, "Name").fill("Door Person");
	await button(page, "Invite").click();
	await expect(text(page, /invited until/)).toBeVisible();

	await openApp(secondPage, server, await signIn(server, "door@example.com"));
	await button(secondPage, "Join Test Kitchen").click();
	await tab(secondPage, "Menu").click();
	await expect(button(secondPage, "Sign out")).toBeVisible();
	for (const entry of ["Statistics", "Reports", "Calls", "Hall Editor", "Settings"])
		await expect(button(secondPage, entry)).toHaveCount(0);

	await secondPage.goto(`${server.address}/app/reports`);
	await expect(heading(secondPage, "No bookings yet")).toBeVisible();
});

test("a deactivated hostess is signed out, and her device is wiped", async ({ page, server, house }) => {
	await house.book();
	const hostess = await hire(server, house.manager, { email: "door@example.com" });
	await openApp(page, server, hostess);
	const stored = () => page.evaluate(() => JSON.stringify(localStorage));
	await expect.poll(stored).toContain("Ada Example");

	const { staff } = await ok(hostess.get("/me"));
	await ok(house.manager.patch(`/staff/${staff.id}`, { active: false }));
	await expect(field(page, "E-mail address")).toBeVisible();
	await expect.poll(stored).not.toMatch(/Ada Example|token|kept/);
});

test("the venue's hours are changed in Settings, and the log says so", async ({ page, server, house }) => {
	await house.open({ path: "settings/venue" });
	await field(page, "Every day closes").fill("01:00");
	await button(page, "Save").click();
	await expect(text(page, /^Saved$/)).toBeVisible();
	expect((await ok(house.manager.get("/me"))).venue.hours.sun).toEqual(["12:00", "01:00"]);

	await page.goto(`${server.address}/app/settings/activity`);
	await expect(text(page, "Test Manager changed the venue")).toBeVisible();
	await expect(text(page, "Opening hours changed")).toBeVisible();
});
