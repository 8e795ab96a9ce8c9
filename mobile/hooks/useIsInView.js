import { createContext, useContext } from "react";

export const InViewContext = createContext(true);

/** False inside a screen that another covers. Unlike useIsFocused, it works outside screens too. */
export const useIsInView = () => useContext(InViewContext);
