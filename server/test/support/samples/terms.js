import { ok } from "../client.js";

export const furnish = async ({ manager }, { partner }) => ({
	terms: (await ok(manager.post(`/partners/${partner}/terms`, { from: "2027-01-01", perCover: 200 }))).id,
});

export const samples = {
	"GET /partners/:id/terms": (v) => ({ id: v.partner }),
	"POST /partners/:id/terms": (v) => ({
		id: v.partner,
		body: { from: v.day, perBooking: 500, perCover: 250, percent: 7.5 },
	}),
	"PUT /terms/:id": (v) => ({ id: v.terms, body: { from: "2027-01-02", perCover: 300 } }),
	"DELETE /terms/:id": (v) => ({ id: v.terms }),
};
