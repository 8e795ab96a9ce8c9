// Everything that lies over the screens. Any code may raise a toast or a question.
import { create } from "zustand";

const TOAST_MS = { success: 3500, warning: 6000, error: 8000 };
const TOAST_WITH_ACTION_MS = 8000;
const DOUBLE_TAP_MS = 450;

export const useOverlayStore = create(() => ({
	// The open dialogs, from the lowest to the topmost.
	dialogIds: [],
	toast: null,
	question: null,
	areTapsPaused: false,
	isFormShown: false,
	isPlanShown: false,
	isSystemSheetShown: false,
	// Set by Calls. Only then does the call card show without a call.
	isCallAskedFor: false,
}));

const { getState, setState } = useOverlayStore;

let hideTimer;
let resumeTimer;

export const hideToast = () => setState({ toast: null });

/** `action` is { label, onPress }, for a button under the notice. */
export function showToast(kind, title, message, action) {
	clearTimeout(hideTimer);
	setState({ toast: { kind, title, message, action } });
	hideTimer = setTimeout(hideToast, action ? TOAST_WITH_ACTION_MS : TOAST_MS[kind]);
}

/** `choices` are { label, value, kind }. Resolves to the chosen value, or null. */
export function ask({ title, message, choices }) {
	getState().question?.answer(null);
	return new Promise((resolve) => {
		const answer = (value) => {
			setState({ question: null });
			resolve(value);
		};
		setState({ question: { title, message, choices, answer } });
	});
}

export const askFirst = ({ title, message, label, kind = "danger" }) =>
	ask({ title, message, choices: [{ label, value: true, kind }] });

export const askForOverlay = (isCallAskedFor) => setState({ isCallAskedFor });

/** For when something new has come under the finger, which the second half of a double tap would press. */
export function pauseTaps() {
	clearTimeout(resumeTimer);
	setState({ areTapsPaused: true });
	resumeTimer = setTimeout(() => setState({ areTapsPaused: false }), DOUBLE_TAP_MS);
}

/** Counts a dialog as the topmost, until the returned function is called. */
export function stackDialog(id) {
	setState({ dialogIds: [...getState().dialogIds, id] });
	pauseTaps();
	return () => {
		setState({ dialogIds: getState().dialogIds.filter((other) => other !== id) });
		pauseTaps();
	};
}

/** Runs `show`, which opens a sheet of the system's. On iOS a dialog would cover it, so it steps aside. */
export async function withSystemSheet(show) {
	setState({ isSystemSheetShown: true });
	try {
		return await show();
	} finally {
		setState({ isSystemSheetShown: false });
	}
}

/** Toasts and questions name guests, so none outlives a session. */
export function clearOverlays() {
	getState().question?.answer(null);
	setState({ toast: null, isCallAskedFor: false });
}
