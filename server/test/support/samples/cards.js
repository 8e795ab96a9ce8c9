import { ok } from "../client.js";

export async function furnish({ manager, mark }) {
	return { twin: (await ok(manager.post("/guests", { name: `${mark} Twin`, phone: "+494066969050" }))).id };
}

export const samples = {
	"POST /guests": (v) => ({
		body: {
			id: v.newGuest,
			name: "Added",
			phones: [v.phone],
			email: "added@example.com",
			birthday: "--03-14",
			tagIds: [v.tag],
		},
	}),
	"GET /guests/:id/merge": (v) => ({ id: v.guest, query: { otherId: v.twin } }),
	"POST /guests/:id/merge": (v) => ({ id: v.guest, body: { otherId: v.twin } }),
};
