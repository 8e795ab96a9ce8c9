import { create } from "zustand";

/** The open dialogs, last on top, and whether a form fills the screen. */
export const useLayerStore = create(() => ({ dialogIds: [], isFormShown: false }));

export function addDialogLayer(id) {
	useLayerStore.setState(({ dialogIds }) => ({ dialogIds: [...dialogIds, id] }));
	return () =>
		useLayerStore.setState(({ dialogIds }) => ({ dialogIds: dialogIds.filter((other) => other !== id) }));
}
