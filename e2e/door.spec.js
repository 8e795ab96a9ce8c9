import { hire, ok } from "../server/test/support/client.js";
import { button, dialog, field, heading, openApp, radio, text } from "./support/actions.js";
import { ADA, expect, freezeReads, friday, test } from "./support/fixtures.js";

const outlineOf = (table) => table.locator("rect");
const [FREE_BLUE, SEATED_GREEN] = ["#60A5FA", "#4ADE80"];

async function openBoth({ secondPage, server, house }, path) {
	await house.open({ path });
	await openApp(secondPage, server, await hire(server, house.manager, { email: "door@example.com" }), {
		path,
	});
}

test("a walk-in takes 2 taps and turns the table green, and finishing takes 2", async ({ page, house }) => {
	await house.open({ path: "floor" });
	await expect(outlineOf(button(page, /^T1 · Free/))).toHaveAttribute("stroke", FREE_BLUE);
	await button(page, /^T1 · Free/).click();
	await button(page, "Seat 2 guests").click();
	await expect(outlineOf(button(page, /^T1 · Seated · Walk-in/))).toHaveAttribute("stroke", SEATED_GREEN);
	expect(await house.day()).toMatchObject([{ source: "walkin", status: "seated", partySize: 2 }]);

	await button(page, /^T1 · Seated/).click();
	await button(page, "Finish").click();
	await expect(button(page, /^T1 · Free/)).toBeVisible();
});

test("colours follow the clock: soon, late and overstaying", async ({ page, server, house }) => {
	await house.book();
	await house.move(
		await house.book({ table: "T2", guestName: "Slow Eater", phone: null, startAt: friday("17:00") }),
		"seated",
	);
	await house.open({ path: "floor" });
	await expect(button(page, /^T1 · Free · 2–4 seats · until 19:00/)).toBeVisible();
	server.setTime(friday("18:05"));
	await expect(button(page, /^T1 · Booked soon/)).toBeVisible();

	server.setTime(friday("20:00"));
	await expect(text(page, /^At 20:00/)).toBeVisible();
	await expect(button(page, /^T2 · Seated/)).toBeVisible();
	await button(page, /^T1 · Late/).click();
	await expect(text(dialog(page), "1 h late")).toBeVisible();
});

test("a booked-soon table takes a partner's walk-in until the booking is due", async ({ page, house }) => {
	const partner = await house.addPartner({ name: "Hotel Astoria" });
	await house.book({ startAt: friday("17:45") });
	await house.open({ path: "floor" });
	await button(page, /^T1 · Booked soon/).click();
	await expect(text(page, "Free until 17:45")).toBeVisible();
	await radio(page, "Partner").click();
	await radio(page, "Hotel Astoria").click();
	await button(page, "Seat 3 guests").click();
	await expect(button(page, /^T1 · Seated/)).toBeVisible();

	expect((await house.day())[0].endAt).toBe("2027-04-02T15:45:00.000Z");
	const report = await ok(
		house.manager.get(
			`/reports?type=partner&partnerId=${partner.id}&from=2027-04-01&to=2027-04-30&format=json`,
		),
	);
	expect(report.totals).toMatchObject({ bookings: 1, covers: 3 });
});

test("a party waits, is seated with its partner, and another is removed", async ({ page, server, house }) => {
	const partner = await house.addPartner({ name: "Hotel Astoria" });
	await house.open({ path: "waiting" });
	await expect(heading(page, "Nobody waiting")).toBeVisible();
	await button(page, "Add to the waiting list").click();
	await field(page, "Guest name").fill(ADA.guestName);
	await field(page, "Phone (optional)").fill(ADA.phone);
	await field(page, "Wanted time (optional)").fill("1730");
	await radio(page, "Partner").click();
	await radio(page, "Hotel Astoria").click();
	await button(page, "Add").click();
	await expect(text(page, /wants 17:30/)).toBeVisible();
	server.setTime(friday("17:26"));
	await expect(text(page, /Waited 2[56] min/)).toBeVisible();

	await ok(house.manager.post("/waitlist", { guestName: "Ben Sample", partySize: 2 }));
	await button(page, "Seat Ada Example").click();
	await button(dialog(page), "Seat").click();
	await expect
		.poll(house.day)
		.toMatchObject([{ status: "seated", partnerId: partner.id, phone: "+493023125001" }]);
	await button(page, "Remove Ben Sample").click();
	await button(page, "Remove").click();
	await expect(heading(page, "Nobody waiting")).toBeVisible();
});

test("a change on one device shows on the other within 6 seconds of its clock", async ({
	page,
	secondPage,
	server,
	house,
}) => {
	await secondPage.clock.install();
	await openBoth({ secondPage, server, house }, "floor");
	await expect(button(secondPage, /^T1 · Free/)).toBeVisible();
	await button(page, /^T1 · Free/).click();
	await secondPage.clock.pauseAt(Date.now() + 5000);
	await button(page, "Seat 2 guests").click();
	await expect(button(page, /^T1 · Seated/)).toBeVisible();

	// The second device's timers move only by these steps, so a slow machine cannot fail the test.
	const STEP_MS = 100;
	let passedMs = 0;
	async function stepAndLook() {
		if (passedMs < 6000) await secondPage.clock.runFor(STEP_MS);
		passedMs += STEP_MS;
		return button(secondPage, /^T1 · Seated/).count();
	}
	await expect.poll(stepAndLook, { intervals: [250], timeout: 60_000 }).toBe(1);
});

test("two walk-ins on one table leave one, and the other hostess is told why", async ({
	page,
	secondPage,
	server,
	house,
}) => {
	await openBoth({ secondPage, server, house }, "floor");
	for (const device of [page, secondPage]) await button(device, /^T1 · Free/).click();
	await freezeReads(secondPage);
	await button(page, "Seat 2 guests").click();
	await expect(button(page, /^T1 · Seated/)).toBeVisible();
	await button(secondPage, "Seat 3 guests").click();
	await expect(text(secondPage, /^Table just taken\. This overlaps a party of 2/)).toBeVisible();
	expect(await house.day()).toHaveLength(1);
});

test("two hostesses seating one waiting party leave one booking, and one is told why", async ({
	page,
	secondPage,
	server,
	house,
}) => {
	await ok(house.manager.post("/waitlist", { ...ADA, partySize: 2 }));
	await openBoth({ secondPage, server, house }, "waiting");
	for (const device of [page, secondPage]) await button(device, "Seat Ada Example").click();
	await button(dialog(page), "Seat").click();
	await expect(heading(page, "Nobody waiting")).toBeVisible();
	await button(dialog(secondPage), "Seat").click();
	await expect(text(secondPage, "Ada Example has already been seated.")).toBeVisible();
	expect(await house.day()).toHaveLength(1);
});
