import { ok } from "../server/test/support/client.js";
import { button, dialog, field, heading, text } from "./support/actions.js";
import { ADA, expect, test } from "./support/fixtures.js";

const shownLink = (page) => text(page, /\/via\//);

async function pasted(context) {
	const blank = await context.newPage();
	await blank.setContent("<textarea></textarea>");
	await blank.getByRole("textbox").press("ControlOrMeta+v");
	const value = await blank.getByRole("textbox").inputValue();
	await blank.close();
	return value;
}

async function openPartner(page, house) {
	const { id } = await house.addPartner({ name: "Hotel Example" });
	await house.open({ path: "settings/partners" });
	await button(page, /Hotel Example/).click();
	await button(page, "Make a link").click();
	await expect(page.getByRole("img", { name: "QR code of the link" })).toBeVisible();
	return id;
}

test("on plain HTTP a link is copied, used by a concierge, replaced and turned off", async ({
	page,
	context,
	secondPage: desk,
	house,
}) => {
	const partnerId = await openPartner(page, house);
	expect(await page.evaluate(() => isSecureContext)).toBe(false);
	await expect(text(page, "This link takes no bookings now")).toBeVisible();
	await ok(house.manager.patch("/venue", { onlineEnabled: true }));
	await button(page, /^Copy/).click();
	await expect(text(page, /^Copied$/)).toBeVisible();
	const link = await pasted(context);
	await expect(shownLink(page)).toHaveText(link);

	await desk.goto(link);
	await expect(text(desk, "Book a table through Hotel Example")).toBeVisible();
	await desk.getByRole("radio", { name: "19:00" }).check();
	await field(desk, "Guest’s name").fill(ADA.guestName);
	await field(desk, "Phone").fill(ADA.phone);
	await field(desk, /Reference/).fill("00123");
	await button(desk, "Request the table").click();
	await expect(heading(desk, "Request received")).toBeVisible();
	expect(await house.day()).toMatchObject([{ source: "partner", partnerId, partnerRef: "00123" }]);
	await button(desk, /^Close it/).click();
	await expect(field(desk, "Guest’s name")).toBeEmpty();
	await desk.goBack();
	await expect(text(desk, /This page has closed/)).toBeVisible();
	await desk.goBack();
	await expect(field(desk, "Phone")).toBeEmpty();
	await desk.goForward();

	await button(page, "Replace link").click();
	await button(dialog(page), "Replace link").click();
	await expect(shownLink(page)).not.toHaveText(link);
	await desk.getByRole("link", { name: "Book for another guest" }).click();
	await expect(text(desk, /no longer in use/)).toBeVisible();

	await button(page, "Turn off link").click();
	await button(dialog(page), "Turn off link").click();
	await expect(button(page, "Make a link")).toBeVisible();
});

test("a copy that the browser refuses is not called done", async ({ page, house }) => {
	await page.addInitScript(() => (document.execCommand = () => false));
	await openPartner(page, house);
	await button(page, /^Copy/).click();
	await expect(text(page, "Not copied")).toBeVisible();
});

test("Share hands the link to the browser's sheet, and closing that is no failure", async ({
	page,
	house,
}) => {
	await page.addInitScript(() => {
		navigator.share = async (content) => {
			window.shared = content;
			throw new DOMException("Closed", "AbortError");
		};
	});
	await openPartner(page, house);
	await button(page, "Share").click();
	await expect
		.poll(() => page.evaluate(() => window.shared))
		.toEqual({ title: "Book a table at Test Kitchen", url: await shownLink(page).innerText() });
	await expect(text(page, "Not shared")).toBeHidden();
});
