// A venue whose first quarter is over, with the steps of a month end.
import assert from "node:assert/strict";
import { formatMoney } from "@reservation-book/rules";
import { ok } from "./client.js";
import { pluck } from "./expect.js";
import { readCsv, readExcel, readPdf } from "./files.js";
import { openRestaurant } from "./restaurant.js";

export const JANUARY = { from: "2027-01-01", to: "2027-01-31" };
export const FEBRUARY = { from: "2027-02-01", to: "2027-02-28" };
export const MARCH = { from: "2027-03-01", to: "2027-03-31" };

export const sumOf = (records, field) => records.reduce((sum, record) => sum + record[field], 0);

export async function openAfterQuarter(server, options) {
	const place = await openRestaurant(server, options);
	await place.travelTo("2027-04-10 12:00");
	const { manager } = place;
	const settle = ({ id }, outcome, more) => manager.post(`/reservations/${id}/settle`, { outcome, ...more });
	const tryClosing = ({ id }, period) => manager.post(`/partners/${id}/statements`, period);
	const correct = (booking, fields) => ok(place.edit(booking, fields, manager));
	return {
		...place,
		settle,
		tryClosing,
		correct,
		close: (partner, period) => ok(tryClosing(partner, period)),
		setTerms: ({ id }, terms) => ok(manager.post(`/partners/${id}/terms`, terms)),
		ledgerOf: ({ id }) => ok(manager.get(`/partners/${id}/statements`)),
		open: ({ id }) => ok(manager.get(`/statements/${id}`)),
		mark: ({ id }, dates) => manager.patch(`/statements/${id}`, dates),
		withdraw: ({ id }) => manager.delete(`/statements/${id}`),
		overview: ({ from, to }) => ok(manager.get(`/reports?type=partners&from=${from}&to=${to}`)),

		/** `day` is like "01-31". */
		async visit(partner, day, partySize, { outcome = "came", billAmount, ...fields } = {}) {
			const booking = await place.book({
				at: `2027-${day} 19:00`,
				partnerId: partner.id,
				partySize,
				...fields,
			});
			if (outcome !== "open") await ok(settle(booking, outcome));
			if (billAmount !== undefined) await correct(booking, { billAmount });
			return booking;
		},
	};
}

/** The statement's three files hold what its screen shows. Its currency has two decimals. */
export async function assertFilesAgree({ manager }, { id }) {
	const file = async (format) => (await manager.get(`/statements/${id}?format=${format}`)).bytes;
	const shown = await ok(manager.get(`/statements/${id}`));
	const { rows, lines, amount, adjustments, total, currency } = shown;
	assert.deepEqual(
		[sumOf(rows, "amount"), sumOf(lines, "amount"), amount + adjustments],
		[amount, adjustments, total],
	);
	assert.equal(sumOf(shown.working, "amount"), amount);

	const entries = [...rows, ...lines];
	for (const sheet of [readCsv(await file("csv")), await readExcel(await file("xlsx"))]) {
		assert.deepEqual(pluck(sheet, "id"), [...pluck(rows, "id"), ...pluck(lines, "reservationId")]);
		assert.deepEqual(
			sheet.map((row) => [
				row.guestName,
				row.partnerRef || null,
				Math.round(row.amount * 100),
				row.reason || null,
			]),
			entries.map((entry) => [entry.guestName, entry.partnerRef, entry.amount ?? 0, entry.reason ?? null]),
		);
	}
	const pdf = await readPdf(await file("pdf"));
	const figures = [total, amount, ...pluck(entries, "amount").filter(Boolean)];
	for (const text of [...figures.map((figure) => formatMoney(figure, currency)), ...pluck(lines, "reason")]) {
		assert.ok(pdf.includes(text), `${text} is not in ${pdf}`);
	}
}
