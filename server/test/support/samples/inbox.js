import { ok } from "../client.js";

export async function furnish({ goOnline, askOnline, day, mark }) {
	await goOnline();
	await ok(askOnline({ guestName: `${mark} Guest`, phone: "030 23125090", at: "2027-04-21 19:00" }));
	return { toDecline: (await day("2027-04-21"))[0].id };
}

export const samples = {
	"GET /reservations/inbox": () => ({}),
	"POST /reservations/decline": (v) => ({ body: { requests: [{ id: v.toDecline, version: 1 }] } }),
};
