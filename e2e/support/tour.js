// A visit to every screen and dialog of the made-up venue.
import { fillDemo } from "../../server/demo/fill.js";
import { GUESTS, LINE_SECRET, REGULAR_PHONE, STAFF } from "../../server/demo/madeUp.js";
import { clientOf, ok, signIn } from "../../server/test/support/client.js";
import {
	button,
	dialog,
	field,
	heading,
	openApp,
	openFromMenu,
	radio,
	tab,
	text,
	toggle,
} from "./actions.js";

export const TOUR_TIME = "2027-04-02T19:10:00+02:00";

export async function openDemo(server) {
	await fillDemo({ db: server.db, settings: server.settings, now: server.clock() });
	return signIn(server, STAFF.manager.email);
}

const close = (page) => button(dialog(page), "Close").click();
const back = (page) => button(page, "Back").click();

async function bookAndDoor(page, look) {
	await look("day-book", button(page, / · Seated/));
	await button(page, /choose a day/).click();
	await look("calendar", heading(page, "Choose a day"));
	await close(page);
	await button(page, /New online bookings/).click();
	await look("inbox", text(dialog(page), "Pending"));
	await close(page);
	await button(page, "Find a booking").click();
	await field(page, "Name, phone or reference").fill("muster");
	await look("search", button(dialog(page), /Muster/));
	await close(page);

	await tab(page, "List").click();
	await radio(page, "Partner").click();
	await look("arrivals", button(page, /^Seat /));
	await button(page, /Confirmed/).click();
	await look("detail", text(dialog(page), /visit/));
	for (const step of ["Move table", "Correct source", "History"]) {
		await button(page, step).click();
		await look(step.toLowerCase().replace(" ", "-"), heading(page, step));
		await close(page);
	}
	await close(page);

	await button(page, "Add a booking").click();
	await field(page, "Phone").fill(REGULAR_PHONE);
	await radio(page, "Partner").click();
	await radio(page, "Hotel Example").click();
	await look("form", text(page, "Whitelist"));
	await field(page, "Note for staff").scrollIntoViewIfNeeded();
	await look("form-end", field(page, "Note for staff"));
	await back(page);
	await look("question", button(page, "Discard"));
	await button(page, "Discard").click();

	await tab(page, "Floor Plan").click();
	await look("floor-plan", button(page, /^T1 · /));
	await radio(page, "Terrace").click();
	await button(page, /^T\d+ · Free/).click();
	await field(page, "Phone (optional)").fill(GUESTS[1].phone);
	await look("walk-in", text(page, "This guest is blacklisted"));
	await field(page, "Phone (optional)").fill("");
	await close(page);

	await tab(page, "Waiting List").click();
	await look("waiting-list", text(page, /Waited/));
	await button(page, /^Seat /).click();
	await look("waiting-seat", text(dialog(page), /^Free /));
	await close(page);
	await button(page, "Add to the waiting list").click();
	await look("waiting-add", field(page, "Guest name"));
	await close(page);
}

async function guests(page, look) {
	await tab(page, "Guests").click();
	await look("guests", button(page, /Anna Muster/));
	await button(page, "Export").click();
	await look("campaign", text(page, /consented/));
	await close(page);
	await button(page, /Anna Muster/).click();
	await look("guest-card", text(page, "Sparkling water"));
	await button(page, "Edit").click();
	await look("guest-edit", heading(page, "Edit guest"));
	await close(page);
	await back(page);
}

async function office(page, look) {
	await tab(page, "Menu").click();
	await look("menu", button(page, "Reports"));
	for (const [name, entry, ready] of [
		["calls", "Calls", text(page, /Missed/)],
		["statistics", "Statistics", text(page, "By source")],
	]) {
		await openFromMenu(page, entry);
		await look(name, ready);
		await back(page);
	}

	await openFromMenu(page, "Reports");
	await look("reports", button(page, /Hotel Example/));
	await button(page, /Hotel Example/).click();
	await look("partner-report", text(page, / came \+ /));
	await back(page);
	await tab(page, "Venue detail").click();
	await radio(page, "Custom").click();
	await look("venue-report", button(page, "Export PDF"));
	await back(page);

	await openFromMenu(page, "Hall Editor");
	await look("hall-editor", button(page, /^T1 · /));
	await button(page, /^T4 · /).click();
	await look("table", heading(page, "Table T4"));
	await close(page);
	await button(page, "Add tables").click();
	await look("add-tables", field(page, "How many tables"));
	await close(page);
	await back(page);
}

async function settings(page, look, address) {
	await openFromMenu(page, "Settings");
	await look("settings", heading(page, "Settings"));
	const panes = {
		venue: field(page, "Venue name"),
		tags: text(page, "Regular"),
		staff: text(page, "Demo Hostess"),
		online: toggle(page, "Take online bookings"),
		line: text(page, "Sample request"),
		activity: text(page, /Demo Hostess added/),
		partners: text(page, "Sample Tours"),
	};
	for (const [pane, ready] of Object.entries(panes)) {
		await page.goto(`${address}/app/settings/${pane}`);
		await look(`settings-${pane}`, ready);
	}
	await button(page, /Hotel Example/).click();
	await look("partner", text(page, /covers/));
	await button(page, "Edit").click();
	await look("partner-edit", field(page, "Commission note"));
}

async function outside(page, look, server) {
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

/** Calls `onScreen(name)` on each screen once it has settled. */
export async function tour(page, server, { manager, theme, onScreen }) {
	async function look(name, ready) {
		await ready.waitFor();
		await page.evaluate(() =>
			Promise.all(
				document
					.getAnimations()
					.map((animation) => animation.effect.getTiming().iterations < Infinity && animation.finished),
			),
		);
		await onScreen(name);
	}
	await page.emulateMedia({ colorScheme: theme });
	await openApp(page, server, manager, { preferences: { theme } });
	await bookAndDoor(page, look);
	await guests(page, look);
	await office(page, look);
	await settings(page, look, server.address);
	await outside(page, look, server);
}
