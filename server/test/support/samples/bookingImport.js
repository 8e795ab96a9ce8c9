export const samples = {
	"POST /imports/reservations": () => ({
		query: { dateOrder: "dmy" },
		file: Buffer.from("Date,Time,Pax,Name,Phone\n20/05/2027,19:00,2,Imported Party,030 23125777\n"),
	}),
};
