import { ok } from "../client.js";

export async function furnish({ manager }, { partner }) {
	await ok(manager.put(`/partners/${partner}/link`));
	return {};
}

const ofPartner = (v) => ({ id: v.partner });

export const samples = {
	"GET /partners/:id/link": ofPartner,
	"PUT /partners/:id/link": ofPartner,
	"DELETE /partners/:id/link": ofPartner,
};
