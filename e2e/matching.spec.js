import { back, button, dialog, openFromMenu, radio, text } from "./support/actions.js";
import { chooseFile } from "./support/chooseFile.js";
import { expect, test } from "./support/fixtures.js";

const march = (day) => `2027-03-${day}T19:00:00+01:00`;

async function openReport(page, house) {
	const { id: partnerId } = await house.addPartner({ name: "Hotel Astoria" });
	const book = (day, guestName, partnerRef) =>
		house.book({ source: "partner", partnerId, startAt: march(day), guestName, partnerRef, phone: null });
	const bookings = [await book("04", "Ada Example", "0012"), await book("11", "Ben Sample", "13")];
	await book("18", "Cem Test", "14");
	await house.open();
	await openFromMenu(page, "Reports");
	await button(page, /^Hotel Astoria/).click();
	return bookings;
}

test("a partner's file gives four lists, and a difference opens our booking and follows its correction", async ({
	page,
	house,
}) => {
	const [, ben] = await openReport(page, house);
	const lines = [
		"March",
		"Voucher;Datum;Gast;Pax",
		"12;04.03.2027;Ada;2",
		"13;11.03.2027;Ben;4",
		"99;12.03.2027;Zoë;2",
	];
	await chooseFile(page, button(page, "Check their list"), lines.join("\n"));
	for (const list of ["Different", "Only theirs", "Only ours", "Matched"])
		await expect(radio(page, `${list}: 1`)).toBeVisible();
	await expect(text(page, "Theirs (row 4): 11 Mar 2027 · 4 guests · 13 · Ben")).toBeVisible();
	await expect(text(page, "Ours: 11 Mar 2027 · 2 guests · 13 · Still open")).toBeVisible();

	await button(dialog(page), /^Ben Sample/).click();
	await button(dialog(page), /^Edit/).click();
	await back(page);
	await button(dialog(page), /^Ben Sample/).click();
	await house.manager.patch(`/reservations/${ben.id}`, { partySize: 4 });
	await button(dialog(page), /^Came/).click();
	await expect(radio(page, "Matched: 2")).toBeVisible();
	await radio(page, "Only theirs: 1").click();
	await expect(text(dialog(page), "Zoë")).toBeVisible();
});

test("a file that is no table says so, and unknown columns and the date order are asked for", async ({
	page,
	house,
}) => {
	await openReport(page, house);
	await chooseFile(page, button(page, "Check their list"), "%PDF-1.7");
	await expect(text(page, /This file is not a table. It is a PDF/)).toBeVisible();

	await chooseFile(page, button(page, "Choose another file"), "Date,Who\n03/04/2027,Ada Example");
	await button(page, "Who: Not used").click();
	await button(dialog(page), "Name").click();
	await expect(text(page, /Row 2 has the date "03\/04\/2027"/)).toBeVisible();
	await radio(page, "March 4").click();
	await expect(radio(page, "Matched: 1")).toBeVisible();
	await expect(text(page, /head counts were not compared/)).toBeVisible();
});
