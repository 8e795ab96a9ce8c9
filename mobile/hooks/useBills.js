import { moneyText, typedMoney } from "@reservation-book/rules";
import { useRef, useState } from "react";
import { saveBill } from "../services/reports";
import { t } from "../src/config/i18n";
import { refreshAll } from "../src/config/queryClient";
import { showToast } from "../src/stores/useOverlayStore";
import { useLeaveGuard } from "./useLeaveGuard";
import { useVenue } from "./useVenue";

/**
 * The bills typed on a report's rows. A text is kept here until the server has it, since a row that
 * scrolls away is no longer drawn. A draft is { row, text, error?, isSaving? }.
 */
export function useBills() {
	const { currency } = useVenue().venue;
	const [drafts, setDrafts] = useState({});
	const latest = useRef(drafts);
	// One at a time, so that a corrected bill cannot overtake the one that it corrects.
	const queue = useRef(Promise.resolve());

	function setDraft(id, draft) {
		const { [id]: replaced, ...others } = latest.current;
		latest.current = draft ? { ...others, [id]: draft } : others;
		setDrafts(latest.current);
	}

	async function send(draft, amount) {
		const { id, guestName, time } = draft.row;
		const isStillTyped = () => latest.current[id] === draft;
		try {
			await saveBill(id, amount);
			if (isStillTyped()) setDraft(id, null);
		} catch ({ message }) {
			if (isStillTyped()) setDraft(id, { ...draft, isSaving: false, error: message });
			showToast("error", t("bill.failed", { name: guestName ?? time }), message);
		}
		refreshAll();
	}

	/** Returns false if the text is no amount. */
	function save(id) {
		const draft = latest.current[id];
		if (!draft || draft.isSaving) return true;
		const { data, error } = typedMoney(currency).safeParse(draft.text);
		const next = { ...draft, isSaving: !error, error: error?.issues[0].message };
		setDraft(id, next);
		if (!error) queue.current = queue.current.then(() => send(next, data));
		return !error;
	}

	/** Resolves to whether the server now has every bill. */
	async function saveAll() {
		Object.keys(latest.current).forEach(save);
		await queue.current;
		return Object.keys(latest.current).length === 0;
	}

	const all = Object.values(drafts);
	const failed = all.filter(({ error }) => error);
	useLeaveGuard({ isDirty: all.length > 0, isSaving: all.some(({ isSaving }) => isSaving) });

	return {
		currency,
		failed,
		draftOf: (row) => drafts[row.id] ?? { text: moneyText(row.billAmount, currency) },
		type: (row, text) => setDraft(row.id, { row, text }),
		discardFailed: () => failed.forEach(({ row }) => setDraft(row.id, null)),
		save,
		saveAll,
	};
}
