import { parse } from "csv-parse/sync";
import { ok } from "../server/test/support/client.js";
import { back, button, dialog, field, heading, radio, tab, text } from "./support/actions.js";
import { downloaded, expect, test } from "./support/fixtures.js";

const MARCH = { from: "2027-03-01", to: "2027-03-31" };
const FEBRUARY = { from: "2027-02-01", to: "2027-02-28" };
const bill = (page, name) => field(page, new RegExp(`^Bill: ${name},`));
const sum = (page, name) => page.getByRole("group", { name, exact: true });

/** A partner on `terms`. Its `book("03-04", name)` adds a party of 4 that came, unless given other moves. */
async function partnerOn(house, terms, name = "Hotel Astoria") {
	const { id } = await house.addPartner({ name });
	if (terms) await ok(house.manager.post(`/partners/${id}/terms`, { from: "2027-01-01", ...terms }));
	return {
		id,
		async book(day, guestName, { moves = ["seated", "finished"], ...fields } = {}) {
			const booking = await house.book({
				source: "partner",
				partnerId: id,
				startAt: `2027-${day}T19:00:00+01:00`,
				guestName,
				phone: null,
				partySize: 4,
				...fields,
			});
			await house.move(booking, ...moves);
			return booking;
		},
		close: (period) => ok(house.manager.post(`/partners/${id}/statements`, period)),
		statements: async () => (await ok(house.manager.get(`/partners/${id}/statements`))).items,
		bills: async () =>
			(
				await ok(
					house.manager.get(`/reports?${new URLSearchParams({ type: "partner", partnerId: id, ...MARCH })}`),
				)
			).rows.map(({ billAmount }) => billAmount),
	};
}

test("last month is closed and its statement shared in 6 taps from the Day Book, the question included", async ({
	page,
	house,
}) => {
	const astoria = await partnerOn(house, { perCover: 300, percent: 10 });
	await astoria.book("03-04", "Ada Example");
	await astoria.book("03-11", "Ben Sample", { moves: [] });
	await house.open();
	await page.evaluate(() => {
		window.taps = 0;
		window.addEventListener("pointerdown", () => window.taps++, true);
	});

	await tab(page, "Menu").click();
	await button(page, "Reports").click();
	await button(page, /^Hotel Astoria €12.00 Open 1 bill is missing/).click();
	await expect(text(page, "4 covers × €3.00 = €12.00")).toBeVisible();
	await button(page, "Close March 2027").click();
	await expect(dialog(page)).toContainText("1 booking is still open, 1 bill is missing.");
	expect(await astoria.statements()).toEqual([]);
	await button(page, "Close anyway").click();
	const file = await downloaded(page, button(page, "Share statement 1"));

	expect(await page.evaluate(() => window.taps)).toBe(6);
	expect(file.bytes.toString("latin1", 0, 5)).toBe("%PDF-");
	expect(await astoria.statements()).toMatchObject([{ ...MARCH, total: 1200 }]);
});

test("bills are typed down the rows, and one that is unreadable or unsaved is kept", async ({
	page,
	house,
}) => {
	const astoria = await partnerOn(house, { percent: 10 });
	await astoria.book("03-04", "Ada");
	await astoria.book("03-05", "Ben", { moves: ["noshow"] });
	await astoria.book("03-06", "Cem");
	await astoria.book("03-07", "Dora");
	await house.open({ path: `reports/${astoria.id}` });
	await button(page, "Fill in the bills").click();

	await expect(bill(page, "Ada")).toBeFocused();
	await page.keyboard.type("120,50\n1o0\n");
	await expect(text(page, "Enter an amount in EUR, like 2.50.")).toBeVisible();
	await expect(bill(page, "Cem")).toBeFocused();
	await expect(text(page, "10% of €120.50 in bills = €12.05")).toBeVisible();

	await page.route(/\/reservations\//, (route) =>
		route.fulfill({ status: 503, json: { code: "busy", message: "The book is busy." } }),
	);
	await bill(page, "Cem").fill("100");
	await page.keyboard.press("Enter");
	await expect(bill(page, "Dora")).toBeFocused();
	await expect(text(page, "The bill for Cem was not saved")).toBeVisible();
	await back(page);
	await button(dialog(page), "Go back").click();
	await expect(bill(page, "Cem")).toHaveValue("100");
	await page.unrouteAll();
	await button(page, "Try again").click();
	await expect.poll(astoria.bills).toEqual([12050, null, 10000, null]);

	// Typing over a bill replaces it.
	await bill(page, "Ada").focus();
	await page.keyboard.type("99\n121,50\n");
	await expect.poll(astoria.bills).toEqual([9900, null, 12150, null]);

	// The last bill is still under the cursor when the month is closed.
	await button(page, "Back to the whole report").click();
	await bill(page, "Dora").fill("80");
	await button(page, "Close March 2027").click();
	await expect(sum(page, "Total: €30.05")).toBeVisible();
});

test("Next reaches every bill of a long month, also past rows that are not drawn yet", async ({
	page,
	house,
}) => {
	const astoria = await partnerOn(house, { percent: 10 });
	const expected = [];
	for (let day = 1; day <= 27; day++) {
		for (const table of ["T1", "T2"]) {
			const came = day === 1 || day > 18;
			await astoria.book(`03-${String(day).padStart(2, "0")}`, `Guest ${expected.length}`, {
				table,
				...(!came && { moves: ["cancelled"] }),
			});
			expected.push(came ? 5000 : null);
		}
	}
	await house.open({ path: `reports/${astoria.id}` });
	await bill(page, "Guest 0").click();
	for (const [at, amount] of expected.entries()) {
		if (amount === null) continue;
		await expect(bill(page, `Guest ${at}`)).toBeFocused();
		await page.keyboard.type("50\n");
	}
	await expect.poll(astoria.bills).toEqual(expected);
});

test("a statement is sent and paid, and a later correction goes on the next one", async ({ page, house }) => {
	const astoria = await partnerOn(house, { perCover: 300 });
	const ada = await astoria.book("02-04", "Ada Example");
	await astoria.book("03-04", "Ben Sample");
	await astoria.close(FEBRUARY);
	await house.open({ path: `reports/${astoria.id}` });
	await button(page, /^February 2027 · €12.00 Statement 1 Closed/).click();

	await button(page, "Mark as sent").click();
	await page.getByLabel("Sent on").fill("2027-04-02");
	await button(page, "Save").click();
	await expect(button(page, "Sent 2 Apr 2027")).toBeVisible();
	await button(page, "Mark as paid").click();
	await button(page, "Save").click();
	await expect(button(page, "Paid 2 Apr 2027")).toBeVisible();
	await expect(button(page, "Withdraw")).toHaveCount(0);

	await ok(house.manager.patch(`/reservations/${ada.id}`, { arrivedSize: 3 }));
	await page.reload();
	await expect(sum(page, "Total: €12.00")).toBeVisible();
	await expect(text(page, "3 covers × €3.00 = €9.00")).toBeVisible();
	await expect(heading(page, "Corrections still waiting")).toBeVisible();

	await radio(page, "Last month").click();
	await expect(sum(page, "Total if you close now: €9.00")).toBeVisible();
	await button(page, "Close March 2027").click();
	await expect(sum(page, "Total: €9.00")).toBeVisible();
	await expect(button(page, /^−€3.00 · Ada Example .* Was €12.00, now €9.00/)).toBeVisible();
	await expect(heading(page, "Corrections still waiting")).toHaveCount(0);
	const file = await downloaded(page, page.getByRole("button", { name: "Export CSV" }).first());
	expect(parse(file.bytes, { bom: true, columns: true }).map(({ amount }) => amount)).toContain("-3.00");

	await button(page, "Withdraw").click();
	await button(dialog(page), "Withdraw").click();
	await expect(heading(page, "Corrections still waiting")).toBeVisible();
	await button(page, "Close March 2027").click();
	await expect(button(page, /^Share statement/)).toBeVisible();
	expect(await astoria.statements()).toMatchObject([{ total: 900 }, { total: 1200, paidOn: "2027-04-02" }]);
});

test("one action closes the month for all, and a partner without terms sees no money", async ({
	page,
	house,
}) => {
	await (await partnerOn(house, { perCover: 300 })).book("03-04", "Ada");
	await (await partnerOn(house, { perBooking: 500, percent: 5 }, "Portal")).book("03-05", "Ben");
	await (await partnerOn(house, null, "Friend")).book("03-06", "Cem");
	await house.open({ path: "reports" });
	await button(page, "Close March 2027 for all").click();
	await expect(dialog(page)).toContainText("Portal: 1 bill is missing.");
	await button(page, "Close anyway").click();

	await expect(text(page, "2 statements were made")).toBeVisible();
	await expect(button(page, /^Hotel Astoria €12.00 Closed €12.00 on unpaid/)).toBeVisible();
	await expect(text(page, "€17.00 on unpaid statements")).toBeVisible();
	await expect(button(page, /for all$/)).toHaveCount(0);
	await button(page, /^Friend 1 Bookings/).click();
	await expect(button(page, /^Cem/)).toBeVisible();
	await expect(text(page, /€|Commission|Close March/)).toHaveCount(0);
});

test("a replaced no-show is not counted, and points to its replacement", async ({ page, house }) => {
	const astoria = await partnerOn(house, { perCover: 300 });
	const missed = await astoria.book("03-04", "Ada", { moves: ["noshow"] });
	await astoria.book("03-04", "Ada Again", { againOf: missed.id });
	await house.open({ path: `reports/${astoria.id}` });
	await expect(button(page, /^Ada .* not counted Replaced/)).toBeVisible();
	await button(page, "Replacement: Ada").click();
	await expect(heading(dialog(page), "Ada Again")).toBeVisible();
});

test("a reload keeps the period, which cannot be closed while it runs", async ({ page, house }) => {
	await partnerOn(house, { perCover: 300 });
	await house.open({ path: "reports" });
	await radio(page, "This month").click();
	await expect(page).toHaveURL(/from=2027-04-01/);
	await page.reload();
	await expect(radio(page, "This month")).toBeChecked();

	await button(page, /^Hotel Astoria/).click();
	await expect(text(page, /can be closed once it is over/)).toBeVisible();
	await expect(button(page, /^Close /)).toHaveCount(0);
	await radio(page, "Custom").click();
	await page.getByLabel("From", { exact: true }).fill("2027-01-15");
	await expect(page).toHaveURL(/from=2027-01-15/);
	await page.reload();
	await expect(text(page, "15 Jan 2027 – 30 Apr 2027")).toBeVisible();
});

test("the managers' screens are fetched when opened, and again after a failure", async ({ page, house }) => {
	await house.open();
	await tab(page, "Menu").click();
	await page.route(/\.js$/, (route) => route.abort());
	await button(page, "Reports").click();
	await expect(text(page, "This could not be loaded")).toBeVisible();
	await page.unrouteAll();
	await button(page, "Try again").click();
	await expect(heading(page, "Reports")).toBeVisible();
});
