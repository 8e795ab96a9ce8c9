import { isStillWaiting } from "@reservation-book/rules";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useMoment } from "../../hooks/useMoment";
import { waitlistQuery } from "../../services/waitlist";
import { formatPeople, joinFacts } from "../../utils/format";
import { EmptyState, Fab, List, Screen } from "../ui";
import { AddWaitDialog, SeatWaitingDialog, WaitRow } from "../waiting-list";

export default function WaitingList() {
	const { t } = useTranslation();
	const moment = useMoment();
	// The kept list can be older than the day.
	const waiting = useLiveQuery(waitlistQuery, {
		select: (kept) => kept.filter((entry) => isStillWaiting(entry, moment)),
	});
	const [isAdding, setIsAdding] = useState(false);
	const [beingSeated, setBeingSeated] = useState(null);
	const entries = waiting.data ?? [];
	const summary = joinFacts(
		t("waiting.parties", { count: entries.length }),
		formatPeople(entries.reduce((sum, { partySize }) => sum + partySize, 0)),
	);
	return (
		<Screen
			isTab
			title={t("screens.WaitingList")}
			subtitle={entries.length > 0 && summary}
			dataKey={waitlistQuery.queryKey}
		>
			<List
				query={waiting}
				renderRow={(entry) => <WaitRow entry={entry} onSeat={() => setBeingSeated(entry)} />}
				empty={
					<EmptyState icon="hourglass-outline" title={t("waiting.empty")} hint={t("waiting.emptyHint")} />
				}
			/>
			<Fab label={t("waiting.add")} onPress={() => setIsAdding(true)} />
			{isAdding && <AddWaitDialog onClose={() => setIsAdding(false)} />}
			{beingSeated && <SeatWaitingDialog entry={beingSeated} onClose={() => setBeingSeated(null)} />}
		</Screen>
	);
}
