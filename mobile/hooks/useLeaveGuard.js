import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { t } from "../src/config/i18n";
import { askFirst } from "../src/stores/useNoticeStore";
import { useSessionStore } from "../src/stores/useSessionStore";

export const mayDiscard = () =>
	askFirst({
		title: t("discard.title"),
		message: t("discard.message"),
		label: t("discard.confirm"),
	});

/** Asks before a screen with unsaved input is left. Returns a function that lifts the guard after a save. */
export function useLeaveGuard(isDirty) {
	const navigation = useNavigation();
	const isLifted = useRef(false);
	usePreventRemove(isDirty, async ({ data }) => {
		const isFree = isLifted.current || !useSessionStore.getState().token;
		if (isFree || (await mayDiscard())) navigation.dispatch(data.action);
	});
	return () => {
		isLifted.current = true;
	};
}
