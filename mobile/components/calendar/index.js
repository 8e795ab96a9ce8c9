export { default as DayStepper } from "./DayStepper";
export { default as PeriodPicker } from "./PeriodPicker";
export { default as WeekStrip } from "./WeekStrip";
