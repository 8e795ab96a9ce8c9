import { LINE_SECRET, REGULAR_PHONE } from "../../../server/demo/madeUp.js";
import { clientOf, ok, signIn } from "../../../server/test/support/client.js";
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

	await page.goto(`${server.address}/app/menu`);
	await button(page, "Sign out").click();
	await look("sign-in", field(page, "E-mail address"));
	await openApp(page, server, await signIn(server, "newcomer@example.com"));
	await look("venue-setup", field(page, "Venue name"));
}
