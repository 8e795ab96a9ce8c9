export { default as Arrivals } from "./Arrivals";
export { default as DayToolbar } from "./DayToolbar";
export { default as DayTools } from "./DayTools";
export { default as EmptyDay } from "./EmptyDay";
export { default as NextArrivals } from "./NextArrivals";
export { default as PeriodTotals } from "./PeriodTotals";
export { default as Timeline } from "./Timeline";
