import { button, field, heading, radio, tab, text } from "./support/actions.js";
import { expect, friday, test } from "./support/fixtures.js";

const banner = (page) => text(page, /^Offline$/);
const block = (page) => button(page, /^Ada Example · T1/);

const weekIsKept = (page) =>
	expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('"day","2027-04-09"');

const OUTAGES = {
	"the network is off": {
		begin: ({ context }) => context.setOffline(true),
		end: ({ context }) => context.setOffline(false),
	},
	"the server is stopped": { begin: ({ server }) => server.pause(), end: ({ server }) => server.resume() },
};

for (const [name, { begin, end }] of Object.entries(OUTAGES)) {
	test(`when ${name}, the last data shows, writes are off, and it recovers`, async ({
		page,
		context,
		server,
		house,
	}) => {
		await house.book({ startAt: friday("17:30") });
		await house.book({ startAt: "2027-04-04T19:00:00+02:00", guestName: "Sunday Guest" });
		await house.open();
		await weekIsKept(page);
		await begin({ context, server });

		await expect(banner(page)).toBeVisible();
		await expect(text(page, /^Last updated/)).toBeVisible();
		await expect(button(page, "Add a booking")).toBeDisabled();
		await block(page).click();
		await expect(button(page, "Seat")).toBeDisabled();
		await button(page, "Close").click();

		await radio(page, /^Sunday 4 April/).click();
		await expect(button(page, /^Sunday Guest/)).toBeVisible();
		await radio(page, /^Monday 29 March/).click();
		await expect(heading(page, "This day has not been loaded")).toBeVisible();
		await expect(heading(page, "No bookings yet")).toHaveCount(0);
		await tab(page, "Floor Plan").click();
		await expect(banner(page)).toBeVisible();
		await expect(button(page, /^T1 · Booked soon/)).toBeVisible();

		await end({ context, server });
		await tab(page, "Day Book").click();
		await expect(heading(page, "No bookings yet")).toBeVisible();
		await expect(banner(page)).toHaveCount(0);
		await expect(button(page, "Add a booking")).toBeEnabled();
	});
}

test("the kept days are there after a restart with no server", async ({ page, house }) => {
	await house.book({ startAt: friday("17:30") });
	await house.open();
	await weekIsKept(page);
	// A phone has the app installed, so only the app's own files may still load.
	await page.route(
		(url) => !url.pathname.startsWith("/app"),
		(route) => route.abort(),
	);
	await page.reload();
	await expect(banner(page)).toBeVisible();
	await expect(block(page)).toBeVisible();
	await tab(page, "Floor Plan").click();
	await expect(button(page, /^T1 · Booked soon/)).toBeVisible();
});

test("an open form keeps its contents, and nothing is sent by itself later", async ({
	page,
	context,
	house,
}) => {
	await house.open();
	await button(page, "Add a booking").click();
	await field(page, "Guest name").fill("Ben Sample");
	await context.setOffline(true);
	await expect(button(page, /^Save/)).toBeDisabled();
	await context.setOffline(false);
	await expect(button(page, /^Save/)).toBeEnabled();
	await expect(field(page, "Guest name")).toHaveValue("Ben Sample");
	expect(await house.day()).toEqual([]);
});

test("a save whose reply is lost, then retried, leaves one booking and no error", async ({
	page,
	server,
	house,
}) => {
	await house.open();
	await button(page, "Add a booking").click();
	await field(page, "Guest name").fill("Ada Example");
	async function deliverAndDrop(route) {
		await house.manager.post("/reservations", route.request().postData());
		await route.abort();
	}
	await page.route(`${server.address}/reservations`, deliverAndDrop, { times: 1 });
	await button(page, /^Save/).click();
	await expect(text(page, /^The server did not answer/)).toBeVisible();
	expect(await house.day()).toHaveLength(1);

	await button(page, /^Save/).click();
	await expect(text(page, "Saved: Ada Example")).toBeVisible();
	await expect(block(page)).toBeVisible();
	expect(await house.day()).toMatchObject([{ version: 1 }]);
});

test("a slow server shows the last data and a spinner", async ({ page, house }) => {
	await house.book({ startAt: friday("17:30") });
	await house.open();
	await expect(block(page)).toBeVisible();
	await page.route(/\/reservations\?from/, () => {});
	await expect(page.getByRole("progressbar", { name: "Waiting for the server" })).toBeVisible();
	await expect(block(page)).toBeVisible();
});
