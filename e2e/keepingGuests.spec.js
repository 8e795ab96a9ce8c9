import { parse } from "csv-parse/sync";
import { ok } from "../server/test/support/client.js";
import { button, checkbox, heading, radio } from "./support/actions.js";
import { downloaded, expect, test } from "./support/fixtures.js";

test("one tap finds the regulars who stopped coming, and the export holds them", async ({ page, house }) => {
	const ben = { guestName: "Ben Sample", phone: "030 23125002" };
	const cleo = { guestName: "Cleo Sample", phone: "030 23125003" };
	const visits = [
		["2026-12-04", {}, { birthday: "--04-20" }],
		["2026-08-07", ben, {}],
		["2026-08-14", ben, { adConsent: true }],
		["2027-03-26", cleo, { adConsent: true }],
	];
	for (const [date, guest, card] of visits) {
		const booking = await house.book({ ...guest, startAt: `${date}T17:00:00Z` });
		await house.move(booking, "seated", "finished");
		await ok(house.manager.patch(`/guests/${booking.guestId}`, card));
	}
	const rows = page.getByRole("button", { name: /Last visit/ });
	await house.open({ path: "guests" });
	await expect(rows).toHaveText([/Ada/, /Ben/, /Cleo/]);

	await checkbox(page, "Stopped coming").click();
	await expect(rows).toHaveText([/Ben.*Last visit 14 Aug 2026/, /Ada/]);
	await button(page, "Export").click();
	await expect(heading(page, "The file holds 1 of 2")).toBeVisible();
	const { bytes } = await downloaded(page, button(page, "Export CSV"));
	expect(parse(bytes, { bom: true, columns: true })).toMatchObject([
		{ phone: "+493023125002", lastVisitOn: "2026-08-14" },
	]);
	await button(page, "Close").click();
	await radio(page, "180 days").click();
	await expect(rows).toHaveText([/Ben/]);

	await checkbox(page, "Stopped coming").click();
	await radio(page, "Last visit").click();
	await expect(rows).toHaveText([/Cleo/, /Ada/, /Ben/]);
	await checkbox(page, "Birthdays").click();
	await expect(rows).toHaveText([/Ada.*Birthday 20 Apr/]);
});
