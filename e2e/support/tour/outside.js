import { LINE_SECRET, REGULAR_PHONE, STAFF } from "../../../server/demo/madeUp.js";
import { clientOf, ok, signIn, TEST_VENUE } from "../../../server/test/support/client.js";
import { button, field, heading, openApp, text } from "../actions.js";

export async function outside(page, look, server) {
	await page.goto(`${server.address}/app/`);
	await ok(
		clientOf(server.send, LINE_SECRET).post("/telephony/events", {
			externalId: "tour",
			fromNumber: REGULAR_PHONE,
		}),
	);
	// Hovering waits for the card to stop moving.
	await button(page, "Dismiss").hover();
	await look("incoming-call", text(page, /Ringing/));
	await button(page, "Dismiss").click();
	await page.context().setOffline(true);
	await look("offline", text(page, /^Offline$/));
	await page.context().setOffline(false);

	await page.goto(`${server.address}/book/made-up-bistro?date=2027-04-03`);
	await look("booking-page", heading(page, "Made-Up Bistro"));
	await page.getByRole("radio").first().check();
	await page.getByLabel("Name").fill("Ada Example");
	await field(page, "Phone").fill("+49 30 23125901");
	await button(page, "Request the table").click();
	await text(page, "Cancel booking").click();
	await look("private-page", heading(page, "Request received"));
	await page.getByRole("link", { name: /^Change/ }).click();
	await look("private-page-change", button(page, "Save changes"));

	await page.goto(`${server.address}/app/menu`);
	await button(page, "Sign out").click();
	await look("sign-in", field(page, "E-mail address"));
	const email = "newcomer@example.com";
	const newcomer = await signIn(server, email);
	await openApp(page, server, newcomer);
	await look("venue-setup", field(page, "Venue name"));

	// The demo manager's own token ended with the sign-out.
	const manager = await signIn(server, STAFF.manager.email);
	await ok(manager.post("/invites", { email, name: "Demo Newcomer", role: "hostess" }));
	await page.reload();
	await look("venue-setup-invited", button(page, /^Join/));
	await ok(newcomer.post("/venue", TEST_VENUE));
	await page.reload();
	await look("invite-reminder", button(page, /has invited you/));
	await button(page, /has invited you/).click();
	await look("menu-invited", button(page, /^Join/));
	await button(page, /^Join/).click();
	await look("join-question", button(page, "Delete and join"));
}
