export { default as SeparatorChoice } from "./SeparatorChoice";
export { default as FileButtons } from "./FileButtons";
