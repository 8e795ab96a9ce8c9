// The call archive, a day at a time.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { POLL_MS } from "../../../constants/tokens";
import { useMoment } from "../../../hooks/useMoment";
import { usePagedList } from "../../../hooks/usePagedList";
import { useVenue } from "../../../hooks/useVenue";
import { callsQuery } from "../../../services/calls";
import { askForOverlay } from "../../../src/stores/useOverlayStore";
import { DayStepper } from "../../calendar";
import { CallRow, LinePrompt } from "../../calls";
import { Button, EmptyState, List, Screen, Stack } from "../../ui";

const missedCountOf = ({ pages }) => pages[0].missedCount;

export default function Calls({ navigation }) {
	const { t } = useTranslation();
	const { venue } = useVenue();
	const { today } = useMoment();
	const [date, setDate] = useState(today);
	const query = callsQuery({ from: date, to: date });
	const calls = usePagedList(query, { refetchInterval: POLL_MS.book });
	const missed = usePagedList(query, { select: missedCountOf, refetchInterval: false }).data;

	const header = (
		<Stack>
			{!venue.lineConfigured && <LinePrompt />}
			<DayStepper date={date} onChange={setDate} />
		</Stack>
	);
	const renderRow = (call) => (
		<CallRow
			call={call}
			onPress={call.guestId ? () => navigation.navigate("GuestCard", { id: call.guestId }) : undefined}
		/>
	);
	return (
		<Screen
			title={t("screens.Calls")}
			subtitle={missed > 0 && t("calls.missed", { count: missed })}
			dataKey={query.queryKey}
			actions={
				<Button kind="secondary" icon="call" label={t("call.title")} onPress={() => askForOverlay(true)} />
			}
		>
			<List
				query={calls}
				header={header}
				renderRow={renderRow}
				empty={<EmptyState icon="call-outline" title={t("calls.empty")} />}
			/>
		</Screen>
	);
}
