import { ok } from "../server/test/support/client.js";
import { button, dialog, field, text } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const MARCH = { from: "2027-03-01", to: "2027-03-31" };
const save = (page) => button(page, "Save").click();

test("terms are typed as people write them, corrected and removed", async ({ page, house }) => {
	const { id } = await house.addPartner({ name: "Hotel Astoria" });
	const stored = async () => (await ok(house.manager.get(`/partners/${id}/terms`))).items;
	await house.open({ path: `partners/${id}` });
	await button(page, "Set terms").click();
	await save(page);
	await expect(text(page, /Give at least one rate/)).toBeVisible();
	await field(page, "Per cover (EUR)").fill("2,505");
	await field(page, "Share of the bill (%)").fill("7,5");
	await save(page);
	await expect(text(page, /can be read two ways/)).toBeVisible();
	await field(page, "Per cover (EUR)").fill("2,50");
	await save(page);
	await expect(button(page, /€2.50 a cover \+ 7.5% of the bill.*From 1 Mar 2027/)).toBeVisible();
	expect(await stored()).toMatchObject([{ from: MARCH.from, perBooking: 0, perCover: 250, percent: 7.5 }]);

	await ok(house.manager.post(`/partners/${id}/statements`, MARCH));
	await button(page, "New terms").click();
	await field(page, "Per cover (EUR)").fill("3");
	await expect(page.getByText(/reach into/)).toHaveCount(0);
	await dialog(page).getByLabel("From").fill("2027-03-16");
	await expect(text(page, "These terms reach into statement 1")).toBeVisible();
	await save(page);
	await expect(button(page, /€2.50 a cover.*1 Mar 2027 – 15 Mar 2027/)).toBeVisible();

	await button(page, /^€3.00 a cover/).click();
	await dialog(page).getByLabel("From").fill("2027-03-20");
	await save(page);
	await button(page, /^€3.00 a cover.*From 20 Mar 2027/).click();
	await button(page, "Remove").click();
	await expect(text(page, /go back to €2.50 a cover[^]*reach into statement 1/)).toBeVisible();
	await button(dialog(page), "Remove").click();
	await expect(button(page, /€2.50 a cover.*From 1 Mar 2027/)).toBeVisible();
	expect(await stored()).toHaveLength(1);
});

test("the currency can change until money is kept in it", async ({ page, house }) => {
	async function choose(currency) {
		await button(page, /^Currency/).click();
		await field(page, "Search").fill(currency.toLowerCase());
		await button(page, currency).click();
		await save(page);
	}
	await house.open({ path: "settings/venue" });
	await choose("CHF");
	await expect(text(page, "Saved")).toBeVisible();
	await expect(text(page, "This country's usual currency is EUR.")).toBeVisible();

	const { id } = await house.addPartner({ name: "Hotel Astoria" });
	await ok(house.manager.post(`/partners/${id}/terms`, { from: MARCH.from, perCover: 250 }));
	await choose("JPY");
	await expect(text(page, /terms are recorded in CHF, and would be read as JPY/)).toBeVisible();
});

test("a booking that moved out of a file is named with its reference and new partner", async ({
	page,
	house,
}) => {
	const [astoria, tours] = [
		await house.addPartner({ name: "Hotel Astoria" }),
		await house.addPartner({ name: "City Tours" }),
	];
	const sent = { source: "partner", partnerId: astoria.id, partnerRef: "V-7" };
	const { id } = await house.book({ ...sent, startAt: "2027-03-04T19:00:00+01:00" });
	const query = new URLSearchParams({ type: "partner", partnerId: astoria.id, ...MARCH, format: "csv" });
	await ok(house.manager.get(`/reports?${query}`));
	await ok(house.manager.patch(`/reservations/${id}`, { partnerId: tours.id }));
	await house.open({ path: `reports/${astoria.id}` });
	await expect(button(page, /^Moved out · Ada Example · V-7.*Now: City Tours/)).toBeVisible();
});
