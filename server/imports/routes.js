import { number, record } from "../base/shapes.js";
import { progressOf } from "./batches.js";
import { importGuests } from "./guests.js";
import { GUESTS_FILE } from "./guestsFile.js";
import { importRoute } from "./importRoute.js";

export default [
	{
		route: "POST /imports/guests",
		summary: "Add guests from a CSV or Excel file. A known phone fills that card's gaps",
		...importRoute(GUESTS_FILE),
		run: importGuests,
	},
	{
		route: "GET /imports/progress",
		summary: "How many rows the venue's running import has taken",
		access: "manager",
		reply: record({ done: number, total: number }),
		run: progressOf,
	},
];
