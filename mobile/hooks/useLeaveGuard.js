import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { t } from "../src/config/i18n";
import { askFirst, showToast } from "../src/stores/useOverlayStore";
import { useSessionStore } from "../src/stores/useSessionStore";
import { useUnloadGuard } from "./useUnloadGuard";

/** Whether a form may be closed. One that is being saved may not: the save would go through unseen. */
export async function mayLeave({ isDirty, isSaving }) {
	if (isSaving) showToast("warning", t("discard.saving"));
	if (isSaving || !isDirty) return !isSaving;
	return askFirst({ title: t("discard.title"), message: t("discard.message"), label: t("discard.confirm") });
}

/** Applies `mayLeave` to a screen. Returns a function that lifts the guard after a save. */
export function useLeaveGuard({ isDirty, isSaving = false }) {
	const navigation = useNavigation();
	const isLifted = useRef(false);
	useUnloadGuard(isDirty);
	usePreventRemove(isDirty || isSaving, async ({ data }) => {
		const isFree = isLifted.current || !useSessionStore.getState().token;
		if (isFree || (await mayLeave({ isDirty, isSaving }))) navigation.dispatch(data.action);
	});
	return () => {
		isLifted.current = true;
	};
}
