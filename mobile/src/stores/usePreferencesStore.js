import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { DEFAULT_ADDRESS } from "../config/serverAddress";

/** What this device remembers for anyone who uses it. */
export const usePreferencesStore = create(
	persist(
		() => ({
			theme: "dark",
			bookView: "timeline",
			separator: "comma",
			chosenServer: null,
			clockOffset: 0,
			dismissedCallIds: [],
		}),
		{ name: "preferences", storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
	),
);

export const setPreferences = usePreferencesStore.setState;

export const serverAddress = () => usePreferencesStore.getState().chosenServer ?? DEFAULT_ADDRESS;
