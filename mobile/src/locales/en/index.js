// A file for each area of the app. A top-level key belongs to one of them.
import { DELETED_GUEST, SOURCE_WORDS, STATUS_WORDS } from "@reservation-book/rules";
import account from "./account.json";
import blocks from "./blocks.json";
import bookings from "./bookings.json";
import calls from "./calls.json";
import choice from "./choice.json";
import common from "./common.json";
import dayBook from "./dayBook.json";
import door from "./door.json";
import floor from "./floor.json";
import guestList from "./guestList.json";
import guests from "./guests.json";
import imports from "./imports.json";
import notes from "./notes.json";
import numbers from "./numbers.json";
import links from "./links.json";
import marks from "./marks.json";
import matching from "./matching.json";
import partners from "./partners.json";
import settings from "./settings.json";
import statements from "./statements.json";
import statistics from "./statistics.json";
import terms from "./terms.json";
import venue from "./venue.json";

export default {
	...account,
	...blocks,
	...bookings,
	...calls,
	...choice,
	...common,
	...dayBook,
	...door,
	...floor,
	...guestList,
	...guests,
	...imports,
	...notes,
	...numbers,
	...links,
	...marks,
	...matching,
	...partners,
	...settings,
	...statements,
	...statistics,
	...terms,
	...venue,
	// The server prints these in its files too.
	status: STATUS_WORDS,
	source: SOURCE_WORDS,
	deletedGuest: DELETED_GUEST,
};
