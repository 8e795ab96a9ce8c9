import { POLL_MS } from "../constants/tokens";
import { reportQuery } from "../services/reports";
import { statementsQuery } from "../services/statements";
import { useLiveQuery } from "./useLiveQuery";
import { useMoment } from "./useMoment";

const SLOWLY = { refetchInterval: POLL_MS.slow };

/** A partner's report for `period`, and where that period stands among the partner's statements. */
export function useMonthEnd(partnerId, period) {
	const { today } = useMoment();
	const report = period && { type: "partner", partnerId, ...period };
	const preview = useLiveQuery(reportQuery(report), { ...SLOWLY, enabled: Boolean(report) });
	const statements = useLiveQuery(statementsQuery(partnerId), SLOWLY);
	const { items = [], waiting = [] } = statements.data ?? {};
	const within = period ? items.filter(({ from, to }) => from <= period.to && period.from <= to) : [];
	const statement = within.find(({ from, to }) => from === period.from && to === period.to);
	const isOwed = Boolean(preview.data) && (preview.data.totals.amount !== null || waiting.length > 0);
	const isOpen = isOwed && Boolean(statements.data) && within.length === 0;
	return {
		report,
		preview,
		statements,
		statement,
		overlapping: statement ? [] : within,
		canClose: isOpen && period.to < today,
		isRunning: isOpen && period.to >= today,
	};
}
