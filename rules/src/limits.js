export const LIMITS = {
	bodyBytes: 1024 * 1024,
	nameLength: 120,
	noteLength: 2000,
	activeTables: 500,
	partySize: 500,
	phonesPerRecord: 20,
	minDurationMin: 15,
	maxDurationMin: 480,
	money: 100_000_000_000,
	periodYears: 5,
	pdfRows: 20_000,
	excelRows: 20_000,
};
