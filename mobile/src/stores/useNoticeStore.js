// Toasts and questions, which any code may raise.
import { create } from "zustand";

const SHOWN_MS = { success: 3500, warning: 6000, error: 8000 };

export const useNoticeStore = create(() => ({ toast: null, question: null }));

let hideTimer;

export function showToast(kind, title, message) {
	clearTimeout(hideTimer);
	useNoticeStore.setState({ toast: { kind, title, message } });
	hideTimer = setTimeout(() => useNoticeStore.setState({ toast: null }), SHOWN_MS[kind]);
}

/** `choices` are { label, value, kind }. Resolves to the chosen value, or null. */
export function ask({ title, message, choices }) {
	useNoticeStore.getState().question?.answer(null);
	return new Promise((resolve) => {
		const answer = (value) => {
			useNoticeStore.setState({ question: null });
			resolve(value);
		};
		useNoticeStore.setState({ question: { title, message, choices, answer } });
	});
}

export const askFirst = ({ title, message, label, kind = "danger" }) =>
	ask({ title, message, choices: [{ label, value: true, kind }] });
