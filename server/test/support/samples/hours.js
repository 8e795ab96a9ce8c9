import { addDays } from "@reservation-book/rules";
import { v7 as newId } from "uuid";
import { ok } from "../client.js";

export const furnish = async ({ manager }) => ({
	specialDay: (await ok(manager.post("/special-days", { from: "2027-12-25", to: "2027-12-26", hours: null })))
		.id,
});

export const samples = {
	"GET /special-days": () => ({}),
	"POST /special-days": (v) => {
		const date = addDays("2028-01-01", v.serial);
		return {
			body: {
				id: newId(),
				from: date,
				to: date,
				hours: ["12:00", "15:00", "18:00", "02:00"],
				reason: "Fair",
			},
		};
	},
	"PATCH /special-days/:id": (v) => ({
		id: v.specialDay,
		body: { from: "2027-12-24", to: "2027-12-26", hours: ["12:00", "15:00"], reason: `Feast ${v.serial}` },
	}),
	"DELETE /special-days/:id": (v) => ({ id: v.specialDay }),
};
