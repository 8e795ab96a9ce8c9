// What the door sees of a guest's card, and that no notice lies over it.
import AxeBuilder from "@axe-core/playwright";
import { v7 as newId } from "uuid";
import { clientOf, ok } from "../server/test/support/client.js";
import { button, checkbox, dialog, heading, tab, text } from "./support/actions.js";
import { SIZES } from "./support/chromium.js";
import { ADA, expect, friday, test } from "./support/fixtures.js";

const LIST = { preferences: { bookView: "list" } };
const NUTS = "SEVERE peanut allergy, carries an adrenaline pen, no shared fryer oil";
const BEN = { guestName: "Ben Sample", phone: "030 23125002", table: "T2" };

test.use({ startTime: friday("18:55") });

const editCard = ({ manager }, { guestId }, changes) => ok(manager.patch(`/guests/${guestId}`, changes));

/** Ada has every mark but the whitelist, and Ben is a whitelisted regular. */
async function fillCards(house) {
	const { manager } = house;
	const ada = await house.book({ wishes: "A quiet corner away from the door, and a high chair" });
	const tag = await ok(manager.post("/tags", { name: "Wine lover", color: "#A78BFA" }));
	await editCard(house, ada, { listStatus: "black", tagIds: [tag.id], birthday: "--04-03" });
	await ok(manager.post(`/guests/${ada.guestId}/notes`, { kind: "allergy", text: NUTS }));
	for (const day of ["2027-03-05", "2027-03-12"]) {
		const { id } = await house.book({ ...BEN, startAt: `${day}T19:00:00+01:00` });
		await ok(manager.post(`/reservations/${id}/settle`, { outcome: "came" }));
	}
	await editCard(house, await house.book(BEN), { listStatus: "white", birthday: "1980-09-01" });
	await ok(manager.post("/waitlist", { id: newId(), ...ADA, partySize: 2 }));
}

const ADA_MARKS = `Blacklist · Allergy: ${NUTS} · Birthday 3 Apr · First visit · Wine lover`;

async function expectInFull(locator) {
	await expect(locator).toBeInViewport({ ratio: 1 });
	const isCut = (it) => it.scrollWidth > it.clientWidth || it.scrollHeight > it.clientHeight + 1;
	expect(await locator.evaluate(isCut)).toBe(false);
}

for (const [size, theme] of [
	["phone", "dark"],
	["tablet", "dark"],
	["phone", "light"],
]) {
	test(`blocks, rows, tables and a call carry the marks: ${size}, ${theme}`, async ({
		page,
		server,
		house,
	}, info) => {
		async function look(name) {
			await page.screenshot({ path: info.outputPath(`${name}.png`) });
			const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
			expect(violations.filter(({ impact }) => ["serious", "critical"].includes(impact))).toEqual([]);
		}
		test.slow();
		await fillCards(house);
		await page.setViewportSize(SIZES[size]);
		await house.open({ preferences: { theme } });
		await expect(button(page, /^Ada Example · T1/)).toHaveAccessibleName(
			new RegExp(`${ADA_MARKS} · Has wishes$`),
		);
		await expect(button(page, /^Ben Sample · T2/)).toHaveAccessibleName(/Whitelist · 2 visits$/);
		await look("timeline");

		await tab(page, "List").click();
		const row = page.getByTestId("arrival").filter({ hasText: "Ada Example" });
		await expect(row).toContainText(/Birthday 3 Apr.*First visit.*Wine lover.*A quiet corner/);
		await expectInFull(text(row, "Blacklist"));
		await expectInFull(text(row, NUTS));
		await look("list");

		await tab(page, /^Floor/).click();
		await expect(button(page, /^T1 · Booked soon/)).toHaveAccessibleName(new RegExp(ADA_MARKS));
		await look("plan");

		await tab(page, /^Waiting/).click();
		await expect(page.getByRole("link", { name: "Ring +49 30 23125001" })).toBeVisible();
		await expectInFull(text(page, NUTS));
		await look("waiting");

		const { secret } = await ok(house.manager.put("/telephony/line"));
		await button(page, /^Add/).click();
		await ok(
			clientOf(server.send, secret).post("/telephony/events", {
				externalId: "a",
				fromNumber: "+493023125001",
			}),
		);
		const overlay = page.getByRole("region", { name: "Incoming call" });
		await expect(overlay.getByRole("img", { name: ADA_MARKS })).toBeInViewport({ ratio: 1 });
		await page.screenshot({ path: info.outputPath("folded.png") });
		await button(page, "Show the caller").click();
		await expectInFull(text(overlay, NUTS));
		await page.screenshot({ path: info.outputPath("call.png") });
	});
}

test("a narrow row keeps its name and table whole, and a night's booking says that it is one", async ({
	page,
	house,
}) => {
	const guestName = "Łucja Voorbeeld-Muster";
	const { id: partnerId } = await house.addPartner({ name: "Grand Hotel Example and Spa Resort" });
	await ok(house.manager.patch("/venue", { weekdayHours: { fri: ["12:00", "03:00"] } }));
	await house.book({ guestName, source: "partner", partnerId, startAt: "2027-04-03T00:30:00+02:00" });
	await page.setViewportSize(SIZES.tablet);
	await house.open({ path: "floor" });
	const row = page.getByTestId("arrival");
	await expectInFull(text(row, guestName));
	await expectInFull(text(row, "2 guests · T1"));
	await text(row, guestName).click();
	await expect(text(page, "Fri 2 Apr 2027 after midnight · 00:30–02:30")).toBeVisible();
});

test("a first visit is still one once the party is seated", async ({ page, house }) => {
	await house.book();
	await house.open(LIST);
	await expect(page.getByTestId("arrival")).toContainText("First visit");
	await button(page, "Seat Ada Example").click();
	await expect(page.getByTestId("arrival")).toContainText(/Seated.*First visit/);
});

const goOffline = (page) =>
	page.route(
		(url) => !url.pathname.startsWith("/app"),
		(route) => route.abort(),
	);

test("the marks are there offline, and a copy kept without them says so", async ({ page, house }) => {
	await fillCards(house);
	await house.open(LIST);
	await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(NUTS);
	await goOffline(page);
	await page.reload();
	await expect(text(page, NUTS)).toBeVisible();

	await page.evaluate(() => {
		const withoutFacts = (name, value) => (name === "guest" ? undefined : value);
		for (const key of Object.keys(localStorage).filter((name) => name.startsWith("kept")))
			localStorage.setItem(key, JSON.stringify(JSON.parse(localStorage.getItem(key), withoutFacts)));
	});
	await page.reload();
	await expect(page.getByTestId("arrival")).toContainText(["Guest card not loaded", "Guest card not loaded"]);
});

test("the Undo notice is clear of the tablet's plan", async ({ page, house }, info) => {
	await house.book();
	await page.setViewportSize(SIZES.tablet);
	await house.open({ path: "floor" });
	await button(page, "Seat Ada Example").click();
	const notice = await page.getByTestId("toast").boundingBox();
	await page.screenshot({ path: info.outputPath("undo.png") });
	expect(notice.y + notice.height).toBeLessThanOrEqual((await page.getByTestId("plan").boundingBox()).y);
});

test("the Undo notice is clear of the phone's plan", async ({ page, house }, info) => {
	await house.book({ startAt: friday("17:00") });
	await house.open({ path: "floor" });
	await button(page, /^T1 · /).click();
	await button(dialog(page), "Seat").click();
	await expect(button(page, "Undo")).toBeVisible();
	const notice = await page.getByTestId("toast").boundingBox();
	await page.screenshot({ path: info.outputPath("undo.png") });
	expect(notice.y + notice.height).toBeLessThanOrEqual((await page.getByTestId("plan").boundingBox()).y);
});

test("a notice is clear of the buttons of a phone's detail", async ({ page, house }, info) => {
	await house.book();
	await house.book(BEN);
	await page.setViewportSize(SIZES.phone);
	await house.open();
	await button(page, /^Ada Example · T1/).click();
	await button(page, /^Move/).click();
	await checkbox(page, /^T2/).click();
	await button(page, "Swap with Ben Sample").click();
	await expect(text(page, "Tables swapped")).toBeVisible();
	const notice = await page.getByTestId("toast").boundingBox();
	await page.screenshot({ path: info.outputPath("swapped.png") });
	expect(notice.y + notice.height).toBeLessThanOrEqual(
		(await heading(page, "Ada Example").boundingBox()).y + 30,
	);
});
