import { outcomesOf } from "@reservation-book/rules";
import { freshReport } from "../services/reports";
import { closeForAll, closePeriod } from "../services/statements";
import { t } from "../src/config/i18n";
import { askFirst, pauseTaps, showToast } from "../src/stores/useOverlayStore";
import { namePeriod } from "../utils/format";
import { useAction } from "./useAction";

/** What would be closed unfinished, or "". */
function looseEndsOf(totals) {
	const [{ open }, { billsMissing }] = [outcomesOf(totals), totals];
	return [
		open > 0 && t("closing.open", { count: open }),
		billsMissing > 0 && t("bill.missing", { count: billsMissing }),
	]
		.filter(Boolean)
		.join(", ");
}

/** Closes one partner's period, once `saveBills` has saved what was typed. */
export function useClosing(partnerId, period, saveBills) {
	return useAction(async () => {
		if (!(await saveBills())) throw new Error(t("closing.billsUnsaved"));
		const looseEnds = looseEndsOf((await freshReport({ type: "partner", partnerId, ...period })).totals);
		const question = {
			title: t("closing.question", { period: namePeriod(period) }),
			message: `${looseEnds}.\n\n${t("closing.looseEnds")}`,
			label: t("closing.anyway"),
			kind: "primary",
		};
		if (looseEnds && !(await askFirst(question))) return;
		// It needs no id: a period cannot be closed twice, and the refresh shows a statement whose reply was lost.
		await closePeriod(partnerId, period);
		pauseTaps();
	}, t("closing.failed"));
}

/** Whether closing for all would make a statement for this row of the overview. */
export const isClosable = ({ amount, state }) => amount !== null && state === "open";

export const useClosingForAll = (period) =>
	useAction(async () => {
		const { rows } = await freshReport({ type: "partners", ...period });
		const unfinished = rows
			.filter((row) => isClosable(row) && looseEndsOf(row))
			.map((row) => `${row.partner}: ${looseEndsOf(row)}.`);
		const isSure = await askFirst({
			title: t("closing.questionForAll", { period: namePeriod(period) }),
			message:
				unfinished.length > 0
					? `${unfinished.join("\n")}\n\n${t("closing.looseEnds")}`
					: t("closing.hintForAll"),
			label: unfinished.length > 0 ? t("closing.anyway") : t("closing.confirmForAll"),
			kind: "primary",
		});
		if (!isSure) return;
		const { items, skipped } = await closeForAll(period);
		const names = rows
			.filter(({ partnerId }) => skipped.includes(partnerId))
			.map(({ partner }) => partner)
			.join(", ");
		showToast(
			items.length > 0 && !names ? "success" : "warning",
			t("closing.made", { count: items.length }),
			names && t("closing.skipped", { names }),
		);
	}, t("closing.failed"));
