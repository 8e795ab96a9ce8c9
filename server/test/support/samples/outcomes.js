export const furnish = async ({ book, mark }) => ({
	unclosed: (await book({ guestName: `${mark} Guest`, at: "2027-03-02 15:00" })).id,
});

export const samples = {
	"POST /reservations/:id/settle": (v) => ({ id: v.unclosed, body: { outcome: "came", arrivedSize: 1 } }),
};
