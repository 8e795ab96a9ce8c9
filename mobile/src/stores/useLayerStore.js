import { create } from "zustand";

const DOUBLE_TAP_MS = 450;

/** The open dialogs by rising number, whether a form fills the screen, and whether taps are paused. */
export const useLayerStore = create(() => ({ dialogIds: [], isFormShown: false, areTapsPaused: false }));

let lastDialogId = 0;
let resumeTimer;

export const nextDialogId = () => ++lastDialogId;

export function addDialogLayer(id) {
	useLayerStore.setState(({ dialogIds }) => ({ dialogIds: [...dialogIds, id].sort((a, b) => a - b) }));
	return () =>
		useLayerStore.setState(({ dialogIds }) => ({ dialogIds: dialogIds.filter((other) => other !== id) }));
}

/** For when something new has come under the finger, which the second half of a double tap would press. */
export function pauseTaps() {
	clearTimeout(resumeTimer);
	useLayerStore.setState({ areTapsPaused: true });
	resumeTimer = setTimeout(() => useLayerStore.setState({ areTapsPaused: false }), DOUBLE_TAP_MS);
}
