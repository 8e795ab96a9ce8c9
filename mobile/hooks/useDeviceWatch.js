import NetInfo from "@react-native-community/netinfo";
import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { refreshAll } from "../src/config/queryClient";
import { tick } from "../src/stores/useClockStore";
import { isOffline, useConnectionStore } from "../src/stores/useConnectionStore";

const TICK_MS = 1000;

// The server may be on a network with no internet, and no outside host should be asked.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: true });

/** Follows the clock, the network, and whether the app is in front. */
export function useDeviceWatch() {
	useEffect(() => {
		const timer = setInterval(tick, TICK_MS);
		const appState = AppState.addEventListener("change", (state) =>
			focusManager.setFocused(state === "active"),
		);
		const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
			useConnectionStore.setState({ hasNetwork: isConnected !== false }),
		);
		const stopRecovery = useConnectionStore.subscribe((current, before) => {
			if (isOffline(before) && !isOffline(current)) refreshAll();
		});
		return () => {
			clearInterval(timer);
			appState.remove();
			stopNetwork();
			stopRecovery();
		};
	}, []);
}
