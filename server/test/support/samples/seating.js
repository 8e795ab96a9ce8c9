export async function furnish({ book, pass, mark, tables }) {
	const at = (when, label) => book({ guestName: `${mark} Guest`, at: when, on: [label] });
	return {
		spareTable: tables[mark],
		toSeat: (await at("2027-06-19 15:00", mark)).id,
		justSeated: (await pass(await at("2027-02-26 15:00", "T1"), "seated")).id,
		swapOne: (await at("2027-06-20 15:00", "T1")).id,
		swapOther: (await at("2027-06-20 15:00", mark)).id,
	};
}

export const samples = {
	"POST /reservations/:id/advance": (v) => ({
		id: v.toSeat,
		body: { status: "seated", partnerId: v.partner, tableIds: [v.spareTable], finishIds: [v.gone] },
	}),
	"POST /reservations/:id/unseat": (v) => ({ id: v.justSeated, body: { tableIds: [v.table] } }),
	"POST /reservations/:id/swap": (v) => ({ id: v.swapOne, body: { withId: v.swapOther } }),
};
