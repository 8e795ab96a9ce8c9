// Settings forms follow the server, and send only what was changed.
import { ok } from "../server/test/support/client.js";
import { button, checkbox, dialog, field, text, toggle } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

const A_POLL = { timeout: 15_000 };

const venueOf = async ({ manager }) => (await ok(manager.get("/me"))).venue;

/** Presses Save, and gives what the app sent. */
async function sentBySave(page, scope = page) {
	const [reply] = await Promise.all([
		page.waitForResponse((reply) => ["PATCH", "PUT"].includes(reply.request().method())),
		button(scope, "Save").click(),
	]);
	expect(reply.status()).toBe(200);
	return reply.request().postDataJSON();
}

test("Friday stays closed when a colleague who has not heard of it saves Saturday", async ({
	page,
	house,
}) => {
	await house.open({ path: "settings/venue" });
	await toggle(page, "Same hours every day").click();
	await field(page, "Saturday opens").fill("17");
	let hasSaved = false;
	page.on("request", (request) => (hasSaved ||= request.method() === "PATCH"));
	await page.route("**/me", (route) => (hasSaved ? route.fallback() : route.fulfill({ status: 304 })));
	await ok(house.manager.patch("/venue", { weekdayHours: { fri: null } }));
	expect(await sentBySave(page)).toEqual({ weekdayHours: { sat: ["17:00", "23:00"] } });
	await expect(checkbox(page, "Friday")).not.toBeChecked();
	expect((await venueOf(house)).hours).toMatchObject({ fri: null, sat: ["17:00", "23:00"] });
});

test("the venue's form shows a colleague's changes around what is being typed", async ({ page, house }) => {
	await house.open({ path: "settings/venue" });
	await field(page, "Phone (optional)").fill("030 23125000");
	await ok(house.manager.patch("/venue", { address: "Hof 1", weekdayHours: { fri: null } }));
	await expect(field(page, "Address (optional)")).toHaveValue("Hof 1", A_POLL);
	await expect(checkbox(page, "Friday")).not.toBeChecked();
	await expect(field(page, "Phone (optional)")).toBeFocused();
	await field(page, "Saturday opens").fill("17");
	await ok(house.manager.patch("/venue", { weekdayHours: { sun: null } }));
	await expect(checkbox(page, "Sunday")).not.toBeChecked(A_POLL);
	expect(await sentBySave(page)).toEqual({
		phone: "030 23125000",
		weekdayHours: { sat: ["17:00", "23:00"] },
	});
	await expect(field(page, "Phone (optional)")).toHaveValue("+49 30 23125000");
});

test("the online switch is right after a reload, and the limits are saved alone", async ({ page, house }) => {
	await house.open({ path: "settings/online" });
	await expect(toggle(page, "Take online bookings")).not.toBeChecked();
	await expect(text(page, new RegExp(`^<iframe src="http.*/book/${house.venue.slug}"`))).toBeVisible();
	await page.waitForFunction(() => JSON.stringify(localStorage).includes("onlineEnabled"));
	await ok(house.manager.patch("/venue", { onlineEnabled: true }));
	await page.reload();
	await expect(toggle(page, "Take online bookings")).toBeChecked(A_POLL);
	await field(page, "Least notice, in minutes").fill("60");
	await toggle(page, "Limit guests arriving together").click();
	await field(page, "Most guests in 30 minutes").fill("12");
	expect(await sentBySave(page)).toEqual({ onlineLeadMin: 60, onlineMaxCoversPerSlot: 12 });
});

test("a special day and a tag keep a colleague's change to another field", async ({ page, house }) => {
	const { manager } = house;
	const day = await ok(manager.post("/special-days", { from: "2027-12-25", to: "2027-12-25", hours: null }));
	const tag = await ok(manager.post("/tags", { name: "Regular", color: "#112233" }));
	await house.open({ path: "settings/venue" });
	await button(page, /25 Dec/).click();
	await field(page, "Reason (optional)").fill("Christmas");
	await ok(manager.patch(`/special-days/${day.id}`, { to: "2027-12-26" }));
	await expect(page.getByLabel("Last day")).toHaveValue("2027-12-26", A_POLL);
	expect(await sentBySave(page, dialog(page))).toEqual({ reason: "Christmas" });

	await house.open({ path: "settings/tags" });
	await button(page, /Regular/).click();
	await field(page, "Name").fill("Old friend");
	await ok(manager.patch(`/tags/${tag.id}`, { color: "#445566" }));
	expect(await sentBySave(page, dialog(page))).toEqual({ name: "Old friend" });
});

test("a table is kept for walk-ins while a colleague gives it more seats", async ({ page, house }) => {
	const id = house.tables.T1;
	await house.open({ path: "halls" });
	await button(page, /^T1 · /).click();
	await toggle(page, "Can be booked online").click();
	await ok(house.manager.put("/tables", { items: [{ id, maxSeats: 6 }] }));
	await expect(field(page, "Most seats")).toHaveValue("6", A_POLL);
	expect(await sentBySave(page, dialog(page))).toEqual({ items: [{ id, online: false }] });
});
