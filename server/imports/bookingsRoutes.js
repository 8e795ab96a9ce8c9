import { importBookings } from "./bookings.js";
import { BOOKINGS_FILE } from "./bookingsFile.js";
import { importRoute } from "./importRoute.js";

export default [
	{
		route: "POST /imports/reservations",
		summary: "Add the upcoming bookings of a CSV or Excel file",
		...importRoute(BOOKINGS_FILE),
		run: importBookings,
	},
];
