// Double taps, lost replies and colleagues at work on the same booking.
import { everyDay, ok } from "../server/test/support/client.js";
import { button, dialog, field, heading, radio, text } from "./support/actions.js";
import { SIZES } from "./support/chromium.js";
import { expect, friday, test } from "./support/fixtures.js";

const save = (page) => button(page, /^Save/).click();
const block = (page) => button(page, /^Ada Example · T1/);
const from = ({ id }) => ({ source: "partner", partnerId: id });

/** Taps, waits for what the tap brings, and taps the same spot again with the page's timers held. */
async function doubleTap(page, target, brought) {
	await target.hover();
	const { x, y, width, height } = await target.boundingBox();
	const tap = () => page.mouse.click(x + width / 2, y + height / 2);
	await page.clock.pauseAt(Date.now() + 5000);
	await tap();
	let heldMs = 0;
	await expect
		.poll(
			async () => {
				if (heldMs++ < 300) await page.clock.runFor(1);
				return brought();
			},
			{ intervals: [50] },
		)
		.toBe(true);
	await tap();
	await page.clock.resume();
}

test("a double tap on Seat does not finish the party", async ({ page, house }) => {
	await house.book({ startAt: friday("17:00") });
	await page.clock.install();
	await house.open({ preferences: { bookView: "list" } });
	const finish = button(page, "Finish Ada Example");
	await doubleTap(
		page,
		button(page, "Seat Ada Example"),
		async () => (await finish.count()) > 0 && finish.isEnabled(),
	);
	await finish.hover();
	expect(await house.day()).toMatchObject([{ status: "seated" }]);
});

test("a double tap on Came settles one booking", async ({ page, house }) => {
	const partner = await house.addPartner({ name: "Hotel Astoria" });
	for (const guestName of ["First", "Second"]) {
		await house.book({
			...from(partner),
			guestName,
			table: guestName === "First" ? "T1" : "T2",
			startAt: "2027-03-04T19:00:00+01:00",
		});
	}
	await page.clock.install();
	await house.open({ path: `reports/${partner.id}` });
	await doubleTap(page, button(page, "Came: First"), () =>
		text(page, "1 past booking is unresolved").isVisible(),
	);
	await button(page, "Came: Second").hover();
	expect(await house.day("2027-03-04")).toMatchObject([{ status: "finished" }, { status: "confirmed" }]);
});

test("a stranger whose number starts like a partner's is not the partner's", async ({ page, house }) => {
	await house.addPartner({ name: "Hotel Astoria", phones: ["030 2312500"] });
	await house.open({ path: "booking" });
	await field(page, "Phone").fill("030 2312500");
	await expect(radio(page, "Hotel Astoria")).toBeChecked();
	await field(page, "Phone").press("1");
	await save(page);
	await expect.poll(house.day).toMatchObject([{ source: "phone", partnerId: null, phone: "+493023125001" }]);
});

test("correcting a source does not undo a colleague's correction", async ({ page, house }) => {
	const [first, second] = [
		await house.addPartner({ name: "Hotel A" }),
		await house.addPartner({ name: "Hotel B" }),
	];
	const { id } = await house.book({ ...from(first), startAt: friday("17:30") });
	await house.open();
	await block(page).click();
	await button(page, "Correct source").click();
	await ok(house.manager.patch(`/reservations/${id}`, { partnerId: second.id }));
	await expect(button(page, /^Ada Example · T1 .* Hotel B · First visit$/)).toBeAttached();
	await field(page, "Partner's reference").fill("V-1");
	await save(page);
	await expect(text(page, /Someone else has changed this booking/)).toBeVisible();
	await expect(radio(page, "Hotel B")).toBeChecked();
	await save(page);
	await expect.poll(house.day).toMatchObject([{ partnerId: second.id, partnerRef: "V-1" }]);
});

test("an edit whose reply is lost can be taken back", async ({ page, house }) => {
	const { id } = await house.book();
	await house.open({ path: `booking?id=${id}` });
	await radio(page, "3 guests").click();
	await page.route(`**/reservations/${id}`, async (route) => {
		if (route.request().method() !== "PATCH") return route.fallback();
		await house.manager.patch(`/reservations/${id}`, route.request().postData());
		await route.abort();
	});
	await save(page);
	await expect(text(page, /^The server did not answer/)).toBeVisible();
	await page.unrouteAll();
	await radio(page, "2 guests").click();
	await save(page);
	await expect(text(page, "Saved: Ada Example")).toBeVisible();
	expect(await house.day()).toMatchObject([{ partySize: 2 }]);
});

test("editing a booking that a colleague has cancelled says so", async ({ page, house }) => {
	const booking = await house.book();
	await house.open({ path: `booking?id=${booking.id}` });
	await field(page, "Note for staff").fill("Pram");
	await house.move(booking, "cancelled");
	await save(page);
	await expect(text(page, /just closed this booking \(Cancelled\)/)).toBeVisible();
});

test("a form cannot be left while it is saving", async ({ page, server, house }) => {
	await house.open({ path: "booking" });
	await field(page, "Guest name").fill("Ben Sample");
	const held = new Promise((resolve) => page.route(`${server.address}/reservations`, resolve));
	await save(page);
	await button(page, "Back").click();
	await expect(text(page, /^Still saving/)).toBeVisible();
	await (await held).continue();
	await expect(text(page, "Saved: Ben Sample")).toBeVisible();
});

test("a wrong no-show of a partner archived since is put right", async ({ page, house }) => {
	const partner = await house.addPartner({ name: "Hotel Astoria" });
	const missed = await house.book({ ...from(partner), startAt: "2027-03-04T19:00:00+01:00" });
	await house.move(missed, "noshow");
	await ok(house.manager.patch(`/partners/${partner.id}`, { archived: true }));
	await house.open({ path: `booking?againId=${missed.id}` });
	await button(page, "Next day").click();
	await save(page);
	await expect(text(page, /Hotel Astoria is archived/)).toBeVisible();
	await button(page, "Previous day").click();
	await save(page);
	await button(dialog(page), "Came").click();
	await expect
		.poll(() => house.day("2027-03-04"))
		.toMatchObject([{ status: "noshow" }, { status: "finished", partnerId: partner.id }]);
});

test("seating hours early, or from another day's form, asks first", async ({ page, house }) => {
	await house.book({ startAt: friday("21:00") });
	await house.book({ startAt: friday("17:30"), guestName: "Ben Sample", phone: null });
	await house.open({ preferences: { bookView: "list" } });
	await button(page, "Seat Ada Example").click();
	await expect(dialog(page)).toContainText("Free until 17:30, when Ben Sample is due.");
	await button(page, "Go back").click();

	await button(page, "Next day").click();
	await button(page, "Add a booking").click();
	await radio(page, "Walk-in").click();
	await button(page, "Seat · T2").click();
	await expect(heading(page, "Seat this party now?")).toBeVisible();
	expect(await house.day()).toMatchObject([{ status: "confirmed" }, { status: "confirmed" }]);
});

test("the browser's own buttons lose no input, and its history holds no phone", async ({ page, house }) => {
	await house.book();
	await house.open({ path: "guests" });
	await button(page, /Ada Example/).click();
	await button(page, "Add a note").click();
	await field(page, "Note").fill("Half typed");
	await page.goBack();
	await button(page, "Go back").click();
	await expect(field(page, "Note")).toHaveValue("Half typed");
	await save(page);

	await button(page, "Book").click();
	await expect(field(page, "Guest name")).toHaveValue("Ada Example");
	await expect(page).toHaveURL(/\/app\/booking$/);
	await field(page, "Wishes").fill("Window");
	const [prompt] = await Promise.all([page.waitForEvent("dialog"), page.close({ runBeforeUnload: true })]);
	expect(prompt.type()).toBe("beforeunload");
	await prompt.accept();
});

test.describe("just before closing at 02:00", () => {
	test.use({
		venue: { hours: everyDay(["18:00", "02:00"]) },
		startTime: "2027-04-03T01:50:00+02:00",
		viewport: SIZES.tablet,
	});

	test("a new form offers the next evening, not a time that has passed", async ({ page, house }) => {
		await house.open();
		await button(page, "Add a booking").click();
		await expect(button(page, "Save · Sat 3 Apr, 19:00 · T1")).toBeVisible();
	});
});
