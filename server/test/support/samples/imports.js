export const samples = {
	"POST /imports/guests": () => ({
		query: { dryRun: "false", dateOrder: "dmy", columns: "name:0" },
		file: Buffer.from("Who,Phone,Tags,Allergies\nIda Import,+493023125777,Moved in,Nuts\nNobody,12,,\n"),
	}),
	"GET /imports/progress": () => ({}),
};
