export async function furnish({ book, pass, mark }) {
	const named = { guestName: `${mark} Guest` };
	const swapped = { ...named, at: "2027-02-25 15:00" };
	return {
		justSeated: (await pass(await book({ ...named, at: "2027-02-26 15:00" }), "seated")).id,
		swapOne: (await book(swapped)).id,
		swapOther: (await book({ ...swapped, on: ["T2"] })).id,
	};
}

export const samples = {
	"POST /reservations/:id/unseat": (v) => ({ id: v.justSeated, body: { tableIds: [v.table] } }),
	"POST /reservations/:id/swap": (v) => ({ id: v.swapOne, body: { withId: v.swapOther } }),
};
