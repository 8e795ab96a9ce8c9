export { default as FileButtons } from "./FileButtons";
