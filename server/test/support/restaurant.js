// A new venue on a running app, with the steps that tests take again and again.
import { serviceDateOf } from "@reservation-book/rules";
import { clientOf, hire, ok, openVenue } from "./client.js";
import { berlin, TODAY } from "./testApp.js";

export const ADA = { guestName: "Ada Beispiel", phone: "+493023125001" };
export const BEN = { guestName: "Ben Muster", phone: "+493023125002" };

let visitors = 0;

/** Starts a test at noon today, from an address whose limits no other test has spent. */
export function arrive(server) {
	const visitor = ++visitors;
	server.now = Date.parse(berlin("12:00"));
	server.ip = `2001:db8:${visitor.toString(16)}::1`;
	return (name) => `${name}${visitor}@example.com`;
}

/** `options` are those of `openVenue`. */
export async function openRestaurant(server, options) {
	const emailOf = arrive(server);
	const place = await openVenue(server, { email: emailOf("manager"), ...options });
	const { manager, tables, venue } = place;
	const hostess = await hire(server, manager, { email: emailOf("hostess") });

	/** A request for two on T1 at 19:00. `at` and `until` are Berlin times, and `on` holds table labels. */
	const draft = ({ at = "19:00", until, on = ["T1"], ...fields } = {}) => ({
		guestName: "Test Guest",
		partySize: 2,
		source: fields.partnerId ? "partner" : "phone",
		startAt: berlin(at),
		...(until && { endAt: berlin(until) }),
		tableIds: on.map((label) => tables[label]),
		...fields,
	});
	const dayOf = (instant) => serviceDateOf(instant, venue);
	// Only a manager books on a day that is over.
	const takerOf = ({ startAt }) =>
		Date.parse(startAt) && dayOf(Date.parse(startAt)) < dayOf(server.now) ? manager : hostess;
	const tryBooking = (fields, by = takerOf(draft(fields))) => by.post("/reservations", draft(fields));
	const tryStatus = ({ id }, status, more) => hostess.post(`/reservations/${id}/status`, { status, ...more });

	return {
		...place,
		hostess,
		emailOf,
		draft,
		tryBooking,
		tryStatus,
		book: (fields, by) => ok(tryBooking(fields, by)),
		edit: ({ id }, fields, by = hostess) => by.patch(`/reservations/${id}`, fields),
		reopen: ({ id }, status, by = manager) => by.post(`/reservations/${id}/reopen`, { status }),
		reread: ({ id }) => ok(manager.get(`/reservations/${id}`)),
		cardOf: ({ guestId }) => ok(manager.get(`/guests/${guestId}`)),
		list: async (url, by = manager) => (await ok(by.get(url))).items,
		day: async (date = TODAY) => (await ok(hostess.get(`/reservations?from=${date}&to=${date}`))).items,
		addPartner: (name, fields) => ok(manager.post("/partners", { name, ...fields })),

		async pass(booking, ...statuses) {
			for (const status of statuses) booking = await ok(tryStatus(booking, status));
			return booking;
		},

		/** Sets the clock, and keeps everyone signed in however far it goes. */
		async travelTo(when) {
			server.now = Date.parse(berlin(when));
			await server.db.updateTable("sessions").set({ lastUsedAt: server.now }).execute();
		},

		goOnline: (rules) => ok(manager.patch("/venue", { onlineEnabled: true, ...rules })),
		askOnline: ({ at = "19:00", ...fields } = {}) =>
			server.anonymous.post("/public/bookings", {
				venue: venue.slug,
				...ADA,
				partySize: 2,
				startAt: berlin(at),
				...fields,
			}),

		/** Resolves to a function that reports a call event. */
		async connectLine() {
			const line = clientOf(server.send, (await ok(manager.put("/telephony/line"))).secret);
			return Object.assign((event) => line.post("/telephony/events", event), { client: line });
		},
	};
}
