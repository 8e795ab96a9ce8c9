import { TODAY } from "../testApp.js";

export const samples = {
	"POST /partners/:id/match": (v) => ({
		id: v.partner,
		query: { from: TODAY, to: TODAY, dateOrder: "dmy", columns: "name:2" },
		file: Buffer.from(`Voucher,Date,Who,Pax\nv-01,${TODAY},Guest,3\nV-9,never,Nobody,2\n`),
	}),
};
