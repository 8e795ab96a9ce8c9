// "Now" is the server's, whatever the device's clock says.
import { MINUTE } from "@reservation-book/rules";
import { create } from "zustand";
import { setPreferences, usePreferencesStore } from "./usePreferencesStore";

// The Date header counts whole seconds and takes a while to arrive.
const DRIFT_IGNORED_MS = 3000;

// Kept on the device, so that it still holds after a restart with no server.
const offset = () => usePreferencesStore.getState().clockOffset;

const serverNow = () => Date.now() + offset();

/** `now` changes once a minute, so that screens are not redrawn for nothing. */
export const useClockStore = create(() => ({ now: serverNow() }));

export function tick() {
	const minuteOf = (instant) => Math.floor(instant / MINUTE);
	if (minuteOf(serverNow()) !== minuteOf(useClockStore.getState().now))
		useClockStore.setState({ now: serverNow() });
}

export function setClockBy(dateHeader) {
	const drift = Date.parse(dateHeader) - serverNow();
	if (Math.abs(drift) > DRIFT_IGNORED_MS) setPreferences({ clockOffset: offset() + drift });
	tick();
}
