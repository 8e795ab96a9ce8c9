export { default as BlockDialog } from "./BlockDialog";
export { default as BlocksButton } from "./BlocksButton";
