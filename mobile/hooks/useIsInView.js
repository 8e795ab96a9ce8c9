import { createContext, useContext } from "react";
import { useTimesForgotten } from "../services/deletedGuests";

export const InViewContext = createContext(true);
export const SubscribedContext = createContext(true);

/** False inside a screen that another covers. Unlike useIsFocused, it works outside screens too. */
export const useIsInView = () => useContext(InViewContext);

/** For a query's `subscribed`. A covered screen rests, but is drawn again when a guest has been deleted. */
export function useIsSubscribed() {
	useTimesForgotten();
	return useContext(SubscribedContext);
}
