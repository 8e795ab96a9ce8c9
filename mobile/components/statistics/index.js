export { default as Bars } from "./Bars";
export { default as Comparison } from "./Comparison";
export { default as DayBars } from "./DayBars";
export { default as Headline } from "./Headline";
