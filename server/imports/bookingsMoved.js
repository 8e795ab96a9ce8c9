// Tells a row whose booking an earlier file brought at another time.
import { wallClock } from "@reservation-book/rules";
import { all, inVenue } from "../db/rows.js";
import { IS_ACTIVE } from "../reservations/active.js";
import { outcomeOf } from "./batches.js";
import { refusal } from "./bookingsFile.js";
import { IMPORTED, readFingerprint } from "./bookingsKnown.js";

function grouped(items, keyOf) {
	const groups = new Map();
	for (const item of items) {
		const key = keyOf(item);
		(groups.get(key) ?? groups.set(key, []).get(key)).push(item);
	}
	return groups;
}

const guestCells = ({ name, firstName, lastName, phone }) => [name, firstName, lastName, phone].join();

const upcomingImports = (ctx) =>
	all(
		inVenue(ctx, "reservations")
			.select(["startAt", "serviceDate", "requestHash"])
			.where(IS_ACTIVE)
			.where("startAt", ">", ctx.now)
			.where("requestHash", "like", `${IMPORTED}%`),
	);

/** A check for one file, which refuses such a row. `read(values)` gives the booking that a row asks for. */
export function movedRowCheck(rows, read) {
	let earlierByParty, rowsByGuest;
	const startsByGuest = new Map();

	async function startsListedFor(guest) {
		rowsByGuest ??= grouped(rows, ({ values }) => guestCells(values));
		if (!startsByGuest.has(guest)) {
			const asked = await Promise.all(
				rowsByGuest.get(guest).map(({ values }) => outcomeOf(() => read(values))),
			);
			startsByGuest.set(guest, new Set(asked.map(({ startAt }) => startAt)));
		}
		return startsByGuest.get(guest);
	}

	return async (ctx, values, wanted, fingerprint) => {
		earlierByParty ??= grouped(
			await upcomingImports(ctx),
			(saved) => readFingerprint(saved.requestHash).party,
		);
		for (const saved of earlierByParty.get(readFingerprint(fingerprint).party) ?? []) {
			// Without an id or a reference, another day is another visit.
			if (!values.id && !wanted.partnerRef && saved.serviceDate !== wanted.serviceDate) continue;
			const listed = await startsListedFor(guestCells(values));
			if (listed.has(saved.startAt) || listed.has(readFingerprint(saved.requestHash).startAt)) continue;
			const { date, time } = wallClock(saved.startAt, ctx.venue.timezone);
			throw refusal(
				`An earlier file brought this booking, which is on ${date} at ${time}. Move it in the Day Book, or add a second one there.`,
			);
		}
	};
}
