import activity from "./activity/routes.js";
import auth from "./auth/routes.js";
import backups from "./backups/routes.js";
import blocks from "./blocks/routes.js";
import bookingPage from "./booking-page/routes.js";
import calls from "./calls/routes.js";
import cards from "./guests/cardRoutes.js";
import guests from "./guests/routes.js";
import halls from "./halls/routes.js";
import bookingImport from "./imports/bookingsRoutes.js";
import imports from "./imports/routes.js";
import matching from "./matching/routes.js";
import notes from "./guests/noteRoutes.js";
import numbers from "./partners/numberRoutes.js";
import partners from "./partners/routes.js";
import reports from "./reports/routes.js";
import reservations from "./reservations/routes.js";
import setup from "./setup/routes.js";
import staff from "./staff/routes.js";
import statements from "./reports/statements/routes.js";
import waitlist from "./waitlist/routes.js";

export const ROUTES = [
	auth,
	setup,
	staff,
	halls,
	blocks,
	reservations,
	guests,
	notes,
	cards,
	partners,
	numbers,
	reports,
	statements,
	matching,
	bookingImport,
	imports,
	waitlist,
	bookingPage,
	calls,
	activity,
	backups,
].flat();
