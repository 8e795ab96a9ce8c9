export { default as PartnerDialog } from "./PartnerDialog";
export { default as PartnerMonth } from "./PartnerMonth";
export { default as SourceFields } from "./SourceFields";
