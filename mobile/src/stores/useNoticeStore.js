export { ask, askFirst, showToast } from "./useOverlayStore";
