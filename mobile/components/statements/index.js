export { default as MonthEndButton } from "./MonthEndButton";
export { default as PeriodMoney } from "./PeriodMoney";
export { default as StatementList } from "./StatementList";
