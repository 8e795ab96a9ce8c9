import { usePreferencesStore } from "../src/stores/usePreferencesStore";
import { THEMES } from "../src/styles/themes";

export const useTheme = () => usePreferencesStore(({ theme }) => THEMES[theme]);
