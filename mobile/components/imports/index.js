export { default as FileImport } from "./FileImport";
