// What the report thread can be asked to do. Each job takes (ctx, request) and only reads.
import { overviewReport } from "./overviewReport.js";
import { partnerReport } from "./partnerReport.js";
import { campaignList } from "./campaignList.js";
import { statistics } from "../stats/statistics.js";
import { venueReport } from "./venueReport.js";

export const JOBS = {
	partner: partnerReport,
	partners: overviewReport,
	venue: venueReport,
	campaign: campaignList,
	statistics,
};
