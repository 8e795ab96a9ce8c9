import { addDays } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { ok } from "../client.js";
import { TODAY } from "../testApp.js";

const oneDay = (date) => ({ from: date, to: date });

// The statement has a partner of its own, so that it stays the latest.
export async function furnish({ manager, mark, addPartner, book, pass }) {
	const { id: partnerId } = await addPartner(`${mark} Payee`);
	const booking = await book({ guestName: `${mark} Guest`, at: "2027-02-01 15:00", partnerId });
	await pass(booking, "seated", "finished");
	const { id } = await ok(manager.post(`/partners/${partnerId}/statements`, oneDay("2027-02-01")));
	return { payee: partnerId, statement: id };
}

export const samples = {
	"GET /partners/:id/statements": (v) => ({ id: v.payee }),
	"POST /partners/:id/statements": (v) => ({
		id: v.partner,
		body: { id: newId(), ...oneDay(addDays("2026-12-31", -v.serial)) },
	}),
	"POST /statements": (v) => ({ body: oneDay(addDays("2027-01-01", v.serial % 60)) }),
	"GET /statements/:id": (v) => ({ id: v.statement, query: { format: "json", separator: "comma" } }),
	"PATCH /statements/:id": (v) => ({ id: v.statement, body: { sentOn: TODAY, paidOn: TODAY } }),
	"DELETE /statements/:id": (v) => ({ id: v.statement }),
};
