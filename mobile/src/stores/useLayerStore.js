export { pauseTaps, useOverlayStore as useLayerStore } from "./useOverlayStore";
