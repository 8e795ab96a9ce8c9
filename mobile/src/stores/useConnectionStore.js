import { create } from "zustand";

// A device can have a network and still no server, so both are tracked.
export const useConnectionStore = create(() => ({ hasNetwork: true, serverAnswers: true, slowRequests: 0 }));

export const isOffline = ({ hasNetwork, serverAnswers }) => !hasNetwork || !serverAnswers;

export const useIsOffline = () => useConnectionStore(isOffline);
