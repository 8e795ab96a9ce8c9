export { default as Calls } from "./Calls";
export { default as Import } from "./Import";
export { default as Partner } from "./Partner";
export { default as PartnerReport } from "./PartnerReport";
export { default as Reports } from "./Reports";
export { default as Statistics } from "./Statistics";
