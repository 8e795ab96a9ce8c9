import { button, field } from "./support/actions.js";
import { ADA, expect, friday, test } from "./support/fixtures.js";

const [HER_PHONE, NEW_PHONE] = ["+493023125001", "+493023125091"];

const save = (page) => button(page, /^Save/).click();

async function bookAdaByPhoneAndEdit(page, house) {
	await house.book({ startAt: friday("21:00") });
	await house.open();
	await button(page, "Add a booking").click();
	await field(page, "Phone").fill(ADA.phone);
	await expect(field(page, "Guest name")).toHaveValue(ADA.guestName);
	await save(page);
	await edit(page, "17:");
}

async function edit(page, time) {
	await button(page, new RegExp(`^${ADA.guestName} · T. · ${time}`)).click();
	await button(page, "Edit").click();
	await expect(field(page, "Guest name")).toHaveValue(ADA.guestName);
}

const namesByPhone = async (house) =>
	Object.fromEntries((await house.guests()).map(({ phone, name }) => [phone, name]));

test("a new guest's phone is corrected without losing the name or making a second card", async ({
	page,
	house,
}) => {
	await house.book();
	await house.open();
	await edit(page, "19:");
	await field(page, "Phone").fill(NEW_PHONE);
	await expect(field(page, "Guest name")).toHaveValue(ADA.guestName);
	await save(page);
	await expect.poll(() => namesByPhone(house)).toEqual({ [NEW_PHONE]: ADA.guestName });
});

test("a name that the form filled in leaves with its phone, also after saving", async ({ page, house }) => {
	await bookAdaByPhoneAndEdit(page, house);
	await field(page, "Phone").fill(NEW_PHONE);
	await expect(field(page, "Guest name")).toHaveValue("");
	await save(page);
	await expect.poll(() => namesByPhone(house)).toEqual({ [HER_PHONE]: ADA.guestName, [NEW_PHONE]: null });
});

test("typed again, that name goes with the new phone", async ({ page, house }) => {
	await bookAdaByPhoneAndEdit(page, house);
	await field(page, "Phone").fill(NEW_PHONE);
	await expect(field(page, "Guest name")).toHaveValue("");
	await field(page, "Guest name").fill(ADA.guestName);
	await save(page);
	await expect
		.poll(() => namesByPhone(house))
		.toEqual({ [HER_PHONE]: ADA.guestName, [NEW_PHONE]: ADA.guestName });
});
