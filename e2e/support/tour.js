// A visit to every screen and dialog of the made-up venue. Each area's steps are in tour/.
import { fillDemo } from "../../server/demo/fill.js";
import { STAFF } from "../../server/demo/madeUp.js";
import { signIn } from "../../server/test/support/client.js";
import { openApp } from "./actions.js";
import { blocks } from "./tour/blocks.js";
import { clashes } from "./tour/clashes.js";
import { dayBook } from "./tour/dayBook.js";
import { floorPlan } from "./tour/floorPlan.js";
import { guestCards } from "./tour/guestCards.js";
import { guests } from "./tour/guests.js";
import { hallEditor } from "./tour/hallEditor.js";
import { moveIn } from "./tour/moveIn.js";
import { numbers } from "./tour/numbers.js";
import { monthEnd } from "./tour/monthEnd.js";
import { office } from "./tour/office.js";
import { outside } from "./tour/outside.js";
import { partnerLink } from "./tour/partnerLink.js";
import { reports } from "./tour/reports.js";
import { settings } from "./tour/settings.js";
import { theirList } from "./tour/theirList.js";
import { waitingList } from "./tour/waitingList.js";

// Each starts where the one before it ended. The last signs out.
const AREAS = [
	dayBook,
	floorPlan,
	blocks,
	waitingList,
	guests,
	guestCards,
	office,
	reports,
	monthEnd,
	theirList,
	moveIn,
	hallEditor,
	settings,
	numbers,
	partnerLink,
	clashes,
	outside,
];

export const TOUR_TIME = "2027-04-02T19:10:00+02:00";

export async function openDemo(server) {
	await fillDemo({ db: server.db, settings: server.settings, now: server.clock() });
	return signIn(server, STAFF.manager.email);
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
	for (const area of AREAS) await area(page, look, server, manager);
}
