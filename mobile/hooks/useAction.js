import { useMutation } from "@tanstack/react-query";
import { t } from "../src/config/i18n";
import { afterDrawing, queryClient, refreshAll } from "../src/config/queryClient";
import { showToast } from "../src/stores/useOverlayStore";

// The reloads would hold up the frame that shows what was saved.
function refreshOnceDrawn() {
	queryClient.invalidateQueries({ refetchType: "none" });
	afterDrawing(refreshAll);
}

/** A write started by a tap. A failure is shown, and either way the screens are refreshed. */
export function useAction(work, failureTitle = t("errors.notDone")) {
	const { mutate, isPending, variables } = useMutation({
		mutationFn: work,
		onError: (error) => showToast("error", failureTitle, error.message),
		onSettled: refreshOnceDrawn,
	});
	return { run: mutate, isRunning: isPending, input: variables };
}
