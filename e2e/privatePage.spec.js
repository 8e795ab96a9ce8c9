import http from "node:http";
import { ok } from "../server/test/support/client.js";
import { button, field, heading, text } from "./support/actions.js";
import { ADA, downloaded, expect, friday, test as base } from "./support/fixtures.js";

const test = base.extend({
	formUrl: async ({ server, house }, use) => {
		await ok(house.manager.patch("/venue", { onlineEnabled: true }));
		await use(`${server.address}/book/${house.venue.slug}`);
	},
});

test.use({ javaScriptEnabled: false, viewport: { width: 390, height: 664 } });

const link = (page, name) => page.getByRole("link", { name });

async function fillIn(page, time = "19:00") {
	await page.getByRole("radio", { name: time }).check();
	await page.getByLabel("Name").fill(ADA.guestName);
	await field(page, "Phone").fill(ADA.phone);
	await page.getByLabel("Wishes").fill("Severe nut allergy");
}

for (const [how, isSearched] of [
	["as it opened", false],
	["after a search", true],
]) {
	test(`reload and Back make nothing new from a form sent ${how}`, async ({ page, house, formUrl }) => {
		await page.goto(formUrl);
		if (isSearched) await button(page, "Show free times").click();
		await fillIn(page);
		await button(page, "Request the table").click();
		await expect(heading(page, "Request received")).toBeVisible();
		const address = page.url();
		const [booking] = await house.day();

		await ok(house.manager.patch(`/reservations/${booking.id}`, { startAt: friday("20:00") }));
		await page.reload();
		await expect(text(page, /^20:00$/)).toBeVisible();
		await house.move(booking, "cancelled");
		await page.goBack();
		await expect(page.getByLabel("Wishes")).toHaveValue("Severe nut allergy");
		await button(page, "Request the table").click();
		await expect(heading(page, "Booking cancelled")).toBeVisible();
		expect([page.url(), (await house.day()).length]).toEqual([address, 1]);
	});
}

test("a time tapped for another day is asked about in view, and nothing is lost", async ({
	page,
	house,
	formUrl,
}) => {
	await page.goto(formUrl);
	await page.getByLabel("Date").fill("2027-04-10");
	await fillIn(page);
	await button(page, "Request the table").click();
	await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
	await expect(page.getByRole("radio", { name: "19:00" })).toBeChecked();
	await button(page, "Request the table").click();
	await expect(heading(page, "Request received")).toBeVisible();
	expect(await house.day("2027-04-10")).toMatchObject([{ wishes: "Severe nut allergy" }]);
});

test("in a frame on another site a guest books, changes, saves the date and cancels", async ({
	browser,
	house,
	server,
	formUrl,
}) => {
	const site = http.createServer((request, reply) => {
		reply.setHeader("content-type", "text/html");
		reply.end(
			`<iframe src="${formUrl}" width="360" height="620"></iframe><iframe src="${server.address}/app/">`,
		);
	});
	await new Promise((listening) => site.listen(0, "127.0.0.1", listening));
	// A page of its own, since the refused frame is logged as an error.
	const page = await browser.newPage({ javaScriptEnabled: false });
	const refusals = [];
	page.on("requestfailed", (request) => refusals.push(request.url()));
	await page.goto(`http://127.0.0.1:${site.address().port}`).finally(() => site.close());
	expect(refusals).toEqual([`${server.address}/app/`]);

	const frame = page.locator("iframe").first().contentFrame();
	await fillIn(frame);
	await button(frame, "Request the table").click();
	await link(frame, "Change time, party or wishes").click();
	await frame.getByLabel("Guests").selectOption("3");
	await button(frame, "Show free times").click();
	await frame.getByRole("radio", { name: "19:30" }).check();
	await button(frame, "Save changes").click();
	const { bytes } = await downloaded(page, link(frame, "Add to calendar"));
	expect(String(bytes)).toContain("DTSTART:20270402T173000Z");
	await text(frame, "Cancel booking").click();
	await button(frame, "Yes, cancel it").click();
	await expect(heading(frame, "Booking cancelled")).toBeVisible();
	expect(await house.day()).toMatchObject([{ partySize: 3, status: "cancelled", seenAt: null }]);
	await page.close();
});
