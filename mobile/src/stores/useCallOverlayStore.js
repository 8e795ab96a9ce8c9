import { create } from "zustand";

/** `isAskedFor` is set by Calls. Only then does the overlay show without a call. */
export const useCallOverlayStore = create(() => ({ isAskedFor: false }));

export const askForOverlay = (isAskedFor) => useCallOverlayStore.setState({ isAskedFor });
