import { createContext, useContext } from "react";
import { THEMES } from "../src/styles/themes";

// Every text and icon asks, and a context costs each far less than a subscription to the store.
export const ThemeContext = createContext(THEMES.dark);

export const useTheme = () => useContext(ThemeContext);
