// A past booking that nobody closed, settled with one tap.
import { useTranslation } from "react-i18next";
import { useSettle } from "../../hooks/useStatusMove";
import { Button } from "../ui";
import ReportRow from "./ReportRow";

export default function UnresolvedRow({ row }) {
	const { t } = useTranslation();
	const move = useSettle();
	const settle = (outcome, kind, label) => (
		<Button
			writes
			kind={kind}
			label={label}
			aria-label={`${label}: ${row.guestName ?? row.time}`}
			disabled={move.isRunning}
			onPress={() => move.run({ booking: row, outcome })}
		/>
	);
	const actions = (
		<>
			{settle("came", "seated", t("outcome.came"))}
			{row.status !== "seated" && settle("noshow", "danger", t("moves.noshow"))}
		</>
	);
	return <ReportRow row={row} actions={actions} />;
}
