import { parse } from "csv-parse/sync";
import { ok } from "../server/test/support/client.js";
import { readExcel } from "../server/test/support/files.js";
import { button, dialog, field, heading, openFromMenu, radio, tab, text } from "./support/actions.js";
import { downloaded, expect, friday, test } from "./support/fixtures.js";

const CONCIERGE = "040 66969001";
const march = (day) => `2027-03-${day}T19:00:00+01:00`;
const from = ({ id }) => ({ source: "partner", partnerId: id });
const save = (page) => button(page, /^Save/).click();

test("a partner's three March bookings are a file of three rows, 4 taps from the Day Book", async ({
	page,
	house,
}) => {
	const [astoria, other] = [
		await house.addPartner({ name: "Hotel Astoria" }),
		await house.addPartner({ name: "Other" }),
	];
	for (const day of ["04", "11", "18"])
		await house.book({ ...from(astoria), startAt: march(day), partnerRef: `R${day}` });
	await house.book({ ...from(other), startAt: march("05") });
	await house.book(from(astoria));

	await house.open();
	await openFromMenu(page, "Reports");
	await button(page, /^Hotel Astoria/).click();
	const file = await downloaded(page, button(page, "Export CSV"));
	expect(file.name).toBe("hotel-astoria_2027-03-01_2027-03-31.csv");
	expect(parse(file.bytes, { bom: true, columns: true }).map(({ partnerRef }) => partnerRef)).toEqual([
		"R04",
		"R11",
		"R18",
	]);

	const workbook = await downloaded(page, button(page, "Export Excel"));
	expect(workbook.name).toBe("hotel-astoria_2027-03-01_2027-03-31.xlsx");
	expect((await readExcel(workbook.bytes)).map(({ partnerRef }) => partnerRef)).toEqual([
		"R04",
		"R11",
		"R18",
	]);

	await button(page, "CSV separator").click();
	await radio(page, "Semicolon").click();
	expect((await downloaded(page, button(page, "Export CSV"))).bytes.toString()).toContain(
		"date;time;guestName",
	);
	expect((await downloaded(page, button(page, "Export PDF"))).bytes.toString("latin1", 0, 5)).toBe("%PDF-");
});

test("a recent partner costs 2 more taps, and the next form does not inherit it", async ({ page, house }) => {
	for (const name of ["A", "B", "C", "D", "E", "F"]) await house.addPartner({ name: `Agency ${name}` });
	const astoria = await house.addPartner({ name: "Hotel Astoria" });
	await house.book({ ...from(astoria), startAt: march("04"), partnerRef: "V-7" });

	await house.open();
	await button(page, "Add a booking").click();
	await field(page, "Guest name").fill("Ben Sample");
	await radio(page, "Partner").click();
	await save(page);
	await expect(text(page, "Choose the partner.")).toBeVisible();
	await radio(page, "Hotel Astoria").click();
	await field(page, "Partner's reference").fill("v-7");
	await expect(text(page, /This reference is also on the booking for Ada Example/)).toBeVisible();
	await save(page);
	await expect(button(page, /^Ben Sample · T1 .* Hotel Astoria$/)).toBeVisible();

	await button(page, "Add a booking").click();
	await expect(radio(page, "Phone")).toBeChecked();
	await radio(page, "Partner").click();
	await expect(radio(page, "Hotel Astoria")).not.toBeChecked();
	await field(page, "Search all partners").fill("cy f");
	await expect(radio(page, "Agency F")).toBeVisible();
});

test("a concierge's number picks the partner and makes no card until the guest's own is added", async ({
	page,
	server,
	house,
}) => {
	await house.open({ path: "settings/partners" });
	await button(page, "New partner").click();
	await field(page, "Name").fill("Hotel Astoria");
	await field(page, "Phone 1").fill(CONCIERGE);
	await save(page);
	await expect(button(page, /Hotel Astoria/)).toBeVisible();

	await page.goto(`${server.address}/app/`);
	await button(page, "Add a booking").click();
	await field(page, "Phone").fill("+49 40 66969001");
	await expect(radio(page, "Hotel Astoria")).toBeChecked();
	await field(page, "Guest name").fill("Ben Sample");
	await save(page);
	await button(page, /^Ben Sample · T1/).click();
	expect(await house.guests()).toEqual([]);

	await button(page, "Edit").click();
	await field(page, "Phone").fill("030 23125002");
	await save(page);
	await expect.poll(house.guests).toMatchObject([{ name: "Ben Sample", phones: ["+493023125002"] }]);
	expect(await house.day()).toMatchObject([{ source: "partner", contactPhone: "+494066969001" }]);
});

test("the list is filtered by partner", async ({ page, house }) => {
	await house.book(from(await house.addPartner({ name: "Hotel Astoria" })));
	await house.book({ guestName: "Ben Sample", phone: null, table: "T2" });
	await house.open({ preferences: { bookView: "list" } });
	await radio(page, "Hotel Astoria").click();
	await expect(button(page, "Seat Ada Example")).toBeVisible();
	await expect(button(page, "Seat Ben Sample")).toHaveCount(0);
});

test("a head count and a corrected source leave a trail", async ({ page, house }) => {
	await house.addPartner({ name: "Hotel Astoria" });
	await house.move(await house.book({ partySize: 4, startAt: friday("17:00") }), "seated");
	await house.open();
	await button(page, /^Ada Example · T1/).click();
	await button(page, "Head count").click();
	await button(page, "People who came: less").click();
	await save(page);
	await expect(text(page, "4 guests · 3 came · T1")).toBeVisible();

	await button(page, "Correct source").click();
	await radio(page, "Partner").click();
	await radio(page, "Hotel Astoria").click();
	await save(page);
	await button(page, "History").click();
	await expect(dialog(page)).toContainText("Source: Phone → Partner");
	await expect(dialog(page)).toContainText("Partner: none → Hotel Astoria");
	await expect(dialog(page)).toContainText("Head count: none → 3");
	await expect(dialog(page)).toContainText("Test Manager seated a booking");
});

test("month end: settle the unresolved, send a file, put a no-show right and see what differs", async ({
	page,
	house,
}) => {
	const astoria = await house.addPartner({ name: "Hotel Astoria" });
	await house.book({ ...from(astoria), startAt: march("04"), partySize: 4 });
	await house.book({ ...from(astoria), startAt: march("11"), guestName: "Ben Sample", phone: null });
	await house.open({ path: "reports" });
	await button(page, /^Hotel Astoria/).click();
	await expect(text(page, "2 past bookings are unresolved")).toBeVisible();
	await button(page, "No-show: Ben Sample").click();
	await expect(text(page, "1 past booking is unresolved")).toBeVisible();
	await downloaded(page, button(page, "Export CSV"));
	await expect(text(page, "Nothing has changed since")).toBeVisible();

	await button(page, "Came: Ada Example").click();
	await expect(text(page, "2 = 1 came + 1 no-show + 0 cancelled + 0 open")).toBeVisible();
	await button(page, /^Ben Sample/).click();
	await button(page, "Book again").click();
	await expect(radio(page, "Hotel Astoria")).toBeChecked();
	await button(page, "Save · Thu 11 Mar, 19:00 · T1").click();
	await button(dialog(page), "Came").click();

	await expect(text(page, "2 = 2 came + 0 no-show + 0 cancelled + 0 open")).toBeVisible();
	await expect(page.getByRole("group", { name: "Covers: 6" })).toBeVisible();
	await expect(button(page, /^Added · Ben Sample/)).toBeVisible();
	await expect(
		button(page, /^Changed · Ada Example In the file: .* Confirmed Now: .* Finished/),
	).toBeVisible();
});

test("a late arrival is booked again, seated at once, and still the partner's", async ({ page, house }) => {
	const astoria = await house.addPartner({ name: "Hotel Astoria" });
	await house.move(await house.book({ ...from(astoria), startAt: friday("16:00") }), "noshow");
	await house.open({ preferences: { bookView: "list" } });
	await button(page, /Ada Example/).click();
	await button(page, "Book again").click();
	await button(page, "Seat · T1").click();
	await expect
		.poll(house.day)
		.toMatchObject([{ status: "noshow" }, { status: "seated", partnerId: astoria.id }]);
});

test("an archived partner leaves the form and stays in reports", async ({ page, server, house }) => {
	const astoria = await house.addPartner({ name: "Hotel Astoria" });
	await house.move(await house.book({ ...from(astoria), startAt: march("04") }), "seated", "finished");
	await house.open({ path: `partners/${astoria.id}` });
	await expect(button(page, /Last month · March 2027 1 booking · 2 covers/)).toBeVisible();
	await button(page, "Archive").click();
	await expect(button(page, "Restore")).toBeVisible();

	await page.goto(`${server.address}/app/booking`);
	await radio(page, "Partner").click();
	await expect(radio(page, /Astoria/)).toHaveCount(0);
	await page.goto(`${server.address}/app/reports`);
	await expect(button(page, /^Hotel Astoria \(archived\) 1 Bookings/)).toBeVisible();
	await radio(page, "This month").click();
	await button(page, "Hotel Astoria").click();
	await expect(text(page, "No bookings in this period.")).toBeVisible();
});

test("a reversed period and a failed export each say why", async ({ page, house }) => {
	await ok(house.manager.post("/partners", { name: "Hotel Astoria" }));
	await house.open({ path: "reports" });
	await tab(page, "Venue detail").click();
	await radio(page, "Custom").click();
	await page.getByLabel("To", { exact: true }).fill("2027-02-01");
	await expect(text(page, "The period ends before it starts.")).toBeVisible();
	await expect(button(page, "Export CSV")).toBeDisabled();

	await radio(page, "Last month").click();
	expect((await downloaded(page, button(page, "Export CSV"))).name).toBe(
		"test-kitchen_2027-03-01_2027-03-31.csv",
	);
	await page.route(/format=pdf/, (route) => route.abort());
	await button(page, "Export PDF").click();
	await expect(text(page, "The file could not be made")).toBeVisible();
	await expect(heading(page, "Reports")).toBeVisible();
});
