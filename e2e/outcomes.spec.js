import { hire, ok } from "../server/test/support/client.js";
import { button, close, dialog, field, openApp, radio, text } from "./support/actions.js";
import { expect, friday, test } from "./support/fixtures.js";

const LIST = { preferences: { bookView: "list" } };
const save = (page) => button(page, /^Save/).click();
const openAda = (page) => button(page, /· Ada Example/).click();

async function bookForHotel(house, fields) {
	const { id } = await house.addPartner({ name: "Hotel Astoria" });
	return house.book({
		source: "partner",
		partnerId: id,
		partnerRef: "V-1",
		startAt: friday("14:00"),
		...fields,
	});
}

test("Book again keeps the table, and the original links to its replacement", async ({ page, house }) => {
	await house.move(await bookForHotel(house, { table: "T2" }), "noshow");
	await house.open(LIST);
	await openAda(page);
	await button(page, "Book again").click();
	await button(page, "Seat · T2").click();
	await expect(text(page, /^1 booking · 2/)).toBeVisible();

	await button(page, /Ada Example.*Replaced/).click();
	await expect(button(page, "Open the new booking")).toBeVisible();
	await expect(button(page, /Book again|Reopen/)).toHaveCount(0);
	await button(page, "Open the new booking").click();
	await expect(text(dialog(page), "Seated")).toBeVisible();
});

test("Book again takes another table when its own is taken", async ({ page, house }) => {
	const missed = await bookForHotel(house, { table: "T2" });
	await house.move(missed, "noshow");
	await house.book({ table: "T2", guestName: "Ben Sample", phone: null, seatNow: true });
	await house.open({ path: `booking?againId=${missed.id}` });
	await expect(button(page, "Seat · T1")).toBeVisible();
});

for (const place of ["row", "detail"]) {
	test(`Came on a lunch's ${place} leaves the party at its table alone`, async ({ page, house }) => {
		await bookForHotel(house);
		await house.book({ guestName: "Ben Sample", phone: null, seatNow: true });
		await house.open(LIST);
		if (place === "detail") await openAda(page);
		await button(page, place === "row" ? "Came Ada Example" : "Came").click();
		await expect.poll(house.day).toMatchObject([{ status: "finished" }, { status: "seated" }]);
	});
}

test("a manager enters a bill, then corrects a mistaken Came to a no-show", async ({ page, house }) => {
	await house.move(await bookForHotel(house), "seated", "finished");
	await house.open(LIST);
	await openAda(page);
	await button(page, "Bill").click();
	await field(page, "Bill (EUR)").fill("lots");
	await save(page);
	await expect(text(page, "Enter an amount in EUR")).toBeVisible();
	await field(page, "Bill (EUR)").fill("84,50");
	await save(page);
	await expect(text(page, "Bill €84.50")).toBeVisible();

	await button(page, "Head count").click();
	await field(page, "People who came").fill("0");
	await save(page);
	await expect(text(page, "Nobody came")).toBeVisible();
	await expect(text(dialog(page), /^No-show$/)).toBeVisible();
	await close(page);
	await expect(text(page, /^0 bookings/)).toBeVisible();
});

test("a reference leaves the form with its partner, and comes back with it", async ({ page, house }) => {
	const { id } = await bookForHotel(house, { startAt: friday("19:00") });
	const tours = await house.addPartner({ name: "City Tours" });
	await house.open({ path: `booking?id=${id}` });
	const reference = field(page, "Partner's reference");
	for (const [partner, shown] of [
		["City Tours", ""],
		["Hotel Astoria", "V-1"],
		["City Tours", ""],
	]) {
		await radio(page, partner).click();
		await expect(reference).toHaveValue(shown);
	}
	await reference.fill("V-1");
	await save(page);
	await expect.poll(house.day).toMatchObject([{ partnerId: tours.id, partnerRef: "V-1" }]);
});

test("a hostess is offered only settling on a day that is over", async ({ page, server, house }) => {
	const { id } = await bookForHotel(house, { startAt: "2027-03-04T19:00:00+01:00" });
	await ok(house.manager.patch(`/reservations/${id}`, { billAmount: 5000 }));
	await openApp(page, server, await hire(server, house.manager, { email: "hostess@example.com" }));
	await button(page, "Find a booking").click();
	await field(page, "Name, phone or reference").fill("V-1");
	await openAda(page);
	await expect(button(page, "Came")).toBeVisible();
	await expect(button(page, /^(Edit|Move table|Correct source|Bill)$/)).toHaveCount(0);
	await expect(dialog(page)).not.toContainText("50.00");

	await button(page, "No-show").click();
	await button(dialog(page), "No-show").click();
	await expect.poll(() => house.day("2027-03-04")).toMatchObject([{ outcome: "noshow" }]);
	await page.goto(`${server.address}/app/booking?againId=${id}`);
	await expect(button(page, /^Save · 17:\d\d · T1/)).toBeVisible();
});

test("a colleague's new partner and reference are filled into an open form together", async ({
	page,
	house,
}) => {
	const { id } = await bookForHotel(house, { startAt: friday("19:00") });
	const tours = await house.addPartner({ name: "City Tours" });
	await house.open({ path: `booking?id=${id}` });
	await field(page, "Note for staff").fill("Window");
	await ok(house.manager.patch(`/reservations/${id}`, { partnerId: tours.id, partnerRef: "T-9" }));
	await save(page);
	await expect(radio(page, "City Tours")).toBeChecked();
	await save(page);
	await expect.poll(house.day).toMatchObject([{ partnerId: tours.id, partnerRef: "T-9", note: "Window" }]);
});
