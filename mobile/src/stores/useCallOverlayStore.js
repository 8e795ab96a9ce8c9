export { askForOverlay } from "./useOverlayStore";
