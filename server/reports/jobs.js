// What the report thread can be asked to do. Each job takes (ctx, request) and only reads.
import { countGuests, listGuests } from "../guests/lists.js";
import { written } from "./formats.js";
import { overviewReport } from "./overviewReport.js";
import { partnerReport } from "./partnerReport.js";
import { campaignList } from "./campaignList.js";
import { draftStatements } from "./statements/drafts.js";
import { listStatements, readStatement, statementReport } from "./statements/read.js";
import { statistics } from "./statistics.js";
import { venueReport } from "./venueReport.js";

export const JOBS = {
	partner: written(partnerReport),
	partners: written(overviewReport),
	venue: written(venueReport),
	campaign: written(campaignList),
	guestList: listGuests,
	guestCounts: countGuests,
	statistics,
	statement: written(statementReport),
	statementDrafts: draftStatements,
	statementList: listStatements,
	statementState: readStatement,
};
