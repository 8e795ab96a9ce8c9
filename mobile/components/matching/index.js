export { default as CheckTheirList } from "./CheckTheirList";
