import { everyDay, ok } from "../server/test/support/client.js";
import { button, checkbox, dialog, field, heading, radio, tab, text } from "./support/actions.js";
import { ADA, expect, freezeReads, friday, test } from "./support/fixtures.js";

const save = (page) => button(page, /^Save/).click();
const block = (page, name = ADA.guestName) => button(page, new RegExp(`^${name} · T`));

async function startBooking(page, { name = "Ben Sample", people = "2 guests", time = "19:00" } = {}) {
	await button(page, "Add a booking").click();
	await field(page, "Guest name").fill(name);
	await radio(page, people).click();
	await radio(page, new RegExp(`^${time}`)).click();
}

test("four people at 19:00 on T1 are saved and show in the Day Book", async ({ page, house }) => {
	await house.open();
	await startBooking(page, { people: "4 guests" });
	await expect(checkbox(page, /^T1/)).toBeChecked();
	await save(page);
	await expect(button(page, "Ben Sample · T1 · 19:00 · 4 guests · Confirmed")).toBeInViewport();
	expect(await house.day()).toMatchObject([
		{ startAt: "2027-04-02T17:00:00.000Z", partySize: 4, source: "phone" },
	]);
});

test("an empty cell opens the form with its table and time", async ({ page, house }) => {
	await house.open();
	await expect(page.getByTestId("now-line")).toBeInViewport();
	// The grid starts at 12:00, and an hour is 104 wide on a phone.
	await page.getByTestId("cells-T2").click({ position: { x: 5.5 * 104 + 10, y: 30 } });
	await expect(field(page, "Start time")).toHaveValue("17:30");
	await expect(checkbox(page, /^T2/)).toBeChecked();
});

test("an overlap is refused, naming the booking in the way", async ({ page, house }) => {
	await house.book();
	await house.open();
	await startBooking(page, { time: "20:00" });
	await expect(checkbox(page, /^T2/)).toBeChecked();
	await checkbox(page, "T1 · Taken").click();
	await save(page);
	await expect(page.getByText("This overlaps Ada Example (T1, 19:00–21:00).")).toHaveCount(2);
	expect(await house.day()).toHaveLength(1);
});

test("six people cannot have T1 alone, but can have T1 and T2", async ({ page, house }) => {
	await house.open();
	await startBooking(page, { people: "6 guests" });
	await checkbox(page, /^T1/).click();
	await save(page);
	await expect(page.getByText(/T1 seats at most 4/)).toHaveCount(2);
	expect(await house.day()).toEqual([]);

	await checkbox(page, /^T2/).click();
	await button(page, "Save · 19:00 · T1 + T2").click();
	await expect.poll(house.day).toMatchObject([{ tableIds: [house.tables.T1, house.tables.T2] }]);
});

test("a table taken meanwhile says so, keeps the input and offers a free one", async ({ page, house }) => {
	await house.open();
	await startBooking(page);
	await expect(checkbox(page, /^T1/)).toBeChecked();
	await freezeReads(page);
	await house.book();
	await save(page);
	await expect(text(page, /^Table just taken/)).toBeVisible();
	await page.unrouteAll();
	await expect(field(page, "Guest name")).toHaveValue("Ben Sample");
	await button(page, "Use T2").click();
	await save(page);
	await expect(button(page, /^Ben Sample · T2 · 19:00/)).toBeVisible();
});

test("a known guest is booked in 4 taps and the number, and seated in 1", async ({ page, house }) => {
	await house.book({ startAt: "2027-04-09T19:00:00+02:00", wishes: "Window seat" });
	await house.open({ preferences: { bookView: "list" } });
	await button(page, "Add a booking").click();
	await expect(field(page, "Phone")).toBeFocused();
	await page.keyboard.type("+49 30 23125001");
	await expect(field(page, "Guest name")).toHaveValue("Ada Example");
	await expect(text(page, "Window seat")).toBeVisible();
	await radio(page, "3 guests").click();
	await radio(page, "18:00").click();
	await save(page);

	await button(page, "Seat Ada Example").click();
	await expect.poll(house.day).toMatchObject([{ partySize: 3, status: "seated" }]);
});

test("bad input is named on its field and nothing typed is lost", async ({ page, house }) => {
	await house.open();
	await button(page, "Add a booking").click();
	await field(page, "Note for staff").fill("Keep me");
	await save(page);
	await expect(page.getByText("Enter a name or a phone number.")).toHaveCount(2);
	await field(page, "Phone").fill("030 call me");
	await save(page);
	await expect(page.getByText(/holds digits only/)).toHaveCount(2);
	await field(page, "Phone").fill(ADA.phone);
	await field(page, "Start time").fill("25:61");
	await save(page);
	await expect(page.getByText("Enter a time like 19:30.")).toHaveCount(2);

	await button(page, "Back").click();
	await button(page, "Go back").click();
	await field(page, "Start time").fill("7:15 pm");
	await expect(text(page, /between the usual slots/)).toBeVisible();
	await save(page);
	await expect.poll(house.day).toMatchObject([{ note: "Keep me", startAt: "2027-04-02T17:15:00.000Z" }]);
});

test("a form older than a colleague's change is refused and keeps its note", async ({ page, house }) => {
	const booking = await house.book({ startAt: friday("17:30") });
	await house.open();
	await block(page).click();
	await button(page, "Edit").click();
	await field(page, "Note for staff").fill("Pram");
	await house.move(booking, "seated");
	await ok(house.manager.patch(`/reservations/${booking.id}`, { partySize: 3 }));
	await save(page);
	await expect(text(page, /Someone else has just changed this booking/)).toBeVisible();
	await expect(field(page, "Note for staff")).toHaveValue("Pram");
	expect(await house.day()).toMatchObject([{ status: "seated", note: null }]);

	await save(page);
	await expect.poll(house.day).toMatchObject([{ status: "seated", note: "Pram", partySize: 3 }]);
});

test("a no-show is offered from 15 minutes late, counts on the card, and can be reopened", async ({
	page,
	server,
	house,
}) => {
	await house.book({ startAt: friday("17:00") });
	await house.open();
	await block(page).click();
	await expect(button(page, "Seat")).toBeVisible();
	await expect(button(page, "No-show")).toHaveCount(0);

	server.setTime(friday("17:20"));
	await button(page, "No-show").click();
	await expect(heading(page, "Record Ada Example as a no-show?")).toBeVisible();
	await button(dialog(page), "No-show").click();
	await expect.poll(house.guests).toMatchObject([{ noShows: 1 }]);

	await tab(page, "List").click();
	await button(page, /Ada Example.*No-show/).click();
	await button(page, "Reopen").click();
	await button(page, "Reopen as seated").click();
	await expect.poll(house.guests).toMatchObject([{ noShows: 0, visits: 1 }]);
});

test("seating at an occupied table offers to finish the other party or to move", async ({
	page,
	server,
	house,
}) => {
	await house.move(
		await house.book({ guestName: "Slow Eater", phone: null, startAt: friday("17:00") }),
		"seated",
	);
	await house.book();
	server.setTime(friday("19:05"));
	await house.open({ preferences: { bookView: "list" } });
	await button(page, "Seat Ada Example").click();
	await button(page, "Pick another table").click();
	await expect(text(page, "Still seated here: Slow Eater.")).toBeVisible();
	await button(page, "Use T2").click();
	await button(page, "Move").click();
	await expect(text(page, "2 guests · T2")).toBeVisible();

	await button(page, "Move table").click();
	await checkbox(page, /^T1/).click();
	await button(page, "Move").click();
	await expect(text(page, "2 guests · T1")).toBeVisible();
	await button(dialog(page), "Seat").click();
	await button(dialog(page), "Finish Slow Eater").click();
	await expect.poll(house.day).toMatchObject([{ status: "finished" }, { status: "seated" }]);
});

test("search finds a booking on any date by phone digits", async ({ page, house }) => {
	await house.book({ startAt: "2027-09-10T19:00:00+02:00" });
	await house.open();
	await button(page, "Find a booking").click();
	await field(page, "Name, phone or reference").fill("5001");
	await button(page, /Ada Example.*10 Sep/).click();
	await expect(heading(page, "Ada Example")).toBeVisible();
});

test.describe("open until 02:00", () => {
	test.use({ venue: { hours: everyDay(["18:00", "02:00"]) } });

	test("a device in Los Angeles shows 00:30 and saves it untouched", async ({ page, house }) => {
		const { id } = await house.book({ startAt: "2027-07-14T22:30:00Z" });
		await house.open({ path: `booking?id=${id}` });
		await expect(field(page, "Start time")).toHaveValue("00:30");
		await save(page);
		await expect(block(page)).toContainText("00:30");
		expect(await house.day("2027-07-14")).toMatchObject([
			{ startAt: "2027-07-14T22:30:00.000Z", version: 1 },
		]);
	});

	test("after midnight it is still Friday, and a booking then is Friday's", async ({
		page,
		server,
		house,
	}) => {
		server.setTime("2027-04-03T00:10:00+02:00");
		await house.open();
		await expect(button(page, /^Today, 2 Apr/)).toBeVisible();
		await startBooking(page, { time: "00:30" });
		await save(page);
		await expect.poll(house.day).toMatchObject([{ startAt: "2027-04-02T22:30:00.000Z" }]);
	});
});
