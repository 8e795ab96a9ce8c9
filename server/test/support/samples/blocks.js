import { addDays } from "@reservation-book/rules";
import { ok } from "../client.js";
import { berlin, TODAY } from "../testApp.js";

const morningOf = (day) => ({ startAt: berlin(`${day} 08:00`), endAt: berlin(`${day} 09:00`) });

export async function furnish({ hostess, mark }, { table }) {
	const block = { tableIds: [table], ...morningOf(addDays(TODAY, 1)), reason: `${mark} Rain` };
	return { block: (await ok(hostess.post("/blocks", block))).id };
}

export const samples = {
	"GET /blocks": () => ({ query: { from: TODAY } }),
	"POST /blocks": (v) => ({
		body: { id: v.newBlock, tableIds: [v.table], ...morningOf(v.day), reason: "R" },
	}),
	"DELETE /blocks/:id": (v) => ({ id: v.block }),
};
