export { default as Bars } from "./Bars";
export { default as ExportButtons } from "./ExportButtons";
export { default as FilesMade } from "./FilesMade";
export { default as PartnersOverview } from "./PartnersOverview";
export { default as ReportRow } from "./ReportRow";
export { default as Totals } from "./Totals";
export { default as UnresolvedRow } from "./UnresolvedRow";
