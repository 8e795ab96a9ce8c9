// A working request for every route, so that a test can walk them all.
import fs from "node:fs";
import { addDays } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { ROUTES } from "../../routes.js";
import { ok, signIn, TEST_VENUE } from "./client.js";
import { ADA, BEN, openRestaurant } from "./restaurant.js";
import { berlin, TODAY } from "./testApp.js";

// Each file there exports `samples`, and may export `furnish(place, ids)`, which gives more ids.
const AREA_FOLDER = new URL("samples/", import.meta.url);
const AREAS = await Promise.all(
	fs.readdirSync(AREA_FOLDER).map((file) => import(new URL(file, AREA_FOLDER))),
);

/** Samples made with different serials do not collide, so each can get as far as the database. */
export const freshValues = (serial) => ({
	serial,
	day: addDays(TODAY, serial % 60),
	phone: `+49406696${9100 + serial}`,
	newBooking: newId(),
	newGuest: newId(),
	newNote: newId(),
	newEntry: newId(),
	newBlock: newId(),
});

/** A venue with one of everything. `mark` goes into each name, so that a leak is easy to find. */
export async function furnish(server, mark = "Own") {
	const place = await openRestaurant(server, {
		venue: { name: `${mark} Venue` },
		tables: { T1: {}, T2: {}, [mark]: {} },
	});
	const { manager, hostess, book, emailOf } = place;
	const make = async (url, body) => (await ok(manager.post(url, body))).id;
	const named = { guestName: `${mark} Guest` };
	const partner = (await place.addPartner(`${mark} Partner`)).id;
	const booking = await book({ ...ADA, ...named, partnerId: partner, partnerRef: "V-1" });
	const line = (await place.connectLine()).client;
	await ok(line.post("/telephony/events", { externalId: mark, fromNumber: ADA.phone }));
	await place.goOnline();
	const emptyHall = newId();
	await ok(manager.put("/halls", { items: [{ id: emptyHall, name: `${mark} Hall` }] }));
	await ok(manager.patch(`/guests/${booking.guestId}`, { adConsent: true }));

	const ids = {
		partner,
		emptyHall,
		hall: place.hallId,
		table: place.tables.T2,
		booking: booking.id,
		guest: booking.guestId,
		cancelled: (await place.pass(await book({ ...named, at: "15:00" }), "cancelled")).id,
		gone: (await place.pass(await book({ ...named, at: "2027-03-01 15:00" }), "seated", "finished")).id,
		note: await make(`/guests/${booking.guestId}/notes`, { kind: "other", text: `${mark} Note` }),
		tag: await make("/tags", { name: `${mark} Tag`, color: "#000" }),
		entry: await make("/waitlist", { ...named, partySize: 2 }),
		invite: await make("/invites", { email: emailOf("newcomer"), name: `${mark} Invite`, role: "hostess" }),
		staff: (await ok(hostess.get("/me"))).staff.id,
		call: (await place.list("/calls"))[0].id,
	};
	for (const area of AREAS) Object.assign(ids, await area.furnish?.({ ...place, mark }, ids));
	const newcomer = await signIn(server, emailOf("newcomer"));
	await ok(server.anonymous.post("/auth/code", { email: emailOf("guest") }));
	return {
		...place,
		callers: { manager, staff: manager, line, signedIn: newcomer, public: server.anonymous },
		values: {
			...ids,
			...freshValues(0),
			slug: place.venue.slug,
			email: emailOf("guest"),
			code: server.codeFor(emailOf("guest")),
		},
		// Where a client makes the id, a stranger can try one that exists.
		exposedIds: {
			...ids,
			newBooking: ids.booking,
			newGuest: ids.guest,
			newNote: ids.note,
			newEntry: ids.entry,
			newBlock: ids.block,
		},
	};
}

const period = { from: TODAY, to: TODAY };
const plain = () => ({});
const guestFilters = (v) => ({ q: "guest", tagId: v.tag, listStatus: "none" });
const partyOf = (v) => ({ ...BEN, partySize: 2, source: "partner", partnerId: v.partner });
const finishing = (v) => ({ finishIds: [v.gone] });
const visitOf = (v) => ({
	tableIds: [v.table],
	startAt: berlin(`${addDays(TODAY, v.serial)} 19:00`),
	endAt: berlin(`${addDays(TODAY, v.serial)} 20:00`),
	note: "N",
	wishes: "W",
});
const partnerOf = (v) => ({
	name: `Tours ${v.serial}`,
	contact: "Desk",
	commissionNote: "2",
	phones: [v.phone],
	archived: false,
});

/** Each takes `values` and gives { id, query, body }, or `file` in place of a body. */
const SAMPLES = {
	"POST /auth/code": (v) => ({ body: { email: v.email } }),
	"POST /auth/verify": (v) => ({ body: { email: v.email, code: v.code } }),
	"POST /auth/logout": plain,
	"GET /me": plain,
	"POST /venue": () => ({ body: { ...TEST_VENUE, managerName: "Founder" } }),
	"PATCH /venue": () => ({
		body: { ...TEST_VENUE, onlineEnabled: true, onlineMaxParty: 6, onlineDaysAhead: 9 },
	}),
	"GET /staff": plain,
	"PATCH /staff/:id": (v) => ({ id: v.staff, body: { name: "Renamed", role: "hostess", active: true } }),
	"GET /invites": plain,
	"POST /invites": (v) => ({ body: { email: v.email, name: "New Hire", role: "hostess" } }),
	"DELETE /invites/:id": (v) => ({ id: v.invite }),
	"POST /invites/:id/accept": (v) => ({ id: v.invite }),
	"GET /halls": plain,
	"PUT /halls": (v) => ({ body: { items: [{ id: v.hall, name: "Renamed", sortOrder: 3 }] } }),
	"DELETE /halls/:id": (v) => ({ id: v.emptyHall }),
	"GET /tables": plain,
	"PUT /tables": (v) => ({
		body: {
			items: [
				{
					id: v.table,
					hallId: v.hall,
					label: "T9",
					minSeats: 1,
					maxSeats: 5,
					shape: "round",
					x: 1,
					y: 400,
					w: 99,
				},
			],
		},
	}),
	"GET /reservations": (v) => ({
		query: {
			...period,
			q: "guest",
			partnerId: v.partner,
			partnerRef: "V-1",
			guestId: v.guest,
			unseen: "false",
			cursor: "",
		},
	}),
	"GET /reservations/counts": () => ({ query: period }),
	"GET /reservations/around": () => ({ query: { date: TODAY } }),
	"GET /reservations/:id": (v) => ({ id: v.booking }),
	"POST /reservations": (v) => ({
		body: {
			id: v.newBooking,
			...partyOf(v),
			...visitOf(v),
			partnerRef: "V-2",
			seatNow: false,
			...finishing(v),
		},
	}),
	"PATCH /reservations/:id": (v) => ({
		id: v.booking,
		body: { ...partyOf(v), ...visitOf(v), arrivedSize: 3, ...finishing(v) },
	}),
	"POST /reservations/:id/status": (v) => ({ id: v.booking, body: { status: "seated", arrivedSize: 3 } }),
	"POST /reservations/:id/reopen": (v) => ({
		id: v.cancelled,
		body: { status: "confirmed", ...finishing(v) },
	}),
	"POST /reservations/:id/seen": (v) => ({ id: v.booking }),
	"GET /availability": () => ({ query: { date: TODAY, partySize: "2", durationMin: "60" } }),
	"GET /guests": (v) => ({ query: { ...guestFilters(v), phone: ADA.phone, limit: "5", cursor: "" } }),
	"GET /guests/count": (v) => ({ query: guestFilters(v) }),
	"GET /guests/export": (v) => ({ query: { ...guestFilters(v), separator: "comma" } }),
	"GET /guests/:id": (v) => ({ id: v.guest }),
	"PATCH /guests/:id": (v) => ({
		id: v.guest,
		body: {
			name: "Renamed",
			phones: [ADA.phone],
			phonesBefore: [ADA.phone],
			tagIds: [v.tag],
			addTagIds: [v.tag],
			removeTagIds: [v.tag],
			birthday: "1990-01-01",
			listReason: "R",
		},
	}),
	"DELETE /guests/:id": (v) => ({ id: v.guest }),
	"GET /guests/:id/notes": (v) => ({ id: v.guest }),
	"POST /guests/:id/notes": (v) => ({ id: v.guest, body: { id: v.newNote, kind: "wish", text: "Cake" } }),
	"GET /tags": plain,
	"POST /tags": (v) => ({ body: { name: `Press ${v.serial}`, color: "#fff" } }),
	"PATCH /tags/:id": (v) => ({ id: v.tag, body: { name: "Renamed", color: "#fff" } }),
	"DELETE /tags/:id": (v) => ({ id: v.tag }),
	"GET /partners": () => ({ query: { archived: "false" } }),
	"POST /partners": (v) => ({ body: partnerOf(v) }),
	"PATCH /partners/:id": (v) => ({
		id: v.partner,
		body: { ...partnerOf(v), name: "Renamed", phones: ["040 66969002"] },
	}),
	"GET /reports": (v) => ({
		query: { type: "partner", partnerId: v.partner, ...period, format: "csv", separator: "comma" },
	}),
	"GET /waitlist": plain,
	"POST /waitlist": (v) => ({ body: { id: v.newEntry, ...partyOf(v), wantedAt: berlin("19:00") } }),
	"DELETE /waitlist/:id": (v) => ({ id: v.entry }),
	"POST /waitlist/:id/seat": (v) => ({
		id: v.entry,
		body: { tableIds: [v.table], reservationId: v.newBooking, endAt: berlin("13:00"), ...finishing(v) },
	}),
	"GET /public/availability": (v) => ({ query: { venue: v.slug, date: TODAY, partySize: "2" } }),
	"POST /public/bookings": (v) => ({
		body: {
			venue: v.slug,
			...BEN,
			phone: v.phone,
			partySize: 2,
			startAt: berlin(`${v.day} 13:00`),
			note: "N",
			adConsent: true,
		},
	}),
	"PUT /telephony/line": plain,
	"DELETE /telephony/line": plain,
	"POST /telephony/events": (v) => ({
		body: {
			externalId: `sample ${v.serial}`,
			fromNumber: ADA.phone,
			toNumber: BEN.phone,
			direction: "in",
			startedAt: berlin("12:00"),
			durationSec: 5,
			recordingUrl: "https://line.example.com/1.mp3",
		},
	}),
	"GET /calls/incoming": plain,
	"POST /calls/:id/take": (v) => ({ id: v.call }),
	"GET /calls": (v) => ({ query: { ...period, guestId: v.guest, cursor: "" } }),
	"GET /backups": plain,
	"GET /stats": () => ({ query: period }),
	"GET /activity": (v) => ({ query: { ...period, staffId: v.staff, cursor: "" } }),
};

Object.assign(SAMPLES, ...AREAS.map(({ samples }) => samples));

export const SAMPLED_ROUTES = ROUTES.map((declaration) => {
	const sample = SAMPLES[declaration.route];
	if (!sample) throw new Error(`${declaration.route} needs a sample request in support/samples/`);
	const [method, path] = declaration.route.split(" ");
	const send = (client, { id, query, body, file }) => {
		const search = query ? `?${new URLSearchParams(query)}` : "";
		return client.request(method, path.replace(":id", () => id) + search, file ?? body);
	};
	return { ...declaration, method, path, sample, send };
});

/** A sample without the inputs that are for managers. */
export function asHostess({ body, ...request }) {
	const { listReason, ...allowed } = body ?? {};
	return { ...request, body: body && allowed };
}
