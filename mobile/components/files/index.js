export { default as SeparatorChoice } from "./SeparatorChoice";
