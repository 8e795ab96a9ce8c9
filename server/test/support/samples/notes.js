import { ok } from "../client.js";

export async function furnish({ hostess, mark }, { guest }) {
	const note = { kind: "allergy", text: `${mark} Peanuts` };
	return { guestNote: (await ok(hostess.post(`/guests/${guest}/notes`, note))).id };
}

export const samples = {
	"PATCH /notes/:id": (v) => ({ id: v.guestNote, body: { kind: "other", text: "Sesame" } }),
	"DELETE /notes/:id": (v) => ({ id: v.guestNote }),
};
