import { useQuery } from "@tanstack/react-query";
import { POLL_MS } from "../constants/tokens";
import { incomingQuery, takeCall } from "../services/calls";
import { useIsOffline } from "../src/stores/useConnectionStore";
import { setPreferences, usePreferencesStore } from "../src/stores/usePreferencesStore";

const DISMISSALS_KEPT = 50;

/** The newest call that nobody has taken and this device has not dismissed. */
export function useIncomingCall() {
	const { data } = useQuery({ ...incomingQuery, refetchInterval: POLL_MS.calls, staleTime: POLL_MS.calls });
	const dismissedIds = usePreferencesStore(({ dismissedCallIds }) => dismissedCallIds);
	const isOffline = useIsOffline();
	// Offline, the last answer would go on ringing for ever.
	const call = isOffline ? undefined : data?.items.find(({ id }) => !dismissedIds.includes(id));
	const dismiss = () =>
		setPreferences({ dismissedCallIds: [call.id, ...dismissedIds].slice(0, DISMISSALS_KEPT) });

	// Nobody should wait on the phone while the server notes who answered.
	function take() {
		dismiss();
		takeCall(call.id).catch(() => {});
	}

	return { call, dismiss, take };
}
