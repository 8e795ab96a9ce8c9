import { create } from "zustand";
import { restoreKeptData, wipeKeptData } from "../storage/keptData";
import { forgetSavedFiles } from "../storage/saveFile";
import { tokenStorage } from "../storage/tokenStorage";
import { tick } from "./useClockStore";
import { closeBooking } from "./useOpenBookingStore";
import { clearOverlays } from "./useOverlayStore";
import { serverAddress, setPreferences, usePreferencesStore } from "./usePreferencesStore";

export const useSessionStore = create(() => ({ isRestored: false, token: null, hasJustCreatedVenue: false }));

export async function restoreSession() {
	try {
		await usePreferencesStore.persist.rehydrate();
		tick();
		const token = await tokenStorage.read();
		useSessionStore.setState({ token });
		await (token ? restoreKeptData() : wipeKeptData());
	} finally {
		useSessionStore.setState({ isRestored: true });
	}
}

export async function beginSession(token) {
	await tokenStorage.write(token);
	useSessionStore.setState({ token });
}

/** Drops all that the device holds of a venue, but for a `spared` query. */
export async function forgetVenue(spared) {
	closeBooking();
	clearOverlays();
	await wipeKeptData(spared);
	forgetSavedFiles();
}

export async function endSession() {
	useSessionStore.setState({ token: null });
	await Promise.all([tokenStorage.clear(), forgetVenue()]);
}

export async function chooseServer(address) {
	if (address === serverAddress()) return;
	await endSession();
	setPreferences({ chosenServer: address });
}
